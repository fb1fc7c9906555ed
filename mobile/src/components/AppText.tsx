import { useContext } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { colors, typography } from '../theme';
import { MaxFontScaleContext } from './fontScale';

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
  const maxFontScale = useContext(MaxFontScaleContext);
  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      // Unlike View, Text does not translate `aria-live` to the native prop.
      accessibilityLiveRegion={textProps['aria-live'] === 'polite' ? 'polite' : undefined}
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
