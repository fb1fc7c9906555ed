import { StyleSheet } from 'react-native';
import { colors, radii, shadows } from '../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** The screen-reader label. */
  label: string;
  onPress: () => void;
  /** `floating` is for use over the map. */
  variant?: 'plain' | 'tinted' | 'floating';
  color?: string;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = colors.primaryDark,
  disabled,
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.base, styles[variant]]}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  base: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
  plain: {},
  tinted: { backgroundColor: colors.primaryTint },
  floating: { backgroundColor: colors.card, ...shadows.floating },
});
