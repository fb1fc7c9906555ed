import { expect } from 'vitest';
import { test } from '../../../test/support/serverFixtures';
import { createUniqueEmail } from '../../../test/support/testFirm';
import { MAX_FAILURES, recordLoginFailure, THROTTLE_WINDOW_MINUTES } from './loginThrottle';

const OFFICE_IP = '192.0.2.1';
const OTHER_IP = '192.0.2.2';

async function attemptLogin(server, body, remoteAddress = OFFICE_IP) {
  const response = await server.app.inject({
    method: 'POST',
    url: '/auth/login',
    body,
    remoteAddress,
  });
  return { status: response.statusCode, body: response.json() };
}

async function recordFailures(server, failureCount, email, ipAddress) {
  for (let index = 0; index < failureCount; index++) {
    await recordLoginFailure(server.db, { email, ipAddress, now: server.clock.now() });
  }
}

async function guessPastLimit(server, email) {
  const responses = [];
  for (let index = 0; index <= MAX_FAILURES.perEmailAndIp; index++) {
    responses.push(await attemptLogin(server, { email, password: 'wrong' }));
  }
  return responses;
}

test('refuses even the right password after repeated wrong ones', async ({ server, worker }) => {
  await guessPastLimit(server, worker.user.email);
  expect((await attemptLogin(server, worker.credentials)).status).toBe(429);
});

test('answers for an unknown email exactly as for a known one', async ({ server, worker }) => {
  expect(await guessPastLimit(server, createUniqueEmail())).toEqual(
    await guessPastLimit(server, worker.user.email),
  );
});

test('throttles guesses that are sent in parallel', async ({ server, worker }) => {
  const guess = { email: worker.user.email, password: 'wrong' };
  const responses = await Promise.all(
    Array.from({ length: 30 }, () => attemptLogin(server, guess)),
  );
  expect(responses.filter(({ status }) => status === 401)).toHaveLength(MAX_FAILURES.perEmailAndIp);
});

test('allows sign-in again after the window', async ({ server, worker }) => {
  await recordFailures(server, MAX_FAILURES.perEmailAndIp, worker.user.email, OFFICE_IP);
  server.clock.advance(THROTTLE_WINDOW_MINUTES * 60_000);
  expect((await attemptLogin(server, worker.credentials)).status).toBe(200);
});

test('guesses from one address do not lock the user out of another', async ({ server, worker }) => {
  await recordFailures(server, MAX_FAILURES.perEmailAndIp, worker.user.email, OTHER_IP);
  expect((await attemptLogin(server, worker.credentials)).status).toBe(200);
});

test('limits the guesses at one email from all addresses', async ({ server, worker }) => {
  await recordFailures(server, MAX_FAILURES.perEmail, worker.user.email, OTHER_IP);
  expect((await attemptLogin(server, worker.credentials)).status).toBe(429);
});

test('limits the guesses from one address at all emails', async ({ server, worker }) => {
  await recordFailures(server, MAX_FAILURES.perIp, createUniqueEmail(), '192.0.2.3');
  expect((await attemptLogin(server, worker.credentials, '192.0.2.3')).status).toBe(429);
});

test('100 phones behind one address can sign in at once', async ({ server, worker }) => {
  const responses = await Promise.all(
    Array.from({ length: 100 }, () => attemptLogin(server, worker.credentials)),
  );
  expect(responses.map(({ status }) => status)).toEqual(Array(100).fill(200));
});
