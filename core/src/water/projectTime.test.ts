import { expect, onTestFinished, test, vi } from 'vitest';
import {
  formatProjectDateTime,
  getMonthRange,
  getProjectDay,
  isDeviceOnProjectTime,
  shiftMonth,
} from './projectTime';

test.each([
  ['an ordinary midnight', 'America/Los_Angeles', '2026-06', '2026-06-01T07:00:00Z'],
  ['a clock change later that day', 'America/Los_Angeles', '2026-11', '2026-11-01T07:00:00Z'],
  ['a clock change the day before', 'Europe/London', '2024-04', '2024-03-31T23:00:00Z'],
  ['a skipped midnight', 'America/Asuncion', '2023-10', '2023-10-01T04:00:00Z'],
  ['a repeated midnight', 'America/Havana', '2020-11', '2020-11-01T04:00:00Z'],
])('finds the start of a month with %s', (_description, timeZone, month, expected) => {
  expect(getMonthRange(month, timeZone).startMs).toBe(Date.parse(expected));
});

test.each([
  ['America/Vancouver', true],
  ['America/Denver', false],
])('tells whether a device in %s shows Los Angeles time', (deviceTimeZone, expected) => {
  vi.stubEnv('TZ', deviceTimeZone);
  onTestFinished(vi.unstubAllEnvs);
  expect(isDeviceOnProjectTime(Date.UTC(2024, 5), 'America/Los_Angeles')).toBe(expected);
});

test('throws for an unknown time zone', () => {
  expect(() => getProjectDay(0, 'Mars/Olympus')).toThrow('Mars/Olympus');
});

test('shifts a month across the end of the year', () => {
  expect(shiftMonth('2026-12', 2)).toBe('2027-02');
});

test("formats a timestamp in the project's time zone", () => {
  expect(formatProjectDateTime('2026-07-01T00:30:00.000Z', 'America/Los_Angeles')).toBe(
    '30 Jun 2026, 5:30 pm',
  );
});
