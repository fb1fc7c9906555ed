import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { test } from '../../../test/fakes/phoneTest';
import { createMeterInput } from '../../../test/fakes/recordInputs';
import { deleteRecord, saveRecord } from '../store/records/editRecords';
import { discardChange, retryFailures } from './unsentWork';

/** Makes the server reject `tree`, by storing its id in another project. */
function reserveId(server, tree) {
  server.records.saveVersion({ kind: 'asset', record: { ...tree, projectId: randomUUID() } });
}

async function createRejectedTreeWithPhoto(phone, server) {
  const tree = await phone.createTree();
  await phone.addPhoto(tree.id);
  reserveId(server, tree);
  await phone.syncNow();
  return tree;
}

test('one rejected tree of nine stays on the phone, failed with its reason', async ({
  phone,
  server,
}) => {
  const trees = await phone.createTrees(9);
  reserveId(server, trees[4]);
  await phone.syncNow();
  await phone.restartApp();
  expect(phone.project.getEntries('asset')).toHaveLength(9);
  expect(phone.getUnsentItems()).toMatchObject([
    { id: trees[4].id, state: 'failed', reason: 'This ID already belongs to another record.' },
  ]);
});

test('a child waits with its rejected parent', async ({ phone, server }) => {
  await createRejectedTreeWithPhoto(phone, server);
  expect(phone.getUnsentItems()).toMatchObject([
    { name: 'Tree T-0001', state: 'failed', dependentCount: 1 },
    { name: 'Photo of Tree T-0001', state: 'waiting', reason: 'Waiting for Tree T-0001' },
  ]);
});

test('retrying a parent also sends its children', async ({ phone, server }) => {
  const tree = await createRejectedTreeWithPhoto(phone, server);
  server.records.versions.delete(tree.id);
  await retryFailures([phone.project], tree.id);
  await phone.waitForSync();
  expect(phone.getUnsentItems()).toEqual([]);
});

test('editing a failed record makes it pending', async ({ phone, server }) => {
  const tree = await createRejectedTreeWithPhoto(phone, server);
  await phone.editTree(tree, { notes: 'corrected' });
  expect(phone.getUnsentItems().map(({ state }) => state)).toEqual(['pending', 'pending']);
});

test('discarding a new record removes it with its photos, and nothing else', async ({
  phone,
  server,
}) => {
  const tree = await createRejectedTreeWithPhoto(phone, server);
  const otherTree = await phone.createTree();
  await discardChange(phone.project, { kind: 'asset', id: tree.id });
  await phone.restartApp();
  expect(phone.getUnsentItems()).toMatchObject([{ id: otherTree.id }]);
  expect(phone.files.contents.size).toBe(0);
});

test('discarding a failed edit adopts the version that was pulled meanwhile', async ({
  phone,
  managerPhone,
}) => {
  const meter = await phone.createRecord('meter', createMeterInput());
  await phone.syncNow();
  await managerPhone.syncNow();
  await deleteRecord(managerPhone.project, 'meter', meter);
  await managerPhone.syncNow();
  await saveRecord(phone.project, 'meter', { ...meter, label: 'Renamed' }, meter);
  await phone.syncNow();
  await discardChange(phone.project, phone.getUnsentItems()[0]);
  expect(phone.project.getEntry('meter', meter.id)).toEqual({
    kind: 'meter',
    record: managerPhone.project.getEntry('meter', meter.id).record,
  });
});
