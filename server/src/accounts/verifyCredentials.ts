import { hash, verify } from '@node-rs/argon2';
import { userSchema, type User } from '@swardline/core';
import { sql } from 'kysely';
import type { Database } from '../db/database';
import { HttpError } from '../http/HttpError';
import { assertNotThrottled, recordLoginFailure, type LoginAttempt } from './loginThrottle';
import { USER_COLUMNS } from './users';

async function findUserByPassword(db: Database, email: string, password: string) {
  const row = await db
    .selectFrom('users')
    .select([...USER_COLUMNS, 'passwordHash'])
    .where('email', '=', email)
    .where('active', '=', true)
    .executeTakeFirst();
  if (!row?.passwordHash) {
    // Hashing costs as much as verifying, so the response time does not reveal which emails exist.
    await hash(password);
    return null;
  }
  return (await verify(row.passwordHash, password)) ? userSchema.parse(row) : null;
}

export async function verifyCredentials(
  db: Database,
  attempt: LoginAttempt,
  password: string,
): Promise<User> {
  await assertNotThrottled(db, attempt);
  const user = await findUserByPassword(db, attempt.email, password);
  // Parallel guesses all pass the first check, so their outcomes are counted one at a time.
  await db.transaction().execute(async (transaction) => {
    await sql`select pg_advisory_xact_lock(hashtext(${attempt.email}))`.execute(transaction);
    await assertNotThrottled(transaction, attempt);
    if (!user) {
      await recordLoginFailure(transaction, attempt);
    }
  });
  if (!user) {
    throw new HttpError('invalid_credentials', 'Wrong email or password.');
  }
  return user;
}
