import { expect, vi } from 'vitest';
import { test } from '../../../../test/fakes/phoneTest';
import { createTreeInput } from '../../../../test/fakes/recordInputs';
import { WRITE_FAILED_MESSAGE } from '../storage/guardStorage';
import { deleteRecord, saveRecord } from './editRecords';

const MS_PER_DAY = 86_400_000;

test('an invalid record is refused with the reason', async ({ phone }) => {
  await expect(phone.createTree({ label: 'x'.repeat(201) })).rejects.toThrow(
    'Use 200 characters or fewer',
  );
  expect(phone.getUnsentItems()).toEqual([]);
});

test('a failed write rejects and leaves the record unchanged', async ({ phone }) => {
  const tree = await phone.createTree();
  vi.spyOn(phone.storage, 'setItem').mockRejectedValue(new Error('SQLITE_FULL'));
  await expect(phone.editTree(tree, { notes: 'edited' })).rejects.toThrow(WRITE_FAILED_MESSAGE);
  expect(phone.getRecord('asset', tree.id)).toEqual(tree);
});

test('a save that follows a failed one is queued after a restart', async ({ phone }) => {
  const writeValue = vi.spyOn(phone.storage, 'setItem').mockRejectedValue(new Error('SQLITE_FULL'));
  await expect(phone.createTree()).rejects.toThrow(WRITE_FAILED_MESSAGE);
  writeValue.mockRestore();
  const tree = await phone.createTree();
  await phone.launchApp();
  expect(phone.getUnsentItems()).toMatchObject([{ id: tree.id }]);
});

test('two simultaneous saves of one form make one record', async ({ phone }) => {
  const input = createTreeInput();
  const saveForm = () => saveRecord(phone.project, 'asset', input, null);
  await Promise.all([saveForm(), saveForm()]);
  expect(phone.project.getEntries('asset')).toHaveLength(1);
});

test('saving an unchanged record queues nothing', async ({ phone, sharedTree }) => {
  await phone.editTree(sharedTree, {});
  expect(phone.getUnsentItems()).toEqual([]);
});

test('several edits of an unsent record count as one item', async ({ phone }) => {
  await phone.editTree(await phone.createTree(), { label: 'T-0042' });
  expect(phone.getUnsentItems()).toMatchObject([{ name: 'Tree T-0042', state: 'pending' }]);
});

test("an edit is stamped with the server's time on a phone whose clock is wrong", async ({
  phone,
}) => {
  phone.clockErrorMs = -400 * MS_PER_DAY;
  const startTimeMs = Date.now();
  await phone.syncNow();
  await phone.restartApp();
  const tree = await phone.createTree();
  expect(Date.parse(tree.updatedAt)).toBeGreaterThanOrEqual(startTimeMs);
});

test('an edit is later than its base after the clock jumps back', async ({ phone, sharedTree }) => {
  phone.clockErrorMs = -MS_PER_DAY;
  const tree = await phone.editTree(sharedTree, { notes: 'edited' });
  expect(Date.parse(tree.updatedAt)).toBe(Date.parse(sharedTree.updatedAt) + 1);
});

test('a deleted asset stays deleted on every phone after sync', async ({
  phone,
  managerPhone,
  sharedTree,
}) => {
  await deleteRecord(phone.project, 'asset', sharedTree);
  await phone.syncNow();
  await managerPhone.syncNow();
  expect(phone.getRecord('asset', sharedTree.id)).toBeUndefined();
  expect(managerPhone.getRecord('asset', sharedTree.id)).toBeUndefined();
});
