import { API_TIMEOUT_MS, assetSchema } from '@swardline/core';
import { expect, vi } from 'vitest';
import { FAULTS } from '../../../test/fakes/interceptableServer';
import { enableFakeTimeouts, test } from '../../../test/fakes/phoneTest';
import { createTreeInput } from '../../../test/fakes/recordInputs';

const PULL_ROUTE = 'GET /sync/pull';

function addServerTrees(server, projectId, treeCount) {
  for (let index = 0; index < treeCount; index++) {
    const input = createTreeInput({ projectId, updatedAt: '2020-06-10T16:00:00.000Z' });
    server.records.saveVersion({ kind: 'asset', record: assetSchema.parse(input) });
  }
}

test('a pull never overwrites a pending edit', async ({
  phone,
  managerPhone,
  server,
  sharedTree,
}) => {
  await phone.editTree(sharedTree, { notes: 'pending' });
  await managerPhone.editTree(sharedTree, { notes: 'pulled' });
  await managerPhone.syncNow();
  server.setInterceptor(FAULTS.serverError, 'POST /sync/push');
  await phone.syncNow();
  expect(phone.getRecord('asset', sharedTree.id).notes).toBe('pending');
});

test('work saved during a long pull is pushed before the next page', async ({
  phone,
  projectId,
  server,
}) => {
  addServerTrees(server, projectId, 2500);
  const firstPage = server.delayNextResponse(PULL_ROUTE);
  void phone.syncNow();
  const sendFirstPage = await firstPage;
  const tree = await phone.createTree();
  sendFirstPage();
  await server.delayNextResponse(PULL_ROUTE);
  expect(server.records.versions.has(tree.id)).toBe(true);
});

test('a long pull reports its progress', async ({ phone, projectId, server }) => {
  addServerTrees(server, projectId, 2500);
  const progressTexts = new Set();
  phone.userStore.redux.subscribe(() => {
    const { progress } = phone.getSyncStatus();
    if (progress) progressTexts.add(`${progress.completedCount}/${progress.totalCount}`);
  });
  await phone.syncNow();
  expect([...progressTexts]).toEqual(['1000/2500', '2000/2500', '2500/2500']);
});

test('a pull killed in the middle of a page resumes with no gap or duplicate', async ({
  phone,
  projectId,
  server,
}) => {
  addServerTrees(server, projectId, 2500);
  phone.remainingWriteCount = 12;
  await phone.syncNow();
  expect(phone.isKilled).toBe(true);
  await phone.restartApp();
  await phone.syncNow();
  expect(phone.project.getEntries('asset')).toHaveLength(2500);
});

test('the page size halves after a timeout', async ({ phone, server }) => {
  enableFakeTimeouts();
  const page = server.delayNextResponse(PULL_ROUTE);
  void phone.syncNow();
  await page;
  vi.advanceTimersByTime(API_TIMEOUT_MS);
  await phone.syncNow();
  const pulls = server.requests.filter(({ route }) => route === PULL_ROUTE);
  expect(pulls.slice(-2).map(({ url }) => url.searchParams.get('limit'))).toEqual(['1000', '500']);
});
