import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Dialog } from '../../components/Dialog';
import { useFontScale } from '../../components/fontScale';
import type { IconName } from '../../components/Icon';
import { spacing } from '../../theme';

const MIN_OPTION_WIDTH_DP = 130;

export interface ChoiceDialogProps<Value> {
  title: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange: (value: Value) => void;
  onClose: () => void;
}

/** A single choice that closes on selection. */
export function ChoiceDialog<Value>({
  title,
  options,
  value,
  onChange,
  onClose,
}: ChoiceDialogProps<Value>) {
  const fontScale = useFontScale();

  function selectValue(selectedValue: Value) {
    onClose();
    onChange(selectedValue);
  }

  return (
    <Dialog
      title={title}
      onDismiss={onClose}
      footer={<Button variant="text" label="Cancel" onPress={onClose} />}
    >
      <View role="radiogroup" aria-label={title} style={styles.options}>
        {options.map((option) => (
          <Chip
            key={option.label}
            role="radio"
            label={option.label}
            icon={option.icon}
            isSelected={option.value === value}
            onPress={() => selectValue(option.value)}
            style={[styles.option, { flexBasis: MIN_OPTION_WIDTH_DP * fontScale }]}
          />
        ))}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: { flexGrow: 1, justifyContent: 'flex-start', gap: spacing.sm },
});
