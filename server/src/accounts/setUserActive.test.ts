import { expect } from 'vitest';
import { test } from '../../../test/support/serverFixtures';
import { TEST_PROJECT } from '../../../test/support/testFirm';

test('deactivation ends the session', async ({ manager, worker }) => {
  await manager.api.setUserActive(worker.user.id, false);
  await expect(worker.api.listProjects()).rejects.toMatchObject({ code: 'session_expired' });
});

test('a deactivated user cannot sign in', async ({ manager, worker }) => {
  await manager.api.setUserActive(worker.user.id, false);
  await expect(worker.api.login(worker.credentials)).rejects.toMatchObject({
    code: 'invalid_credentials',
  });
});

test('a reactivated user has their projects back', async ({ project, manager, worker }) => {
  await manager.api.setUserActive(worker.user.id, false);
  await manager.api.setUserActive(worker.user.id, true);
  await worker.api.login(worker.credentials);
  expect(await worker.api.listProjects()).toMatchObject([{ id: project.id }]);
});

test('a manager cannot deactivate their own account', async ({ manager }) => {
  await expect(manager.api.setUserActive(manager.user.id, false)).rejects.toMatchObject({
    code: 'forbidden',
  });
});

test("whoever deactivates a project's only manager joins that project", async ({
  firm,
  manager,
}) => {
  const otherManager = await firm.addUser({ role: 'manager' });
  const otherProject = await otherManager.api.createProject(TEST_PROJECT);

  await manager.api.setUserActive(otherManager.user.id, false);

  expect((await manager.api.listProjects()).map(({ id }) => id)).toContain(otherProject.id);
});

test('two managers cannot deactivate each other at the same time', async ({ firm, manager }) => {
  const otherManager = await firm.addUser({ role: 'manager' });
  const outcomes = await Promise.allSettled([
    manager.api.setUserActive(otherManager.user.id, false),
    otherManager.api.setUserActive(manager.user.id, false),
  ]);
  expect(outcomes.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
});
