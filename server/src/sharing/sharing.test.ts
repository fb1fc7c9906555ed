import { expect } from 'vitest';
import { createAreaInput, createMeterInput } from '../../../test/fakes/recordInputs';
import { test as serverTest } from '../../../test/support/serverFixtures';
import { createChange, createTreeChange, pushAs } from '../../../test/support/testChanges';
import { TEST_PUBLIC_URL } from '../../../test/support/testServer';

const test = serverTest.extend({
  link: async ({ project, manager }, provide) =>
    provide(await manager.api.createShareLink(project.id)),
});

test('a link points to the share viewer', ({ link }) => {
  expect(link.url).toBe(`${TEST_PUBLIC_URL}/s/${link.token}`);
});

test('shares undeleted assets and areas', async ({ project, manager, link }) => {
  const tree = createTreeChange(project, { attributes: { dbhCm: 45 } });
  const area = createChange(project, 'area', createAreaInput());
  await pushAs(manager, tree, area, createTreeChange(project, { deleted: true }));

  expect(await manager.api.getSharedPage(link.token)).toMatchObject({
    project: { name: project.name },
    assets: [tree.record],
    areas: [area.record],
    next: null,
  });
});

test('sends no notes, unknown attributes, meters or people', async ({
  server,
  project,
  manager,
  link,
}) => {
  await pushAs(
    manager,
    createTreeChange(project, { notes: 'private', attributes: { gateCode: 'private' } }),
    createChange(project, 'area', createAreaInput()),
    createChange(project, 'meter', { ...createMeterInput(), label: 'private' }),
  );

  const { body } = await server.app.inject(`/shared/${link.token}`);

  for (const text of ['private', manager.user.id, manager.user.displayName]) {
    expect(body).not.toContain(text);
  }
});

test('pages a large project', async ({ project, manager, link }) => {
  for (const treeCount of [1000, 1000, 1]) {
    await pushAs(manager, ...Array.from({ length: treeCount }, () => createTreeChange(project)));
  }

  const firstPage = await manager.api.getSharedPage(link.token);
  const lastPage = await manager.api.getSharedPage(link.token, firstPage.next);

  expect([firstPage.assets.length, lastPage.assets.length, lastPage.next]).toEqual([2000, 1, null]);
});

test('a revoked link answers 410', async ({ manager, link }) => {
  await manager.api.revokeShareLink(link.id);
  await expect(manager.api.getSharedPage(link.token)).rejects.toMatchObject({
    status: 410,
    message: 'Link revoked',
  });
});

test('an unknown link answers like a revoked one', async ({ manager }) => {
  await expect(manager.api.getSharedPage('unknown')).rejects.toMatchObject({
    code: 'link_revoked',
  });
});

test('a revoked link stays in the list', async ({ project, manager, link }) => {
  await manager.api.revokeShareLink(link.id);
  expect(await manager.api.listShareLinks(project.id)).toEqual([
    { ...link, revokedAt: expect.any(String) },
  ]);
});
