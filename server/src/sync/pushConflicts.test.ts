import { expect } from 'vitest';
import { createAreaInput } from '../../../test/fakes/recordInputs';
import { test } from '../../../test/support/serverFixtures';
import {
  createChange,
  createEdit,
  createStamp,
  createTreeChange,
  pullRecords,
  pushAs,
} from '../../../test/support/testChanges';

/** Stores a tree, and returns two edits that both start from it. */
async function createRacingEdits({ manager, project }) {
  const tree = createTreeChange(project);
  await pushAs(manager, tree);
  return {
    older: createEdit(tree, { label: 'older', updatedAt: createStamp(1) }),
    newer: createEdit(tree, { label: 'newer', updatedAt: createStamp(2) }),
  };
}

async function listLoserLabels({ manager, project }) {
  const entries = await manager.api.listSyncLog(project.id);
  return entries.map(({ loser }) => loser.label);
}

test('an older edit gets a conflict with the winning record', async ({ firm, manager, worker }) => {
  const { older, newer } = await createRacingEdits(firm);
  await pushAs(manager, newer);
  expect(await pushAs(worker, older)).toMatchObject([{ status: 'conflict', winner: newer.record }]);
});

test('logs an edit that loses, with both writers', async ({ firm, manager, worker }) => {
  const { older, newer } = await createRacingEdits(firm);
  await pushAs(manager, newer);
  await pushAs(worker, older);

  expect(await worker.api.listSyncLog(firm.project.id)).toMatchObject([
    {
      kind: 'asset',
      loser: older.record,
      winner: newer.record,
      loserUserId: worker.user.id,
      winnerUserId: manager.user.id,
    },
  ]);
});

test('logs a version that is overwritten unseen', async ({ firm, manager, worker }) => {
  const { older, newer } = await createRacingEdits(firm);
  await pushAs(worker, older);
  await pushAs(manager, newer);
  expect(await listLoserLabels(firm)).toEqual(['older']);
});

test('keeps the stored version on a tie', async ({ firm, manager, worker }) => {
  const { older, newer } = await createRacingEdits(firm);
  await pushAs(worker, older);
  await pushAs(manager, { ...newer, record: { ...newer.record, updatedAt: createStamp(1) } });
  expect(await pullRecords(manager)).toMatchObject([{ label: 'older' }]);
});

test('does not log an edit of the current version', async ({ firm, manager, worker }) => {
  const { older } = await createRacingEdits(firm);
  await pushAs(worker, older);
  await pushAs(manager, createEdit(older, { label: 'next' }));
  expect(await listLoserLabels(firm)).toEqual([]);
});

test('does not log a device that overwrites its own edit', async ({ firm, worker }) => {
  const { older, newer } = await createRacingEdits(firm);
  await pushAs(worker, older);
  await pushAs(worker, newer);
  expect(await listLoserLabels(firm)).toEqual([]);
});

test('logs a race between two users of one phone', async ({ firm, manager, worker }) => {
  const { older, newer } = await createRacingEdits(firm);
  await worker.api.pushChanges({ deviceId: 'shared phone', changes: [older] });
  await manager.api.pushChanges({ deviceId: 'shared phone', changes: [newer] });
  expect(await listLoserLabels(firm)).toEqual(['older']);
});

test('logs a race between requests without a deviceId', async ({ firm, worker }) => {
  const { older, newer } = await createRacingEdits(firm);
  await worker.api.pushChanges({ changes: [older] });
  await worker.api.pushChanges({ changes: [newer] });
  expect(await listLoserLabels(firm)).toEqual(['older']);
});

test.for([
  ['with', 'edit-1'],
  ['without', undefined],
])('accepts a repeat %s an editId after a later edit', async ([, editId], { firm, worker }) => {
  const edit = { ...(await createRacingEdits(firm)).older, editId };
  const firstResults = await pushAs(worker, edit);
  await pushAs(firm.manager, createEdit(edit, { label: 'later' }));

  expect(await pushAs(worker, edit)).toEqual(firstResults);
  expect(await pullRecords(worker)).toMatchObject([{ label: 'later' }]);
  expect(await listLoserLabels(firm)).toEqual([]);
});

test('logs a repeated conflict once', async ({ firm, manager, worker }) => {
  const { older, newer } = await createRacingEdits(firm);
  await pushAs(manager, newer);
  await Promise.all([pushAs(worker, older, older), pushAs(worker, older)]);
  expect(await listLoserLabels(firm)).toEqual(['older']);
});

test('accepts a pulled record that is offered again unchanged', async ({ firm, worker }) => {
  await pushAs(firm.manager, createTreeChange(firm.project));
  const [record] = await pullRecords(worker);

  const results = await pushAs(worker, createChange(firm.project, 'asset', record));

  expect(results).toMatchObject([{ status: 'accepted' }]);
  expect(await listLoserLabels(firm)).toEqual([]);
});

test("clamps a stamp in the future to the server's time", async ({ project, worker }) => {
  const tree = createTreeChange(project, { updatedAt: '9000-01-01T00:00:00.000Z' });
  const { results, serverTime } = await worker.api.pushChanges({ changes: [tree] });
  expect(results).toMatchObject([{ status: 'accepted', updatedAt: serverTime }]);
});

test('a repeat with a future stamp does not overwrite a later edit', async ({ firm, worker }) => {
  const tree = createTreeChange(firm.project, { updatedAt: '9000-01-01T00:00:00.000Z' });
  await pushAs(worker, tree);
  const [record] = await pullRecords(firm.manager);
  await pushAs(firm.manager, createEdit({ kind: 'asset', record }, { label: 'later' }));

  await pushAs(worker, tree);

  expect(await pullRecords(worker)).toMatchObject([{ label: 'later' }]);
});

test('applies two edits to one record in batch order', async ({ project, worker }) => {
  const tree = createTreeChange(project);
  await pushAs(worker, tree, createEdit(tree, { label: 'second' }));
  expect(await pullRecords(worker)).toMatchObject([{ label: 'second' }]);
});

test('lists a log of several pages, newest first', async ({ project, manager, worker }) => {
  const area = createChange(project, 'area', createAreaInput(5000));
  const names = ['1', '2', '3', '4', '5', '6', '7'];
  await pushAs(manager, createEdit(area, { updatedAt: createStamp(5) }));
  await pushAs(worker, ...names.map((name) => createEdit(area, { name })));

  const entries = await worker.api.listSyncLog(project.id);

  expect(entries.map(({ loser }) => loser.name)).toEqual(names.toReversed());
});

test('does not log an edit that arrives after its replacement', async ({ firm, worker }) => {
  const { older, newer } = await createRacingEdits(firm);
  await pushAs(worker, { ...newer, replacedEditIds: [older.editId] });
  await pushAs(worker, older);
  expect(await listLoserLabels(firm)).toEqual([]);
});

test('accepts the replacement of an edit that has already lost', async ({
  firm,
  manager,
  worker,
}) => {
  const { older, newer } = await createRacingEdits(firm);
  await pushAs(manager, newer);
  await pushAs(worker, older);
  const replacement = createEdit(older, { updatedAt: createStamp(3) });

  const results = await pushAs(worker, { ...replacement, replacedEditIds: [older.editId] });

  expect(results).toMatchObject([{ status: 'accepted' }]);
});
