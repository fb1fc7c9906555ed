import { expect, test } from 'vitest';
import { createReading, createReadings } from '../../../test/support/waterFixtures';
import { applyRollover } from './readingForm';
import { getHistoryEntry } from './readingHistory';

const weeklyReadings = createReadings([1, 9950], [8, 9970], [15, 9985]);

test('gives the usage that led to each reading', () => {
  const usages = [0, 1, 2].map(
    (index) => getHistoryEntry(weeklyReadings, index, 10).interval?.usage,
  );
  expect(usages).toEqual([undefined, 200, 150]);
});

test.each([
  ['usual usage', createReading(22, 9999), undefined],
  ['a sharp rise', createReading(17, 9999), 'Check for a leak'],
  ['a week without usage', createReading(22, 9985), 'No water used'],
  ['two hours without usage', createReading(15 + 2 / 24, 9985), undefined],
  ['an unconfirmed lower value', createReading(22, 9980), 'Lower than the previous reading'],
  ['a rollover', applyRollover(createReading(22, 3), 9985), 'Dial rolled over'],
  [
    'a sharp rise across a rollover',
    applyRollover(createReading(22, 90), 9985),
    'Check for a leak',
  ],
  ['a replacement', createReading(22, 3, { baseline: true }), 'Meter replaced'],
])('gives the note for %s', (_description, reading, expectedLabel) => {
  expect(getHistoryEntry([...weeklyReadings, reading], 3, 1).note?.label).toBe(expectedLabel);
});
