import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Modal, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { colors, radii, spacing } from '../../theme';
import type { DatePickerProps } from '../ports';

/** Android has no combined picker, so `datetime` shows the date dialog and then the time dialog. */
function AndroidDatePicker({ mode, value, maximumDate, onConfirm, onCancel }: DatePickerProps) {
  function openDialog(dialogMode: 'date' | 'time', date: Date, onPick: (date: Date) => void) {
    DateTimePickerAndroid.open({
      mode: dialogMode,
      value: date,
      maximumDate,
      onValueChange: (_event, pickedDate) => onPick(pickedDate),
      onDismiss: onCancel,
      onError: onCancel,
    });
  }

  const openDialogs = useEffectEvent(() => {
    if (mode === 'date') openDialog('date', value, onConfirm);
    else openDialog('date', value, (date) => openDialog('time', date, onConfirm));
  });

  useEffect(() => openDialogs(), []);
  return null;
}

function IosDatePicker({ mode, value, maximumDate, onConfirm, onCancel }: DatePickerProps) {
  const insets = useSafeAreaInsets();
  const [date, setDate] = useState(value);
  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View style={styles.scrim}>
        <View style={[styles.sheet, { paddingBottom: insets.bottom + spacing.lg }]}>
          <DateTimePicker
            display="spinner"
            mode={mode}
            value={date}
            maximumDate={maximumDate}
            onValueChange={(_event, pickedDate) => setDate(pickedDate)}
            style={styles.picker}
          />
          <ButtonRow>
            <Button variant="secondary" label="Cancel" onPress={onCancel} />
            <Button label="OK" onPress={() => onConfirm(date)} />
          </ButtonRow>
        </View>
      </View>
    </Modal>
  );
}

export function DatePicker(props: DatePickerProps) {
  return Platform.OS === 'ios' ? <IosDatePicker {...props} /> : <AndroidDatePicker {...props} />;
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    padding: spacing.lg,
    gap: spacing.lg,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
    backgroundColor: colors.card,
  },
  picker: { alignSelf: 'center' },
});
