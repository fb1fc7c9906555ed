import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { sortReadings } from './intervals';
import { getMonthChart } from './monthChart';
import { getMonthlyUsage } from './monthlyUsage';
import { getMonthRange, listMonths } from './projectTime';
import { forecastMonth, recommend } from './recommend';

const HOUR_MS = 3_600_000;
const FIRST_READ_AT_MS = Date.UTC(2026, 1, 20);
const MONTHS = listMonths('2026-02', 5);
const TIME_ZONES = [
  'America/Los_Angeles',
  'Europe/London',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
];

const timeZones = fc.constantFrom(...TIME_ZONES);
const dialValues = fc.oneof(
  fc.nat(5),
  fc.nat(1e7).map((count) => count / 10),
  fc.constant(1e12),
);
const timestamps = fc
  .oneof(fc.nat(2), fc.nat(100 * 24))
  .map((hourCount) => new Date(FIRST_READ_AT_MS + hourCount * HOUR_MS).toISOString());
const meters = fc.record({
  multiplier: fc.constantFrom(0.001, 1, 7.48, 100, 1e6),
  budgets: fc.uniqueArray(fc.record({ month: fc.constantFrom(...MONTHS), volume: dialValues }), {
    selector: (budget) => budget.month,
  }),
});
const readingLists = fc.array(
  fc.record({
    value: dialValues,
    readAt: timestamps,
    baseline: fc.boolean(),
    carryOver: fc.option(dialValues),
    deleted: fc.constantFrom(false, false, true),
  }),
);

afterEach(() => vi.unstubAllEnvs());

test('the entry order does not change the recommendation', () => {
  const permutationPairs = readingLists.chain((readings) =>
    fc.tuple(fc.constant(readings), fc.shuffledSubarray(readings, { minLength: readings.length })),
  );
  fc.assert(
    fc.property(meters, permutationPairs, timeZones, (meter, [readings, shuffled], timeZone) => {
      expect(recommend(meter, shuffled, timeZone)).toEqual(recommend(meter, readings, timeZone));
    }),
    { numRuns: 1000 },
  );
});

test.each(TIME_ZONES)('a device in %s gives the same recommendation', async (deviceTimeZone) => {
  const inputs = fc.sample(fc.tuple(meters, readingLists, timeZones), 200);
  const expected = inputs.map((input) => recommend(...input));

  vi.stubEnv('TZ', deviceTimeZone);
  // A fresh import has an empty cache of day boundaries.
  vi.resetModules();
  const freshModule = await import('./recommend');

  expect(new Date('2026-06-01').getTimezoneOffset()).not.toBe(0);
  expect(inputs.map((input) => freshModule.recommend(...input))).toEqual(expected);
});

test('no figure is NaN, infinite or negative', () => {
  function listNumbers(value) {
    if (typeof value === 'number') return [value];
    return value && typeof value === 'object' ? Object.values(value).flatMap(listNumbers) : [];
  }
  fc.assert(
    fc.property(meters, readingLists, timeZones, (meter, readings, timeZone) => {
      const sortedReadings = sortReadings(readings);
      const forecast = forecastMonth(meter, readings, timeZone);
      const figures = listNumbers([
        forecast,
        forecast && getMonthChart(forecast, sortedReadings, meter.multiplier, timeZone),
        getMonthlyUsage(meter, sortedReadings, MONTHS, timeZone),
      ]);
      expect(figures.filter((figure) => !Number.isFinite(figure) || figure < 0)).toEqual([]);
    }),
    { numRuns: 1000 },
  );
});

test('monthly actuals add up to what the dial moved', () => {
  const increments = fc.array(fc.tuple(timestamps, fc.nat(10_000)), { minLength: 2 });
  fc.assert(
    fc.property(meters, increments, timeZones, (meter, unsortedIncrements, timeZone) => {
      let dialValue = 0;
      const readings = [...unsortedIncrements].sort().map(([readAt, increment]) => {
        dialValue += increment;
        return { readAt, value: dialValue };
      });
      const months = getMonthlyUsage(meter, readings, MONTHS, timeZone);
      const total = months.reduce((sum, month) => sum + (month.actual ?? 0), 0);
      expect(total / meter.multiplier).toBeCloseTo(dialValue - readings[0].value, 6);
    }),
    { numRuns: 1000 },
  );
});

test('at a steady flow, a catch-up cut below 100% ends the month within budget', () => {
  const scenarios = fc.record({
    month: fc.constantFrom(...MONTHS),
    timeZone: timeZones,
    hourlyUsage: fc.integer({ min: 1, max: 5000 }),
    budgetHours: fc.integer({ min: 200, max: 800 }),
    readHours: fc.uniqueArray(fc.integer({ min: -300, max: 650 }), { minLength: 2 }),
  });
  fc.assert(
    fc.property(scenarios, ({ month, timeZone, hourlyUsage, budgetHours, readHours }) => {
      const { startMs, endMs } = getMonthRange(month, timeZone);
      const meter = { multiplier: 1, budgets: [{ month, volume: hourlyUsage * budgetHours }] };
      const readings = readHours.map((hour) => ({
        readAt: new Date(startMs + hour * HOUR_MS).toISOString(),
        value: hourlyUsage * (hour + 300),
      }));
      const { catchUpPct, budget } = recommend(meter, readings, timeZone);
      fc.pre(catchUpPct !== null && catchUpPct < 100);

      const elapsedHours = Math.max(...readHours);
      const remainingHours = (endMs - startMs) / HOUR_MS - elapsedHours;
      const monthUsage =
        (hourlyUsage * (elapsedHours * 100 + remainingHours * (100 - catchUpPct))) / 100;
      expect(monthUsage).toBeLessThanOrEqual(budget);
    }),
    { numRuns: 1000 },
  );
});
