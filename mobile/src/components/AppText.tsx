import { StyleSheet, Text, type TextProps } from 'react-native';
import { colors, typography } from '../theme';

interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  color?: string;
  /** Uses tabular figures, so that a changing number keeps its width. */
  isNumeric?: boolean;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color,
  isNumeric,
  isCentered,
  style,
  ...textProps
}: AppTextProps) {
  return (
    <Text
      {...textProps}
      style={[
        styles.base,
        typography[variant],
        color !== undefined && { color },
        isNumeric && styles.numeric,
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  base: { color: colors.text },
  numeric: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
