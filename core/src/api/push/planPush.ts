import type { RecordKind, SyncRecord } from '../../entities';
import type { PushRejection, PushResult } from '../schemas/sync';
import { clampStamp, decideChange, type StoredVersion } from './decideChange';
import { findAccessRejection, findEditRejection, type PushAccess } from './findRejection';
import type { ValidChange } from './validateChange';

/** A settled edit that is not the stored version. Keeping it makes a repeat harmless. */
export interface PastEdit {
  recordId: string;
  editId: string;
  /** The stamp that the edit was accepted with, or null if it lost or was replaced. */
  updatedAt: string | null;
}

export interface Conflict {
  kind: RecordKind;
  loser: SyncRecord;
  winner: SyncRecord;
  loserUserId: string;
  winnerUserId: string;
}

interface PushContext extends PushAccess {
  deviceId: string | null;
  serverTime: string;
  /** By record id. Must include the stored version of every pushed record and of its parent. */
  versions: ReadonlyMap<string, StoredVersion>;
  /** By getEditKey. Must include every past edit that the batch repeats. */
  pastEdits: ReadonlyMap<string, PastEdit>;
}

/** The response, and the entries to add to the context's maps and to the sync log. */
interface PushPlan {
  results: PushResult[];
  versions: Map<string, StoredVersion>;
  pastEdits: Map<string, PastEdit>;
  conflicts: Conflict[];
}

export function getEditKey(recordId: string, editId: string): string {
  return `${recordId}/${editId}`;
}

/** A push changes only `deleted` and `updatedAt` of a photo. Only an upload sets `remoteKey`. */
function restrictPhotoChange(change: ValidChange, stored: StoredVersion | undefined): ValidChange {
  if (change.kind !== 'photo') {
    return change;
  }
  const { deleted, updatedAt } = change.record;
  const photo = stored?.kind === 'photo' ? stored.record : { ...change.record, remoteKey: null };
  return { ...change, record: { ...photo, deleted, updatedAt } };
}

/** Applies a batch in order, without side effects. Each change sees the changes before it. */
export function planPush(changes: (ValidChange | PushRejection)[], context: PushContext): PushPlan {
  const plan: PushPlan = { results: [], versions: new Map(), pastEdits: new Map(), conflicts: [] };
  const writer = { userId: context.user.id, deviceId: context.deviceId };

  function getVersion(id: string): StoredVersion | undefined {
    return plan.versions.get(id) ?? context.versions.get(id);
  }

  function findRepeatResult(editId: string, stored: StoredVersion): PushResult | null {
    const { id } = stored.record;
    const key = getEditKey(id, editId);
    const edit =
      editId === stored.editId
        ? stored.record
        : (plan.pastEdits.get(key) ?? context.pastEdits.get(key));
    if (!edit) {
      return null;
    }
    return edit.updatedAt === null
      ? { id, status: 'conflict', winner: stored.record }
      : { id, status: 'accepted', updatedAt: edit.updatedAt };
  }

  function addPastEdit(recordId: string, editId: string | null, updatedAt: string | null): void {
    if (editId !== null) {
      plan.pastEdits.set(getEditKey(recordId, editId), { recordId, editId, updatedAt });
    }
  }

  function addConflict(loser: StoredVersion, winner: StoredVersion): void {
    plan.conflicts.push({
      kind: winner.kind,
      loser: loser.record,
      winner: winner.record,
      loserUserId: loser.writer.userId,
      winnerUserId: winner.writer.userId,
    });
  }

  function createVersion({ kind, record, editId }: ValidChange, updatedAt: string): StoredVersion {
    const createdBy = getVersion(record.id)?.record.createdBy ?? writer.userId;
    // Destructuring loses the correlation between `kind` and `record`.
    return { kind, record: { ...record, updatedAt, createdBy }, writer, editId } as StoredVersion;
  }

  function applyCreate(change: ValidChange): PushResult {
    const { id } = change.record;
    const updatedAt = clampStamp(change.record.updatedAt, context.serverTime);
    plan.versions.set(id, createVersion(change, updatedAt));
    return { id, status: 'accepted', updatedAt };
  }

  function applyUpdate(change: ValidChange, stored: StoredVersion): PushResult {
    const { id } = change.record;
    const decision = decideChange(change, stored, writer, context.serverTime);
    switch (decision.outcome) {
      case 'unchanged':
        addPastEdit(id, change.editId, stored.record.updatedAt);
        return { id, status: 'accepted', updatedAt: stored.record.updatedAt };
      case 'lost':
        addPastEdit(id, change.editId, null);
        addConflict(createVersion(change, change.record.updatedAt), stored);
        return { id, status: 'conflict', winner: stored.record };
      case 'won': {
        const version = createVersion(change, decision.updatedAt);
        addPastEdit(id, stored.editId, stored.record.updatedAt);
        if (decision.overwritesUnseenEdit) {
          addConflict(stored, version);
        }
        plan.versions.set(id, version);
        return { id, status: 'accepted', updatedAt: decision.updatedAt };
      }
    }
  }

  function applyNewEdit(pushed: ValidChange, stored: StoredVersion | undefined): PushResult {
    const change = restrictPhotoChange(pushed, stored);
    for (const editId of change.replacedEditIds) {
      addPastEdit(change.record.id, editId, null);
    }
    return stored ? applyUpdate(change, stored) : applyCreate(change);
  }

  function applyChange(change: ValidChange): PushResult {
    const stored = getVersion(change.record.id);
    return (
      findAccessRejection(change, context, stored) ??
      (stored && findRepeatResult(change.editId, stored)) ??
      findEditRejection(change, context, getVersion) ??
      applyNewEdit(change, stored)
    );
  }

  plan.results = changes.map((change) => ('status' in change ? change : applyChange(change)));
  return plan;
}
