import { millisecondsInDay } from 'date-fns/constants';
import {
  getDailyUsage,
  isKnownInterval,
  sumIntervals,
  sumUsageInRange,
  type Interval,
  type KnownInterval,
} from './intervals';
import type { TimeRange } from './projectTime';

export const MAX_PACE_AGE_MS = 70 * millisecondsInDay;

/** A daily usage measured over known intervals that total at least one day. */
export interface UsageRate {
  dailyUsage: number;
  startMs: number;
  durationMs: number;
}

export function measureRate(intervals: readonly KnownInterval[]): UsageRate | null {
  const [firstInterval] = intervals;
  const total = sumIntervals(intervals);
  if (!firstInterval || total.durationMs < millisecondsInDay) return null;
  return {
    dailyUsage: getDailyUsage(total),
    startMs: firstInterval.startMs,
    durationMs: total.durationMs,
  };
}

/** The pace is the rate over the fewest latest known intervals that total at least one day. */
export function measurePace(
  intervals: readonly Interval[],
  latestReadAtMs: number,
): UsageRate | null {
  const recentIntervals = intervals
    .filter(isKnownInterval)
    .filter((interval) => latestReadAtMs - interval.startMs <= MAX_PACE_AGE_MS);
  const paceIntervals: KnownInterval[] = [];
  let durationMs = 0;
  for (const interval of recentIntervals.reverse()) {
    paceIntervals.push(interval);
    durationMs += interval.endMs - interval.startMs;
    if (durationMs >= millisecondsInDay) break;
  }
  return measureRate(paceIntervals.reverse());
}

export function estimateUsage(rate: UsageRate, durationMs: number): number {
  return rate.dailyUsage * (durationMs / millisecondsInDay);
}

/** Returns the usage from the month's start to the end of `intervals`, with unmeasured time at `pace`. */
export function estimateUsageToDate(
  intervals: readonly Interval[],
  monthRange: TimeRange,
  pace: UsageRate | null,
): number {
  const measured = sumUsageInRange(intervals, monthRange);
  const lastInterval = intervals.at(-1);
  if (!pace || !lastInterval) return measured.usage;
  const unmeasuredMs = lastInterval.endMs - monthRange.startMs - measured.durationMs;
  return measured.usage + estimateUsage(pace, unmeasuredMs);
}
