import { sql } from 'kysely';
import pg from 'pg';
import { expect, onTestFinished } from 'vitest';
import { test } from '../../../test/support/serverFixtures';
import { createTreeChange, pushAs } from '../../../test/support/testChanges';

const POLL_OPTIONS = { timeout: 30_000 };

async function connectAdministrator(server) {
  const client = new pg.Client(server.databaseUrl);
  await client.connect();
  onTestFinished(() => client.end());
  return client;
}

/** Ends the test database's other connections with the error that a PostgreSQL restart sends. */
function terminateConnections(client) {
  return client.query(`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and usename = current_user and pid <> pg_backend_pid()
  `);
}

async function countLockWaits(server) {
  const { rows } = await sql`
    select pid from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'
  `.execute(server.db);
  return rows.length;
}

test('recovers after losing its idle connections', async ({ server, worker }) => {
  await terminateConnections(await connectAdministrator(server));
  await expect.poll(() => worker.api.getCurrentUser(), POLL_OPTIONS).toEqual(worker.user);
});

test('a push that loses its connection fails with a 500 and can be repeated', async ({
  server,
  project,
  worker,
}) => {
  const administrator = await connectAdministrator(server);
  const tree = createTreeChange(project);
  await administrator.query('begin; lock table firm_clocks');
  const failedPush = pushAs(worker, tree).catch((error) => error);
  await expect.poll(() => countLockWaits(server), POLL_OPTIONS).toBe(1);

  await terminateConnections(administrator);

  expect(await failedPush).toMatchObject({ status: 500 });
  await administrator.query('rollback');
  await expect
    .poll(() => pushAs(worker, tree), POLL_OPTIONS)
    .toMatchObject([{ status: 'accepted' }]);
});
