import type { Reading } from '../entities';
import type { Badge } from './advice';
import { getDialChange } from './carryOver';
import {
  getInterval,
  getIntervals,
  isKnownInterval,
  isUnconfirmedDecrease,
  type Interval,
} from './intervals';
import { classifyUsage, getUsualDailyUsage, MIN_DAILY_INTERVAL_MS } from './usualUsage';

/** Bounds the cost of one entry. The usual usage needs only a few intervals of a day or more. */
const LOOKBACK_READING_COUNT = 20;

export interface IntervalNote extends Badge {
  tone: 'danger' | 'warning' | 'info';
  /** What to do about it. Null for a note that needs no action. */
  warning: string | null;
}

interface HistoryEntry {
  /** Null for a meter's first reading. */
  interval: Interval | null;
  note: IntervalNote | null;
}

export const INTERVAL_NOTES = {
  leak: {
    label: 'Check for a leak',
    tone: 'danger',
    warning: 'Check for a leak. Daily use has at least doubled.',
  },
  noUse: {
    label: 'No water used',
    tone: 'warning',
    warning:
      'No water used since the previous reading. If irrigation is on, check the controller and the meter.',
  },
  lower: {
    label: 'Lower than the previous reading',
    tone: 'warning',
    warning:
      'The last reading is lower than the previous one, so it is not counted. Correct one of them.',
  },
  rollover: {
    label: 'Dial rolled over',
    tone: 'info',
    warning: null,
  },
  replacement: {
    label: 'Meter replaced',
    tone: 'info',
    warning: null,
  },
} satisfies Record<string, IntervalNote>;

function getUsageNote(
  interval: Interval,
  intervals: readonly Interval[],
  multiplier: number,
): IntervalNote | null {
  if (!isKnownInterval(interval)) return null;
  if (interval.usage === 0) {
    return interval.endMs - interval.startMs >= MIN_DAILY_INTERVAL_MS ? INTERVAL_NOTES.noUse : null;
  }
  const usualDailyUsage = getUsualDailyUsage(intervals, interval.startMs);
  if (usualDailyUsage === null) return null;
  return classifyUsage(interval, usualDailyUsage, multiplier) === 'high'
    ? INTERVAL_NOTES.leak
    : null;
}

/** Returns the interval that ends at index `readingIndex` of `sortedReadings`, with its note. */
export function getHistoryEntry(
  sortedReadings: readonly Reading[],
  readingIndex: number,
  multiplier: number,
): HistoryEntry {
  const reading = sortedReadings[readingIndex];
  const previous = sortedReadings[readingIndex - 1];
  if (!reading || !previous) return { interval: null, note: null };

  const interval = getInterval(previous, reading, multiplier);
  if (isUnconfirmedDecrease(previous, reading)) return { interval, note: INTERVAL_NOTES.lower };

  const earlierReadings = sortedReadings.slice(
    Math.max(0, readingIndex - LOOKBACK_READING_COUNT),
    readingIndex,
  );
  const usageNote = getUsageNote(interval, getIntervals(earlierReadings, multiplier), multiplier);
  const dialChange = getDialChange(previous.value, reading);
  return { interval, note: usageNote ?? (dialChange && INTERVAL_NOTES[dialChange.kind]) };
}
