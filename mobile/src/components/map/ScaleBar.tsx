import { mapColors } from '@swardline/core';
import { StyleSheet, View } from 'react-native';
import type { MapCamera } from '../../device/mapPort';
import { useSettings } from '../../store';
import { spacing } from '../../theme';
import { LabelText } from './LabelText';
import { getMapScale } from './mapScale';
import { getMetersPerDp } from './projection';

export function ScaleBar({ camera }: { camera: MapCamera }) {
  const { unitSystem } = useSettings();
  const { label, widthDp } = getMapScale(getMetersPerDp(camera), unitSystem);
  return (
    <View accessible role="img" aria-label={`Map scale: ${label}`} style={styles.scale}>
      <LabelText kind="area" text={label} />
      <View style={[styles.bar, { width: widthDp }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  scale: {
    position: 'absolute',
    left: spacing.md,
    bottom: spacing.md,
    alignItems: 'flex-start',
    pointerEvents: 'none',
  },
  bar: { height: 6, borderWidth: 2, borderTopWidth: 0, borderColor: mapColors.label },
});
