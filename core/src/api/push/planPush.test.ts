import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createStamp, createTreeChange } from '../../../../test/support/testChanges';
import { planPush } from './planPush';
import { validateChange } from './validateChange';

const PROJECT = { id: randomUUID() };
const RECORD_ID = randomUUID();
const SERVER_MINUTE = 6;

/** Edits to one record from three devices. Stamps often tie, and some are in the future. */
const editsArbitrary = fc.array(
  fc.record({ deviceId: fc.constantFrom('a', 'b', 'c'), minute: fc.nat(9), baseMinute: fc.nat(9) }),
  { minLength: 1, maxLength: 12 },
);

function createState() {
  return { versions: new Map(), pastEdits: new Map(), conflicts: [] };
}

function applyEdit(state, { deviceId, minute, baseMinute }, index) {
  const fields = { id: RECORD_ID, label: `edit ${index}`, updatedAt: createStamp(minute) };
  const change = {
    ...createTreeChange(PROJECT, fields),
    baseUpdatedAt: createStamp(baseMinute),
    editId: fields.label,
  };
  const plan = planPush([validateChange(change, 0, String)], {
    ...state,
    user: { id: 'sam', role: 'field' },
    projectIds: new Set([PROJECT.id]),
    deviceId,
    serverTime: createStamp(SERVER_MINUTE),
  });
  state.versions = new Map([...state.versions, ...plan.versions]);
  state.pastEdits = new Map([...state.pastEdits, ...plan.pastEdits]);
  state.conflicts.push(...plan.conflicts);
  return plan.results[0];
}

function applyEdits(state, edits) {
  return edits.map((edit, index) => applyEdit(state, edit, index));
}

test('repeating any history changes nothing', () => {
  fc.assert(
    fc.property(editsArbitrary, (edits) => {
      const state = createState();
      applyEdits(state, edits);
      const expectedState = structuredClone(state);
      applyEdits(state, edits);
      expect(state).toEqual(expectedState);
    }),
  );
});

test('a repeated edit gets its first status and stamp', () => {
  fc.assert(
    fc.property(editsArbitrary, (edits) => {
      const state = createState();
      const pushHistory = () =>
        applyEdits(state, edits).map((result) => [result.status, result.updatedAt]);
      expect(pushHistory()).toEqual(pushHistory());
    }),
  );
});

test("a record's accepted stamps strictly increase", () => {
  fc.assert(
    fc.property(editsArbitrary, (edits) => {
      const stamps = applyEdits(createState(), edits).flatMap((result) => result.updatedAt ?? []);
      expect(stamps).toEqual([...new Set(stamps)].sort());
    }),
  );
});

test('every edit that loses is logged', () => {
  fc.assert(
    fc.property(editsArbitrary, (edits) => {
      const state = createState();
      const loserLabels = applyEdits(state, edits).flatMap(({ status }, index) =>
        status === 'conflict' ? `edit ${index}` : [],
      );
      expect(state.conflicts.map(({ loser }) => loser.label)).toEqual(
        expect.arrayContaining(loserLabels),
      );
    }),
  );
});

test('an edit of the current version wins although clamping ties their stamps', () => {
  const results = applyEdits(createState(), [
    { deviceId: 'a', minute: 8, baseMinute: 0 },
    { deviceId: 'b', minute: 9, baseMinute: SERVER_MINUTE },
  ]);
  expect(results[1]).toMatchObject({ status: 'accepted', updatedAt: '2020-06-01T00:06:00.001Z' });
});

test('a clock in the future does not win against a version that it has not seen', () => {
  const results = applyEdits(createState(), [
    { deviceId: 'a', minute: SERVER_MINUTE, baseMinute: 0 },
    { deviceId: 'b', minute: 9, baseMinute: 0 },
  ]);
  expect(results[1].status).toBe('conflict');
});
