import { describe, expect, test } from 'vitest';
import cases from '../../../test/cases/water.json';
import { createMeter, createReadings, TIME_ZONE } from '../../../test/support/waterFixtures';
import { recommend } from './recommend';

function recommendForBudget(volume, ...rows) {
  const meter = createMeter({ budgets: [{ month: '2026-06', volume }] });
  return recommend(meter, createReadings(...rows), TIME_ZONE);
}

describe('recommend', () => {
  test.each(cases)('$name', ({ meter, readings, timeZone, expect: expected }) => {
    expect(recommend(meter, readings, timeZone)).toMatchObject({
      ...expected,
      projected: expected.projected === null ? null : expect.closeTo(expected.projected, 8),
    });
  });

  test('projects nothing for a meter without readings', () => {
    expect(recommendForBudget(100)).toMatchObject({ projected: null, status: 'too_early' });
  });

  test('keeps exactly 100% at risk on a ten-digit decimal dial', () => {
    const recommendation = recommendForBudget(0.9, [1, 9_999_999_990.3], [10, 9_999_999_990.6]);
    expect(recommendation.status).toBe('at_risk');
  });

  test('rounds a cut of exactly 12.5% up', () => {
    expect(recommendForBudget(2.1, [1, 0], [10, 0.8]).adjustPct).toBe(13);
  });

  test('does not round a catch-up cut of exactly 20% up', () => {
    expect(recommendForBudget(2.7, [5.625, 0], [15.625, 1]).catchUpPct).toBe(20);
  });

  test('takes the pace from an interval that starts exactly 70 days earlier', () => {
    expect(recommendForBudget(100, [-60, 0], [10, 70]).projected).toBe(30);
  });

  test('has no pace from an interval that starts 71 days earlier', () => {
    expect(recommendForBudget(100, [-61, 0], [10, 71]).projected).toBeNull();
  });

  test('takes the pace from before an unknown interval', () => {
    const recommendation = recommendForBudget(
      100,
      [-20, 50],
      [-10, 70],
      [5, 1, { baseline: true }],
    );
    expect(recommendation.projected).toBe(60);
  });
});
