import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { getApiErrorMessage } from './ApiError';
import { createApiClient } from './client';
import { API_TIMEOUT_MS } from './transport';

const PORTAL_PAGE = { headers: { 'content-type': 'text/html' }, data: '<html>Guest Wi-Fi</html>' };
const PHOTO_FIELDS = { id: 'photo', assetId: 'asset', readingId: null, takenAt: '2020-06-01' };

function createClient(adapter) {
  const tokenStore = { load: async () => ({ accessToken: 'access' }) };
  return createApiClient({ baseUrl: 'https://api.test', tokenStore, adapter });
}

function waitForAbort({ signal }) {
  return new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
}

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

test.each([
  ['a JSON call', (api) => api.listProjects()],
  ['a call without a response body', (api) => api.deleteDocument('id')],
  ['a download', (api) => api.downloadDocument('id')],
])('%s fails when a Wi-Fi portal answers 200 with HTML', async (_name, callApi) => {
  const api = createClient(async () => ({ ...PORTAL_PAGE, status: 200 }));
  await expect(callApi(api)).rejects.toMatchObject({ kind: 'invalid_response' });
});

test("a gateway's JSON error is not taken for our server's refusal", async () => {
  const api = createClient(async () => ({
    status: 403,
    data: { code: 'E42', message: 'Blocked' },
  }));
  await expect(api.listProjects()).rejects.toMatchObject({ kind: 'invalid_response', status: 403 });
});

test("shows our server's own message for a refusal", async () => {
  const data = { code: 'forbidden', message: 'Only a manager can do this.' };
  const api = createClient(async () => ({ status: 403, data }));
  expect(await api.listUsers().catch(getApiErrorMessage)).toBe(data.message);
});

test('shows a plain message for a network error', async () => {
  const api = createClient(() => Promise.reject(new Error('ECONNREFUSED')));
  expect(await api.listUsers().catch(getApiErrorMessage)).toMatch(/^No connection/);
});

test('a push fails when the response lacks a result', async () => {
  const data = { results: [], serverTime: '2020-06-01T00:00:00.000Z' };
  const api = createClient(async () => ({ status: 200, data }));
  await expect(api.pushChanges({ changes: [{}] })).rejects.toMatchObject({
    kind: 'invalid_response',
  });
});

test('a call times out after 20 seconds', async () => {
  const handleError = vi.fn();
  createClient(waitForAbort).listProjects().catch(handleError);

  await vi.advanceTimersByTimeAsync(19_999);
  expect(handleError).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(1);
  expect(handleError.mock.lastCall[0].kind).toBe('timeout');
});

test('an upload times out only after it stops making progress', async () => {
  const adapter = vi.fn(waitForAbort);
  const handleError = vi.fn();
  createClient(adapter)
    .uploadPhoto(PHOTO_FIELDS, new Blob(['jpeg']))
    .catch(handleError);

  for (const progress of [0.2, 0.4, 0.6]) {
    await vi.advanceTimersByTimeAsync(API_TIMEOUT_MS - 1);
    adapter.mock.lastCall[0].onUploadProgress({ progress });
  }
  expect(handleError).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(API_TIMEOUT_MS);
  expect(handleError.mock.lastCall[0].kind).toBe('timeout');
});

test('an upload stays a form, without its null fields', async () => {
  const adapter = vi.fn(async () => ({ status: 200, data: { remoteKey: 'key' } }));
  await createClient(adapter).uploadPhoto(PHOTO_FIELDS, new Blob(['jpeg']));
  expect([...adapter.mock.lastCall[0].data.keys()]).toEqual(['id', 'assetId', 'takenAt', 'file']);
});
