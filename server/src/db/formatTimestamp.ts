import { sql, type Expression } from 'kysely';

/** Formats a timestamptz in SQL as Date.prototype.toISOString would. Null stays null. */
export function formatTimestamp<Value extends Date | null>(column: Expression<Value>) {
  type Formatted = Value extends Date ? string : null;
  return sql<Formatted>`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
