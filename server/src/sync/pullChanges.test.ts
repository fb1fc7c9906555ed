import { sql } from 'kysely';
import { expect } from 'vitest';
import { createAreaInput } from '../../../test/fakes/recordInputs';
import { injectRequest, test } from '../../../test/support/serverFixtures';
import {
  createChange,
  createEdit,
  createTreeChange,
  pullRecords,
  pushAs,
} from '../../../test/support/testChanges';
import { TEST_PROJECT } from '../../../test/support/testFirm';

async function pushTrees(account, project, treeCount) {
  const trees = Array.from({ length: treeCount }, () => createTreeChange(project));
  await pushAs(account, ...trees);
  return trees.map(({ record }) => record.id);
}

async function pullPages(account, query) {
  const pages = [await account.api.pullChanges(query)];
  while (pages.at(-1).more) {
    pages.push(await account.api.pullChanges({ ...query, since: pages.at(-1).cursor }));
  }
  return pages;
}

function getIds({ changes }) {
  return changes.map(({ record }) => record.id);
}

test('pages through one batch in push order', async ({ project, worker }) => {
  const ids = await pushTrees(worker, project, 4);
  const pages = await pullPages(worker, { limit: 2 });
  expect(pages.map(getIds)).toEqual([ids.slice(0, 2), ids.slice(2)]);
});

test('pages through several projects in push order', async ({ project, manager }) => {
  const otherProject = await manager.api.createProject(TEST_PROJECT);
  const trees = [project, otherProject, otherProject, project].map((target) =>
    createTreeChange(target),
  );
  await pushAs(manager, ...trees);
  const pages = await pullPages(manager, { limit: 1 });
  expect(pages.flatMap(getIds)).toEqual(getIds({ changes: trees }));
});

test('ends a page early when its records are large', async ({ project, worker }) => {
  const areas = Array.from({ length: 3 }, () =>
    createChange(project, 'area', createAreaInput(5000)),
  );
  await pushAs(worker, ...areas);
  const pages = await pullPages(worker, { limit: 100 });
  expect(pages.map(({ changes }) => changes.length)).toEqual([1, 1, 1]);
});

test('counts the changes of all pages on request', async ({ project, worker }) => {
  await pushTrees(worker, project, 5);
  expect((await worker.api.pullChanges({ limit: 2, includeTotal: true })).total).toBe(5);
});

test('returns a deletion as a tombstone', async ({ project, worker }) => {
  const tree = createTreeChange(project);
  await pushAs(worker, tree, createTreeChange(project));
  const { cursor } = await worker.api.pullChanges();

  await pushAs(worker, createEdit(tree, { deleted: true }));

  expect(await pullRecords(worker, { since: cursor })).toMatchObject([
    { id: tree.record.id, deleted: true },
  ]);
});

test('keeps the cursor when nothing is new', async ({ project, worker }) => {
  await pushTrees(worker, project, 1);
  const { cursor } = await worker.api.pullChanges();
  expect(await worker.api.pullChanges({ since: cursor })).toMatchObject({
    changes: [],
    cursor,
    more: false,
  });
});

test('a `since` in the future yields a cursor that skips nothing', async ({ project, worker }) => {
  const { cursor } = await worker.api.pullChanges({ since: '9999-01-01T00:00:00Z' });
  await pushTrees(worker, project, 1);
  expect(await pullRecords(worker, { since: cursor })).toHaveLength(1);
});

test.for(['', '2020-06-01T00:00:00+02:00'])(
  'accepts the unescaped query since=%s',
  async (since, { server, project, worker }) => {
    const expectedIds = await pushTrees(worker, project, 1);
    const response = await injectRequest(server, worker, { url: `/sync/pull?since=${since}` });
    expect(getIds(response.json())).toEqual(expectedIds);
  },
);

test('refuses a `since` that is not a time', async ({ worker }) => {
  await expect(worker.api.pullChanges({ since: 'yesterday' })).rejects.toThrow(
    'since: Use an ISO 8601 time',
  );
});

test("without projectId, returns only the caller's projects", async ({
  firm,
  worker,
  otherFirm,
}) => {
  const expectedIds = await pushTrees(firm.manager, firm.project, 1);
  await pushTrees(firm.manager, await firm.manager.api.createProject(TEST_PROJECT), 1);
  await pushTrees(otherFirm.manager, otherFirm.project, 1);
  expect(getIds(await worker.api.pullChanges())).toEqual(expectedIds);
});

test('returns nothing to a user without projects', async ({ firm }) => {
  await pushTrees(firm.manager, firm.project, 1);
  expect(await pullRecords(await firm.addUser({ projectIds: [] }))).toEqual([]);
});

test('one cursor misses no row while writers race in two projects', async ({
  project,
  manager,
}) => {
  const projects = [project, await manager.api.createProject(TEST_PROJECT)];
  const pushedIds = [];
  const pulledIds = [];
  let since;
  let activeWriterCount = 0;

  async function runWriter(batchSize, writerIndex) {
    activeWriterCount++;
    for (let round = 0; round < 10; round++) {
      pushedIds.push(...(await pushTrees(manager, projects[writerIndex % 2], batchSize)));
    }
    activeWriterCount--;
  }
  async function pullNewRows() {
    const pages = await pullPages(manager, { since });
    pulledIds.push(...pages.flatMap(getIds));
    since = pages.at(-1).cursor;
  }
  async function runReader() {
    while (activeWriterCount > 0) {
      await pullNewRows();
    }
    await pullNewRows();
  }
  await Promise.all([...[100, 1, 1, 30].map(runWriter), runReader()]);

  expect(pulledIds.toSorted()).toEqual(pushedIds.toSorted());
});

test.for(['br', 'gzip'])(
  'compresses a page with %s',
  async (encoding, { server, project, worker }) => {
    await pushTrees(worker, project, 10);
    const response = await injectRequest(server, worker, {
      url: '/sync/pull',
      headers: { 'accept-encoding': encoding },
    });
    expect(response.headers['content-encoding']).toBe(encoding);
  },
);

test('the restore statement changes the epoch', async ({ server, worker }) => {
  const { epoch } = await worker.api.pullChanges();
  await sql`update sync_epoch set epoch = default`.execute(server.db);
  expect((await worker.api.pullChanges()).epoch).not.toBe(epoch);
});
