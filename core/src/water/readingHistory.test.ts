import { expect, test } from 'vitest';
import { createReading, createReadings } from '../../../test/support/waterFixtures';
import { applyRollover } from './readingForm';
import { getLatestNote, getReadingHistory } from './readingHistory';

const weeklyReadings = createReadings([1, 9950], [8, 9970], [15, 9985]);

test('lists the readings newest first with the usage that led to each', () => {
  const usages = getReadingHistory(weeklyReadings, 10).map((entry) => entry.interval?.usage);
  expect(usages).toEqual([150, 200, undefined]);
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
  expect(getLatestNote([...weeklyReadings, reading], 1)?.label).toBe(expectedLabel);
});
