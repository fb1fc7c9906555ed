import { test as baseTest } from 'vitest';
import { createTestFirm } from './testFirm';
import { startTestServer } from './testServer';

/** One server for each test file, and new firms for each test. `worker` is in `firm.project`. */
export const test = baseTest.extend({
  server: [
    // eslint-disable-next-line no-empty-pattern -- vitest requires a destructured first parameter.
    async ({}, provide) => {
      const server = await startTestServer();
      await provide(server);
      await server.stop();
    },
    { scope: 'file' },
  ],
  firm: async ({ server }, provide) => provide(await createTestFirm(server)),
  otherFirm: async ({ server }, provide) => provide(await createTestFirm(server)),
  project: ({ firm }, provide) => provide(firm.project),
  manager: ({ firm }, provide) => provide(firm.manager),
  worker: async ({ firm }, provide) => provide(await firm.addUser()),
});

/** Sends a request without the API client, for a test that checks the raw response. */
export function injectRequest(server, account, options) {
  const headers = account ? { authorization: `Bearer ${account.session.accessToken}` } : {};
  return server.app.inject({ ...options, headers: { ...headers, ...options.headers } });
}

export function getLinkToken(mail): string {
  return mail.text.match(/#token=(\S+)/)[1];
}
