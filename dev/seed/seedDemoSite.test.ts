import { expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../../test/support/testServer';
import { createDemoFirm, signInDemoUsers } from './demoFirm';
import { seedDemoSite } from './seedDemoSite';

test('a demo field worker can pull the seeded site', async () => {
  const server = await startTestServer();
  onTestFinished(server.stop);
  await createDemoFirm(server.db);
  const clients = await signInDemoUsers(server.url);

  await seedDemoSite(clients);

  const { changes } = await clients.arborist.pullChanges();
  const kinds = new Set(changes.map(({ kind }) => kind));
  expect(kinds).toEqual(new Set(['asset', 'area', 'meter', 'reading', 'maintenance']));
});
