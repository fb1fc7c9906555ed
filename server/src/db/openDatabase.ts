import { loadSpecies } from '../species/loadSpecies';
import { createDatabase, type Database } from './database';
import { migrateDatabase } from './migrateDatabase';

/** Connects, migrates and loads the species list. The caller closes the result with `destroy`. */
export async function openDatabase(databaseUrl: string, poolSize?: number): Promise<Database> {
  const db = createDatabase(databaseUrl, poolSize);
  try {
    await migrateDatabase(db);
    await loadSpecies(db);
    return db;
  } catch (cause) {
    await db.destroy();
    throw new Error('Cannot open the PostgreSQL database at DATABASE_URL', { cause });
  }
}
