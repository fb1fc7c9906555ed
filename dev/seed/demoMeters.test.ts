import { getProjectDay, recommend } from '@swardline/core';
import { expect, test } from 'vitest';
import { createRandom } from '../random';
import { createDemoMeter, DEMO_TIME_ZONE, METER_PLANS } from './demoMeters';

// A step of 23 hours visits every day of a leap year and every hour of the day.
const START_TIMES_MS = Array.from(
  { length: 382 },
  (_item, index) => Date.UTC(2028, 0, 1, 8) + index * 23 * 3_600_000,
);

test('the demo meters are within, at risk and over on any day', () => {
  for (const nowMs of START_TIMES_MS) {
    const statuses = METER_PLANS.map((plan) => {
      const { meter, readings } = createDemoMeter(plan, nowMs, createRandom(1));
      return recommend(meter, readings, DEMO_TIME_ZONE).status;
    });
    expect(statuses, new Date(nowMs).toISOString()).toEqual(['within', 'at_risk', 'over']);
  }
});

test('the latest demo reading is in the current month on any day', () => {
  for (const nowMs of START_TIMES_MS) {
    const { readings } = createDemoMeter(METER_PLANS[0], nowMs, createRandom(1));
    const { month } = getProjectDay(Date.parse(readings.at(-1).readAt), DEMO_TIME_ZONE);
    expect(month).toBe(getProjectDay(nowMs, DEMO_TIME_ZONE).month);
  }
});
