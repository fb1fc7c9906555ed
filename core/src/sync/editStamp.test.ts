import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createEditStamp } from './editStamp';

test('a new record is stamped with the current time', () => {
  expect(createEditStamp(Date.UTC(2026, 5, 10), null)).toBe('2026-06-10T00:00:00.000Z');
});

test('a stamp sorts after the edited version at any clock time', () => {
  const timeMs = fc.integer({ min: 0, max: 4e12 });
  fc.assert(
    fc.property(timeMs, timeMs, (nowMs, editedMs) => {
      const editedUpdatedAt = new Date(editedMs).toISOString();
      expect(createEditStamp(nowMs, editedUpdatedAt) > editedUpdatedAt).toBe(true);
    }),
  );
});
