import { expect, test } from 'vitest';
import { getRecordDifferences } from './recordDifferences';

const TREE = {
  type: 'tree',
  label: 'T-0001',
  lat: 33.6846,
  lng: -117.8265,
  attributes: { dbhCm: 45.72, condition: null },
  notes: '',
  deleted: false,
};
const METER = { label: 'North', assetId: null, unit: 'gallons', multiplier: 1, budgets: [] };

test("attributes that differ are labelled and shown in the user's units", () => {
  const winner = { ...TREE, attributes: { dbhCm: 50.8, condition: 'fair' } };
  expect(getRecordDifferences({ kind: 'asset', loser: TREE, winner }, 'imperial')).toEqual([
    { label: 'Trunk diameter', loserValue: '18 in', winnerValue: '20 in' },
    { label: 'Condition', loserValue: 'Not set', winnerValue: 'Fair' },
  ]);
});

test('a deletion is a difference', () => {
  const winner = { ...TREE, deleted: true };
  expect(getRecordDifferences({ kind: 'asset', loser: TREE, winner }, 'metric')).toEqual([
    { label: 'Deleted', loserValue: 'No', winnerValue: 'Yes' },
  ]);
});

test('budgets are compared month by month', () => {
  const juneBudget = { month: '2026-06', volume: 30_000 };
  const loser = { ...METER, budgets: [juneBudget] };
  const winner = { ...METER, budgets: [juneBudget, { month: '2026-07', volume: 36_000 }] };
  expect(getRecordDifferences({ kind: 'meter', loser, winner }, 'imperial')).toEqual([
    { label: 'Budget for Jul 2026', loserValue: 'Not set', winnerValue: '36,000 gal' },
  ]);
});
