import {
  applyOpacity,
  colors,
  fontSizes,
  formatMonth,
  formatVolumeNumber,
  radii,
  tones,
  type MonthlyUsage,
} from '@swardline/core';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { Bar, BarChart, CartesianGrid, Legend, Tooltip, XAxis, YAxis } from 'recharts';

const CHART_HEIGHT_PX = 240;
const AXIS_PROPS = {
  tickLine: false,
  axisLine: false,
  tick: { fill: colors.textMuted, fontSize: fontSizes.caption },
};

/** A month's actual use is in exactly one of these series, which share one stacked bar. */
const ACTUAL_SERIES = [
  { dataKey: 'complete', name: 'Actual', fill: tones.info.foreground },
  {
    dataKey: 'partial',
    name: 'Actual, part of the month',
    fill: applyOpacity(tones.info.foreground, 0.55),
  },
  { dataKey: 'over', name: 'Actual, over budget', fill: colors.danger },
];

function getSeriesKey({ isOverBudget, isPartial }: MonthlyUsage): string {
  if (isOverBudget) return 'over';
  return isPartial ? 'partial' : 'complete';
}

interface MonthlyUsageChartProps {
  rows: readonly MonthlyUsage[];
  formatValue: (volume: number) => string;
}

export function MonthlyUsageChart({ rows, formatValue }: MonthlyUsageChartProps) {
  const data = rows.map((row) => ({ ...row, [getSeriesKey(row)]: row.actual }));
  const usedKeys = new Set(rows.filter((row) => row.actual !== null).map(getSeriesKey));
  const usedSeries = ACTUAL_SERIES.filter((series) => usedKeys.has(series.dataKey));
  return (
    <BarChart
      responsive
      width="100%"
      height={CHART_HEIGHT_PX}
      data={data}
      barGap={2}
      aria-label="Actual use and budget by month"
    >
      <CartesianGrid vertical={false} stroke={colors.outline} />
      <XAxis
        {...AXIS_PROPS}
        dataKey="month"
        tickFormatter={(month: string) => format(parseISO(month), 'MMM')}
      />
      <YAxis {...AXIS_PROPS} width="auto" tickFormatter={formatVolumeNumber} />
      <Tooltip
        labelFormatter={(month) => formatMonth(String(month))}
        formatter={(volume) => formatValue(Number(volume))}
        cursor={{ fill: colors.page }}
        contentStyle={{ borderColor: colors.outline, borderRadius: radii.sm }}
        itemStyle={{ color: colors.text }}
      />
      <Legend
        iconType="circle"
        iconSize={10}
        labelStyle={{ color: colors.textMuted }}
        wrapperStyle={{ fontSize: fontSizes.caption }}
      />
      {usedSeries.map((series) => (
        <Bar key={series.dataKey} {...series} stackId="actual" isAnimationActive={false} />
      ))}
      <Bar
        dataKey="budget"
        name="Budget"
        fill={colors.outline}
        stroke={colors.inputOutline}
        isAnimationActive={false}
      />
    </BarChart>
  );
}
