import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { getDailyUsage, isKnownInterval, type Interval, type KnownInterval } from './intervals';
import { MAX_PACE_AGE_MS } from './pace';

/** Irrigation runs for part of a day, so a shorter interval says nothing about daily usage. */
export const MIN_DAILY_INTERVAL_MS = 20 * millisecondsInHour;

/** A watering schedule can skip days, so low usage over a shorter interval is normal. */
const MIN_LOW_USAGE_DAYS = 3;
const UNUSUAL_USAGE_FACTOR = 2;
const USUAL_INTERVAL_COUNT = 3;

function getMedian(values: readonly number[]): number | null {
  const sortedValues = [...values].sort((first, second) => first - second);
  const middleIndex = (sortedValues.length - 1) / 2;
  const lower = sortedValues[Math.floor(middleIndex)];
  const upper = sortedValues[Math.ceil(middleIndex)];
  return lower === undefined || upper === undefined ? null : (lower + upper) / 2;
}

/**
 * Returns the median daily usage of the latest intervals that start before `timeMs`, or null when
 * there is none. With a median, one mistyped reading does not become the norm.
 */
export function getUsualDailyUsage(intervals: readonly Interval[], timeMs: number): number | null {
  const dailyUsages = intervals
    .filter(({ startMs, endMs }) => startMs < timeMs && timeMs - endMs <= MAX_PACE_AGE_MS)
    .filter(({ startMs, endMs }) => endMs - startMs >= MIN_DAILY_INTERVAL_MS)
    .filter(isKnownInterval)
    .slice(-USUAL_INTERVAL_COUNT)
    .map(({ usage, startMs, endMs }) => getDailyUsage({ usage, durationMs: endMs - startMs }));
  return getMedian(dailyUsages);
}

export function classifyUsage(
  { usage, startMs, endMs }: KnownInterval,
  expectedDailyUsage: number,
  multiplier: number,
): 'high' | 'low' | 'usual' {
  const dayCount = Math.max(1, (endMs - startMs) / millisecondsInDay);
  const expectedUsage = expectedDailyUsage * dayCount;
  // One dial unit is the rounding error of a dial that is read in whole numbers.
  if (Math.abs(usage - expectedUsage) <= multiplier) return 'usual';
  if (usage >= expectedUsage * UNUSUAL_USAGE_FACTOR) return 'high';
  const isLow = dayCount >= MIN_LOW_USAGE_DAYS && usage <= expectedUsage / UNUSUAL_USAGE_FACTOR;
  return isLow ? 'low' : 'usual';
}
