import { StyleSheet, Switch, View } from 'react-native';
import { colors, MIN_TOUCH_TARGET, spacing } from '../theme';
import { AppText } from './AppText';

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ label, hint, value, onChange }: SwitchRowProps) {
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <AppText variant="bodyStrong">{label}</AppText>
        {hint ? <AppText variant="detail">{hint}</AppText> : null}
      </View>
      <Switch
        // Switch does not translate `aria-label` to the native prop.
        accessibilityLabel={label}
        value={value}
        onValueChange={onChange}
        hitSlop={spacing.md}
        trackColor={{ false: colors.inputOutline, true: colors.primary }}
        thumbColor={colors.card}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: MIN_TOUCH_TARGET },
  text: { flex: 1 },
});
