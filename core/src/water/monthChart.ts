import { getPaceFigure, getProjectedFigure, isRunningHigh, type VolumeFigure } from './advice';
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
  projection: VolumeFigure;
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
  const projection = isRunningHigh(forecast)
    ? getPaceFigure(forecast)
    : getProjectedFigure(forecast);
  return { points, projection };
}
