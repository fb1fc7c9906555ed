import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { getLinkToken, injectRequest } from '../../test/support/serverFixtures';
import { createTestFirm, createUniqueEmail, TEST_PASSWORD } from '../../test/support/testFirm';
import { startTestServer } from '../../test/support/testServer';

const logLines = [];
let rootDirectory;
let server;

beforeAll(async () => {
  rootDirectory = await mkdtemp(join(tmpdir(), 'swardline-web-'));
  const webDirectory = join(rootDirectory, 'dist');
  await mkdir(join(webDirectory, 'assets'), { recursive: true });
  for (const path of ['index.html', 'share.html', 'assets/app.js', '../private.txt']) {
    await writeFile(join(webDirectory, path), path);
  }
  const stream = { write: (line) => logLines.push(line) };
  server = await startTestServer({ webDirectory, log: { level: 'info', stream } });
});

afterAll(async () => {
  await server.stop();
  await rm(rootDirectory, { recursive: true });
});

test.each([
  ['/office/', 'index.html'],
  ['/office/projects/42/map?asset=1.5', 'index.html'],
  ['/office/assets/app.js', 'assets/app.js'],
  ['/s/token', 'share.html'],
])('%s serves %s', async (url, expectedFile) => {
  expect((await server.app.inject(url)).body).toBe(expectedFile);
});

test.each(['/', '/office'])('%s redirects to the office', async (url) => {
  expect((await server.app.inject(url)).headers.location).toBe('/office/');
});

test('a hashed asset may be cached', async () => {
  const { headers } = await server.app.inject('/office/assets/app.js');
  expect(headers['cache-control']).toContain('immutable');
});

test('does not serve a file outside the web directory', async () => {
  expect((await server.app.inject('/office/..%2Fprivate.txt')).statusCode).toBeGreaterThanOrEqual(
    400,
  );
});

test.each(['/s/token', '/shared/token'])(
  '%s is not indexed, cached or sent as a referrer',
  async (url) => {
    expect((await server.app.inject(url)).headers).toMatchObject({
      'x-robots-tag': 'noindex, nofollow',
      'cache-control': 'no-store',
      'referrer-policy': 'no-referrer',
    });
  },
);

test('pages may load blob: images and map tiles', async () => {
  const { headers } = await server.app.inject('/office/');
  expect(headers['content-security-policy']).toMatch(
    /img-src [^;]*blob:[^;]*tile\.googleapis\.com/,
  );
});

test('a plain HTTP site does not ask for HTTPS', async () => {
  const { headers } = await server.app.inject('/office/');
  expect(headers['content-security-policy']).not.toContain('upgrade-insecure-requests');
  expect(headers).not.toHaveProperty('strict-transport-security');
});

test.each([
  ['an unknown route', { url: '/unknown' }, 'not_found'],
  ['a missing asset', { url: '/office/assets/old.js' }, 'not_found'],
  ['a malformed URL', { url: '/shared/%E0' }, 'invalid_request'],
  ['a missing body', { method: 'POST', url: '/auth/login' }, 'invalid_request'],
  [
    'malformed JSON',
    {
      method: 'POST',
      url: '/auth/login',
      headers: { 'content-type': 'application/json' },
      body: '{',
    },
    'invalid_request',
  ],
])('%s gets an error with a code and a message', async (_name, options, code) => {
  expect((await server.app.inject(options)).json()).toEqual({ code, message: expect.any(String) });
});

test.each(['application/json', 'application/x-www-form-urlencoded'])(
  'a request without a body may declare the type %s',
  async (contentType) => {
    const { manager, project } = await createTestFirm(server);
    const response = await injectRequest(server, manager, {
      method: 'POST',
      url: `/projects/${project.id}/share-links`,
      headers: { 'content-type': contentType },
    });
    expect(response.statusCode).toBe(200);
  },
);

test('an unexpected error is not described to the client', async () => {
  const { manager, project } = await createTestFirm(server);
  const { id } = await manager.api.uploadDocument(
    project.id,
    { title: 'Plan' },
    new File(['%PDF'], 'a.pdf'),
  );
  vi.spyOn(server.media, 'openFile').mockRejectedValueOnce(new Error('EIO at /var/media'));

  const response = await injectRequest(server, manager, { url: `/documents/${id}/file` });

  expect(response.json()).toEqual({
    code: 'server_error',
    message: expect.not.stringContaining('EIO'),
  });
});

test('logs hold no token or password', async () => {
  const { manager, project } = await createTestFirm(server);
  const { api, session } = manager;
  const link = await api.createShareLink(project.id);
  for (const url of [`/s/${link.token}`, `/shared/${link.token}`, `/s/${link.token}/unknown`]) {
    await server.app.inject(url);
  }
  await api.inviteUser({ email: createUniqueEmail(), displayName: 'Ana Lee', role: 'field' });
  const inviteToken = getLinkToken(server.sentMail.at(-1));
  await api.setPassword({ token: inviteToken, password: TEST_PASSWORD });
  await api.logout();

  const log = logLines.join('');
  expect(log).toContain('/shared/[redacted]');
  for (const secret of [
    link.token,
    inviteToken,
    session.accessToken,
    session.refreshToken,
    TEST_PASSWORD,
  ]) {
    expect(log).not.toContain(secret);
  }
});
