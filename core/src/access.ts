import type { RecordKind, User } from './entities';

type Actor = Pick<User, 'role'>;

function isManager(user: Actor): boolean {
  return user.role === 'manager';
}

/** Only members see a project. The manager role grants no access by itself. */
export function canViewProject(
  user: Pick<User, 'firmId'>,
  project: { firmId: string; isMember: boolean },
): boolean {
  return project.firmId === user.firmId && project.isMember;
}

export const canUseOffice = isManager;
export const canManageProjects = isManager;
export const canManageUsers = isManager;
export const canManageDocuments = isManager;
export const canManageShareLinks = isManager;
export const canExportProject = isManager;

/** Covers both directions of a change to `deleted`: delete and restore. */
export function canDeleteRecord(user: Actor, kind: RecordKind): boolean {
  return kind !== 'meter' || isManager(user);
}
