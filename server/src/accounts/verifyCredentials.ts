import { hash, verify } from '@node-rs/argon2';
import { userSchema, type User } from '@swardline/core';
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
  // Parallel guesses all pass the first check. This one withholds the results past the limit.
  await assertNotThrottled(db, attempt);
  if (!user) {
    await recordLoginFailure(db, attempt);
    throw new HttpError('invalid_credentials', 'Wrong email or password.');
  }
  return user;
}
