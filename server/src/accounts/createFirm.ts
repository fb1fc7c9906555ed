import type { User } from '@swardline/core';
import type { Database } from '../db/database';
import { createUser } from './users';

interface NewFirm {
  name: string;
  manager: { email: string; displayName: string; password: string };
}

/** Creates a firm, and returns its first manager. */
export function createFirm(db: Database, { name, manager }: NewFirm): Promise<User> {
  return db.transaction().execute(async (transaction) => {
    const { id: firmId } = await transaction
      .insertInto('firms')
      .values({ name })
      .returning('id')
      .executeTakeFirstOrThrow();
    await transaction.insertInto('firmClocks').values({ firmId, syncTimeUs: 0 }).execute();
    return createUser(transaction, { ...manager, firmId, role: 'manager' });
  });
}
