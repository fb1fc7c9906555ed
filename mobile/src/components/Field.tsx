import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, MIN_TOUCH_TARGET, radii, spacing, typography } from '../theme';
import { AppText } from './AppText';

export interface FieldProps {
  label: string;
  hint?: string;
  /** Replaces `hint` while set. */
  error?: string;
}

/** A form control with its label above, and its hint or error below. */
export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }) {
  return (
    <View style={styles.field}>
      <AppText variant="label">{label}</AppText>
      {children}
      {error ? (
        <AppText role="alert" aria-live="polite" variant="detail" color={colors.danger}>
          {error}
        </AppText>
      ) : null}
      {hint && !error ? <AppText variant="detail">{hint}</AppText> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
});

/** The box and text styles shared by text, date and search inputs. */
export const inputStyles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1.5,
    borderColor: colors.inputOutline,
    borderRadius: radii.md,
    backgroundColor: colors.card,
  },
  invalidBox: { borderColor: colors.danger },
  text: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
    outlineColor: colors.primary,
  },
});
