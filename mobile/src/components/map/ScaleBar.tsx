import { mapColors } from '@swardline/core';
import { StyleSheet, View } from 'react-native';
import type { MapCamera } from '../../device/mapPort';
import { useSettings } from '../../store';
import { colors, radii, shadows, spacing } from '../../theme';
import { AppText } from '../AppText';
import { getMapScale } from './mapScale';
import { getMetersPerDp } from './projection';

export function ScaleBar({ camera }: { camera: MapCamera }) {
  const { unitSystem } = useSettings();
  const { label, widthDp } = getMapScale(getMetersPerDp(camera), unitSystem);
  return (
    <View accessible role="img" aria-label={`Map scale: ${label}`} style={styles.scale}>
      <AppText variant="caption">{label}</AppText>
      <View style={[styles.bar, { width: widthDp }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  scale: {
    position: 'absolute',
    left: spacing.sm,
    bottom: spacing.sm,
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingTop: 2,
    paddingBottom: 6,
    borderRadius: radii.sm,
    backgroundColor: colors.card,
    pointerEvents: 'none',
    ...shadows.card,
  },
  bar: { height: 5, borderWidth: 2, borderTopWidth: 0, borderColor: mapColors.label },
});
