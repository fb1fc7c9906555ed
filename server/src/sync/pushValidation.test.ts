import { randomUUID } from 'node:crypto';
import { LIMITS } from '@swardline/core';
import { expect } from 'vitest';
import {
  createAreaInput,
  createMaintenanceInput,
  createMeterInput,
  createReadingInput,
} from '../../../test/fakes/recordInputs';
import { injectRequest, test } from '../../../test/support/serverFixtures';
import {
  createChange,
  createEdit,
  createTreeChange,
  pullRecords,
  pushAs,
} from '../../../test/support/testChanges';
import { TEST_PROJECT } from '../../../test/support/testFirm';

test('accepts children whose parents come earlier in the batch', async ({ project, worker }) => {
  const tree = createTreeChange(project);
  const meter = createChange(project, 'meter', createMeterInput(tree.record.id));
  const reading = createChange(project, 'reading', createReadingInput(meter.record.id));
  const maintenance = createChange(project, 'maintenance', createMaintenanceInput(tree.record.id));
  const changes = [tree, meter, reading, maintenance];

  await pushAs(worker, ...changes);

  expect(await pullRecords(worker)).toMatchObject(changes.map(({ record }) => record));
});

test.for([
  ['a NUL in its notes', (tree) => createEdit(tree, { notes: 'a\0b' })],
  ['an unpaired surrogate', (tree) => createEdit(tree, { label: '\ud83c' })],
  [
    'notes past the limit',
    (tree) => createEdit(tree, { notes: 'x'.repeat(LIMITS.notesLength + 1) }),
  ],
  ['an id that is not a UUID', (tree) => createEdit(tree, { id: '1' })],
  ['a NUL in its editId', (tree) => ({ ...tree, editId: '\0' })],
  ['an unknown kind', (tree) => ({ ...tree, kind: 'fence' })],
  ['no record', () => ({ kind: 'asset' })],
  ['no object', () => null],
])('a change with %s fails alone', async ([, corruptChange], { project, worker }) => {
  const [first, second, third] = Array.from({ length: 3 }, () => createTreeChange(project));
  expect(await pushAs(worker, first, corruptChange(second), third)).toMatchObject([
    { status: 'accepted' },
    { status: 'rejected', code: 'invalid_record' },
    { status: 'accepted' },
  ]);
});

test('stores quotes, backslashes and line breaks unchanged', async ({ project, worker }) => {
  const notes = '12" limb\r\n\\u0000 {a,b} \'; -- \u2028 Platanus × 🌳';
  await pushAs(worker, { ...createTreeChange(project, { notes }), editId: 'a"b\\,\nc' });
  expect(await pullRecords(worker)).toMatchObject([{ notes }]);
});

test('sets createdBy to the first writer', async ({ project, manager, worker }) => {
  const tree = createTreeChange(project, { createdBy: 'someone else' });
  await pushAs(worker, tree);
  await pushAs(manager, createEdit(tree));
  expect(await pullRecords(worker)).toMatchObject([{ createdBy: worker.user.id }]);
});

test("recomputes an area's size from its vertices", async ({ project, worker }) => {
  const area = createAreaInput();
  await pushAs(worker, createChange(project, 'area', { ...area, areaM2: 1, perimeterM: 1 }));
  expect(await pullRecords(worker)).toMatchObject([area]);
});

test('rejects an area whose edges cross', async ({ project, worker }) => {
  const area = createAreaInput(4);
  const vertices = [0, 2, 1, 3].map((index) => area.vertices[index]);
  expect(await pushAs(worker, createChange(project, 'area', { ...area, vertices }))).toMatchObject([
    { id: area.id, status: 'rejected', message: 'Edges cross; adjust vertices' },
  ]);
});

test('rejects a reading dated in the future', async ({ project, worker }) => {
  const meter = createChange(project, 'meter', createMeterInput());
  const readAt = new Date(Date.now() + 60 * 60_000).toISOString();
  const reading = createChange(project, 'reading', {
    ...createReadingInput(meter.record.id),
    readAt,
  });

  const [, result] = await pushAs(worker, meter, reading);

  expect(result).toMatchObject({ status: 'rejected', message: expect.stringContaining('future') });
});

