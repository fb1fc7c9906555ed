import { applyOpacity, mapColors } from '@swardline/core';
import { StyleSheet } from 'react-native';
import type { MapLabel } from '../../device/mapPort';
import { spacing } from '../../theme';
import { AppText } from '../AppText';

/** Font scaling is off because the label layout reserves space for the unscaled text. */
export function LabelText({ text, kind }: Pick<MapLabel, 'text' | 'kind'>) {
  return (
    <AppText
      variant="caption"
      color={mapColors.label}
      allowFontScaling={false}
      numberOfLines={1}
      style={[styles.base, styles[kind]]}
    >
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  base: { paddingHorizontal: spacing.xs, borderRadius: spacing.xs, overflow: 'hidden' },
  asset: { backgroundColor: applyOpacity(mapColors.labelHalo, 0.92) },
  area: { backgroundColor: applyOpacity(mapColors.labelHalo, 0.7) },
});
