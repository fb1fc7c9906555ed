import { expect, vi } from 'vitest';
import { createRandom } from '../../../dev/random';
import { createErrorResponse, FAULTS } from '../../../test/fakes/interceptableServer';
import { enableFakeTimeouts, test } from '../../../test/fakes/phoneTest';
import { deletePhoto } from '../store/photos';
import { retryFailures } from './unsentWork';

const UPLOAD_ROUTE = 'POST /photos';

function countUploads(server) {
  return server.requests.filter(({ route }) => route === UPLOAD_ROUTE).length;
}

/** Skips backoff delays until no item is pending. */
async function waitForRetries(phone) {
  await phone.waitForSync();
  while (phone.getUnsentItems().some(({ state }) => state === 'pending')) {
    expect(vi.getTimerCount()).toBeGreaterThan(0);
    vi.runOnlyPendingTimers();
    await phone.waitForSync();
  }
}

test('an upload is retried five times and then fails', async ({ phone, server, sharedTree }) => {
  enableFakeTimeouts();
  await phone.addPhoto(sharedTree.id);
  server.setInterceptor(FAULTS.serverError, UPLOAD_ROUTE);
  phone.setOnline(true);
  await waitForRetries(phone);
  expect(countUploads(server)).toBe(1 + 5);
  expect(phone.getUnsentItems()).toMatchObject([{ state: 'failed', reason: 'The server failed.' }]);
});

test('a save during the backoff delay uses no retry', async ({ phone, server, sharedTree }) => {
  enableFakeTimeouts();
  await phone.addPhoto(sharedTree.id);
  server.setInterceptor(FAULTS.serverError, UPLOAD_ROUTE);
  phone.setOnline(true);
  await phone.waitForSync();
  await phone.createTree();
  await phone.waitForSync();
  expect(countUploads(server)).toBe(1);
});

test('time on a network that reaches no server uses no retries', async ({
  phone,
  server,
  sharedTree,
}) => {
  await phone.addPhoto(sharedTree.id);
  server.setInterceptor(FAULTS.lostRequest);
  phone.setOnline(true);
  for (let index = 0; index < 10; index++) await phone.syncNow();
  expect(phone.project.getUnsentEntries()).toMatchObject([{ upload: { failureCount: 0 } }]);
});

test('a photo that the server refuses fails without retries', async ({
  phone,
  server,
  sharedTree,
}) => {
  await phone.addPhoto(sharedTree.id);
  server.setInterceptor(
    async () => createErrorResponse('invalid_image', 'Not an image.'),
    UPLOAD_ROUTE,
  );
  await phone.syncNow();
  expect(phone.getUnsentItems()).toMatchObject([{ state: 'failed', reason: 'Not an image.' }]);
});

test('a photo whose file is missing fails alone', async ({ phone, sharedTree }) => {
  const photo = await phone.addPhoto(sharedTree.id);
  phone.files.contents.clear();
  await phone.addPhoto(sharedTree.id);
  await phone.syncNow();
  expect(phone.getUnsentItems()).toMatchObject([{ id: photo.id, state: 'failed' }]);
});

test('a photo deleted during its upload stays deleted', async ({ phone, server, sharedTree }) => {
  const photo = await phone.addPhoto(sharedTree.id);
  const upload = server.delayNextResponse(UPLOAD_ROUTE);
  void phone.syncNow();
  const sendResponse = await upload;
  await deletePhoto(phone.project, photo);
  sendResponse();
  await phone.waitForSync();
  expect(server.records.versions.get(photo.id).record.deleted).toBe(true);
  expect(phone.getRecord('photo', photo.id)).toBeUndefined();
});

test('600 photos each arrive once over a link that drops 30% of requests', async ({
  phone,
  server,
  sharedTree,
}) => {
  enableFakeTimeouts();
  const expectedFiles = new Map();
  for (let index = 0; index < 600; index++) {
    const photo = await phone.addPhoto(sharedTree.id, `photo ${index}`);
    expectedFiles.set(photo.id, Buffer.from(`photo ${index}`));
  }
  const random = createRandom(1);
  server.setInterceptor((request, forwardRequest) => {
    const fault = random.nextBoolean(0.3)
      ? random.pickItem(['lostRequest', 'lostResponse'])
      : 'none';
    return FAULTS[fault](request, forwardRequest);
  });

  phone.setOnline(true);
  await waitForRetries(phone);
  await retryFailures([phone.project]);
  await waitForRetries(phone);
  expect(phone.getUnsentItems()).toEqual([]);
  expect(server.media.files).toEqual(expectedFiles);
});
