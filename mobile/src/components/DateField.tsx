import { formatDate, formatDateTime } from '@swardline/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DatePickerProps } from '../device/ports';
import { usePorts } from '../device/PortsContext';
import { colors, spacing } from '../theme';
import { AppText } from './AppText';
import { Field, inputStyles, type FieldProps } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

interface DateFieldProps extends FieldProps, Pick<DatePickerProps, 'mode' | 'maximumDate'> {
  value: Date | null;
  onChange: (value: Date) => void;
  /** Adds a clear button, for an optional date. */
  onClear?: () => void;
  placeholder?: string;
}

export function DateField({
  mode,
  maximumDate,
  value,
  onChange,
  onClear,
  placeholder = 'Choose a date',
  ...fieldProps
}: DateFieldProps) {
  const { datePicker, clock } = usePorts();
  const [pickerValue, setPickerValue] = useState<Date | null>(null);
  const formatValue = mode === 'date' ? formatDate : formatDateTime;
  const text = value ? formatValue(value) : placeholder;

  function confirmDate(date: Date) {
    setPickerValue(null);
    onChange(date);
  }

  return (
    <Field {...fieldProps}>
      <View style={[inputStyles.box, Boolean(fieldProps.error) && inputStyles.invalidBox]}>
        <Touchable
          aria-label={`${fieldProps.label}: ${text}`}
          onPress={() => setPickerValue(value ?? new Date(clock.getTimeMs()))}
          style={styles.button}
        >
          <Icon name="calendar-outline" size={20} color={colors.textMuted} />
          <AppText color={value ? colors.text : colors.placeholder} style={styles.text}>
            {text}
          </AppText>
        </Touchable>
        {value && onClear && (
          <IconButton
            icon="close-circle-outline"
            label={`Clear ${fieldProps.label}`}
            onPress={onClear}
          />
        )}
      </View>
      {pickerValue && (
        <datePicker.DatePicker
          mode={mode}
          value={pickerValue}
          maximumDate={maximumDate}
          onConfirm={confirmDate}
          onCancel={() => setPickerValue(null)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  text: { flex: 1 },
});
