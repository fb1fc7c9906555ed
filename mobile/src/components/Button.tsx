import { LinearGradient } from 'expo-linear-gradient';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, gradients, radii, spacing, tones } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'text';

const FOREGROUND_COLORS: Record<ButtonVariant, string> = {
  primary: colors.onPrimary,
  secondary: colors.primaryDark,
  danger: colors.danger,
  text: colors.primaryDark,
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  disabled?: boolean;
  /** The screen-reader label, where `label` alone is ambiguous. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy,
  disabled,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const color = FOREGROUND_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      style={[styles.base, styles[variant], style]}
    >
      {variant === 'primary' && (
        <LinearGradient colors={gradients.primary} style={styles.gradient} />
      )}
      {isBusy && <ActivityIndicator aria-hidden color={color} />}
      {icon && !isBusy && <Icon name={icon} size={20} color={color} />}
      <AppText variant="bodyStrong" color={color} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  base: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
  },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.card, borderWidth: 1.5, borderColor: colors.primary },
  danger: {
    backgroundColor: tones.danger.background,
    borderWidth: 1.5,
    borderColor: colors.danger,
  },
  text: { paddingHorizontal: spacing.sm },
  gradient: { position: 'absolute', inset: 0, borderRadius: radii.md },
  label: { flexShrink: 1 },
});
