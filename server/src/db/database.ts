import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Tables } from './tables';

const DEFAULT_POOL_SIZE = 10;
const CONNECTION_TIMEOUT_MS = 15_000;

/** A connection pool, or a transaction on one. */
export type Database = Kysely<Tables>;

function ignoreConnectionError(): void {
  // pg rejects the affected query and discards the connection. An `error` event without a
  // listener would also terminate the process.
}

export function createDatabase(databaseUrl: string, poolSize = DEFAULT_POOL_SIZE): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
  });
  pool.on('error', ignoreConnectionError);
  pool.on('connect', (client) => client.on('error', ignoreConnectionError));
  return new Kysely({ dialect: new PostgresDialect({ pool }), plugins: [new CamelCasePlugin()] });
}
