import type { Reading } from '../entities';
import type { Badge } from './advice';
import { getDialChange } from './carryOver';
import { getIntervals, isKnownInterval, type Interval } from './intervals';
import { classifyUsage, getUsualDailyUsage, MIN_DAILY_INTERVAL_MS } from './usualUsage';

export interface IntervalNote extends Badge {
  tone: 'danger' | 'warning' | 'info';
  /** The note as a sentence that says what to do. */
  message: string;
}

export interface HistoryEntry {
  reading: Reading;
  /** The interval that ends at `reading`. Null for a meter's first reading. */
  interval: Interval | null;
  note: IntervalNote | null;
}

const NOTES = {
  leak: {
    label: 'Check for a leak',
    tone: 'danger',
    message: 'Check for a leak. Daily use has at least doubled.',
  },
  noUse: {
    label: 'No water used',
    tone: 'warning',
    message:
      'No water used since the previous reading. If irrigation is on, check the controller and the meter.',
  },
  lower: {
    label: 'Lower than the previous reading',
    tone: 'warning',
    message:
      'The last reading is lower than the previous one, so it is not counted. Correct one of them.',
  },
  rollover: {
    label: 'Dial rolled over',
    tone: 'info',
    message: 'The dial rolled over. The last reading is a new baseline.',
  },
  replacement: {
    label: 'Meter replaced',
    tone: 'info',
    message: 'The meter was replaced. The last reading is a new baseline.',
  },
} satisfies Record<string, IntervalNote>;

function getUsageNote(
  interval: Interval,
  intervals: readonly Interval[],
  multiplier: number,
): IntervalNote | null {
  if (!isKnownInterval(interval)) return null;
  if (interval.usage === 0) {
    return interval.endMs - interval.startMs >= MIN_DAILY_INTERVAL_MS ? NOTES.noUse : null;
  }
  const usualDailyUsage = getUsualDailyUsage(intervals, interval.startMs);
  if (usualDailyUsage === null) return null;
  return classifyUsage(interval, usualDailyUsage, multiplier) === 'high' ? NOTES.leak : null;
}

function getNote(
  sortedReadings: readonly Reading[],
  intervals: readonly Interval[],
  readingIndex: number,
  multiplier: number,
): IntervalNote | null {
  const reading = sortedReadings[readingIndex];
  const previous = sortedReadings[readingIndex - 1];
  const interval = intervals[readingIndex - 1];
  if (!reading || !previous || !interval) return null;
  if (!reading.baseline && reading.value < previous.value) return NOTES.lower;
  const dialChange = getDialChange(previous.value, reading);
  return getUsageNote(interval, intervals, multiplier) ?? (dialChange && NOTES[dialChange.kind]);
}

export function getLatestNote(
  sortedReadings: readonly Reading[],
  multiplier: number,
): IntervalNote | null {
  const intervals = getIntervals(sortedReadings, multiplier);
  return getNote(sortedReadings, intervals, sortedReadings.length - 1, multiplier);
}

/** Returns an entry for each of `sortedReadings`, newest first. */
export function getReadingHistory(
  sortedReadings: readonly Reading[],
  multiplier: number,
): HistoryEntry[] {
  const intervals = getIntervals(sortedReadings, multiplier);
  return sortedReadings
    .map((reading, index) => ({
      reading,
      interval: intervals[index - 1] ?? null,
      note: getNote(sortedReadings, intervals, index, multiplier),
    }))
    .reverse();
}
