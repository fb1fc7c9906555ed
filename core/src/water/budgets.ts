import { monthsInYear } from 'date-fns/constants';
import type { Budget } from '../entities';
import { formatNumberInput } from '../units';
import { formatMonthRange, listMonths, shiftMonth } from './projectTime';
import { TYPED_DECIMAL_COUNT } from './volume';

/** The years that a form can page to, relative to the twelve months that it opens on. */
const MIN_YEAR_OFFSET = -3;
const MAX_YEAR_OFFSET = 1;

/** Typed budget volumes by month. Blank text means no budget. */
export type BudgetTexts = Record<string, string>;

/** Twelve consecutive months of budget fields. */
interface BudgetPage {
  title: string;
  months: string[];
  hasEarlierPage: boolean;
  hasLaterPage: boolean;
}

export function getBudget(budgets: readonly Budget[], month: string): number | null {
  return budgets.find((budget) => budget.month === month)?.volume ?? null;
}

export function getBudgetPage(startMonth: string, yearOffset: number): BudgetPage {
  const firstMonth = shiftMonth(startMonth, yearOffset * monthsInYear);
  return {
    title: formatMonthRange(firstMonth, monthsInYear),
    months: listMonths(firstMonth, monthsInYear),
    hasEarlierPage: yearOffset > MIN_YEAR_OFFSET,
    hasLaterPage: yearOffset < MAX_YEAR_OFFSET,
  };
}

/** Returns a text for every month of every page, and for every other month in `budgets`. */
export function getBudgetTexts(budgets: readonly Budget[], startMonth: string): BudgetTexts {
  const editableMonths = listMonths(
    shiftMonth(startMonth, MIN_YEAR_OFFSET * monthsInYear),
    (MAX_YEAR_OFFSET - MIN_YEAR_OFFSET + 1) * monthsInYear,
  );
  return Object.fromEntries([
    ...editableMonths.map((month) => [month, ''] as const),
    ...budgets.map(
      ({ month, volume }) => [month, formatNumberInput(volume, TYPED_DECIMAL_COUNT)] as const,
    ),
  ]);
}

/** Returns the changes that give every later month of `page` the budget of `sourceMonth`. */
export function getRepeatedBudgets(
  texts: BudgetTexts,
  page: BudgetPage,
  sourceMonth: string,
): BudgetTexts {
  const laterMonths = page.months.filter((month) => month > sourceMonth);
  return Object.fromEntries(laterMonths.map((month) => [month, texts[sourceMonth] ?? '']));
}

/** Returns the changes that give each month of `page` its budget of a year earlier, if it had one. */
export function getLastYearBudgets(texts: BudgetTexts, page: BudgetPage): BudgetTexts {
  const entries = page.months
    .map((month) => [month, texts[shiftMonth(month, -monthsInYear)] ?? ''] as const)
    .filter(([, text]) => text.trim() !== '');
  return Object.fromEntries(entries);
}
