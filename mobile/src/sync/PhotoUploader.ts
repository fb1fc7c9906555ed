import { ApiError } from '@swardline/core';
import type { ProjectStore } from '../store/ProjectStore';
import type { RecordEntry } from '../store/records/recordEntry';
import { syncStatusChanged } from '../store/slices/syncStatus';
import { getPhotoPath } from '../store/storage/filePaths';
import { getErrorMessage, rethrowWithMessage, UserFacingError } from '../store/UserFacingError';
import { reportProgress } from './reportProgress';
import { getSendableEntries } from './unsentWork';

const MAX_RETRY_COUNT = 5;
/** This many failures in a row suggest a lost connection, which must not cost every photo a retry. */
const MAX_CONSECUTIVE_FAILURE_COUNT = 3;
/** The statuses with which the server refuses the photo itself, so that a retry cannot succeed. */
const REFUSAL_STATUSES = [400, 403, 404, 409, 413, 415];

type PhotoEntry = RecordEntry<'photo'>;

function isPermanentFailure(error: unknown): boolean {
  if (!(error instanceof ApiError)) return error instanceof UserFacingError;
  return error.kind === 'http' && REFUSAL_STATUSES.some((status) => status === error.status);
}

/** Skips a photo that was deleted or discarded during its upload. */
function updateUpload(
  project: ProjectStore,
  photoId: string,
  update: (entry: PhotoEntry) => PhotoEntry,
) {
  return project.updateEntries('photo', () => {
    const entry = project.getEntry('photo', photoId);
    return entry?.upload ? [update(entry)] : [];
  });
}

async function sendPhoto({ userStore }: ProjectStore, { record }: PhotoEntry): Promise<string> {
  const { api, ports, redux, userId } = userStore;
  const file = await ports.files
    .getUploadPart(getPhotoPath(userId, record.id))
    .catch(rethrowWithMessage('The photo file is missing from this phone.'));
  redux.dispatch(syncStatusChanged({ uploadingPhotoId: record.id }));
  try {
    return (await api.uploadPhoto(record, file)).remoteKey;
  } finally {
    redux.dispatch(syncStatusChanged({ uploadingPhotoId: null }));
  }
}

export class PhotoUploader {
  /** Photos that failed since the last backoff delay ended. A run that a save starts skips them. */
  readonly deferredPhotoIds = new Set<string>();

  /** Uploads the queued photos in order, and resolves to the number that reached the server. */
  async uploadPhotos(project: ProjectStore, afterEachUpload: () => Promise<void>): Promise<number> {
    const photoIds = getSendableEntries(project)
      .filter(({ record, upload }) => upload && !this.deferredPhotoIds.has(record.id))
      .map(({ record }) => record.id);
    let uploadedCount = 0;
    let consecutiveFailureCount = 0;

    for (const photoId of photoIds) {
      const entry = project.getEntry('photo', photoId);
      if (!entry?.upload) continue;
      reportProgress(project, 'upload', uploadedCount, photoIds.length);
      const [outcome] = await Promise.allSettled([sendPhoto(project, entry)]);
      if (outcome.status === 'rejected') {
        await this.storeFailure(project, photoId, outcome.reason);
        if (!isPermanentFailure(outcome.reason)) consecutiveFailureCount += 1;
        if (consecutiveFailureCount === MAX_CONSECUTIVE_FAILURE_COUNT) throw outcome.reason;
        continue;
      }
      await updateUpload(project, photoId, ({ kind, record }) => ({
        kind,
        record: { ...record, remoteKey: outcome.value },
      }));
      uploadedCount += 1;
      consecutiveFailureCount = 0;
      await afterEachUpload();
    }
    return uploadedCount;
  }

  /** Rethrows `error`, and counts no failure, when the phone is offline or signed out. */
  private async storeFailure(project: ProjectStore, photoId: string, error: unknown) {
    const { isOnline } = project.userStore.redux.getState().syncStatus;
    const isSignedOut = error instanceof ApiError && error.status === 401;
    if (isSignedOut || (!isOnline && !isPermanentFailure(error))) throw error;

    this.deferredPhotoIds.add(photoId);
    await updateUpload(project, photoId, (entry) => {
      const failureCount = (entry.upload?.failureCount ?? 0) + 1;
      const hasFailed = isPermanentFailure(error) || failureCount > MAX_RETRY_COUNT;
      const failureReason = hasFailed ? getErrorMessage(error) : undefined;
      return { ...entry, upload: { failureCount }, failureReason };
    });
  }
}
