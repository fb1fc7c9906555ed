import { expect, vi } from 'vitest';
import { getLinkToken, test } from '../../../test/support/serverFixtures';
import { createUniqueEmail } from '../../../test/support/testFirm';
import { LINK_LIFETIMES } from './passwordLinks';
import { MAX_OPEN_RESET_LINKS, sendPasswordReset } from './sendPasswordReset';

const NEW_PASSWORD = 'western sycamore 7';

async function requestResetToken(server, { api, user }) {
  await api.requestPasswordReset(user.email);
  const findMail = () => server.sentMail.find(({ to }) => to === user.email);
  return getLinkToken(await vi.waitUntil(findMail, { timeout: 30_000 }));
}

test('a reset replaces the password', async ({ server, worker }) => {
  const { api, credentials } = worker;
  await api.setPassword({ token: await requestResetToken(server, worker), password: NEW_PASSWORD });

  await expect(api.login(credentials)).rejects.toMatchObject({ code: 'invalid_credentials' });
  expect((await api.login({ ...credentials, password: NEW_PASSWORD })).user).toEqual(worker.user);
});

test('a reset ends existing sessions', async ({ server, worker }) => {
  await worker.api.setPassword({
    token: await requestResetToken(server, worker),
    password: NEW_PASSWORD,
  });
  await expect(worker.api.getCurrentUser()).rejects.toMatchObject({ code: 'session_expired' });
});

test('a reset link expires', async ({ server, worker }) => {
  const token = await requestResetToken(server, worker);
  server.clock.advance(LINK_LIFETIMES.reset.durationMs);
  await expect(worker.api.checkPasswordLink(token)).rejects.toMatchObject({ code: 'link_expired' });
});

test('a request for an unknown email succeeds', async ({ worker }) => {
  await expect(worker.api.requestPasswordReset(createUniqueEmail())).resolves.toBeUndefined();
});

test('repeated requests send a bounded number of messages', async ({ server, worker }) => {
  const { email } = worker.user;
  await Promise.all(Array.from({ length: 20 }, () => sendPasswordReset(server, email)));
  expect(server.sentMail.filter(({ to }) => to === email)).toHaveLength(MAX_OPEN_RESET_LINKS);
});
