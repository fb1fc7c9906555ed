import type { RecordByKind, RecordKind } from '@swardline/core';

export interface PendingEdit<Kind extends RecordKind> {
  editId: string;
  /** The latest unsettled edits that this one replaced. Their pushes may still be in transit. */
  replacedEditIds?: string[];
  baseUpdatedAt: string | null;
  /** Orders the queue. A later edit of the same record keeps it. */
  sequenceNumber: number;
  /** The newest known server version, or null when the server is not known to have the record. */
  serverRecord: RecordByKind[Kind] | null;
}

/** A record with its queue state. The queue is derived from entries, so one write commits both. */
export type RecordEntry<Kinds extends RecordKind = RecordKind> = {
  [Kind in Kinds]: {
    kind: Kind;
    record: RecordByKind[Kind];
    /** Present until the server has settled the local edit in `record`. */
    edit?: PendingEdit<Kind>;
    /** Present until the server has the photo's file. */
    upload?: { failureCount: number };
    /** Present while the edit or upload waits for a manual retry. */
    failureReason?: string;
    /** True when `record` is a tombstone that this phone made. */
    isDeletedLocally?: boolean;
  };
}[Kinds];

/** The entries under one storage key. Immutable, so an unchanged chunk keeps its identity. */
export type Chunk<Kind extends RecordKind = RecordKind> = readonly RecordEntry<Kind>[];

export type SyncState = 'synced' | 'pending' | 'failed';

export function isUnsent<Kind extends RecordKind>(entry: RecordEntry<Kind>): boolean {
  return entry.edit !== undefined || entry.upload !== undefined;
}

export function getSyncState<Kind extends RecordKind>(entry: RecordEntry<Kind>): SyncState {
  if (entry.failureReason !== undefined) return 'failed';
  return isUnsent(entry) ? 'pending' : 'synced';
}
