import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, iconSizes, radii, spacing, tones, type Tone } from '../theme';
import { AppText } from './AppText';
import { useFontScale } from './fontScale';
import { Icon, type IconName } from './Icon';

const MIN_TILE_WIDTH_DP = 130;

interface FigureTileProps {
  value: string;
  label: string;
  icon: IconName;
  tone?: Tone;
}

export function FigureTile({ value, label, icon, tone = 'primary' }: FigureTileProps) {
  const fontScale = useFontScale();
  const { foreground, background } = tones[tone];
  return (
    <LinearGradient
      accessible
      colors={[background, colors.card]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.tile, { minWidth: MIN_TILE_WIDTH_DP * fontScale }]}
    >
      <AppText variant="heading" color={foreground} isNumeric>
        {value}
      </AppText>
      <View style={styles.labelRow}>
        <AppText variant="detail" style={styles.label}>
          {label}
        </AppText>
        <View style={[styles.iconCircle, { backgroundColor: background }]}>
          <Icon name={icon} size={iconSizes.inline} color={foreground} />
        </View>
      </View>
    </LinearGradient>
  );
}

/** Lays out FigureTile children two to a row, or one with large text. */
export function FigureGrid({ children }: { children: ReactNode }) {
  return <View style={styles.grid}>{children}</View>;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  tile: {
    flexGrow: 1,
    flexBasis: '45%',
    padding: spacing.md,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { flex: 1 },
  iconCircle: { padding: 6, borderRadius: radii.full },
});
