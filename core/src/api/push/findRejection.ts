import { canDeleteRecord } from '../../access';
import { getParentRef, type RecordKind, type User } from '../../entities';
import type { PushRejection } from '../schemas/sync';
import type { StoredVersion } from './decideChange';
import { createRejection, type ValidChange } from './validateChange';

export interface PushAccess {
  user: Pick<User, 'id' | 'role'>;
  /** The projects that the user may view. */
  projectIds: ReadonlySet<string>;
}

function isInProject(version: StoredVersion | undefined, kind: RecordKind, projectId: string) {
  return version?.kind === kind && version.record.projectId === projectId;
}

/** Checks that the record is one that the user may see. This applies even to a repeated edit. */
export function findAccessRejection(
  { kind, record: { id, projectId } }: ValidChange,
  { projectIds }: PushAccess,
  stored: StoredVersion | undefined,
): PushRejection | null {
  if (!projectIds.has(projectId)) {
    return createRejection(id, 'project_not_found', 'You are not a member of this project.');
  }
  if (stored && !isInProject(stored, kind, projectId)) {
    return createRejection(id, 'id_in_use', 'This ID already belongs to another record.');
  }
  return null;
}

/** Checks a new edit against the current state. A repeated edit has already passed this check. */
export function findEditRejection(
  change: ValidChange,
  { user }: PushAccess,
  getVersion: (id: string) => StoredVersion | undefined,
): PushRejection | null {
  const { kind } = change;
  const { id, projectId, deleted } = change.record;
  const stored = getVersion(id);
  if (deleted !== (stored?.record.deleted ?? false) && !canDeleteRecord(user, kind)) {
    const action = deleted ? 'delete a' : 'restore a deleted';
    return createRejection(id, 'forbidden', `Only a manager can ${action} ${kind}.`);
  }
  if (kind === 'photo' && !stored && !deleted) {
    return createRejection(id, 'photo_not_uploaded', 'This photo has not been uploaded yet.');
  }
  const parent = getParentRef(change);
  if (parent && !isInProject(getVersion(parent.id), parent.kind, projectId)) {
    return createRejection(id, 'parent_not_found', `Its ${parent.kind} is not in this project.`);
  }
  return null;
}
