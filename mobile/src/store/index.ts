export type { UnsentItem } from '../sync/unsentItems';
export { useCorrectedClock } from './hooks/useCorrectedClock';
export { useDocumentFile, useDocuments } from './hooks/useDocuments';
export { useLocalValue, useLocalValueActions, useSpecies } from './hooks/useLocalValue';
export {
  usePhotoActions,
  usePhotoUploadState,
  usePhotoUri,
  type PhotoUploadState,
} from './hooks/usePhotos';
export { ProjectIdContext, useProject, useProjectLoader } from './hooks/useProject';
export {
  useProjectSummaries,
  useProjectSummary,
  useUnsyncedCount,
  type ProjectSummary,
} from './hooks/useProjectSummaries';
export {
  useChildRecords,
  useRecord,
  useRecordActions,
  useRecordChunks,
  useRecords,
  useRecordSyncState,
} from './hooks/useRecords';
export { useSettings, useUpdateSettings } from './hooks/useSettings';
export { useSyncActions, useSyncStatus, useUnsentItems } from './hooks/useSync';
export { useSyncLog } from './hooks/useSyncLog';
export { draftPhotoSchema, type DraftPhoto } from './photos';
export { hasSameContent } from './records/entryTransitions';
export type { Chunk, RecordEntry } from './records/recordEntry';
export type { DeletedParent } from './slices/projects';
export type { SyncProgress, SyncStatus } from './slices/syncStatus';
export { StoreProvider, useAuth, useCurrentUser } from './StoreProvider';
export { getErrorMessage } from './UserFacingError';
