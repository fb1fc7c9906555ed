import { applyOpacity, type Advice, type MeterUnit } from '@swardline/core';
import { StyleSheet, View } from 'react-native';
import { colors, radii, tones } from '../../theme';
import { BUDGET_COLOR, WATER_COLOR } from './meterStyle';
import { VolumeLegend } from './VolumeLegend';

const BUDGET_MARK_WIDTH = 6;

interface BudgetBarProps {
  advice: Advice;
  budget: number | null;
  unit: MeterUnit;
}

export function BudgetBar({ advice: { badge, used, projected }, budget, unit }: BudgetBarProps) {
  const maxVolume = Math.max(used.volume ?? 0, projected.volume ?? 0, budget ?? 0);
  const getLength = (volume: number | null) => `${((volume ?? 0) / maxVolume) * 100}%` as const;
  const projectedFill = applyOpacity(tones[badge.tone].foreground, 0.55);

  return (
    <>
      {maxVolume > 0 && (
        <View aria-hidden style={styles.track}>
          <View
            style={[
              styles.fill,
              { width: getLength(projected.volume), backgroundColor: projectedFill },
            ]}
          />
          <View
            style={[styles.fill, { width: getLength(used.volume), backgroundColor: WATER_COLOR }]}
          />
          {budget !== null && <View style={[styles.budgetMark, { left: getLength(budget) }]} />}
        </View>
      )}
      <VolumeLegend
        unit={unit}
        rows={[
          { ...used, color: WATER_COLOR },
          { ...projected, color: projectedFill },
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
