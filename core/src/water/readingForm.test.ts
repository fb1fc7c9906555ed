import { describe, expect, test } from 'vitest';
import {
  createMeter,
  createReading,
  createReadings,
  getJuneTimestamp,
  TIME_ZONE,
} from '../../../test/support/waterFixtures';
import {
  createReadingFormSchema,
  createStoredRecommendation,
  createEmptyReadingValues,
  getReadingFormValues,
} from './readingForm';

const NOW = getJuneTimestamp(10);
const otherReadings = createReadings([1, 500]);
const schema = createReadingFormSchema(otherReadings, () => Date.parse(NOW));
const replacementValues = {
  value: '12',
  isReplacement: true,
  oldFinalValue: '520',
  newStartValue: '2',
};

function parseForm(values) {
  return schema.safeParse({ ...createEmptyReadingValues(Date.parse(NOW)), ...values });
}

describe('reading form schema', () => {
  test('dates a reading now by default', () => {
    expect(parseForm({ value: ' 516,5 ' }).data).toMatchObject({ value: 516.5, readAt: NOW });
  });

  test('accepts the default time after the clock is corrected backwards', () => {
    expect(parseForm({ value: '516', readAt: getJuneTimestamp(11) }).data.readAt).toBe(NOW);
  });

  test.each([
    [{ value: '' }, 'value', 'Enter the number on the dial'],
    [{ value: '-5' }, 'value', 'cannot be negative'],
    [{ value: '4,516' }, 'value', '4516 or 4.516'],
    [{ value: '1'.repeat(14) }, 'value', 'too many digits'],
    [{ value: '516', readAt: getJuneTimestamp(11), isTimeChosen: true }, 'readAt', 'future'],
    [{ ...replacementValues, newStartValue: '' }, 'newStartValue', 'Enter both'],
    [{ ...replacementValues, oldFinalValue: '499' }, 'oldFinalValue', 'previous reading, 500'],
    [{ ...replacementValues, newStartValue: '13' }, 'newStartValue', 'new reading, 12'],
  ])('rejects %j at %s', (values, field, message) => {
    expect(parseForm(values).error.issues).toMatchObject([
      { path: [field], message: expect.stringContaining(message) },
    ]);
  });

  test('carries over the usage on both meters of a replacement', () => {
    expect(parseForm(replacementValues).data).toMatchObject({ baseline: true, carryOver: 30 });
  });

  test('leaves the carry-over of a replacement unknown without its two numbers', () => {
    expect(parseForm({ value: '12', isReplacement: true }).data).toMatchObject({
      baseline: true,
      carryOver: null,
    });
  });
});

test('a saved replacement reopens with the same values', () => {
  const reading = createReading(10, 12, parseForm(replacementValues).data);
  expect(getReadingFormValues(reading, otherReadings)).toMatchObject({
    ...replacementValues,
    readAt: NOW,
  });
});

test('the recommendation stored with a back-dated reading ignores later readings', () => {
  const reading = createReading(10, 12_000);
  const context = {
    meter: createMeter(),
    otherReadings: createReadings([1, 0], [20, 13_000]),
    timeZone: TIME_ZONE,
  };
  expect(createStoredRecommendation(reading.id, reading, context)).toEqual({
    readingId: reading.id,
    usedToDate: 12_000,
    projected: 36_000,
    budget: 30_000,
    status: 'over',
    adjustPct: 17,
    catchUpPct: 37,
  });
});
