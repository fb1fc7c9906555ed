import { once } from 'node:events';
import { request } from 'node:http';
import { expect, onTestFinished } from 'vitest';
import { test } from '../../test/support/serverFixtures';
import { startServerProcess } from '../../test/support/serverProcess';

function isAcceptingRequests(url) {
  return fetch(`${url}/health`).then(
    ({ ok }) => ok,
    () => false,
  );
}

test('on SIGTERM, finishes the request in progress and exits cleanly', async ({ server }) => {
  const serverProcess = await startServerProcess(server);
  onTestFinished(() => serverProcess.stop('SIGKILL'));
  const headers = { 'content-type': 'application/json', expect: '100-continue' };
  const logout = request(`${serverProcess.url}/auth/logout`, { method: 'POST', headers });
  await once(logout, 'continue');

  const exitCode = serverProcess.stop('SIGTERM');
  await expect.poll(() => isAcceptingRequests(serverProcess.url), { timeout: 15_000 }).toBe(false);
  const [response] = await once(logout.end('{"refreshToken":"token"}'), 'response');

  expect(response.resume().statusCode).toBe(204);
  expect(await exitCode).toBe(0);
});

test("a second process accepts the first one's tokens", async ({ server, worker }) => {
  const serverProcess = await startServerProcess(server);
  onTestFinished(() => serverProcess.stop());
  const headers = { authorization: `Bearer ${worker.session.accessToken}` };

  const response = await fetch(`${serverProcess.url}/me`, { headers });

  expect(await response.json()).toEqual(worker.user);
});
