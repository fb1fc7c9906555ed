import type { Budget, BudgetStatus, StoredRecommendation } from '../entities';
import { getBudget } from './budgets';
import {
  getIntervals,
  isKnownInterval,
  sortReadings,
  sumIntervals,
  type DialReading,
} from './intervals';
import {
  estimateUsage,
  estimateUsageToDate,
  measurePace,
  measureRate,
  type UsageRate,
} from './pace';
import { getPercentage, isAtMost } from './precision';
import { getDayStartMs, getMonthDayCount, getMonthRange, getProjectDay } from './projectTime';

const WITHIN_BUDGET_FRACTION = 0.9;

/** The fields of a meter that the recommendation depends on. */
export interface BudgetedMeter {
  multiplier: number;
  budgets: readonly Budget[];
}

export type Recommendation = Omit<StoredRecommendation, 'readingId'>;

/** A recommendation with the intermediate values that explain it. */
export interface MonthForecast extends Recommendation {
  month: string;
  /** The time of the month's first reading, from which `usedToDate` counts. */
  firstReadAtMs: number;
  latestReadAtMs: number;
  /** True when the month's first reading is on the 1st and no interval since is unknown. */
  isMeasuredFromFirstDay: boolean;
  /** The measurement behind `projected`. Null when less than a day has been measured. */
  basis: UsageRate | null;
  pace: UsageRate | null;
  /** Usage from the start of the month to the latest reading, with unmeasured time at the pace. */
  estimatedToDate: number;
  /** The month's total if the pace continues. Null without a pace. */
  projectedAtPace: number | null;
}

const NO_READINGS_RECOMMENDATION: Recommendation = {
  usedToDate: 0,
  projected: null,
  budget: null,
  status: 'too_early',
  adjustPct: 0,
  catchUpPct: null,
};

function getStatus(projected: number | null, budget: number | null): BudgetStatus {
  if (budget === null) return 'no_budget';
  if (projected === null) return 'too_early';
  if (isAtMost(projected, budget * WITHIN_BUDGET_FRACTION)) return 'within';
  return isAtMost(projected, budget) ? 'at_risk' : 'over';
}

function getAdjustPct(projected: number | null, budget: number | null): number {
  if (projected === null || budget === null || isAtMost(projected, budget)) return 0;
  return Math.round(getPercentage(projected - budget, projected));
}

function getCatchUpPct(usageSoFar: number, usageToCome: number, budget: number): number {
  if (isAtMost(usageSoFar + usageToCome, budget)) return 0;
  if (isAtMost(budget, usageSoFar)) return 100;
  return Math.ceil(getPercentage(usageSoFar + usageToCome - budget, usageToCome));
}

/** Returns the forecast for the month of the latest reading, or null when there is no reading. */
export function forecastMonth(
  meter: BudgetedMeter,
  readings: readonly DialReading[],
  timeZone: string,
): MonthForecast | null {
  const sortedReadings = sortReadings(readings);
  const latestReading = sortedReadings.at(-1);
  if (!latestReading) return null;

  const latestReadAtMs = Date.parse(latestReading.readAt);
  const { month, dayOfMonth } = getProjectDay(latestReadAtMs, timeZone);
  const monthRange = getMonthRange(month, timeZone);
  const monthDayCount = getMonthDayCount(month);
  const budget = getBudget(meter.budgets, month);

  const intervals = getIntervals(sortedReadings, meter.multiplier);
  const monthIntervals = intervals.filter((interval) => interval.startMs >= monthRange.startMs);
  const knownMonthIntervals = monthIntervals.filter(isKnownInterval);
  const firstReadAtMs = monthIntervals[0]?.startMs ?? latestReadAtMs;
  const usedToDate = sumIntervals(knownMonthIntervals).usage;
  const monthRate = measureRate(knownMonthIntervals);
  const pace = measurePace(intervals, latestReadAtMs);
  const basis = monthRate ?? pace;
  const isMeasuredFromFirstDay =
    firstReadAtMs < getDayStartMs({ month, dayOfMonth: 2 }, timeZone) &&
    monthIntervals.every(isKnownInterval);

  function getProjected(): number | null {
    const projectedByDayOfMonth = (usedToDate / dayOfMonth) * monthDayCount;
    if (monthRate && isMeasuredFromFirstDay) return projectedByDayOfMonth;
    if (basis) return basis.dailyUsage * monthDayCount;
    return getStatus(projectedByDayOfMonth, budget) === 'over' ? projectedByDayOfMonth : null;
  }
  const projected = getProjected();

  const estimatedToDate = estimateUsageToDate(intervals, monthRange, pace);
  const usageToCome = pace && estimateUsage(pace, monthRange.endMs - latestReadAtMs);

  return {
    usedToDate,
    projected,
    budget,
    status: getStatus(projected, budget),
    adjustPct: getAdjustPct(projected, budget),
    catchUpPct:
      usageToCome === null || budget === null
        ? null
        : getCatchUpPct(estimatedToDate, usageToCome, budget),
    month,
    firstReadAtMs,
    latestReadAtMs,
    isMeasuredFromFirstDay,
    basis,
    pace,
    estimatedToDate,
    projectedAtPace: usageToCome === null ? null : estimatedToDate + usageToCome,
  };
}

/** Returns the recommendation at the latest reading. docs/water.md states the rule. */
export function recommend(
  meter: BudgetedMeter,
  readings: readonly DialReading[],
  timeZone: string,
): Recommendation {
  return forecastMonth(meter, readings, timeZone) ?? NO_READINGS_RECOMMENDATION;
}
