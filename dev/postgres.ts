import { userInfo } from 'node:os';
import pg from 'pg';

const DEFAULT_SERVER_URL = 'postgres://127.0.0.1:5432/postgres';
const CONNECTION_TIMEOUT_MS = 10_000;

function getServerUrl(): URL {
  const url = new URL(process.env.DATABASE_URL || DEFAULT_SERVER_URL);
  // pg falls back on the USER variable, which containers often leave unset.
  url.username ||= process.env.PGUSER || userInfo().username;
  return url;
}

/** Returns the URL of the database `name` on the server that DATABASE_URL points to. */
function getDatabaseUrl(name: string): string {
  const url = getServerUrl();
  url.pathname = name;
  return url.href;
}

function createSetupError({ host, username }: URL, cause: unknown): Error {
  const reason = cause instanceof AggregateError ? cause.errors[0] : cause;
  return new Error(
    [
      `Cannot use PostgreSQL at ${host} as "${username}": ${reason instanceof Error ? reason.message : String(reason)}`,
      'Start a PostgreSQL server there, or set DATABASE_URL to a server and a role that may create',
      'databases, for example DATABASE_URL=postgres://user:password@127.0.0.1:5432/postgres',
    ].join('\n'),
  );
}

async function runOnServer(operation: (client: pg.Client) => Promise<unknown>): Promise<void> {
  const url = getServerUrl();
  const client = new pg.Client({
    connectionString: url.href,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    await operation(client);
  } catch (error) {
    throw createSetupError(url, error);
  } finally {
    await client.end();
  }
}

/** Creates the database `name` unless it exists, and returns its URL. */
export async function ensureDatabase(name: string): Promise<string> {
  await runOnServer(async (client) => {
    const { rowCount } = await client.query('select from pg_database where datname = $1', [name]);
    if (rowCount === 0) {
      await client.query(
        `create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`,
      );
    }
  });
  return getDatabaseUrl(name);
}

export function dropDatabase(name: string): Promise<void> {
  return runOnServer((client) =>
    client.query(`drop database if exists ${pg.escapeIdentifier(name)} with (force)`),
  );
}
