import type { SyncRecord, TaggedRecord } from '../../entities';
import type { ValidChange } from './validateChange';

export interface Writer {
  userId: string;
  deviceId: string | null;
}

export type StoredVersion = TaggedRecord & {
  writer: Writer;
  /** Null for the version that a photo upload created, which is not an edit. */
  editId: string | null;
};

type Decision =
  | { outcome: 'unchanged' | 'lost' }
  | { outcome: 'won'; updatedAt: string; overwritesUnseenEdit: boolean };

/** Users share phones, so a device id alone does not identify who has seen a version. */
function isSameWriter(first: Writer, second: Writer): boolean {
  return (
    first.deviceId !== null && first.deviceId === second.deviceId && first.userId === second.userId
  );
}

/** Both records are output of the same schema, so their keys are in the same order. */
function isSameVersion(pushed: SyncRecord, stored: SyncRecord): boolean {
  return (
    pushed.updatedAt === stored.updatedAt &&
    JSON.stringify({ ...pushed, createdBy: stored.createdBy }) === JSON.stringify(stored)
  );
}

/** Stamps are normalized, so string order is time order. */
export function clampStamp(stamp: string, serverTime: string): string {
  return stamp > serverTime ? serverTime : stamp;
}

/** Decides between a pushed change and the stored version. On a tie the stored version stays. */
export function decideChange(
  change: ValidChange,
  stored: StoredVersion,
  writer: Writer,
  serverTime: string,
): Decision {
  if (isSameVersion(change.record, stored.record)) {
    return { outcome: 'unchanged' };
  }

  const pushedStamp = change.record.updatedAt;
  const clampedStamp = clampStamp(pushedStamp, serverTime);
  const storedStamp = stored.record.updatedAt;
  const isStoredEdit = stored.editId !== null;
  const hasSeenStored = change.baseUpdatedAt === storedStamp || isSameWriter(writer, stored.writer);
  // Clamping must not make an edit lose to the version that it was made from.
  const competingStamp = hasSeenStored ? pushedStamp : clampedStamp;
  if (isStoredEdit && competingStamp <= storedStamp) {
    return { outcome: 'lost' };
  }
  const updatedAtMs = Math.max(Date.parse(clampedStamp), Date.parse(storedStamp) + 1);
  return {
    outcome: 'won',
    updatedAt: new Date(updatedAtMs).toISOString(),
    overwritesUnseenEdit: isStoredEdit && !hasSeenStored,
  };
}
