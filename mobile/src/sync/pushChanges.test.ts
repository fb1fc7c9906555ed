import { API_TIMEOUT_MS } from '@swardline/core';
import { expect, vi } from 'vitest';
import { FAULTS } from '../../../test/fakes/interceptableServer';
import { enableFakeTimeouts, getPushedBatches, test } from '../../../test/fakes/phoneTest';
import {
  createAreaInput,
  createMeterInput,
  createReadingInput,
} from '../../../test/fakes/recordInputs';

const PUSH_ROUTE = 'POST /sync/push';

test.for(['lostRequest', 'lostResponse', 'serverError', 'captivePortal'])(
  'a change stays pending when its push ends in %s',
  async (fault, { phone, server }) => {
    await phone.createTree();
    server.setInterceptor(FAULTS[fault], PUSH_ROUTE);
    await phone.syncNow();
    expect(phone.getUnsentItems()).toMatchObject([{ state: 'pending' }]);
    expect(phone.getSyncStatus().errorMessage).toEqual(expect.any(String));
  },
);

test('a 5xx on push does not block the pull', async ({ phone, managerPhone, server }) => {
  const tree = await managerPhone.createTree();
  await managerPhone.syncNow();
  await phone.createTree();
  server.setInterceptor(FAULTS.serverError, PUSH_ROUTE);
  await phone.syncNow();
  expect(phone.getRecord('asset', tree.id)).toBeDefined();
});

test('changes are pushed by kind, then in the order queued', async ({
  phone,
  server,
  sharedTree,
}) => {
  const meter = await phone.createRecord('meter', createMeterInput());
  const reading = await phone.createRecord('reading', createReadingInput(meter.id));
  const newTree = await phone.createTree();
  await phone.editTree(sharedTree, { notes: 'edited' });
  server.requests.length = 0;
  await phone.syncNow();
  const pushedIds = getPushedBatches(server)
    .flat()
    .map(({ record }) => record.id);
  expect(pushedIds).toEqual([newTree.id, sharedTree.id, meter.id, reading.id]);
});

test('an edit made while its record is in flight is sent too', async ({ phone, server }) => {
  const tree = await phone.createTree();
  const push = server.delayNextResponse(PUSH_ROUTE);
  void phone.syncNow();
  const sendResponse = await push;
  await phone.editTree(tree, { notes: 'edited in flight' });
  sendResponse();
  await phone.waitForSync();
  expect(server.records.versions.get(tree.id).record.notes).toBe('edited in flight');
  expect(server.records.logEntries).toEqual([]);
});

test('a failed push that arrives after the next edit is not logged', async ({ phone, server }) => {
  let deliverFailedPush;
  server.setInterceptor(async (_request, forwardRequest) => {
    deliverFailedPush ??= forwardRequest;
    return null;
  }, PUSH_ROUTE);
  const tree = await phone.createTree();
  await phone.syncNow();
  await phone.editTree(tree, { notes: 'next edit' });
  server.setInterceptor(FAULTS.none);
  await phone.syncNow();

  await deliverFailedPush();

  expect(server.records.versions.get(tree.id).record.notes).toBe('next edit');
  expect(server.records.logEntries).toEqual([]);
});

test('a batch is bounded in bytes', async ({ phone, server }) => {
  for (let index = 0; index < 4; index++) await phone.createRecord('area', createAreaInput(4000));
  await phone.syncNow();
  expect(getPushedBatches(server).map((batch) => batch.length)).toEqual([2, 2]);
});

test('a batch halves after a timeout', async ({ phone, server }) => {
  enableFakeTimeouts();
  await phone.createTrees(8);
  const push = server.delayNextResponse(PUSH_ROUTE);
  void phone.syncNow();
  await push;
  vi.advanceTimersByTime(API_TIMEOUT_MS);
  await phone.syncNow();
  expect(getPushedBatches(server).map((batch) => batch.length)).toEqual([8, 4, 4]);
});
