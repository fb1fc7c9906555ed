import { applyOpacity } from '@swardline/core';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { colors, radii } from '../theme';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  /** The gradient's base colour, in #RRGGBB format. */
  color?: string;
  size?: number;
}

export function IconTile({ icon, color = colors.primary, size = 56 }: IconTileProps) {
  return (
    <LinearGradient
      colors={[applyOpacity(color, 0.8), color]}
      style={[styles.tile, { width: size, height: size }]}
    >
      <Icon name={icon} size={size / 2} color={colors.onPrimary} />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.md },
});
