import { randomUUID } from 'node:crypto';
import { assetSchema, photoSchema } from '@swardline/core';
import { describe, expect, vi } from 'vitest';
import { test } from '../../../test/fakes/phoneTest';
import { createTreeInput } from '../../../test/fakes/recordInputs';
import { WRITE_FAILED_MESSAGE } from './storage/guardStorage';

describe('settings', () => {
  test('survive a restart', async ({ phone }) => {
    await phone.userStore.updateSettings({ unitSystem: 'metric' });
    await phone.launchApp();
    expect(phone.userStore.redux.getState().settings).toEqual({
      unitSystem: 'metric',
      isBackgroundGpsEnabled: false,
      isImageryEnabled: true,
    });
  });

  test('revert when they cannot be stored', async ({ phone }) => {
    vi.spyOn(phone.storage, 'setItem').mockRejectedValue(new Error('SQLITE_FULL'));
    await expect(phone.userStore.updateSettings({ unitSystem: 'metric' })).rejects.toThrow(
      WRITE_FAILED_MESSAGE,
    );
    expect(phone.userStore.redux.getState().settings.unitSystem).toBe('imperial');
  });
});

test('unsent work is counted after a restart without opening its project', async ({ phone }) => {
  await phone.createTree();
  await phone.launchApp();
  expect(phone.getUnsentItems()).toHaveLength(1);
});

test('a launch and a sync with nothing new read no records', async ({ phone }) => {
  await phone.createTree();
  await phone.syncNow();
  const readValues = vi.spyOn(phone.storage, 'multiGet');
  await phone.launchApp();
  await phone.syncNow();
  expect(readValues).not.toHaveBeenCalled();
});

test('a project that is not open is unloaded after its pull', async ({ phone, managerPhone }) => {
  await managerPhone.createTree();
  await managerPhone.syncNow();
  await phone.launchApp();
  await phone.syncNow();
  expect(phone.userStore.redux.getState().records).toEqual({});
});

test.for([1, 2, 3, 4, 5, 6, 7, 8, 9, 10])(
  'every saved record reaches the server after a kill at write %i',
  async (writeCount, { phone, server }) => {
    const savedIds = [];
    async function workUntilKilled() {
      while (true) {
        const tree = await phone.createTree();
        savedIds.push(tree.id);
        savedIds.push((await phone.addPhoto(tree.id)).id);
        await phone.syncNow();
      }
    }
    phone.remainingWriteCount = writeCount;
    await expect(workUntilKilled()).rejects.toThrow(WRITE_FAILED_MESSAGE);

    await phone.launchApp();
    await phone.syncNow();
    expect(savedIds.filter((id) => !server.records.versions.has(id))).toEqual([]);
  },
);

test("10,000 trees and 20,000 photos survive a restart under Android's limits", async ({
  phone,
  projectId,
  server,
}) => {
  const fields = { projectId, updatedAt: '2020-06-10T16:00:00.000Z' };
  for (let index = 0; index < 10_000; index++) {
    const tree = assetSchema.parse(createTreeInput(fields));
    server.records.saveVersion({ kind: 'asset', record: tree });
    for (const id of [randomUUID(), randomUUID()]) {
      const record = photoSchema.parse({
        ...fields,
        id,
        assetId: tree.id,
        takenAt: fields.updatedAt,
      });
      server.records.saveVersion({ kind: 'photo', record });
    }
  }
  await phone.syncNow();
  await phone.restartApp();
  expect(phone.project.getEntries('asset')).toHaveLength(10_000);
  expect(phone.project.getEntries('photo')).toHaveLength(20_000);
});
