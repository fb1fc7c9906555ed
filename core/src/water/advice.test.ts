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
    used: { label: 'Estimated so far', volume: expect.closeTo(8850) },
    footnote: 'From the 14 days since 25 May.',
  });
});

test('states the measured part of an estimate', () => {
  expect(getAdviceForReadings([8, 0], [15, 8400]).footnote).toContain(
    'Used since 8 June: 8,400 gal.',
  );
});

test('estimates the usage across a replacement without end readings', () => {
  const { used } = getAdviceForReadings([1, 0], [8, 8400], [15, 0, { baseline: true }]);
  expect(used).toEqual({ label: 'Estimated so far', volume: expect.closeTo(17_250) });
});

test('never projects less than the usage so far', () => {
  const { projected } = getAdviceForReadings([-6, 0], [8, 16_800], [15, 17_500]);
  expect(projected).toEqual({ label: 'At the current pace', volume: expect.closeTo(11_112.5) });
});
