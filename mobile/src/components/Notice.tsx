import { StyleSheet, View } from 'react-native';
import { radii, spacing, tones } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';

const ICONS = {
  info: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
} as const;

interface NoticeProps {
  tone: keyof typeof ICONS;
  message: string;
  action?: { label: string; onPress: () => void };
}

/** An inline message that stays until its cause is gone. */
export function Notice({ tone, message, action }: NoticeProps) {
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.notice, { backgroundColor: background }]}>
      <View style={styles.row}>
        <Icon name={ICONS[tone]} size={20} color={foreground} />
        <AppText
          role={tone === 'danger' ? 'alert' : 'status'}
          aria-live="polite"
          variant="label"
          color={foreground}
          style={styles.message}
        >
          {message}
        </AppText>
      </View>
      {action && <Button variant="secondary" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: spacing.sm, padding: spacing.md, borderRadius: radii.md },
  row: { flexDirection: 'row', gap: spacing.sm },
  message: { flex: 1 },
});
