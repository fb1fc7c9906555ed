import type { BudgetStatus, Meter, Reading } from '../entities';
import { formatAge } from '../units';
import { getBudgetBadge, isRunningHigh, type Badge } from './advice';
import { sortReadings } from './intervals';
import { getDayStartMs, getMonthRange, type ProjectDay } from './projectTime';
import { getHistoryEntry, INTERVAL_NOTES, type IntervalNote } from './readingHistory';
import { forecastMonth, type MonthForecast } from './recommend';
import { formatDialValue } from './volume';

export interface MeterSummary {
  meter: Meter;
  /** Oldest first, without deleted readings. */
  readings: Reading[];
  /** Null when the meter has no reading this month. */
  forecast: MonthForecast | null;
  badge: Badge;
  /** The note on the latest interval. */
  note: IntervalNote | null;
  isReadToday: boolean;
  /** The time of the latest reading before today, or null when there is none. */
  previousVisitMs: number | null;
}

const compareLabels = new Intl.Collator('en', { numeric: true }).compare;

/** Records are immutable, so a save recomputes only the meter whose readings changed. */
const summaryCache = new WeakMap<Meter, { inputs: unknown[]; summary: MeterSummary }>();

const UNREAD_BADGE: Badge = { label: 'No reading this month', tone: 'neutral' };

type Severity = BudgetStatus | 'running_high' | 'leak' | 'unread';
const SEVERITY_ORDER: Severity[] = [
  'over',
  'running_high',
  'leak',
  'at_risk',
  'unread',
  'no_budget',
  'too_early',
  'within',
];

function getSeverity({ forecast, note }: MeterSummary): Severity {
  if (forecast?.status === 'over') return 'over';
  if (forecast && isRunningHigh(forecast)) return 'running_high';
  if (note === INTERVAL_NOTES.leak) return 'leak';
  return forecast?.status ?? 'unread';
}

function compareWorstFirst(first: MeterSummary, second: MeterSummary): number {
  return (
    SEVERITY_ORDER.indexOf(getSeverity(first)) - SEVERITY_ORDER.indexOf(getSeverity(second)) ||
    (second.forecast?.adjustPct ?? 0) - (first.forecast?.adjustPct ?? 0) ||
    (second.forecast?.catchUpPct ?? 0) - (first.forecast?.catchUpPct ?? 0) ||
    compareLabels(first.meter.label, second.meter.label)
  );
}

export function summarizeMeter(
  meter: Meter,
  meterReadings: readonly Reading[],
  today: ProjectDay,
  timeZone: string,
): MeterSummary {
  const readings = sortReadings(meterReadings);
  const readTimesMs = readings.map((reading) => Date.parse(reading.readAt));
  const latestReadAtMs = readTimesMs.at(-1) ?? -Infinity;
  const todayStartMs = getDayStartMs(today, timeZone);
  const isReadThisMonth = latestReadAtMs >= getMonthRange(today.month, timeZone).startMs;
  const forecast = isReadThisMonth ? forecastMonth(meter, readings, timeZone) : null;
  return {
    meter,
    readings,
    forecast,
    badge: forecast ? getBudgetBadge(forecast) : UNREAD_BADGE,
    note: getHistoryEntry(readings, readings.length - 1, meter.multiplier).note,
    isReadToday: latestReadAtMs >= todayStartMs,
    previousVisitMs: readTimesMs.filter((timeMs) => timeMs < todayStartMs).at(-1) ?? null,
  };
}

function getCachedSummary(
  meter: Meter,
  meterReadings: readonly Reading[],
  today: ProjectDay,
  timeZone: string,
): MeterSummary {
  const inputs = [timeZone, today.month, today.dayOfMonth, ...meterReadings];
  const cached = summaryCache.get(meter);
  const isCurrent =
    cached?.inputs.length === inputs.length &&
    cached.inputs.every((input, index) => input === inputs[index]);
  if (isCurrent) return cached.summary;

  const summary = summarizeMeter(meter, meterReadings, today, timeZone);
  summaryCache.set(meter, { inputs, summary });
  return summary;
}

/** Returns a summary of each of `meters`, worst first. */
export function summarizeMeters(
  meters: readonly Meter[],
  projectReadings: readonly Reading[],
  today: ProjectDay,
  timeZone: string,
): MeterSummary[] {
  const readingsByMeterId = new Map<string, Reading[]>(meters.map((meter) => [meter.id, []]));
  for (const reading of projectReadings) readingsByMeterId.get(reading.meterId)?.push(reading);
  return meters
    .map((meter) => getCachedSummary(meter, readingsByMeterId.get(meter.id) ?? [], today, timeZone))
    .sort(compareWorstFirst);
}

export function countMetersNeedingCut(summaries: readonly MeterSummary[]): number {
  return summaries.filter((summary) => ['over', 'running_high'].includes(getSeverity(summary)))
    .length;
}

export function describeLastReading({ readings }: MeterSummary, nowMs: number): string {
  const reading = readings.at(-1);
  if (!reading) return 'No readings yet';
  return `${formatDialValue(reading.value)} · ${formatAge(Date.parse(reading.readAt), nowMs)}`;
}

/** A meter that was never visited sorts last. */
function getRoundSortKey(summary: MeterSummary): number {
  return summary.previousVisitMs ?? Number.MAX_SAFE_INTEGER;
}

function findLastReadMeterId(summaries: readonly MeterSummary[]): string | undefined {
  const latestReadings = summaries
    .filter((summary) => summary.isReadToday)
    .flatMap((summary) => summary.readings.slice(-1));
  return sortReadings(latestReadings).at(-1)?.meterId;
}

/**
 * Returns the meter to read after `currentMeterId`, among those not read today. The order of the
 * previous visits stands for the route around the site.
 */
export function findNextMeter(
  summaries: readonly MeterSummary[],
  currentMeterId = findLastReadMeterId(summaries),
): Meter | null {
  const current = summaries.find(({ meter }) => meter.id === currentMeterId);
  const remaining = summaries
    .filter((summary) => summary !== current && !summary.isReadToday)
    .sort(
      (first, second) =>
        getRoundSortKey(first) - getRoundSortKey(second) ||
        compareLabels(first.meter.label, second.meter.label),
    );
  const currentVisitMs = current?.previousVisitMs ?? -Infinity;
  const next =
    remaining.find((summary) => getRoundSortKey(summary) >= currentVisitMs) ?? remaining[0];
  return next?.meter ?? null;
}
