import { hash } from '@node-rs/argon2';
import type { PasswordLink, SetPasswordRequest, User } from '@swardline/core';
import type { AppContext } from '../context';
import type { Database } from '../db/database';
import { HttpError } from '../http/HttpError';
import { clearLoginFailures } from './loginThrottle';
import { revokeUserTokens } from './sessions';
import { createToken, hashText } from './tokens';
import { USER_COLUMNS } from './users';

export const LINK_LIFETIMES = {
  invite: { durationMs: 7 * 24 * 60 * 60_000, label: '7 days' },
  reset: { durationMs: 60 * 60_000, label: '1 hour' },
} as const;

/** The token is in the fragment, which a browser sends to no server. */
export function getPasswordLinkUrl(publicUrl: string, token: string): string {
  return `${publicUrl}/office/set-password#token=${token}`;
}

/** Stores a new link, and returns its token. */
export async function createPasswordLink(
  db: Database,
  userId: string,
  purpose: PasswordLink['purpose'],
  now: Date,
): Promise<string> {
  const token = createToken();
  const expiresAt = new Date(now.getTime() + LINK_LIFETIMES[purpose].durationMs);
  await db
    .deleteFrom('passwordLinks')
    .where('userId', '=', userId)
    .where('expiresAt', '<=', now)
    .execute();
  await db
    .insertInto('passwordLinks')
    .values({ tokenHash: hashText(token), userId, purpose, expiresAt })
    .execute();
  return token;
}

export async function getPasswordLink(
  db: Database,
  token: string,
  now: Date,
): Promise<PasswordLink> {
  const { purpose, ...user } = await db
    .selectFrom('passwordLinks')
    .innerJoin('users', 'users.id', 'passwordLinks.userId')
    .select([...USER_COLUMNS, 'purpose'])
    .where('tokenHash', '=', hashText(token))
    .where('expiresAt', '>', now)
    .where('users.active', '=', true)
    // Inside a transaction, the lock makes a concurrent use of the link wait and then fail.
    .forUpdate()
    .executeTakeFirstOrThrow(
      () => new HttpError('link_expired', 'This link has expired or has already been used.'),
    );
  return { purpose, user };
}

export function setPassword(
  { db, clock }: AppContext,
  { token, password }: SetPasswordRequest,
): Promise<User> {
  return db.transaction().execute(async (transaction) => {
    const { user } = await getPasswordLink(transaction, token, clock.now());
    const passwordHash = await hash(password);
    await transaction
      .updateTable('users')
      .set({ passwordHash })
      .where('id', '=', user.id)
      .execute();
    await revokeUserTokens(transaction, user.id);
    await clearLoginFailures(transaction, user.email);
    return user;
  });
}
