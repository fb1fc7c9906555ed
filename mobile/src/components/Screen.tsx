import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../theme';
import { DoubleTapGuard } from './DoubleTapGuard';
import { TopBar, type TopBarProps } from './TopBar';

interface ScreenProps extends TopBarProps {
  children: ReactNode;
  /** Pinned to the bottom edge, above the keyboard and the home indicator. */
  footer?: ReactNode;
}

export function Screen({ children, footer, ...topBarProps }: ScreenProps) {
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  // On a root screen the tab bar already covers the bottom inset.
  const bottomInset = topBarProps.isRoot ? 0 : insets.bottom;
  return (
    // Edge-to-edge Android does not resize for the keyboard, so both platforms need padding.
    <KeyboardAvoidingView
      behavior="padding"
      // Covered screens get keyboard events too, and a resized map redraws every marker.
      enabled={isFocused}
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}
    >
      <TopBar {...topBarProps} />
      <View style={[styles.body, !footer && { marginBottom: bottomInset }]}>{children}</View>
      {footer ? (
        <DoubleTapGuard style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}>
          {footer}
        </DoubleTapGuard>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  body: { flex: 1 },
  footer: {
    gap: spacing.sm,
    padding: spacing.md,
    backgroundColor: colors.card,
    borderTopWidth: 2,
    borderTopColor: colors.outline,
  },
});
