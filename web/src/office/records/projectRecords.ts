import {
  getClockOffsetMs,
  RECORD_KINDS,
  type PullResponse,
  type RecordByKind,
  type RecordKind,
  type SyncRecord,
} from '@swardline/core';

interface RecordCollection<Item> {
  /** Includes deleted records. */
  byId: ReadonlyMap<string, Item>;
  /** The records that are not deleted. Keeps its identity until a record of this kind changes. */
  items: readonly Item[];
}

type RecordCollections = { [Kind in RecordKind]: RecordCollection<RecordByKind[Kind]> };

export interface ProjectRecords extends RecordCollections {
  cursor?: string;
  epoch?: string;
  /** False until the last page of the first pull has arrived. */
  isComplete: boolean;
  /** Server time minus browser time. */
  clockOffsetMs: number;
}

const EMPTY_COLLECTION: RecordCollection<never> = { byId: new Map<string, never>(), items: [] };

export const EMPTY_RECORDS: ProjectRecords = {
  asset: EMPTY_COLLECTION,
  area: EMPTY_COLLECTION,
  meter: EMPTY_COLLECTION,
  reading: EMPTY_COLLECTION,
  maintenance: EMPTY_COLLECTION,
  photo: EMPTY_COLLECTION,
  isComplete: false,
  clockOffsetMs: 0,
};

export function applyChanges(
  records: ProjectRecords,
  changes: readonly { kind: RecordKind; record: SyncRecord }[],
): ProjectRecords {
  let result = records;
  for (const kind of RECORD_KINDS) {
    const kindChanges = changes.filter((change) => change.kind === kind);
    if (kindChanges.length === 0) continue;
    const byId = new Map<string, SyncRecord>(records[kind].byId);
    for (const { record } of kindChanges) byId.set(record.id, record);
    const items = [...byId.values()].filter((record) => !record.deleted);
    result = { ...result, [kind]: { byId, items } };
  }
  return result;
}

export function applyPullPage(
  records: ProjectRecords,
  page: PullResponse,
  nowMs: number,
): ProjectRecords {
  const clockOffsetMs = getClockOffsetMs(page.serverTime, nowMs);
  // A new epoch means that a backup was restored, so the cached records and cursor are invalid.
  if (records.epoch !== undefined && records.epoch !== page.epoch) {
    return { ...EMPTY_RECORDS, clockOffsetMs };
  }
  const { cursor, epoch, more, changes } = page;
  return {
    ...applyChanges(records, changes),
    cursor,
    epoch,
    isComplete: records.isComplete || !more,
    clockOffsetMs,
  };
}
