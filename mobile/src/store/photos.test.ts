import { expect } from 'vitest';
import { FAULTS } from '../../../test/fakes/interceptableServer';
import { test } from '../../../test/fakes/phoneTest';
import { attachPhotos, deletePhoto, discardPhotos, importPhoto, loadPhotoUri } from './photos';
import { deleteRecord } from './records/editRecords';

test('an empty camera file is refused', async ({ phone }) => {
  const image = phone.files.addTemporaryImage(Buffer.alloc(0));
  await expect(importPhoto(phone.project, image)).rejects.toThrow('The photo could not be saved');
});

test('discarding a draft deletes only the files of unattached photos', async ({
  phone,
  sharedTree,
}) => {
  const attachedPhoto = await phone.addPhoto(sharedTree.id, 'attached');
  const draftPhoto = await importPhoto(
    phone.project,
    phone.files.addTemporaryImage(Buffer.from('draft')),
  );
  await discardPhotos(phone.project, [attachedPhoto, draftPhoto]);
  expect([...phone.files.contents.values()].map(String)).toEqual(['attached']);
});

test('attaching an uploaded photo again queues nothing', async ({ phone, sharedTree }) => {
  const photo = await phone.addPhoto(sharedTree.id);
  await phone.syncNow();
  await attachPhotos(phone.project, [photo], { assetId: sharedTree.id });
  expect(phone.getUnsentItems()).toEqual([]);
});

test('a deleted asset hides its photos', async ({ phone, sharedTree }) => {
  const photo = await phone.addPhoto(sharedTree.id);
  await deleteRecord(phone.project, 'asset', sharedTree);
  expect(phone.getRecord('photo', photo.id)).toBeUndefined();
});

test("a photo shows and uploads after an update moves the app's directory", async ({
  phone,
  server,
  sharedTree,
}) => {
  const photo = await phone.addPhoto(sharedTree.id, 'oak');
  phone.files.documentDirectory = 'file:///container-2/Documents';
  await phone.restartApp();
  expect(phone.files.readText(await loadPhotoUri(phone.project, photo.id, 'full'))).toBe('oak');
  await phone.syncNow();
  expect(String(server.media.files.get(photo.id))).toBe('oak');
});

test("a colleague's photo shows offline once it has been viewed", async ({
  phone,
  managerPhone,
  server,
  sharedTree,
}) => {
  const photo = await managerPhone.addPhoto(sharedTree.id, 'oak');
  await managerPhone.syncNow();
  await phone.syncNow();
  await loadPhotoUri(phone.project, photo.id, 'thumb');
  server.setInterceptor(FAULTS.lostRequest);
  await phone.restartApp();
  expect(phone.files.readText(await loadPhotoUri(phone.project, photo.id, 'thumb'))).toBe('oak');
});

test('the file of a photo that a colleague deleted is removed', async ({
  phone,
  managerPhone,
  sharedTree,
}) => {
  const { id } = await phone.addPhoto(sharedTree.id);
  await phone.syncNow();
  await managerPhone.syncNow();
  await deletePhoto(managerPhone.project, managerPhone.getRecord('photo', id));
  await managerPhone.syncNow();
  await phone.syncNow();
  expect(phone.files.contents.size).toBe(0);
});
