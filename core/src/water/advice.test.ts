import { expect, test } from 'vitest';
import { createMeter, createReadings, TIME_ZONE } from '../../../test/support/waterFixtures';
import { getAdvice } from './advice';
import { forecastMonth } from './recommend';

function getAdviceForReadings(...rows) {
  return getAdvice(
    forecastMonth(createMeter(), createReadings(...rows), TIME_ZONE),
    'gallons',
    TIME_ZONE,
  );
}

test.each([
  [5600, 'Within budget', 'success'],
  [6650, 'Close to budget', 'warning'],
  [7010, 'Reduce station run times by less than 1%', 'danger'],
  [8400, 'Reduce station run times by 17%', 'danger'],
])('%d gallons in a week says "%s"', (usage, headline, tone) => {
  expect(getAdviceForReadings([8, 0], [15, usage])).toMatchObject({ headline, badge: { tone } });
});

test('a first reading is a baseline without a green badge', () => {
  expect(getAdviceForReadings([8, 0])).toMatchObject({
    headline: 'Baseline saved. Read again in a few days.',
    badge: { tone: 'info' },
  });
});

test('a month without a budget says so', () => {
  expect(getAdviceForReadings([35, 0], [42, 100]).headline).toBe('No budget set');
});

test('adds the catch-up cut when it is larger than the headline cut', () => {
  expect(getAdviceForReadings([8, 0], [15, 8400]).secondLine).toBe(
    'To finish June on budget at the current pace, cut 32%',
  );
});

test('says when the budget is already used', () => {
  expect(getAdviceForReadings([1, 0], [24, 31_000]).secondLine).toBe(
    'The budget for June is already used',
  );
});

test('a break late in the month turns the badge amber and leads with the catch-up cut', () => {
  expect(getAdviceForReadings([1, 0], [14, 8400], [21, 18_900])).toMatchObject({
    badge: { label: 'Within, running high', tone: 'warning' },
    headline: 'To finish June on budget at the current pace, cut 28%',
  });
});

test('names the days that the projection rests on', () => {
  expect(getAdviceForReadings([8, 0], [15, 8400]).footnote).toContain(
    'From the 7 days since 8 June',
  );
});

test('marks a projection from under three days as rough', () => {
  expect(getAdviceForReadings([8, 0], [10, 2400]).footnote).toContain(
    'From the 2 days since 8 June (rough)',
  );
});

test("estimates the usage before the month's first reading", () => {
  expect(getAdviceForReadings([-6, 0], [8, 16_800])).toMatchObject({
    usedLabel: 'Used since 8 June',
    footnote: expect.stringContaining('Use since 1 June is about 8,850 gal'),
  });
});
