import { expect, test } from 'vitest';
import { createMeter, createReadings, TIME_ZONE } from '../../../test/support/waterFixtures';
import { getMonthChart } from './monthChart';
import { forecastMonth } from './recommend';

function getChartForReadings(...rows) {
  const readings = createReadings(...rows);
  return getMonthChart(forecastMonth(createMeter(), readings, TIME_ZONE), readings, 1, TIME_ZONE);
}

test("accumulates usage from the start of the month at each of the month's readings", () => {
  expect(getChartForReadings([-6, 0], [8, 16_800], [15, 25_200]).points).toEqual([
    { monthFraction: expect.closeTo(7.375 / 30), volume: expect.closeTo(8850) },
    { monthFraction: expect.closeTo(14.375 / 30), volume: expect.closeTo(17_250) },
  ]);
});

test('ends at the projected usage', () => {
  expect(getChartForReadings([1, 0], [10, 12_000]).projection).toEqual({
    label: 'Projected',
    volume: 36_000,
  });
});

test('ends above the budget for a meter that is running high', () => {
  expect(getChartForReadings([1, 0], [14, 8400], [21, 18_900]).projection).toEqual({
    label: 'At the current pace',
    volume: 33_900,
  });
});
