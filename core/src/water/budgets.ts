import type { Budget } from '../entities';

export function getBudget(budgets: readonly Budget[], month: string): number | null {
  return budgets.find((budget) => budget.month === month)?.volume ?? null;
}
