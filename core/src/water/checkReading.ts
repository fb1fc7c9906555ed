import type { Meter, Reading } from '../entities';
import type { UnitSystem } from '../units';
import { getBudget } from './budgets';
import { formatIntervalUsage } from './formatInterval';
import {
  findNeighbors,
  getInterval,
  getIntervals,
  isKnownInterval,
  isUnconfirmedDecrease,
  type DialReading,
  type Interval,
} from './intervals';
import { formatProjectDay, getMonthDayCount, getProjectDay } from './projectTime';
import { classifyUsage, getUsualDailyUsage } from './usualUsage';
import { formatDialValue, formatVolume } from './volume';

/** What a new or corrected reading is compared with. */
export interface ReadingContext {
  meter: Pick<Meter, 'unit' | 'multiplier' | 'budgets'>;
  /** The meter's readings in order, without the one being corrected. */
  otherReadings: readonly Reading[];
  timeZone: string;
}

export type ReadingCheck =
  { kind: 'lower'; previous: Reading } | { kind: 'unusual'; message: string };

/** Returns a sentence that compares `interval` with the usual usage, or null when they are close. */
function describeDeviation(
  interval: Interval,
  { meter, otherReadings, timeZone }: ReadingContext,
): string | null {
  if (!isKnownInterval(interval)) return null;
  const { unit, multiplier, budgets } = meter;

  const usualDailyUsage = getUsualDailyUsage(
    getIntervals(otherReadings, multiplier),
    interval.endMs,
  );
  if (usualDailyUsage !== null) {
    const level = classifyUsage(interval, usualDailyUsage, multiplier);
    if (level === 'usual') return null;
    return `This meter usually uses ${formatVolume(usualDailyUsage, unit)} a day.`;
  }

  // Without a history the budget is the only reference, and usage far below it is normal.
  const { month } = getProjectDay(interval.endMs, timeZone);
  const budget = getBudget(budgets, month);
  if (budget === null) return null;
  const dailyBudget = budget / getMonthDayCount(month);
  if (classifyUsage(interval, dailyBudget, multiplier) !== 'high') return null;
  return `The budget allows ${formatVolume(dailyBudget, unit)} a day.`;
}

/** Returns the question to ask before `reading` is saved, or null when it fits both neighbours. */
export function checkReading(
  reading: DialReading,
  context: ReadingContext,
  unitSystem: UnitSystem,
): ReadingCheck | null {
  const { meter, otherReadings, timeZone } = context;
  const { previous, next } = findNeighbors(otherReadings, reading);

  function describeReading({ value, readAt }: DialReading): string {
    return `${formatDialValue(value)} on ${formatProjectDay(Date.parse(readAt), timeZone)}`;
  }

  function describeUnusualInterval(earlier: DialReading, later: DialReading): string | null {
    const interval = getInterval(earlier, later, meter.multiplier);
    const deviationText = describeDeviation(interval, context);
    if (!deviationText) return null;
    const usageText = formatIntervalUsage(interval, meter.unit, unitSystem);
    const neighborText =
      later === reading
        ? `The previous reading is ${describeReading(earlier)}`
        : `The next reading is ${describeReading(later)}`;
    return `That means ${usageText}. ${deviationText}\n\n${neighborText}.`;
  }

  if (previous && isUnconfirmedDecrease(previous, reading)) return { kind: 'lower', previous };
  if (next && isUnconfirmedDecrease(reading, next)) {
    const message = `The dial would go backwards, from ${describeReading(reading)} to ${describeReading(next)}.`;
    return { kind: 'unusual', message };
  }
  const message =
    (previous && describeUnusualInterval(previous, reading)) ??
    (next && describeUnusualInterval(reading, next));
  return message ? { kind: 'unusual', message } : null;
}
