import { expect } from 'vitest';
import { test } from '../../../test/fakes/phoneTest';

test('records and photos that a restored backup lacks are sent again', async ({
  phone,
  server,
}) => {
  const restoreBackup = server.records.createBackup();
  const tree = await phone.createTree();
  const photo = await phone.addPhoto(tree.id);
  await phone.syncNow();
  restoreBackup();
  server.media.files.clear();
  await phone.syncNow();
  expect([...server.records.versions.keys()]).toEqual([tree.id, photo.id]);
});

test('an edit newer than the backup becomes current again', async ({
  phone,
  server,
  sharedTree,
}) => {
  const restoreBackup = server.records.createBackup();
  await phone.editTree(sharedTree, { notes: 'after the backup' });
  await phone.syncNow();
  restoreBackup();
  await phone.syncNow();
  expect(server.records.versions.get(sharedTree.id).record.notes).toBe('after the backup');
});

test('a record that the backup already has causes no conflict', async ({
  phone,
  server,
  sharedTree,
}) => {
  const restoreBackup = server.records.createBackup();
  restoreBackup();
  await phone.syncNow();
  expect(server.records.logEntries).toEqual([]);
  expect(phone.project.getEntries('asset')).toEqual([{ kind: 'asset', record: sharedTree }]);
});

test("synced work is kept when the backup predates the user's membership", async ({
  phone,
  projectId,
  server,
}) => {
  const restoreBackup = server.records.createBackup();
  const tree = await phone.createTree();
  await phone.syncNow();
  restoreBackup();
  phone.account.projectIds.delete(projectId);
  await phone.syncNow();
  expect(phone.getUnsentItems()).toMatchObject([{ id: tree.id }]);
});
