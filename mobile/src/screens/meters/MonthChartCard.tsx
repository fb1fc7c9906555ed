import {
  applyOpacity,
  formatMonthName,
  getMonthChart,
  getMonthDayCount,
  type MeterSummary,
  type MonthChartPoint,
  type MonthForecast,
} from '@swardline/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polygon, Polyline } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { useProject } from '../../store';
import { colors, tones } from '../../theme';
import { BUDGET_COLOR, WATER_COLOR } from './meterStyle';
import { VolumeLegend } from './VolumeLegend';

const CHART_HEIGHT = 150;
const CHART_PADDING = 6;
const ORIGIN: MonthChartPoint = { monthFraction: 0, volume: 0 };

interface MonthChartCardProps {
  summary: MeterSummary;
  forecast: MonthForecast;
}

export function MonthChartCard({
  summary: { meter, readings, badge },
  forecast,
}: MonthChartCardProps) {
  const { timeZone } = useProject();
  const [width, setWidth] = useState(0);

  const { month, budget, estimatedToDate } = forecast;
  const { points, projection } = getMonthChart(forecast, readings, meter.multiplier, timeZone);
  if (projection.volume === null) return null;

  const monthName = formatMonthName(month);
  const lastPoint = points.at(-1) ?? ORIGIN;
  const projectionColor = tones[badge.tone].foreground;
  const maxVolume = Math.max(estimatedToDate, projection.volume, budget ?? 0) || 1;

  const getX = (monthFraction: number) =>
    CHART_PADDING + monthFraction * (width - 2 * CHART_PADDING);
  const getY = (volume: number) =>
    CHART_PADDING + (1 - volume / maxVolume) * (CHART_HEIGHT - 2 * CHART_PADDING);
  const getLevelLine = (volume: number) => ({
    x1: getX(0),
    x2: getX(1),
    y1: getY(volume),
    y2: getY(volume),
  });
  const formatPoints = (...chartPoints: MonthChartPoint[]) =>
    chartPoints.map((point) => `${getX(point.monthFraction)},${getY(point.volume)}`).join(' ');

  return (
    <Card title={`Use in ${monthName}`}>
      <View
        accessible
        role="img"
        aria-label={`Chart of use in ${monthName} against the budget`}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        <Svg width={width} height={CHART_HEIGHT} fill="none">
          <Line {...getLevelLine(0)} stroke={colors.inputOutline} />
          <Polygon
            points={formatPoints(ORIGIN, ...points, { ...lastPoint, volume: 0 })}
            fill={applyOpacity(WATER_COLOR, 0.12)}
          />
          {budget !== null && (
            <Line {...getLevelLine(budget)} stroke={BUDGET_COLOR} strokeWidth={1.5} />
          )}
          <Polyline
            points={formatPoints(lastPoint, { monthFraction: 1, volume: projection.volume })}
            stroke={projectionColor}
            strokeWidth={2.5}
            strokeDasharray="6 5"
          />
          <Polyline
            points={formatPoints(ORIGIN, ...points)}
            stroke={WATER_COLOR}
            strokeWidth={2.5}
          />
          {points.map((point, index) => (
            <Circle
              key={index}
              cx={getX(point.monthFraction)}
              cy={getY(point.volume)}
              r={4}
              fill={WATER_COLOR}
            />
          ))}
        </Svg>
        <View style={styles.axisLabels}>
          <AppText variant="detail">1 {monthName}</AppText>
          <AppText variant="detail">
            {getMonthDayCount(month)} {monthName}
          </AppText>
        </View>
      </View>
      <VolumeLegend
        unit={meter.unit}
        rows={[
          { label: 'Estimated so far', color: WATER_COLOR, volume: estimatedToDate },
          { ...projection, color: projectionColor },
          { label: 'Budget', color: BUDGET_COLOR, volume: budget },
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  axisLabels: { flexDirection: 'row', justifyContent: 'space-between' },
});
