import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing } from '../theme';
import { AppText } from './AppText';

interface DialogProps {
  title: string;
  message?: string;
  /** Called for the Android back button. */
  onDismiss: () => void;
  children?: ReactNode;
  /** Buttons that stay in view when the content scrolls. */
  footer?: ReactNode;
}

/** A centred card over a dimmed screen, open while mounted. iOS shows only one at a time. */
export function Dialog({ title, message, onDismiss, children, footer }: DialogProps) {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onDismiss}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View
          style={[
            styles.card,
            { marginTop: insets.top + spacing.lg, marginBottom: insets.bottom + spacing.lg },
          ]}
        >
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
            {message ? <AppText color={colors.textMuted}>{message}</AppText> : null}
            {children}
          </ScrollView>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.scrim,
  },
  card: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 380,
    borderRadius: radii.lg,
    backgroundColor: colors.card,
  },
  content: { gap: spacing.md, padding: spacing.lg },
  footer: { padding: spacing.lg, paddingTop: spacing.xs },
});
