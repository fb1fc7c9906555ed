import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { Chip } from './Chip';
import { Field, type FieldProps } from './Field';
import type { IconName } from './Icon';

interface ChoiceFieldProps<Value extends string> extends FieldProps {
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** For an optional choice: called when the selected option is pressed again. */
  onClear?: () => void;
}

/** A single choice with every option visible, so that selecting takes one tap. */
export function ChoiceField<Value extends string>({
  options,
  value,
  onChange,
  onClear,
  ...fieldProps
}: ChoiceFieldProps<Value>) {
  return (
    <Field {...fieldProps}>
      <View role="radiogroup" aria-label={fieldProps.label} style={styles.options}>
        {options.map((option) => (
          <Chip
            key={option.value}
            role="radio"
            label={option.label}
            icon={option.icon}
            isSelected={option.value === value}
            onPress={() => (option.value === value ? onClear?.() : onChange(option.value))}
            style={styles.option}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: { flexGrow: 1, maxWidth: '100%' },
});
