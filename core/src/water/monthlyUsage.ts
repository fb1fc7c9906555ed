import { getBudget } from './budgets';
import { getIntervals, sumUsageInRange, type DialReading } from './intervals';
import { isAtMost } from './precision';
import { getMonthRange } from './projectTime';
import type { BudgetedMeter } from './recommend';

export interface MonthlyUsage {
  month: string;
  /** Null when no known interval touches the month. */
  actual: number | null;
  budget: number | null;
  isOverBudget: boolean;
  /** True when known intervals cover only part of the month. */
  isPartial: boolean;
}

/** Shares each known interval between `months` in proportion to time. */
export function getMonthlyUsage(
  meter: BudgetedMeter,
  sortedReadings: readonly DialReading[],
  months: readonly string[],
  timeZone: string,
): MonthlyUsage[] {
  const intervals = getIntervals(sortedReadings, meter.multiplier);
  return months.map((month) => {
    const range = getMonthRange(month, timeZone);
    const { usage, durationMs } = sumUsageInRange(intervals, range);
    const actual = durationMs === 0 && usage === 0 ? null : usage;
    const budget = getBudget(meter.budgets, month);
    return {
      month,
      actual,
      budget,
      isOverBudget: budget !== null && !isAtMost(usage, budget),
      isPartial: actual !== null && durationMs < range.endMs - range.startMs,
    };
  });
}
