import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { MAX_FONT_SCALES } from '../../components/fontScale';
import { Icon, type IconName } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { colors, gradients, radii, spacing } from '../../theme';

interface ToolButtonProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  isPrimary?: boolean;
  isActive?: boolean;
  disabled?: boolean;
}

export function ToolButton({
  label,
  icon,
  onPress,
  isPrimary,
  isActive,
  disabled,
}: ToolButtonProps) {
  const color = isPrimary || isActive ? colors.onPrimary : colors.primaryDark;
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, isPrimary && styles.primaryButton]}
    >
      {(isPrimary || isActive) && (
        <LinearGradient
          colors={isActive ? gradients.secondary : gradients.primary}
          style={styles.gradient}
        />
      )}
      <Icon name={icon} color={color} />
      <AppText
        variant={isPrimary ? 'bodyStrong' : 'caption'}
        color={color}
        isCentered
        maxFontSizeMultiplier={MAX_FONT_SCALES.toolBar}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 58,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 3,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
    backgroundColor: colors.primaryTint,
  },
  primaryButton: { flexGrow: 2, flexShrink: 0, flexBasis: 92 },
  gradient: { position: 'absolute', inset: 0, borderRadius: radii.md },
});
