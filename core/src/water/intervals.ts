import { millisecondsInDay } from 'date-fns/constants';
import type { Reading } from '../entities';
import { getCarryOver } from './carryOver';
import { subtractDialValues } from './precision';
import type { TimeRange } from './projectTime';

/** The fields of a reading that determine usage. */
export type DialReading = Pick<Reading, 'value' | 'readAt'> &
  Partial<Pick<Reading, 'baseline' | 'carryOver' | 'dialChange' | 'deleted'>>;

/** The time between two consecutive readings. */
export interface Interval extends TimeRange {
  /** In the meter's unit, after the multiplier. Null when unknown. */
  usage: number | null;
}

export interface KnownInterval extends Interval {
  usage: number;
}

interface UsageTotal {
  usage: number;
  durationMs: number;
}

/** Orders readings with the same `readAt`. The last two keys only make the order deterministic. */
function compareSimultaneous(first: DialReading, second: DialReading): number {
  return (
    first.value - second.value ||
    Number(second.baseline ?? false) - Number(first.baseline ?? false) ||
    (second.carryOver ?? -1) - (first.carryOver ?? -1)
  );
}

/** Returns the readings that are not deleted, oldest first. */
export function sortReadings<Item extends DialReading>(readings: readonly Item[]): Item[] {
  return readings
    .filter((reading) => !reading.deleted)
    .map((reading) => ({ reading, timeMs: Date.parse(reading.readAt) }))
    .sort(
      (first, second) =>
        first.timeMs - second.timeMs || compareSimultaneous(first.reading, second.reading),
    )
    .map(({ reading }) => reading);
}

/** Returns the items of `sortedReadings` between which `reading` sorts. */
export function findNeighbors<Item extends DialReading>(
  sortedReadings: readonly Item[],
  reading: DialReading,
): { previous: Item | undefined; next: Item | undefined } {
  const earlierCount = sortReadings([...sortedReadings, reading]).indexOf(reading);
  return { previous: sortedReadings[earlierCount - 1], next: sortedReadings[earlierCount] };
}

export function isUnconfirmedDecrease(earlier: DialReading, later: DialReading): boolean {
  return !later.baseline && later.value < earlier.value;
}

function getDialUnits(earlier: DialReading, later: DialReading): number | null {
  if (!later.baseline) return subtractDialValues(later.value, earlier.value);
  if (later.dialChange) return getCarryOver(earlier.value, later.value, later.dialChange);
  return later.carryOver ?? null;
}

export function getInterval(
  earlier: DialReading,
  later: DialReading,
  multiplier: number,
): Interval {
  const dialUnits = getDialUnits(earlier, later);
  return {
    startMs: Date.parse(earlier.readAt),
    endMs: Date.parse(later.readAt),
    usage: dialUnits === null || dialUnits < 0 ? null : dialUnits * multiplier,
  };
}

/** The interval at index i joins `sortedReadings` i and i + 1. */
export function getIntervals(
  sortedReadings: readonly DialReading[],
  multiplier: number,
): Interval[] {
  return sortedReadings.flatMap((earlier, index) => {
    const later = sortedReadings[index + 1];
    return later ? [getInterval(earlier, later, multiplier)] : [];
  });
}

export function isKnownInterval(interval: Interval): interval is KnownInterval {
  return interval.usage !== null;
}

export function sumIntervals(intervals: readonly KnownInterval[]): UsageTotal {
  const total = { usage: 0, durationMs: 0 };
  for (const { usage, startMs, endMs } of intervals) {
    total.usage += usage;
    total.durationMs += endMs - startMs;
  }
  return total;
}

/** Sums the known usage in `range`. An interval that crosses a bound counts in proportion to time. */
export function sumUsageInRange(intervals: readonly Interval[], range: TimeRange): UsageTotal {
  const clippedIntervals = intervals
    .filter(isKnownInterval)
    .filter(({ startMs, endMs }) => startMs < range.endMs && endMs >= range.startMs)
    .map((interval) => {
      const startMs = Math.max(interval.startMs, range.startMs);
      const endMs = Math.min(interval.endMs, range.endMs);
      const fullDurationMs = interval.endMs - interval.startMs;
      const fraction = fullDurationMs === 0 ? 1 : (endMs - startMs) / fullDurationMs;
      return { startMs, endMs, usage: interval.usage * fraction };
    });
  return sumIntervals(clippedIntervals);
}

export function getDailyUsage({ usage, durationMs }: UsageTotal): number {
  return usage / (durationMs / millisecondsInDay);
}
