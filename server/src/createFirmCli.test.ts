import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect } from 'vitest';
import { test } from '../../test/support/serverFixtures';
import { createUniqueEmail, TEST_PASSWORD } from '../../test/support/testFirm';

function runCreateFirm(server, email, standardInput) {
  const script = join(import.meta.dirname, 'createFirmCli.ts');
  const command = promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', script, '--name', 'Greenbelt', '--email', email],
    { env: { ...process.env, DATABASE_URL: server.databaseUrl } },
  );
  command.child.stdin.end(standardInput);
  return command;
}

test('creates a manager whose password is piped in', async ({ server }) => {
  const body = { email: createUniqueEmail(), password: TEST_PASSWORD };
  await runCreateFirm(server, body.email, `${TEST_PASSWORD}\n`);
  const response = await server.app.inject({ method: 'POST', url: '/auth/login', body });
  expect(response.json().user.role).toBe('manager');
});

test('fails with a plain message when the email is in use', async ({ server, manager }) => {
  await expect(runCreateFirm(server, manager.user.email, TEST_PASSWORD)).rejects.toMatchObject({
    code: 1,
    stderr: `${manager.user.email} already has an account or an invite.\n`,
  });
});
