import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../theme';
import { AppText } from '../AppText';
import { MAX_FONT_SCALES, MaxFontScaleContext } from '../fontScale';
import { IconButton } from '../IconButton';
import { KeyboardAwareScrollView } from '../KeyboardAwareScrollView';

interface MapPanelProps {
  title?: string;
  /** Adds a close button beside `title`. */
  onClose?: () => void;
  children?: ReactNode;
}

/** A tool's controls, below ProjectMapView. Scrolls when the keyboard or large text leaves no room. */
export function MapPanel({ title, onClose, children }: MapPanelProps) {
  return (
    <KeyboardAwareScrollView bounces={false} style={styles.panel}>
      <MaxFontScaleContext value={MAX_FONT_SCALES.map}>
        {title ? (
          <View style={styles.header}>
            <AppText role="status" aria-live="polite" variant="bodyStrong" style={styles.title}>
              {title}
            </AppText>
            {onClose && <IconButton icon="close-outline" label="Close tool" onPress={onClose} />}
          </View>
        ) : null}
        {children ? (
          <View style={[styles.content, !title && styles.untitledContent]}>{children}</View>
        ) : null}
      </MaxFontScaleContext>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 0,
    borderTopWidth: 2,
    borderTopColor: colors.outline,
    backgroundColor: colors.card,
  },
  header: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  title: { flex: 1, padding: spacing.md },
  content: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
  untitledContent: { paddingTop: spacing.sm },
});
