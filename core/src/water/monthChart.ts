import { isRunningHigh } from './advice';
import { getIntervals, type DialReading } from './intervals';
import { estimateUsageToDate } from './pace';
import { getMonthRange } from './projectTime';
import type { MonthForecast } from './recommend';

export interface MonthChartPoint {
  /** From 0 at the start of the month to 1 at its end. */
  monthFraction: number;
  /** The usage since the start of the month. */
  volume: number;
}

interface MonthChart {
  /** One point for each reading of the month. */
  points: MonthChartPoint[];
  /** The month-end volume of the figure that leads the card. */
  projection: { label: string; volume: number } | null;
}

function getProjection(forecast: MonthForecast): MonthChart['projection'] {
  const { projected, projectedAtPace, estimatedToDate } = forecast;
  if (projected === null) return null;
  // `projected` ignores the usage before the first reading, so it can be below the last point.
  if (projectedAtPace !== null && (isRunningHigh(forecast) || projected < estimatedToDate)) {
    return { label: 'At the current pace', volume: projectedAtPace };
  }
  return { label: 'Projected', volume: projected };
}

export function getMonthChart(
  forecast: MonthForecast,
  sortedReadings: readonly DialReading[],
  multiplier: number,
  timeZone: string,
): MonthChart {
  const range = getMonthRange(forecast.month, timeZone);
  const intervals = getIntervals(sortedReadings, multiplier);
  const points = sortedReadings.flatMap((reading, index) => {
    const elapsedMs = Date.parse(reading.readAt) - range.startMs;
    if (elapsedMs < 0) return [];
    return {
      monthFraction: elapsedMs / (range.endMs - range.startMs),
      volume: estimateUsageToDate(intervals.slice(0, index), range, forecast.pace),
    };
  });
  return { points, projection: getProjection(forecast) };
}
