import { sql } from 'kysely';
import type { Database } from './database';

/**
 * Runs `operation` in a transaction that holds the firm's clock row. A firm's writers therefore
 * commit in clock order, and a pull cannot pass a row that has yet to commit.
 */
export function runWithFirmLock<Result>(
  db: Database,
  firmId: string,
  operation: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async (transaction) => {
    // The timeout releases the lock if this process stops responding while it holds it.
    await sql`
      select set_config('idle_in_transaction_session_timeout', '30s', true)
      from firm_clocks where firm_id = ${firmId} for update
    `.execute(transaction);
    return operation(transaction);
  });
}
