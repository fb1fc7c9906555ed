import { randomUUID } from 'node:crypto';
import { createApiClient } from '@swardline/core';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { createMemoryTokenStore } from '../../dev/memoryTokenStore';
import { createJpeg } from '../fakes/createJpeg';
import { startFakeServer } from '../fakes/fakeServer';
import { createReadingInput, createTreeInput } from '../fakes/recordInputs';
import { createTestFirm, TEST_PROJECT } from '../support/testFirm';
import { startTestServer } from '../support/testServer';

/** `createMember` signs in a field worker who belongs to one of two new projects. */
const IMPLEMENTATIONS = [
  {
    name: 'in-memory fake',
    startServer: startFakeServer,
    async createMember(server) {
      const projectId = server.addProject().id;
      const account = Object.assign(server.addAccount(), { projectIds: new Set([projectId]) });
      const api = createApiClient({ baseUrl: server.url, tokenStore: createMemoryTokenStore() });
      await api.login(account.credentials);
      return { api, user: account.user, projectId, otherProjectId: server.addProject().id };
    },
  },
  {
    name: 'real server',
    startServer: startTestServer,
    async createMember(server) {
      const { manager, project, addUser } = await createTestFirm(server);
      const otherProject = await manager.api.createProject(TEST_PROJECT);
      return { ...(await addUser()), projectId: project.id, otherProjectId: otherProject.id };
    },
  },
];

function getStamp(dayOfMonth) {
  return new Date(Date.UTC(2020, 5, dayOfMonth)).toISOString();
}

describe.each(IMPLEMENTATIONS)('$name', ({ startServer, createMember }) => {
  let server, api, user, projectId, otherProjectId, tree;

  beforeAll(async () => {
    server = await startServer();
  });
  afterAll(() => server.stop());
  beforeEach(async () => {
    ({ api, user, projectId, otherProjectId } = await createMember(server));
    tree = createTreeInput({ projectId, updatedAt: getStamp(1), notes: 'original' });
    await pushChanges([createChange('asset', tree)]);
  });

  function createChange(kind, input, baseUpdatedAt = null) {
    const record = { projectId, updatedAt: getStamp(1), ...input };
    return { kind, record, baseUpdatedAt, editId: randomUUID() };
  }

  function createTreeEdit(dayOfMonth, changes) {
    return createChange(
      'asset',
      { ...tree, updatedAt: getStamp(dayOfMonth), ...changes },
      tree.updatedAt,
    );
  }

  async function pushChanges(changes, deviceId = randomUUID()) {
    return (await api.pushChanges({ deviceId, changes })).results;
  }

  async function pullRecords() {
    return (await api.pullChanges({ projectId })).changes.map(({ record }) => record);
  }

  async function getLoggedNotes() {
    const entries = await api.listSyncLog(projectId);
    return entries.map(({ loser, winner }) => ({ loser: loser.notes, winner: winner.notes }));
  }

  async function uploadPhoto(photo) {
    return api.uploadPhoto(
      photo,
      new File([await createJpeg()], 'photo.jpg', { type: 'image/jpeg' }),
    );
  }

  test('lists only the projects that the user belongs to', async () => {
    expect(await api.listProjects()).toMatchObject([{ id: projectId }]);
  });

  test('answers 404 to a pull by a non-member', async () => {
    await expect(api.pullChanges({ projectId: otherProjectId })).rejects.toMatchObject({
      status: 404,
    });
  });

  test('returns a pushed record with its author', async () => {
    expect(await pullRecords()).toMatchObject([{ ...tree, createdBy: user.id }]);
  });

  test('rejects each bad change alone', async () => {
    const results = await pushChanges([
      createChange('asset', createTreeInput({ lat: 91 })),
      createChange('asset', createTreeInput({ projectId: otherProjectId })),
      createChange('reading', createReadingInput(randomUUID())),
      createChange('asset', createTreeInput()),
    ]);
    expect(results.map(({ status, code }) => code ?? status)).toEqual([
      'invalid_record',
      'project_not_found',
      'parent_not_found',
      'accepted',
    ]);
  });

  test('pages a pull by its cursor', async () => {
    const secondTree = createTreeInput();
    await pushChanges([createChange('asset', secondTree)]);
    const firstPage = await api.pullChanges({ projectId, limit: 1, includeTotal: true });
    const lastPage = await api.pullChanges({ projectId, since: firstPage.cursor });
    expect(firstPage).toMatchObject({ changes: [{ record: tree }], more: true, total: 2 });
    expect(lastPage).toMatchObject({ changes: [{ record: secondTree }], more: false });
  });

  test('keeps the cursor when nothing is new', async () => {
    const { cursor } = await api.pullChanges({ projectId });
    expect(await api.pullChanges({ projectId, since: cursor })).toMatchObject({
      changes: [],
      cursor,
    });
  });

  test('pulls a deletion as a tombstone', async () => {
    await pushChanges([createTreeEdit(2, { deleted: true })]);
    expect(await pullRecords()).toMatchObject([{ id: tree.id, deleted: true }]);
  });

  test('answers an older edit with the winner and logs it', async () => {
    await pushChanges([createTreeEdit(3, { notes: 'newer' })]);
    const results = await pushChanges([createTreeEdit(2, { notes: 'older' })]);
    expect(results).toMatchObject([{ status: 'conflict', winner: { notes: 'newer' } }]);
    expect(await getLoggedNotes()).toEqual([{ loser: 'older', winner: 'newer' }]);
  });

  test('logs a version that a newer edit overwrote unseen', async () => {
    await pushChanges([createTreeEdit(2, { notes: 'older' })]);
    await pushChanges([createTreeEdit(3, { notes: 'newer' })]);
    expect(await getLoggedNotes()).toEqual([{ loser: 'older', winner: 'newer' }]);
  });

  test('accepts a repeated change and logs nothing', async () => {
    const change = createTreeEdit(2, { notes: 'edited' });
    const expectedResults = await pushChanges([change]);
    expect(await pushChanges([change])).toEqual(expectedResults);
    expect(await getLoggedNotes()).toEqual([]);
  });

  test('clamps a future stamp to its own time', async () => {
    const change = createTreeEdit(2, { updatedAt: '2999-01-01T00:00:00.000Z' });
    const { results, serverTime } = await api.pushChanges({ changes: [change] });
    expect(results).toMatchObject([{ status: 'accepted', updatedAt: serverTime }]);
  });

  test('creates one record for a photo that is uploaded twice', async () => {
    const photo = { id: randomUUID(), assetId: tree.id, takenAt: getStamp(2) };
    const { remoteKey } = await uploadPhoto(photo);
    await uploadPhoto(photo);
    expect(await pullRecords()).toMatchObject([
      tree,
      { ...photo, remoteKey, updatedAt: photo.takenAt },
    ]);
  });

  test('keeps a photo deleted when its upload follows its tombstone', async () => {
    const photo = { id: randomUUID(), assetId: tree.id, takenAt: getStamp(2) };
    await pushChanges([createChange('photo', { ...photo, deleted: true })]);
    await uploadPhoto(photo);
    expect(await pullRecords()).toMatchObject([tree, { id: photo.id, deleted: true }]);
  });
});
