import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import type { MeterUnit } from '../entities';
import { formatCount, type UnitSystem } from '../units';
import { getDailyUsage, type Interval } from './intervals';
import { MIN_DAILY_INTERVAL_MS } from './usualUsage';
import { formatVolume, formatVolumeWithConversion } from './volume';

export function formatDuration(durationMs: number): string {
  if (durationMs < millisecondsInHour) return 'under an hour';
  if (durationMs < MIN_DAILY_INTERVAL_MS) {
    return formatCount(Math.round(durationMs / millisecondsInHour), 'hour');
  }
  return formatCount(Math.round(durationMs / millisecondsInDay), 'day');
}

/** Formats `interval` as "14 HCF (10,473 gal) in 7 days, or 2 HCF a day". */
export function formatIntervalUsage(
  interval: Interval | null,
  unit: MeterUnit,
  unitSystem: UnitSystem,
): string {
  if (!interval) return 'First reading';
  const { usage, startMs, endMs } = interval;
  if (usage === null) return 'Use since the previous reading is unknown';
  const durationMs = endMs - startMs;
  const text = `${formatVolumeWithConversion(usage, unit, unitSystem)} in ${formatDuration(durationMs)}`;
  if (durationMs < MIN_DAILY_INTERVAL_MS || usage === 0) return text;
  return `${text}, or ${formatVolume(getDailyUsage({ usage, durationMs }), unit)} a day`;
}
