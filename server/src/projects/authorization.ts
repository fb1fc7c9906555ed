import { canViewProject, type User } from '@swardline/core';
import { sql } from 'kysely';
import type { Database } from '../db/database';
import { createNotFoundError, HttpError } from '../http/HttpError';

/** A predicate from core's access rules. */
type Permission = (user: User) => boolean;

export function assertPermission(user: User, isPermitted: Permission): void {
  if (!isPermitted(user)) {
    throw new HttpError('forbidden', 'Only a manager can do this.');
  }
}

/** Returns the project. Throws 404 if the user may not view it, then 403 if `permission` fails. */
export async function authorizeProject(
  db: Database,
  user: User,
  projectId: string,
  permission?: Permission,
) {
  const project = await db
    .selectFrom('projects')
    .leftJoin('projectMembers', (join) =>
      join.onRef('projectId', '=', 'projects.id').on('userId', '=', user.id),
    )
    .selectAll('projects')
    .select(sql<boolean>`user_id is not null`.as('isMember'))
    .where('projects.id', '=', projectId)
    .executeTakeFirst();
  if (!project || !canViewProject(user, project)) {
    throw createNotFoundError('project');
  }
  if (permission) {
    assertPermission(user, permission);
  }
  return project;
}

/** The set-based form of canViewProject. */
export function selectVisibleProjects(db: Database, user: User) {
  return db
    .selectFrom('projects')
    .where('projects.firmId', '=', user.firmId)
    .where(
      'projects.id',
      'in',
      db.selectFrom('projectMembers').select('projectId').where('userId', '=', user.id),
    );
}

export async function listVisibleProjectIds(db: Database, user: User): Promise<string[]> {
  const projects = await selectVisibleProjects(db, user).select('id').execute();
  return projects.map(({ id }) => id);
}
