import {
  getDayStartMs,
  getMonthDayCount,
  getProjectDay,
  listMonths,
  shiftMonth,
  type MeterUnit,
} from '@swardline/core';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import type { Random } from '../random';

export const DEMO_TIME_ZONE = 'America/Los_Angeles';

interface MeterPlan {
  label: string;
  unit: MeterUnit;
  multiplier: number;
  /** In `unit`, at the summer peak. */
  peakDailyBudget: number;
  /** Usage divided by budget. */
  usageRatio: number;
}

export const METER_PLANS: MeterPlan[] = [
  {
    label: 'Sage garden drip',
    unit: 'gallons',
    multiplier: 1,
    peakDailyBudget: 2400,
    usageRatio: 0.78,
  },
  {
    label: 'Entry and parking',
    unit: 'cubic_feet',
    multiplier: 1,
    peakDailyBudget: 700,
    usageRatio: 0.95,
  },
  {
    label: 'Great lawn',
    unit: 'gallons',
    multiplier: 10,
    peakDailyBudget: 14_000,
    usageRatio: 1.2,
  },
];

/** Water demand as a fraction of the summer peak, January to December. */
const SEASONAL_FACTORS = [0.4, 0.45, 0.6, 0.75, 0.85, 0.95, 1, 1, 0.85, 0.65, 0.5, 0.4];
const WEEK_COUNT = 30;
const READING_HOUR = 9;

function getDailyBudget(plan: MeterPlan, month: string): number {
  return plan.peakDailyBudget * (SEASONAL_FACTORS[new Date(month).getUTCMonth()] ?? 1);
}

/** Returns weekly times, oldest first. The last is up to three days old, and in the current month. */
function listReadingTimesMs(nowMs: number): number[] {
  const { month, dayOfMonth } = getProjectDay(nowMs, DEMO_TIME_ZONE);
  const lastDayMs = getDayStartMs(
    { month, dayOfMonth: Math.max(1, dayOfMonth - 3) },
    DEMO_TIME_ZONE,
  );
  const lastTimeMs = Math.min(nowMs, lastDayMs + READING_HOUR * millisecondsInHour);
  const earlierTimesMs = Array.from(
    { length: WEEK_COUNT },
    (_item, index) => lastTimeMs - (WEEK_COUNT - index) * 7 * millisecondsInDay,
  );
  // After a reading on the 1st the projection divides by the day of the month, which would
  // make each meter's status depend on the date.
  return [
    ...earlierTimesMs.filter((timeMs) => getProjectDay(timeMs, DEMO_TIME_ZONE).dayOfMonth > 1),
    lastTimeMs,
  ];
}

function createReadings(plan: MeterPlan, nowMs: number, random: Random) {
  const currentMonth = getProjectDay(nowMs, DEMO_TIME_ZONE).month;
  const timesMs = listReadingTimesMs(nowMs);
  let value = random.nextInt(100_000, 300_000);
  return timesMs.map((timeMs, index) => {
    const { month } = getProjectDay(timeMs, DEMO_TIME_ZONE);
    const dayCount = (timeMs - (timesMs[index - 1] ?? timeMs)) / millisecondsInDay;
    const variation = month === currentMonth ? 1 : random.nextFloat(0.8, 1.1);
    value +=
      (getDailyBudget(plan, month) * plan.usageRatio * variation * dayCount) / plan.multiplier;
    return { value: Math.round(value), readAt: new Date(timeMs).toISOString() };
  });
}

export function createDemoMeter(plan: MeterPlan, nowMs: number, random: Random) {
  const firstMonth = shiftMonth(getProjectDay(nowMs, DEMO_TIME_ZONE).month, -12);
  const budgets = listMonths(firstMonth, 16).map((month) => ({
    month,
    volume: Math.round(getDailyBudget(plan, month) * getMonthDayCount(month)),
  }));
  const { label, unit, multiplier } = plan;
  return {
    meter: { label, unit, multiplier, budgets },
    readings: createReadings(plan, nowMs, random),
  };
}
