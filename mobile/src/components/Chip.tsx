import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  icon?: IconName;
  role?: 'checkbox' | 'radio';
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  isSelected,
  onPress,
  icon,
  role = 'checkbox',
  disabled,
  style,
}: ChipProps) {
  const color = isSelected ? colors.onPrimary : colors.text;
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selectedChip, style]}
    >
      {icon && <Icon name={icon} size={20} color={color} />}
      <AppText variant="label" color={color} numberOfLines={3} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** One horizontally scrolling row of chips. */
export function ChipRow({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
    borderWidth: 1.5,
    borderColor: colors.inputOutline,
    backgroundColor: colors.card,
  },
  selectedChip: { borderColor: colors.primaryDark, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
  row: { flexGrow: 0 },
  rowContent: { gap: spacing.sm },
});
