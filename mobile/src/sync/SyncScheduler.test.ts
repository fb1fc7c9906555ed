import { expect, vi } from 'vitest';
import { FAULTS } from '../../../test/fakes/interceptableServer';
import { enableFakeTimeouts, getPushedBatches, test } from '../../../test/fakes/phoneTest';

test('work saved after an offline start syncs when a network appears', async ({
  phone,
  server,
}) => {
  await phone.restartApp();
  const tree = await phone.createTree();
  for (const content of ['trunk', 'crown', 'base']) await phone.addPhoto(tree.id, content);
  expect(phone.getUnsentItems()).toHaveLength(4);
  phone.setOnline(true);
  await phone.waitForSync();
  expect(phone.getUnsentItems()).toEqual([]);
  expect([...server.media.files.values()].map(String)).toEqual(['trunk', 'crown', 'base']);
});

test('a save starts a sync', async ({ phone, server }) => {
  phone.setOnline(true);
  await phone.waitForSync();
  const tree = await phone.createTree();
  await phone.waitForSync();
  expect(server.records.versions.has(tree.id)).toBe(true);
});

test('a return to the app starts a sync', async ({ phone, managerPhone }) => {
  phone.setOnline(true);
  await phone.waitForSync();
  const tree = await managerPhone.createTree();
  await managerPhone.syncNow();
  phone.enterForeground();
  await phone.waitForSync();
  expect(phone.getRecord('asset', tree.id)).toBeDefined();
});

test('simultaneous sync requests push a change once', async ({ phone, server }) => {
  await phone.createTree();
  await Promise.all([phone.syncNow(), phone.syncNow(), phone.syncNow()]);
  expect(getPushedBatches(server)).toHaveLength(1);
});

test('the retry delay doubles from one second up to one minute', async ({ phone, server }) => {
  enableFakeTimeouts();
  server.setInterceptor(FAULTS.serverError);
  phone.setOnline(true);
  for (const expectedDelayS of [1, 2, 4, 8, 16, 32, 60, 60]) {
    await phone.waitForSync();
    vi.advanceTimersByTime(expectedDelayS * 1000 - 1);
    expect(phone.getSyncStatus().isRunning).toBe(false);
    vi.advanceTimersByTime(1);
    expect(phone.getSyncStatus().isRunning).toBe(true);
  }
});
