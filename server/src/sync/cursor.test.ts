import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatCursor, parseCursor } from './cursor';

test('a cursor keeps every microsecond', () => {
  fc.assert(
    fc.property(fc.maxSafeNat(), (syncTimeUs) => {
      expect(parseCursor(formatCursor(syncTimeUs))).toBe(syncTimeUs);
    }),
  );
});

test.each([
  ['2020-06-01', '2020-06-01T00:00:00.000000Z'],
  ['2020-06-01T09:00:00-07:00', '2020-06-01T16:00:00.000000Z'],
  ['2020-06-01T16:00:00.1234Z', '2020-06-01T16:00:00.123400Z'],
  ['2020-06-01T16:00:00.123999999Z', '2020-06-01T16:00:00.123999Z'],
  ['0001-01-01T00:00:00Z', '1970-01-01T00:00:00.000000Z'],
])('reads %s as %s', (since, expected) => {
  expect(formatCursor(parseCursor(since))).toBe(expected);
});
