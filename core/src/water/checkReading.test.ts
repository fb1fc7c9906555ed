import { describe, expect, test } from 'vitest';
import {
  createMeter,
  createReading,
  createReadings,
  TIME_ZONE,
} from '../../../test/support/waterFixtures';
import { applyRollover } from './readingForm';
import { checkReading } from './checkReading';

const meter = createMeter({ unit: 'hcf', budgets: [{ month: '2026-06', volume: 60 }] });
const weeklyReadings = createReadings([1, 4472], [8, 4486], [15, 4500]);

function getCheckMessage(reading, otherReadings = weeklyReadings) {
  return checkReading(reading, { meter, otherReadings, timeZone: TIME_ZONE }, 'imperial')?.message;
}

describe('a latest reading', () => {
  test('passes with usual usage', () => {
    expect(getCheckMessage(createReading(22, 4516))).toBeUndefined();
  });

  test('is questioned when two digits are swapped', () => {
    expect(getCheckMessage(createReading(22, 4561))).toContain(
      'That means 61 HCF (45,631 gal) in 7 days, or 8.71 HCF a day. This meter usually uses 2 HCF a day.',
    );
  });

  test('is questioned when usage is far below the usual', () => {
    expect(getCheckMessage(createReading(22, 4502))).toContain('usually uses 2 HCF a day');
  });

  test("passes when a day's usage falls in one hour", () => {
    expect(getCheckMessage(createReading(15 + 1 / 24, 4503))).toBeUndefined();
  });

  test('passes when a whole-number dial moves by one unit', () => {
    expect(
      getCheckMessage(createReading(15, 11), createReadings([1, 10], [8, 10])),
    ).toBeUndefined();
  });

  test('passes after one unusual week', () => {
    expect(
      getCheckMessage(createReading(29, 4614), [...weeklyReadings, createReading(22, 4600)]),
    ).toBeUndefined();
  });

  test('is questioned when a confirmed rollover implies a whole turn of the dial', () => {
    expect(getCheckMessage(applyRollover(createReading(22, 4416), 4500))).toContain('9,916 HCF');
  });
});

test('a lower reading is reported with the previous one', () => {
  const context = { meter, otherReadings: weeklyReadings, timeZone: TIME_ZONE };
  expect(checkReading(createReading(11, 4480), context, 'metric')).toEqual({
    kind: 'lower',
    previous: weeklyReadings[1],
  });
});

describe('a second reading', () => {
  const firstReadings = createReadings([1, 4500]);

  test('is questioned when usage is far above the budget', () => {
    expect(getCheckMessage(createReading(10, 4561), firstReadings)).toContain(
      'The budget allows 2 HCF a day',
    );
  });

  test('passes when usage is far below the budget', () => {
    expect(getCheckMessage(createReading(10, 4502), firstReadings)).toBeUndefined();
  });
});

describe('a back-dated reading', () => {
  test('passes between its neighbours', () => {
    expect(getCheckMessage(createReading(11, 4492))).toBeUndefined();
  });

  test('is questioned when it is above the next reading', () => {
    expect(getCheckMessage(createReading(11, 4592))).toBe(
      'The dial would go backwards, from 4,592 on 11 June to 4,500 on 15 June.',
    );
  });

  test('is questioned when it makes the following interval unusual', () => {
    expect(getCheckMessage(createReading(-6, 445))).toContain('next reading is 4,472 on 1 June');
  });
});
