import { expect } from 'vitest';
import { injectRequest, test } from '../../../test/support/serverFixtures';
import { ACCESS_TOKEN_LIFETIME_MS, SESSION_LIFETIME_MS } from './sessions';

async function getAccessStatus(server, account) {
  return (await injectRequest(server, account, { url: '/me' })).statusCode;
}

async function getRefreshStatus(server, { session: { refreshToken } }) {
  const response = await server.app.inject({
    method: 'POST',
    url: '/auth/refresh',
    body: { refreshToken },
  });
  return response.statusCode;
}

test('sign-in ignores case and stray spaces in the email', async ({ worker }) => {
  const email = ` ${worker.user.email.toUpperCase()} `;
  expect((await worker.api.login({ ...worker.credentials, email })).user).toEqual(worker.user);
});

test('the sign-in response holds no password hash', async ({ server, worker }) => {
  const response = await server.app.inject({
    method: 'POST',
    url: '/auth/login',
    body: worker.credentials,
  });
  expect(response.json().user).toEqual(worker.user);
});

test('an access token expires', async ({ server, worker }) => {
  server.clock.advance(ACCESS_TOKEN_LIFETIME_MS);
  expect(await getAccessStatus(server, worker)).toBe(401);
});

test('the client refreshes an expired access token', async ({ server, worker }) => {
  server.clock.advance(ACCESS_TOKEN_LIFETIME_MS);
  expect(await worker.api.getCurrentUser()).toEqual(worker.user);
});

test('a refresh whose response was lost can be repeated', async ({ server, worker }) => {
  await getRefreshStatus(server, worker);
  expect(await getRefreshStatus(server, worker)).toBe(200);
});

test('an unused session expires', async ({ server, worker }) => {
  server.clock.advance(SESSION_LIFETIME_MS);
  expect(await getRefreshStatus(server, worker)).toBe(401);
});

test('a refresh extends the session', async ({ server, worker }) => {
  server.clock.advance(SESSION_LIFETIME_MS / 2);
  await getRefreshStatus(server, worker);
  server.clock.advance(SESSION_LIFETIME_MS * 0.75);
  expect(await getRefreshStatus(server, worker)).toBe(200);
});

test('sign-out revokes both tokens', async ({ server, worker }) => {
  await worker.api.logout();
  expect(await getAccessStatus(server, worker)).toBe(401);
  expect(await getRefreshStatus(server, worker)).toBe(401);
});

test("sign-out leaves the user's other sessions valid", async ({ server, worker }) => {
  await worker.api.login(worker.credentials);
  await worker.api.logout();
  expect(await getAccessStatus(server, worker)).toBe(200);
});

test('stores tokens and passwords only as hashes', async ({ server, worker }) => {
  const tables = ['users', 'sessions', 'accessTokens'];
  const rows = await Promise.all(
    tables.map((table) => server.db.selectFrom(table).selectAll().execute()),
  );
  const { accessToken, refreshToken } = worker.session;
  for (const secret of [accessToken, refreshToken, worker.credentials.password]) {
    expect(JSON.stringify(rows)).not.toContain(secret);
  }
});
