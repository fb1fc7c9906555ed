import { sql } from 'kysely';
import type { Database } from '../db/database';
import { SPECIES_LIST } from './speciesList';

/** Replaces the species table with this release's list. */
export function loadSpecies(db: Database): Promise<void> {
  const rows = SPECIES_LIST.map((species, position) => ({ ...species, position }));
  return db.transaction().execute(async (transaction) => {
    // Serializes servers that start together, without blocking readers.
    await sql`lock table species in exclusive mode`.execute(transaction);
    await transaction.deleteFrom('species').execute();
    await transaction.insertInto('species').values(rows).execute();
  });
}
