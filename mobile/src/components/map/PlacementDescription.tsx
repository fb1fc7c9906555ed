import {
  describePlaceMethod,
  formatAccuracy,
  formatLength,
  formatPosition,
  isAccuracyPoor,
  POOR_ACCURACY_M,
  type PlaceMethod,
  type Placement,
  type UnitSystem,
} from '@swardline/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSettings } from '../../store';
import { colors, spacing } from '../../theme';
import { AppText } from '../AppText';
import { useFontScale } from '../fontScale';
import { Icon, type IconName } from '../Icon';
import { Notice } from '../Notice';

const MIN_TEXT_WIDTH_DP = 88;

export const PLACE_METHOD_ICONS: Record<PlaceMethod, IconName> = {
  tap: { glyph: 'gesture-tap' },
  drop: 'location-outline',
  throw: 'compass-outline',
};

function describePoorAccuracy(accuracyM: number | null, unitSystem: UnitSystem): string {
  if (accuracyM === null) return 'The GPS gave no accuracy, so this pin may be far off.';
  return `Low accuracy: this pin may be more than ${formatLength(POOR_ACCURACY_M, 'm', unitSystem)} off.`;
}

interface PlacementDescriptionProps {
  placement: Placement;
  /** Buttons on the trailing edge. */
  actions?: ReactNode;
}

/** How a pin was placed and how accurately, with a warning when that is poor. */
export function PlacementDescription({ placement, actions }: PlacementDescriptionProps) {
  const { unitSystem } = useSettings();
  const fontScale = useFontScale();
  const { placeMethod, accuracyM } = placement;
  const isFromGps = placeMethod !== 'tap';
  const accuracyText = accuracyM === null ? 'unknown' : formatAccuracy(accuracyM, unitSystem);
  return (
    <>
      <View style={styles.row}>
        <Icon name={PLACE_METHOD_ICONS[placeMethod]} color={colors.primaryDark} />
        <View style={{ flexGrow: 1, flexBasis: MIN_TEXT_WIDTH_DP * fontScale }}>
          <AppText variant="label">{describePlaceMethod(placement, unitSystem)}</AppText>
          <AppText variant="detail">
            {isFromGps ? `Accuracy ${accuracyText}` : formatPosition(placement)}
          </AppText>
        </View>
        {actions ? <View style={styles.actions}>{actions}</View> : null}
      </View>
      {isFromGps && isAccuracyPoor(accuracyM) && (
        <Notice tone="warning" message={describePoorAccuracy(accuracyM, unitSystem)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  actions: { flexDirection: 'row', gap: spacing.sm },
});
