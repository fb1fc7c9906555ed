import { createContext, useCallback, useContext, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, MIN_TOUCH_TARGET, radii, shadows, spacing } from '../theme';
import { AppText } from './AppText';
import { MAX_FONT_SCALES } from './fontScale';
import { Icon } from './Icon';

const TOAST_DURATION_MS = 2500;

type ShowToast = (message: string) => void;

const ToastContext = createContext<ShowToast | null>(null);

export function ToastProvider({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  // An object, so that repeating a message restarts the timer.
  const [toast, setToast] = useState<{ message: string } | null>(null);

  const showToast = useCallback<ShowToast>((message) => {
    setToast({ message });
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <View style={[styles.toast, { top: insets.top + spacing.xs }]}>
          <Icon name="checkmark-circle-outline" color={colors.onPrimary} />
          <AppText
            role="status"
            variant="label"
            color={colors.onPrimary}
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_FONT_SCALES.topBar}
            style={styles.message}
          >
            {toast.message}
          </AppText>
        </View>
      )}
    </ToastContext>
  );
}

/** Returns a function that briefly confirms a success. Errors belong in a Notice. */
export function useToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (!showToast) throw new Error('useToast requires a ToastProvider');
  return showToast;
}

const styles = StyleSheet.create({
  // Covers the top bar's title and leaves its buttons visible.
  toast: {
    position: 'absolute',
    left: MIN_TOUCH_TARGET + spacing.xs,
    right: MIN_TOUCH_TARGET + spacing.xs,
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.text,
    pointerEvents: 'none',
    ...shadows.floating,
  },
  message: { flex: 1 },
});
