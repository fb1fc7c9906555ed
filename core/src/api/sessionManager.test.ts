import { expect, test, vi } from 'vitest';
import { createMemoryTokenStore } from '../../../dev/memoryTokenStore';
import { createApiClient } from './client';

const USER = {
  id: 'sam',
  firmId: '9a1b2c3d-4e5f-4a6b-8c7d-0e1f2a3b4c5d',
  email: 'sam@example.com',
  displayName: 'Sam',
  role: 'field',
};
const EXPIRED_SESSION = { accessToken: 'expired', refreshToken: 'refresh', user: USER };
const REFRESHED = { status: 200, data: { ...EXPIRED_SESSION, accessToken: 'valid' } };
const REFUSED = { status: 401, data: { code: 'session_expired', message: 'Sign in again.' } };

/** The fake server accepts only the access token "valid", and passes /auth/ calls to `answerAuth`. */
function createExpiredClient(answerAuth) {
  const tokenStore = createMemoryTokenStore(EXPIRED_SESSION);
  const onSessionExpired = vi.fn();
  const adapter = async ({ url, headers }) => {
    if (url.startsWith('/auth/')) {
      return answerAuth(tokenStore);
    }
    return headers.Authorization === 'Bearer valid'
      ? { status: 200, data: USER }
      : { status: 401, data: { code: 'unauthorized', message: 'Sign in to continue.' } };
  };
  const api = createApiClient({
    baseUrl: 'https://api.test/',
    tokenStore,
    onSessionExpired,
    adapter,
  });
  return { api, tokenStore, onSessionExpired };
}

test('parallel 401s share one refresh', async () => {
  const answerAuth = vi.fn(() => REFRESHED);
  const { api } = createExpiredClient(answerAuth);

  const users = await Promise.all([api.getCurrentUser(), api.getCurrentUser()]);

  expect(users).toEqual([USER, USER]);
  expect(answerAuth).toHaveBeenCalledOnce();
});

test('a refused refresh signs out', async () => {
  const { api, tokenStore, onSessionExpired } = createExpiredClient(() => REFUSED);

  await Promise.allSettled([api.getCurrentUser(), api.getCurrentUser()]);

  expect(await tokenStore.load()).toBeNull();
  expect(onSessionExpired).toHaveBeenCalledOnce();
});

test.each([
  ['a lost response', () => Promise.reject(new Error('ECONNRESET'))],
  ['a 500', () => ({ status: 500, data: { code: 'server_error', message: 'Try again.' } })],
  ["a Wi-Fi portal's 401", () => ({ status: 401, data: '<html>Log in</html>' })],
  ["a Wi-Fi portal's 403", () => ({ status: 403, data: '<html>Log in</html>' })],
])('%s during a refresh keeps the session', async (_name, answerAuth) => {
  const { api, tokenStore } = createExpiredClient(answerAuth);
  await expect(api.getCurrentUser()).rejects.toThrow();
  expect(await tokenStore.load()).toEqual(EXPIRED_SESSION);
});

test.each([
  ['succeeds', REFRESHED],
  ['is refused', REFUSED],
])('a refresh that %s after a user switch leaves the next user alone', async (_name, response) => {
  const nextSession = { accessToken: 'valid', refreshToken: 'other', user: { ...USER, id: 'ana' } };
  const { api, tokenStore } = createExpiredClient(async (store) => {
    await store.save(nextSession);
    return response;
  });

  await expect(api.getCurrentUser()).rejects.toMatchObject({ code: 'session_expired' });
  expect(await tokenStore.load()).toEqual(nextSession);
});

test('a token store read error does not sign out', async () => {
  const { api, tokenStore, onSessionExpired } = createExpiredClient(() => REFRESHED);
  vi.spyOn(tokenStore, 'load').mockRejectedValue(new Error('Keychain is locked'));

  await expect(api.getCurrentUser()).rejects.toThrow('Keychain is locked');
  expect(onSessionExpired).not.toHaveBeenCalled();
});

test('signs out while offline', async () => {
  const { api, tokenStore } = createExpiredClient(() => Promise.reject(new Error('ENETDOWN')));
  await api.logout();
  expect(await tokenStore.load()).toBeNull();
});

test('a native download request carries a refreshed token', async () => {
  const { api } = createExpiredClient(() => REFRESHED);
  expect(await api.getPhotoDownloadRequest('photo', 'thumb')).toEqual({
    url: 'https://api.test/photos/photo/file?size=thumb',
    headers: { Authorization: 'Bearer valid' },
  });
});
