import type { FirmUser, User } from '@swardline/core';
import type { Database } from '../db/database';
import { runWithFirmLock } from '../db/runWithFirmLock';
import { HttpError } from '../http/HttpError';
import { addMember, listUnmanagedProjectIds } from '../projects/members';
import { revokeUserTokens } from './sessions';
import { getFirmUser } from './users';

/**
 * A deactivated user keeps their memberships, so reactivating them restores their access.
 * `actor` joins each project that loses its only manager. Refusing would make that manager
 * impossible to deactivate, because only members can add members.
 */
export async function setUserActive(
  db: Database,
  actor: User,
  userId: string,
  active: boolean,
): Promise<FirmUser> {
  if (userId === actor.id && !active) {
    throw new HttpError('forbidden', 'You cannot deactivate your own account.');
  }
  return runWithFirmLock(db, actor.firmId, async (transaction) => {
    // Two managers who deactivate each other at the same time must not leave the firm without one.
    const { status: actorStatus } = await getFirmUser(transaction, actor.firmId, actor.id);
    if (actorStatus !== 'active') {
      throw new HttpError('forbidden', 'Your account has been deactivated.');
    }
    const user = await getFirmUser(transaction, actor.firmId, userId);
    await transaction.updateTable('users').set({ active }).where('id', '=', user.id).execute();
    if (!active) {
      await revokeUserTokens(transaction, user.id);
      for (const projectId of await listUnmanagedProjectIds(transaction, actor.firmId)) {
        await addMember(transaction, projectId, actor.id);
      }
    }
    return getFirmUser(transaction, actor.firmId, userId);
  });
}
