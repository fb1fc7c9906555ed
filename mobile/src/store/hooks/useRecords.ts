import type { RecordByKind, RecordKind } from '@swardline/core';
import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { getChildIds, getLiveChunks, getLiveRecords } from '../records/chunkSelectors';
import { deleteRecord, saveRecord, type RecordInput } from '../records/editRecords';
import { getSyncState, type Chunk, type SyncState } from '../records/recordEntry';
import { useAppSelector } from '../StoreProvider';
import { useProjectStore } from './useProject';

type EditableKind = Exclude<RecordKind, 'photo'>;
type ChildKind = Exclude<RecordKind, 'asset' | 'area'>;

const NO_CHUNKS = [] as const;

function useStoredChunks<Kind extends RecordKind>(kind: Kind): readonly Chunk<Kind>[] {
  const { projectId } = useProjectStore();
  return useAppSelector((state) => state.records[projectId]?.[kind] ?? NO_CHUNKS);
}

/** Omits deleted records. A chunk keeps its index, and its identity until an entry in it changes. */
export function useRecordChunks<Kind extends RecordKind>(kind: Kind): readonly Chunk<Kind>[] {
  return getLiveChunks(useStoredChunks(kind));
}

/** Returns the records that are not deleted, in no defined order. */
export function useRecords<Kind extends RecordKind>(kind: Kind): readonly RecordByKind[Kind][] {
  return getLiveRecords(useStoredChunks(kind));
}

/** Returns undefined when `id` is absent, unknown or deleted. */
export function useRecord<Kind extends RecordKind>(
  kind: Kind,
  id: string | null | undefined,
): RecordByKind[Kind] | undefined {
  const project = useProjectStore();
  return useAppSelector(() => (id ? project.getVisibleRecord(kind, id) : undefined));
}

export function useChildRecords<Kind extends ChildKind>(
  kind: Kind,
  parentId: string,
): readonly RecordByKind[Kind][] {
  const project = useProjectStore();
  const chunks = useStoredChunks<RecordKind>(kind);
  const childIds = useMemo(() => getChildIds(chunks, parentId), [chunks, parentId]);
  return useAppSelector(
    () =>
      childIds
        .map((id) => project.getVisibleRecord(kind, id))
        .filter((record) => record !== undefined),
    shallowEqual,
  );
}

export function useRecordSyncState(kind: RecordKind, id: string): SyncState {
  const project = useProjectStore();
  return useAppSelector(() => {
    const entry = project.getEntry(kind, id);
    return entry ? getSyncState(entry) : 'pending';
  });
}

/** Each action resolves once the change is stored. Show a rejection with getErrorMessage. */
export function useRecordActions() {
  const project = useProjectStore();
  return useMemo(
    () => ({
      /** `openedVersion` is the record when the user began editing, or null for a new record. */
      saveRecord: <Kind extends EditableKind>(
        kind: Kind,
        input: RecordInput<Kind>,
        openedVersion: RecordByKind[Kind] | null,
      ) => saveRecord(project, kind, input, openedVersion),
      deleteRecord: <Kind extends EditableKind>(kind: Kind, record: RecordByKind[Kind]) =>
        deleteRecord(project, kind, record),
    }),
    [project],
  );
}
