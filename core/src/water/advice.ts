import { millisecondsInDay } from 'date-fns/constants';
import type { BudgetStatus, MeterUnit } from '../entities';
import type { Tone } from '../theme';
import { formatDuration } from './formatInterval';
import { isAtMost } from './precision';
import { formatMonthName, formatProjectDay } from './projectTime';
import type { MonthForecast, Recommendation } from './recommend';
import { formatVolume } from './volume';

const MIN_RELIABLE_BASIS_MS = 3 * millisecondsInDay;

export interface Badge {
  label: string;
  tone: Tone;
}

export interface VolumeFigure {
  label: string;
  volume: number | null;
}

/** The text of the recommendation card. */
export interface Advice {
  badge: Badge;
  headline: string;
  secondLine: string | null;
  used: VolumeFigure;
  projected: VolumeFigure;
  /** What the figures rest on. Empty when there is no projection. */
  footnote: string;
}

const STATUS_BADGES: Record<BudgetStatus, Badge> = {
  within: { label: 'Within', tone: 'success' },
  at_risk: { label: 'At risk', tone: 'warning' },
  over: { label: 'Over', tone: 'danger' },
  no_budget: { label: 'No budget', tone: 'neutral' },
  too_early: { label: 'Too early to tell', tone: 'info' },
};

const STATUS_HEADLINES = {
  within: 'Within budget',
  at_risk: 'Close to budget',
  no_budget: 'No budget set',
  too_early: 'Baseline saved. Read again in a few days.',
};

/** True when the projection fits the budget but the current pace does not. */
export function isRunningHigh({ status, catchUpPct }: Recommendation): boolean {
  return status !== 'over' && catchUpPct !== null && catchUpPct > 0;
}

export function getBudgetBadge(recommendation: Recommendation): Badge {
  const badge = STATUS_BADGES[recommendation.status];
  if (!isRunningHigh(recommendation)) return badge;
  return { label: `${badge.label}, running high`, tone: 'warning' };
}

function describeStatus({ status, adjustPct }: Recommendation): string {
  if (status !== 'over') return STATUS_HEADLINES[status];
  return `Reduce station run times by ${adjustPct === 0 ? 'less than 1' : adjustPct}%`;
}

function describeCatchUp({ month, catchUpPct, adjustPct }: MonthForecast): string | null {
  if (catchUpPct === null || catchUpPct <= adjustPct) return null;
  const monthName = formatMonthName(month);
  if (catchUpPct === 100) return `The budget for ${monthName} is already used`;
  return `To finish ${monthName} on budget at the current pace, cut ${catchUpPct}%`;
}

function describeBasis({ basis, projected }: MonthForecast, timeZone: string): string {
  if (projected === null) return '';
  if (!basis) return 'From less than a day of readings (rough).';
  const text = `From the ${formatDuration(basis.durationMs)} since ${formatProjectDay(basis.startMs, timeZone)}`;
  return basis.durationMs < MIN_RELIABLE_BASIS_MS ? `${text} (rough).` : `${text}.`;
}

export function getPaceFigure({ projectedAtPace }: MonthForecast): VolumeFigure {
  return { label: 'At the current pace', volume: projectedAtPace };
}

/** `projected` ignores the usage before the first reading, so it can be below the usage so far. */
export function getProjectedFigure(forecast: MonthForecast): VolumeFigure {
  const { projected, estimatedToDate } = forecast;
  const isExceeded = projected !== null && !isAtMost(estimatedToDate, projected);
  if (isExceeded && forecast.pace) return getPaceFigure(forecast);
  return { label: 'Projected', volume: projected };
}

/** `usedToDate` omits the days before the first reading and in unknown intervals. The budget does not. */
function describeUsage(
  forecast: MonthForecast,
  unit: MeterUnit,
  timeZone: string,
): Pick<Advice, 'used' | 'footnote'> {
  const { firstReadAtMs, usedToDate, estimatedToDate } = forecast;
  const basisText = describeBasis(forecast, timeZone);
  if (forecast.isMeasuredFromFirstDay || !forecast.pace || estimatedToDate <= usedToDate)
    return { used: { label: 'Used', volume: usedToDate }, footnote: basisText };

  const measuredText = `Used since ${formatProjectDay(firstReadAtMs, timeZone)}: ${formatVolume(usedToDate, unit)}.`;
  return {
    used: { label: 'Estimated so far', volume: estimatedToDate },
    footnote: usedToDate > 0 ? `${basisText} ${measuredText}` : basisText,
  };
}

export function getAdvice(forecast: MonthForecast, unit: MeterUnit, timeZone: string): Advice {
  const statusLine = describeStatus(forecast);
  const catchUpLine = describeCatchUp(forecast);
  const details = {
    badge: getBudgetBadge(forecast),
    projected: getProjectedFigure(forecast),
    ...describeUsage(forecast, unit, timeZone),
  };

  if (isRunningHigh(forecast) && catchUpLine && forecast.projectedAtPace !== null) {
    const totalText = formatVolume(forecast.projectedAtPace, unit);
    const secondLine = `${statusLine} on average, but the current pace ends the month at ${totalText}`;
    return { ...details, headline: catchUpLine, secondLine };
  }
  return { ...details, headline: statusLine, secondLine: catchUpLine };
}
