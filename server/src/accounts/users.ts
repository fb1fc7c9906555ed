import { hash } from '@node-rs/argon2';
import { emailSchema, type FirmUser, type User } from '@swardline/core';
import { sql } from 'kysely';
import type { Database } from '../db/database';
import { createNotFoundError, HttpError } from '../http/HttpError';

export const USER_COLUMNS = [
  'users.id',
  'users.firmId',
  'users.email',
  'users.displayName',
  'users.role',
] as const;

const USER_STATUS = sql<FirmUser['status']>`
  case
    when not users.active then 'deactivated'
    when users.password_hash is null then 'invited'
    else 'active'
  end`;

export function selectFirmUsers(db: Database, firmId: string) {
  return db
    .selectFrom('users')
    .select([...USER_COLUMNS, USER_STATUS.as('status')])
    .where('users.firmId', '=', firmId)
    .orderBy(sql`lower(users.display_name)`);
}

export function getFirmUser(db: Database, firmId: string, userId: string): Promise<FirmUser> {
  return selectFirmUsers(db, firmId)
    .where('users.id', '=', userId)
    .executeTakeFirstOrThrow(() => createNotFoundError('person'));
}

/** A user without a password is invited, and cannot sign in yet. */
export async function createUser(
  db: Database,
  { firmId, email, displayName, role, password }: Omit<User, 'id'> & { password?: string },
): Promise<User> {
  const passwordHash = password === undefined ? null : await hash(password);
  return db
    .insertInto('users')
    .values({ firmId, email: emailSchema.parse(email), displayName, role, passwordHash })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returning(USER_COLUMNS)
    .executeTakeFirstOrThrow(
      () => new HttpError('email_in_use', `${email} already has an account or an invite.`),
    );
}
