import { expect, test } from 'vitest';
import { createMeter, createReadings, TIME_ZONE } from '../../../test/support/waterFixtures';
import { getMonthlyUsage } from './monthlyUsage';

const [april, may, june] = getMonthlyUsage(
  createMeter(),
  createReadings([-9, 0], [41, 60_000]),
  ['2026-04', '2026-05', '2026-06'],
  TIME_ZONE,
);

test('a month before the first reading has no actual', () => {
  expect(april.actual).toBeNull();
});

test('a partly measured month gets its share of the interval', () => {
  expect(may).toMatchObject({ actual: expect.closeTo(11_550), isPartial: true });
});

test('a month inside one interval is compared with its budget', () => {
  expect(june).toMatchObject({ actual: 36_000, isPartial: false, isOverBudget: true });
});
