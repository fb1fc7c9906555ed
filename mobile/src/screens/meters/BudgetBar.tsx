import { applyOpacity, type MeterUnit, type Recommendation } from '@swardline/core';
import { StyleSheet, View } from 'react-native';
import { colors, radii, tones, type Tone } from '../../theme';
import { BUDGET_COLOR, WATER_COLOR } from './meterStyle';
import { VolumeLegend } from './VolumeLegend';

const BUDGET_MARK_WIDTH = 6;

interface BudgetBarProps {
  recommendation: Recommendation;
  unit: MeterUnit;
  tone: Tone;
  usedLabel: string;
}

export function BudgetBar({ recommendation, unit, tone, usedLabel }: BudgetBarProps) {
  const { usedToDate, projected, budget } = recommendation;
  const maxVolume = Math.max(usedToDate, projected ?? 0, budget ?? 0);
  const getLength = (volume: number) => `${(volume / maxVolume) * 100}%` as const;
  const projectedFill = applyOpacity(tones[tone].foreground, 0.55);

  return (
    <>
      {maxVolume > 0 && (
        <View aria-hidden style={styles.track}>
          <View
            style={[
              styles.fill,
              { width: getLength(projected ?? 0), backgroundColor: projectedFill },
            ]}
          />
          <View
            style={[styles.fill, { width: getLength(usedToDate), backgroundColor: WATER_COLOR }]}
          />
          {budget !== null && <View style={[styles.budgetMark, { left: getLength(budget) }]} />}
        </View>
      )}
      <VolumeLegend
        unit={unit}
        rows={[
          { label: usedLabel, color: WATER_COLOR, volume: usedToDate },
          { label: 'Projected', color: projectedFill, volume: projected },
          { label: 'Budget', color: BUDGET_COLOR, volume: budget },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  track: { height: 16, borderRadius: radii.sm, backgroundColor: tones.neutral.background },
  fill: { position: 'absolute', height: '100%', borderRadius: radii.sm },
  budgetMark: {
    position: 'absolute',
    top: -5,
    bottom: -5,
    width: BUDGET_MARK_WIDTH,
    marginLeft: -BUDGET_MARK_WIDTH / 2,
    borderWidth: 1,
    borderColor: colors.card,
    borderRadius: radii.full,
    backgroundColor: BUDGET_COLOR,
  },
});
