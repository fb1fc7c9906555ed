import { randomUUID } from 'node:crypto';
import { LIMITS } from '@swardline/core';
import sharp from 'sharp';
import { expect } from 'vitest';
import { createJpeg } from '../../../test/fakes/createJpeg';
import { createMeterInput, createReadingInput } from '../../../test/fakes/recordInputs';
import { test as serverTest } from '../../../test/support/serverFixtures';
import {
  createChange,
  createEdit,
  createStamp,
  createTreeChange,
  pullRecords,
  pushAs,
} from '../../../test/support/testChanges';

const test = serverTest.extend({
  tree: async ({ project, worker }, provide) => {
    const tree = createTreeChange(project);
    await pushAs(worker, tree);
    await provide(tree);
  },
  photo: ({ tree }, provide) =>
    provide({ id: randomUUID(), assetId: tree.record.id, takenAt: createStamp(5) }),
});

function createImage(width, height) {
  return sharp({ create: { width, height, channels: 3, background: 'green' } });
}

async function uploadPhoto(account, photo, bytes) {
  return account.api.uploadPhoto(photo, new Blob([bytes ?? (await createJpeg())]));
}

async function downloadPhoto(account, photo, size = 'full') {
  const blob = await account.api.downloadPhoto(photo.id, size);
  return Buffer.from(await blob.arrayBuffer());
}

async function pullPhoto(account, photo) {
  return (await pullRecords(account)).find(({ id }) => id === photo.id);
}

test('an upload creates the photo record', async ({ manager, worker, photo }) => {
  const { remoteKey } = await uploadPhoto(worker, photo);
  expect(await pullPhoto(manager, photo)).toMatchObject({
    ...photo,
    remoteKey,
    createdBy: worker.user.id,
    deleted: false,
  });
});

test('stores a JPEG without tags byte for byte', async ({ manager, worker, photo }) => {
  await uploadPhoto(worker, photo);
  expect(await downloadPhoto(manager, photo)).toEqual(await createJpeg());
});

test('stores the dial photo of a reading', async ({ project, worker }) => {
  const meter = createChange(project, 'meter', createMeterInput());
  const reading = createChange(project, 'reading', createReadingInput(meter.record.id));
  const photo = { id: randomUUID(), readingId: reading.record.id, takenAt: createStamp(0) };
  await pushAs(worker, meter, reading);

  await uploadPhoto(worker, photo);

  expect(await downloadPhoto(worker, photo)).toEqual(await createJpeg());
});

test.for(['jpeg', 'png', 'webp'])(
  'strips the location tags of a %s',
  async (format, { worker, photo }) => {
    const gpsTags = { GPSLatitudeRef: 'N', GPSLatitude: '33/1 41/1 4/1' };
    const tagged = await createImage(8, 8).withExif({ IFD3: gpsTags }).toFormat(format).toBuffer();
    expect((await sharp(tagged).metadata()).exif).toBeDefined();

    await uploadPhoto(worker, photo, tagged);

    expect((await sharp(await downloadPhoto(worker, photo)).metadata()).exif).toBeUndefined();
  },
);

test('makes a small upright thumbnail', async ({ worker, photo }) => {
  await uploadPhoto(
    worker,
    photo,
    await createImage(1600, 800).withMetadata({ orientation: 6 }).jpeg().toBuffer(),
  );
  const thumbnail = await downloadPhoto(worker, photo, 'thumb');
  expect(await sharp(thumbnail).metadata()).toMatchObject({ width: 200, height: 400 });
});

test.for([
  ['an empty file', async () => ''],
  ['text', async () => 'not an image'],
  ['an SVG', async () => '<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>'],
  [
    'a truncated JPEG',
    async () => (await createImage(800, 800).jpeg().toBuffer()).subarray(0, 1000),
  ],
])('refuses %s and creates no record', async ([, createBytes], { worker, photo }) => {
  await expect(uploadPhoto(worker, photo, await createBytes())).rejects.toMatchObject({
    code: 'invalid_image',
  });
  expect(await pullPhoto(worker, photo)).toBeUndefined();
});

test.for([1, 1_000_000])(
  'refuses a file %i bytes past the limit',
  async (excessBytes, { worker, photo }) => {
    const upload = uploadPhoto(worker, photo, Buffer.alloc(LIMITS.photoBytes + excessBytes));
    await expect(upload).rejects.toThrow('larger than 25 MB');
  },
);

test('a repeated upload changes nothing', async ({ worker, photo }) => {
  const firstResponse = await uploadPhoto(worker, photo);
  const { cursor } = await worker.api.pullChanges();

  expect(await uploadPhoto(worker, photo)).toEqual(firstResponse);
  expect(await pullRecords(worker, { since: cursor })).toEqual([]);
});

test('refuses an id that belongs to another record', async ({ worker, photo }) => {
  await expect(uploadPhoto(worker, { ...photo, id: photo.assetId })).rejects.toMatchObject({
    code: 'id_in_use',
  });
});

test('an upload does not undo a tombstone that arrived first', async ({
  project,
  worker,
  photo,
}) => {
  await pushAs(worker, createChange(project, 'photo', { ...photo, deleted: true }));
  const { remoteKey } = await uploadPhoto(worker, photo);
  expect(await pullPhoto(worker, photo)).toMatchObject({ deleted: true, remoteKey });
});

test('a tombstone wins over an upload without a conflict', async ({ project, worker, photo }) => {
  await uploadPhoto(worker, photo);

  await pushAs(worker, createChange(project, 'photo', { ...photo, deleted: true }));

  await expect(downloadPhoto(worker, photo)).rejects.toMatchObject({ code: 'not_found' });
  expect(await worker.api.listSyncLog(project.id)).toEqual([]);
});

test('a push cannot create a photo', async ({ project, worker, photo }) => {
  expect(await pushAs(worker, createChange(project, 'photo', photo))).toMatchObject([
    { code: 'photo_not_uploaded' },
  ]);
});

test("a push cannot change a photo's remoteKey", async ({ project, worker, photo }) => {
  const { remoteKey } = await uploadPhoto(worker, photo);
  await pushAs(worker, createChange(project, 'photo', { ...photo, remoteKey: 'other.jpg' }));
  expect(await pullPhoto(worker, photo)).toMatchObject({ remoteKey });
});

test('a tombstone cannot supply a remoteKey', async ({ project, worker, photo }) => {
  await pushAs(
    worker,
    createChange(project, 'photo', { ...photo, deleted: true, remoteKey: 'other.jpg' }),
  );
  expect(await pullPhoto(worker, photo)).toMatchObject({ remoteKey: null });
});

test('a deleted asset hides its photos', async ({ worker, tree, photo }) => {
  await uploadPhoto(worker, photo);
  await pushAs(worker, createEdit(tree, { deleted: true }));
  await expect(downloadPhoto(worker, photo, 'thumb')).rejects.toMatchObject({ code: 'not_found' });
});

test('a photo uploaded to a deleted asset appears when the asset is restored', async ({
  worker,
  tree,
  photo,
}) => {
  const deletion = createEdit(tree, { deleted: true });
  await pushAs(worker, deletion);
  await uploadPhoto(worker, photo);

  await pushAs(worker, createEdit(deletion, { deleted: false }));

  expect(await downloadPhoto(worker, photo)).toEqual(await createJpeg());
});
