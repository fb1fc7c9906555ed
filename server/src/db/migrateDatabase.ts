import { Migrator } from 'kysely';
import type { Database } from './database';
import * as accounts from './migrations/001_accounts';
import * as projects from './migrations/002_projects';
import * as sync from './migrations/003_sync';

const MIGRATIONS = { '001_accounts': accounts, '002_projects': projects, '003_sync': sync };

/** Several processes may run this at once, because the migrator holds a database lock. */
export async function migrateDatabase(db: Database): Promise<void> {
  const migrator = new Migrator({
    db: db.withoutPlugins(),
    provider: { getMigrations: async () => MIGRATIONS },
  });
  const { error } = await migrator.migrateToLatest();
  if (error) {
    throw error;
  }
}
