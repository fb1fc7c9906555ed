import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { colors, iconSizes } from '../theme';

/** An Ionicons name, or a MaterialCommunityIcons glyph for what Ionicons lacks. */
export type IconName =
  keyof typeof Ionicons.glyphMap | { glyph: keyof typeof MaterialCommunityIcons.glyphMap };

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

export function Icon({ name, size = iconSizes.bar, color = colors.text }: IconProps) {
  return typeof name === 'string' ? (
    <Ionicons aria-hidden name={name} size={size} color={color} />
  ) : (
    <MaterialCommunityIcons aria-hidden name={name.glyph} size={size} color={color} />
  );
}
