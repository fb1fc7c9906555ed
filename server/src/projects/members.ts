import type { Database } from '../db/database';
import { runWithFirmLock } from '../db/runWithFirmLock';
import { HttpError } from '../http/HttpError';

export async function addMember(db: Database, projectId: string, userId: string): Promise<void> {
  await db
    .insertInto('projectMembers')
    .values({ projectId, userId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Returns the firm's projects in which no manager can sign in. An open invite does not count. */
export async function listUnmanagedProjectIds(db: Database, firmId: string): Promise<string[]> {
  const managedProjectIds = db
    .selectFrom('projectMembers')
    .innerJoin('users', 'users.id', 'projectMembers.userId')
    .select('projectId')
    .where('users.firmId', '=', firmId)
    .where('role', '=', 'manager')
    .where('active', '=', true)
    .where('passwordHash', 'is not', null);
  const projects = await db
    .selectFrom('projects')
    .select('id')
    .where('firmId', '=', firmId)
    .where('id', 'not in', managedProjectIds)
    .execute();
  return projects.map(({ id }) => id);
}

export function removeMember(
  db: Database,
  project: { id: string; firmId: string },
  userId: string,
): Promise<void> {
  return runWithFirmLock(db, project.firmId, async (transaction) => {
    await transaction
      .deleteFrom('projectMembers')
      .where('projectId', '=', project.id)
      .where('userId', '=', userId)
      .execute();
    const unmanagedProjectIds = await listUnmanagedProjectIds(transaction, project.firmId);
    if (unmanagedProjectIds.includes(project.id)) {
      throw new HttpError(
        'last_manager',
        'A project needs at least one active manager. Add another manager first.',
      );
    }
  });
}
