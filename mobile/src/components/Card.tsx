import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, shadows, spacing } from '../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  /** Makes the card a titled section. */
  title?: string;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, title, onPress, style }: CardProps) {
  const content = (
    <>
      {title ? (
        <AppText role="heading" aria-level={2} variant="bodyStrong" color={colors.primaryDark}>
          {title}
        </AppText>
      ) : null}
      {children}
    </>
  );
  if (!onPress) return <View style={[styles.card, style]}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} style={[styles.card, style]}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
    ...shadows.card,
  },
});
