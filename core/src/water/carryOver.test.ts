import { describe, expect, test } from 'vitest';
import { createReading, createReadings } from '../../../test/support/waterFixtures';
import { getCarryOver, getDialChange, getRolloverUnits } from './carryOver';
import { getIntervals, sortReadings } from './intervals';
import { applyRollover } from './readingForm';

function listUsages(...readings) {
  return getIntervals(sortReadings(readings), 1).map((interval) => interval.usage);
}

describe('rollover', () => {
  const rollover = applyRollover(createReading(10, 12), 9990);

  test.each([
    [9990, 12, 22],
    [999_999.9, 0.2, 0.3],
    [99, 0, 1],
  ])('from %d to %d is %d units', (previousValue, value, expected) => {
    expect(getRolloverUnits(previousValue, value)).toBe(expected);
  });

  test('follows a correction of the previous reading', () => {
    expect(listUsages(createReading(3, 9980), rollover)).toEqual([32]);
  });

  test('extends to the earlier reading when the previous one is deleted', () => {
    const readings = createReadings([1, 9950], [3, 9990, { deleted: true }]);
    expect(listUsages(...readings, rollover)).toEqual([62]);
  });

  test('is split by a back-dated reading from before the wrap', () => {
    expect(listUsages(...createReadings([3, 9990], [5, 9995]), rollover)).toEqual([5, 17]);
  });

  test('counts once when two readings confirm the same wrap', () => {
    const earlierRollover = applyRollover(createReading(8, 5), 9990);
    expect(listUsages(createReading(3, 9990), earlierRollover, rollover)).toEqual([15, 7]);
  });

  test('disappears when the previous reading was a typo and is corrected', () => {
    const mistakenRollover = applyRollover(createReading(10, 4530), 4561);
    expect(listUsages(createReading(3, 4516), mistakenRollover)).toEqual([14]);
  });
});

describe('replacement', () => {
  const dialChange = {
    kind: 'replacement',
    previousValue: 500,
    oldFinalValue: 520,
    newStartValue: 2,
  };
  const replacement = createReading(10, 12, { baseline: true, carryOver: 30, dialChange });

  test('follows a correction of the previous reading', () => {
    expect(listUsages(createReading(3, 490), replacement)).toEqual([40]);
  });

  test("is unknown when the previous reading is corrected to above the old meter's final one", () => {
    expect(listUsages(createReading(3, 525), replacement)).toEqual([null]);
  });

  test('counts only the new dial after a back-dated reading of the new meter', () => {
    const readings = createReadings([3, 500], [8, 5, { baseline: true }]);
    expect(listUsages(...readings, replacement)).toEqual([null, 7]);
  });

  test('applies to a reading that is higher than the previous one', () => {
    expect(getCarryOver(500, 7010, { ...dialChange, newStartValue: 7000 })).toBe(30);
  });
});

test.each([null, 5, 22, 400])(
  'the dial change inferred from a carry-over of %s reproduces it',
  (carryOver) => {
    const dialChange = getDialChange(9990, createReading(10, 12, { baseline: true, carryOver }));
    expect(getCarryOver(9990, 12, dialChange)).toBe(carryOver);
  },
);
