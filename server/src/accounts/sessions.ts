import type { Session, User } from '@swardline/core';
import type { Database } from '../db/database';
import { HttpError } from '../http/HttpError';
import { createToken, hashText } from './tokens';
import { USER_COLUMNS } from './users';

export const ACCESS_TOKEN_LIFETIME_MS = 60 * 60_000;
/** Counted from the latest refresh. */
export const SESSION_LIFETIME_MS = 90 * 24 * 60 * 60_000;

async function createAccessToken(db: Database, refreshTokenHash: string, now: Date) {
  const accessToken = createToken();
  const expiresAt = new Date(now.getTime() + ACCESS_TOKEN_LIFETIME_MS);
  await db
    .insertInto('accessTokens')
    .values({ tokenHash: hashText(accessToken), refreshTokenHash, expiresAt })
    .execute();
  return accessToken;
}

export async function createSession(db: Database, user: User, now: Date): Promise<Session> {
  const refreshToken = createToken();
  const refreshTokenHash = hashText(refreshToken);
  const expiresAt = new Date(now.getTime() + SESSION_LIFETIME_MS);
  await db
    .deleteFrom('sessions')
    .where('userId', '=', user.id)
    .where('expiresAt', '<=', now)
    .execute();
  await db
    .insertInto('sessions')
    .values({ refreshTokenHash, userId: user.id, expiresAt })
    .execute();
  return { accessToken: await createAccessToken(db, refreshTokenHash, now), refreshToken, user };
}

/** The refresh token is not rotated, so a client can repeat a refresh whose response was lost. */
export function refreshSession(db: Database, refreshToken: string, now: Date): Promise<Session> {
  const refreshTokenHash = hashText(refreshToken);
  return db.transaction().execute(async (transaction) => {
    const user = await transaction
      .updateTable('sessions')
      .from('users')
      .set({ expiresAt: new Date(now.getTime() + SESSION_LIFETIME_MS) })
      .whereRef('users.id', '=', 'sessions.userId')
      .where('refreshTokenHash', '=', refreshTokenHash)
      .where('expiresAt', '>', now)
      .where('users.active', '=', true)
      .returning(USER_COLUMNS)
      .executeTakeFirstOrThrow(
        () => new HttpError('session_expired', 'Your session has ended. Sign in again.'),
      );
    await transaction
      .deleteFrom('accessTokens')
      .where('refreshTokenHash', '=', refreshTokenHash)
      .where('expiresAt', '<=', now)
      .execute();
    const accessToken = await createAccessToken(transaction, refreshTokenHash, now);
    return { accessToken, refreshToken, user };
  });
}

export async function deleteSession(db: Database, refreshToken: string): Promise<void> {
  await db.deleteFrom('sessions').where('refreshTokenHash', '=', hashText(refreshToken)).execute();
}

/** Signs the user out everywhere, and invalidates their invite and reset links. */
export async function revokeUserTokens(db: Database, userId: string): Promise<void> {
  await db.deleteFrom('sessions').where('userId', '=', userId).execute();
  await db.deleteFrom('passwordLinks').where('userId', '=', userId).execute();
}

export function findUserByAccessToken(
  db: Database,
  accessToken: string,
  now: Date,
): Promise<User | undefined> {
  return db
    .selectFrom('accessTokens')
    .innerJoin('sessions', 'sessions.refreshTokenHash', 'accessTokens.refreshTokenHash')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(USER_COLUMNS)
    .where('accessTokens.tokenHash', '=', hashText(accessToken))
    .where('accessTokens.expiresAt', '>', now)
    .where('users.active', '=', true)
    .executeTakeFirst();
}