test('rejects a change from a non-member', async ({ firm }) => {
  const nonMember = await firm.addUser({ role: 'manager', projectIds: [] });
  expect(await pushAs(nonMember, createTreeChange(firm.project))).toMatchObject([
    { code: 'project_not_found' },
  ]);
});

test("rejects a change to another firm's project", async ({ project, otherFirm }) => {
  expect(await pushAs(otherFirm.manager, createTreeChange(project))).toMatchObject([
    { code: 'project_not_found' },
  ]);
});

test('rejects moving a record to another project', async ({ project, manager }) => {
  const otherProject = await manager.api.createProject(TEST_PROJECT);
  const tree = createTreeChange(project);
  const [, result] = await pushAs(manager, tree, createEdit(tree, { projectId: otherProject.id }));
  expect(result.code).toBe('id_in_use');
});

test("leaves another firm's record with the same id unchanged", async ({ firm, otherFirm }) => {
  const tree = createTreeChange(firm.project);
  await pushAs(firm.manager, tree);

  const results = await pushAs(
    otherFirm.manager,
    createEdit(tree, { projectId: otherFirm.project.id }),
  );

  expect(results).toMatchObject([{ code: 'id_in_use' }]);
  expect(await pullRecords(firm.manager)).toMatchObject([tree.record]);
});

test('rejects an id that belongs to another kind', async ({ project, worker }) => {
  const tree = createTreeChange(project);
  const meter = createChange(project, 'meter', { ...createMeterInput(), id: tree.record.id });
  const [, result] = await pushAs(worker, tree, createEdit(meter));
  expect(result.code).toBe('id_in_use');
});

test('rejects a parent that does not exist', async ({ project, worker }) => {
  const reading = createChange(project, 'reading', createReadingInput(randomUUID()));
  expect(await pushAs(worker, reading)).toMatchObject([{ code: 'parent_not_found' }]);
});

test('rejects a parent in another project', async ({ project, manager }) => {
  const tree = createTreeChange(await manager.api.createProject(TEST_PROJECT));
  const maintenance = createChange(project, 'maintenance', createMaintenanceInput(tree.record.id));
  const [, result] = await pushAs(manager, tree, maintenance);
  expect(result.code).toBe('parent_not_found');
});

async function pushDeletedMeter({ manager, project }) {
  const meter = createChange(project, 'meter', createMeterInput());
  const deletion = createEdit(meter, { deleted: true });
  await pushAs(manager, meter, deletion);
  return deletion;
}

test('accepts a reading whose meter was deleted', async ({ firm, worker }) => {
  const meter = await pushDeletedMeter(firm);
  const reading = createChange(firm.project, 'reading', createReadingInput(meter.record.id));
  expect(await pushAs(worker, reading)).toMatchObject([{ status: 'accepted' }]);
});

test('a field worker cannot delete a meter', async ({ project, worker }) => {
  const meter = createChange(project, 'meter', createMeterInput());
  const [, result] = await pushAs(worker, meter, createEdit(meter, { deleted: true }));
  expect(result.code).toBe('forbidden');
});

test('a field worker cannot restore a meter', async ({ firm, worker }) => {
  const restoration = createEdit(await pushDeletedMeter(firm), { deleted: false });
  expect(await pushAs(worker, restoration)).toMatchObject([{ code: 'forbidden' }]);
});

test("accepts a field worker's repeat after a manager has deleted the meter", async ({
  project,
  manager,
  worker,
}) => {
  const meter = createChange(project, 'meter', createMeterInput());
  await pushAs(worker, meter);
  await pushAs(manager, createEdit(meter, { deleted: true }));

  expect(await pushAs(worker, meter)).toMatchObject([{ status: 'accepted' }]);
  expect(await pullRecords(worker)).toMatchObject([{ deleted: true }]);
});

test('refuses a batch past the change limit', async ({ worker }) => {
  const changes = Array(LIMITS.pushChangeCount + 1).fill({});
  await expect(pushAs(worker, ...changes)).rejects.toThrow('at most 1000 changes');
});

test('refuses a body past the size limit', async ({ server, worker }) => {
  const body = { changes: ['x'.repeat(LIMITS.jsonBodyBytes)] };
  const response = await injectRequest(server, worker, { method: 'POST', url: '/sync/push', body });
  expect(response.json().code).toBe('too_large');
});
