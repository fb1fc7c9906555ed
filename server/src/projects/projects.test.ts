import { expect } from 'vitest';
import { test } from '../../../test/support/serverFixtures';
import { createUniqueEmail, TEST_PROJECT } from '../../../test/support/testFirm';

test("a project's maker is its first member", ({ project, manager }) => {
  const { id, displayName } = manager.user;
  expect(project).toMatchObject({ ...TEST_PROJECT, members: [{ id, displayName }] });
});

test('members see an edit to the project', async ({ project, manager, worker }) => {
  const input = { ...TEST_PROJECT, name: 'North campus', timeZone: 'America/Phoenix' };
  await manager.api.updateProject(project.id, input);
  expect(await worker.api.listProjects()).toMatchObject([input]);
});

test.for(['Pacific', '', '+05:00'])('refuses the time zone "%s"', async (timeZone, { manager }) => {
  await expect(manager.api.createProject({ ...TEST_PROJECT, timeZone })).rejects.toThrow(
    'Choose a time zone',
  );
});

test('an added member sees the project', async ({ firm, project, manager }) => {
  const newMember = await firm.addUser({ projectIds: [] });
  await manager.api.addMember(project.id, newMember.user.id);
  expect(await newMember.api.listProjects()).toMatchObject([{ id: project.id }]);
});

test('a removed member no longer sees the project', async ({ project, manager, worker }) => {
  await manager.api.removeMember(project.id, worker.user.id);
  expect(await worker.api.listProjects()).toEqual([]);
});

test("another firm's user cannot be added", async ({ project, manager, otherFirm }) => {
  await expect(manager.api.addMember(project.id, otherFirm.manager.user.id)).rejects.toMatchObject({
    code: 'not_found',
  });
});

test('the last manager cannot leave while the next one is only invited', async ({
  project,
  manager,
}) => {
  await manager.api.inviteUser({
    email: createUniqueEmail(),
    displayName: 'Ana Lee',
    role: 'manager',
    projectIds: [project.id],
  });
  await expect(manager.api.removeMember(project.id, manager.user.id)).rejects.toMatchObject({
    code: 'last_manager',
  });
});

test('two managers cannot both leave at the same time', async ({ firm, project, manager }) => {
  const managers = [manager, await firm.addUser({ role: 'manager' })];
  const outcomes = await Promise.allSettled(
    managers.map(({ api, user }) => api.removeMember(project.id, user.id)),
  );
  expect(outcomes.flatMap(({ reason }) => reason?.code ?? [])).toEqual(['last_manager']);
});
