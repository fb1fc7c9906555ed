import { expect } from 'vitest';
import { test } from '../../../test/fakes/phoneTest';
import { createMaintenanceInput } from '../../../test/fakes/recordInputs';
import { downloadDocument } from './documents';
import { shareUnsentWork } from './shareUnsentWork';

async function removeMember(phone) {
  phone.account.projectIds.delete(phone.projectId);
  await phone.syncNow();
}

function getStoredText(phone) {
  return [...phone.storedValues.values()].join();
}

test("a removed member's pending items are kept with the reason", async ({ phone }) => {
  await phone.createTrees(5);
  await removeMember(phone);
  await phone.launchApp();
  expect(phone.getUnsentItems().map(({ reason }) => reason)).toEqual(
    Array(5).fill('You are no longer a member of this project.'),
  );
});

test("a removed member's pending items can be shared as a file", async ({ phone }) => {
  const trees = await phone.createTrees(5);
  await removeMember(phone);
  await shareUnsentWork(phone.project);
  const { changes } = JSON.parse(phone.files.contents.get(phone.sharedPaths[0]));
  expect(changes.map(({ record }) => record)).toEqual(trees);
});

test('synced records and cached files leave the phone', async ({
  phone,
  projectId,
  server,
  sharedTree,
}) => {
  const document = server.media.addDocument(projectId, 'plan.pdf', 'plan');
  await phone.addPhoto(sharedTree.id);
  await phone.syncNow();
  await downloadDocument(phone.project, document, () => {});
  await removeMember(phone);
  expect(getStoredText(phone)).not.toContain(sharedTree.id);
  expect(getStoredText(phone)).not.toContain(document.id);
  expect(phone.files.contents.size).toBe(0);
});

test('a removal interrupted by a kill is finished by the next sync', async ({
  phone,
  sharedTree,
}) => {
  phone.remainingWriteCount = 1;
  await removeMember(phone);
  await phone.launchApp();
  await phone.syncNow();
  expect(getStoredText(phone)).not.toContain(sharedTree.id);
});

test('the synced parent of unsent work stays', async ({ phone, sharedTree }) => {
  await phone.createRecord('maintenance', createMaintenanceInput(sharedTree.id));
  await removeMember(phone);
  expect(phone.getRecord('asset', sharedTree.id)).toEqual(sharedTree);
});

test('a member who is added again sends their work and receives the whole project', async ({
  phone,
  projectId,
  server,
  sharedTree,
}) => {
  const tree = await phone.createTree();
  const photo = await phone.addPhoto(tree.id);
  await removeMember(phone);
  phone.account.projectIds.add(projectId);
  await phone.syncNow();
  expect([...server.records.versions.keys()]).toEqual([sharedTree.id, tree.id, photo.id]);
  expect(phone.getRecord('asset', sharedTree.id)).toEqual(sharedTree);
});
