import { applyOpacity, formatNumber, mapColors } from '@swardline/core';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../theme';
import { AppText } from '../AppText';

function formatClusterCount(count: number): string {
  if (count < 1000) return String(count);
  return `${formatNumber(count / 1000, count < 10_000 ? 1 : 0)}k`;
}

export function ClusterBadge({ count }: { count: number }) {
  const text = formatClusterCount(count);
  const diameter = 22 + 4 * text.length;
  return (
    <View style={styles.halo}>
      <View style={[styles.badge, { width: diameter, height: diameter }]}>
        <AppText variant="caption" color={colors.onPrimary} allowFontScaling={false}>
          {text}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  halo: {
    padding: 3,
    borderRadius: radii.full,
    backgroundColor: applyOpacity(mapColors.cluster, 0.22),
  },
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: mapColors.pinOutline,
    backgroundColor: mapColors.cluster,
  },
});
