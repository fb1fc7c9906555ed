import { describe, expect, vi } from 'vitest';
import { FAULTS } from '../../../test/fakes/interceptableServer';
import { test } from '../../../test/fakes/phoneTest';
import { FORMAT_VERSION_KEY, STORAGE_FORMAT_VERSION } from '../store/storage/storageFormat';

function waitForStatus(phone, status) {
  return vi.waitUntil(() => phone.auth.getState().status === status, { timeout: 30_000 });
}

describe('signing in', () => {
  test('asks for a connection when the server is unreachable', async ({ phone, server }) => {
    await phone.auth.signOut();
    server.setInterceptor(FAULTS.lostRequest);
    await expect(phone.auth.signIn(phone.account.credentials)).rejects.toThrow(
      'Connect once to sign in',
    );
  });

  test("shows the server's message for a wrong password", async ({ phone }) => {
    await phone.auth.signOut();
    const credentials = { ...phone.account.credentials, password: 'wrong' };
    await expect(phone.auth.signIn(credentials)).rejects.toThrow('Wrong email or password.');
  });
});

describe('signing out', () => {
  test('works offline and lasts through a restart', async ({ phone, server }) => {
    server.setInterceptor(FAULTS.lostRequest);
    await phone.auth.signOut();
    await phone.launchApp();
    expect(phone.auth.getState()).toEqual({ status: 'signedOut', expiredUser: null });
  });

  test('revokes and deletes the tokens', async ({ phone, server }) => {
    const logout = server.delayNextResponse('POST /auth/logout');
    await phone.auth.signOut();
    await logout;
    expect([server.refreshTokens.size, phone.secretValues.size]).toEqual([0, 0]);
  });

  test('stops background tracking', async ({ phone }) => {
    phone.isTracking = true;
    await phone.auth.signOut();
    expect(phone.isTracking).toBe(false);
  });

  test('keeps unsent work for the same user', async ({ phone }) => {
    await phone.createTree();
    await phone.auth.signOut();
    await phone.auth.signIn(phone.account.credentials);
    expect(phone.getUnsentItems()).toHaveLength(1);
  });

  test('leaves nothing for the next user to see or send', async ({ phone, server }) => {
    await phone.createTree();
    await phone.auth.signOut();
    await phone.auth.signIn(server.addAccount().credentials);
    await phone.syncNow();
    await phone.project.loadRecords();
    expect(phone.project.getEntries('asset')).toEqual([]);
    expect(server.records.versions.size).toBe(0);
  });

  test("keeps a late response from overwriting the next session's work", async ({
    phone,
    server,
  }) => {
    await phone.createTree();
    const push = server.delayNextResponse('POST /sync/push');
    const previousSync = phone.syncNow();
    const sendResponse = await push;
    await phone.auth.signOut();
    await phone.auth.signIn(phone.account.credentials);
    const tree = await phone.createTree();
    sendResponse();
    await previousSync;
    await phone.restartApp();
    expect(phone.getRecord('asset', tree.id)).toEqual(tree);
  });
});

describe('an expired access token', () => {
  test('is refreshed during sync', async ({ phone, server }) => {
    await phone.createTree();
    server.accessTokens.clear();
    await phone.syncNow();
    expect(phone.getUnsentItems()).toEqual([]);
  });

  test.for(['lostRequest', 'lostResponse', 'serverError', 'captivePortal'])(
    'signs nobody out when the refresh ends in %s',
    async (fault, { phone, server }) => {
      server.accessTokens.clear();
      server.setInterceptor(FAULTS[fault], 'POST /auth/refresh');
      await phone.syncNow();
      server.setInterceptor(FAULTS.none);
      await phone.syncNow();
      expect(phone.getSyncStatus().errorMessage).toBeNull();
    },
  );

  test('signs the user out and keeps their work when the refresh is refused', async ({
    phone,
    server,
  }) => {
    await phone.createTree();
    server.accessTokens.clear();
    server.refreshTokens.clear();
    await phone.syncNow();
    await waitForStatus(phone, 'signedOut');
    expect(phone.auth.getState().expiredUser).toEqual(phone.account.user);
    await phone.auth.signIn(phone.account.credentials);
    expect(phone.getUnsentItems()).toHaveLength(1);
  });
});

describe('launching', () => {
  test('stays signed in while the keychain is unreadable', async ({ phone }) => {
    const readSecret = vi.spyOn(phone.secrets, 'getItem').mockRejectedValue(new Error('Locked'));
    await phone.launchApp();
    await phone.syncNow();
    readSecret.mockRestore();
    await phone.syncNow();
    expect(phone.getSyncStatus().errorMessage).toBeNull();
  });

  test('asks for a new sign-in when the keychain is empty', async ({ phone }) => {
    phone.secretValues.clear();
    await phone.launchApp();
    await phone.syncNow();
    await waitForStatus(phone, 'signedOut');
    expect(phone.auth.getState().expiredUser).toEqual(phone.account.user);
  });

  test.for(['getItem', 'getAllKeys', 'multiGet'])(
    'writes nothing when %s fails',
    async (method, { phone }) => {
      await phone.createTree();
      const expectedValues = new Map(phone.storedValues);
      vi.spyOn(phone.storage, method).mockRejectedValue(new Error('I/O error'));
      await phone.launchApp();
      expect(phone.auth.getState().status).toBe('loadFailed');
      expect(phone.storedValues).toEqual(expectedValues);
    },
  );

  test('recovers when a failed load is retried', async ({ phone }) => {
    await phone.createTree();
    vi.spyOn(phone.storage, 'multiGet').mockRejectedValueOnce(new Error('I/O error'));
    await phone.launchApp();
    await phone.auth.loadSession();
    expect(phone.getUnsentItems()).toHaveLength(1);
  });

  test('refuses storage written by a newer app', async ({ phone }) => {
    phone.storedValues.set(FORMAT_VERSION_KEY, String(STORAGE_FORMAT_VERSION + 1));
    await phone.launchApp();
    expect(phone.auth.getState().status).toBe('newerFormat');
  });
});
