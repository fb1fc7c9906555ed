import { Button } from '@swardline/mobile/src/components/Button';
import { ButtonRow } from '@swardline/mobile/src/components/ButtonRow';
import { Dialog } from '@swardline/mobile/src/components/Dialog';
import type { DatePickerProps } from '@swardline/mobile/src/device/ports';
import { colors, fontFamilies, radii, spacing, typography } from '@swardline/mobile/src/theme';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState, type CSSProperties } from 'react';

const INPUTS_BY_MODE = {
  date: { type: 'date', pattern: 'yyyy-MM-dd' },
  datetime: { type: 'datetime-local', pattern: "yyyy-MM-dd'T'HH:mm" },
} as const;

const INPUT_STYLE: CSSProperties = {
  padding: spacing.md,
  border: `1px solid ${colors.inputOutline}`,
  borderRadius: radii.md,
  color: colors.text,
  fontFamily: fontFamilies.regular,
  fontSize: typography.body.fontSize,
};

/** Like Android's time picker, this can return a value after `maximumDate`. */
export function DatePicker({ mode, value, maximumDate, onConfirm, onCancel }: DatePickerProps) {
  const { type, pattern } = INPUTS_BY_MODE[mode];
  const [text, setText] = useState(format(value, pattern));
  return (
    <Dialog title="Choose a date" onDismiss={onCancel}>
      <input
        aria-label="Picked date"
        type={type}
        value={text}
        max={maximumDate && format(maximumDate, pattern)}
        onChange={(event) => setText(event.target.value)}
        style={INPUT_STYLE}
      />
      <ButtonRow>
        <Button variant="secondary" label="Cancel" onPress={onCancel} />
        <Button label="OK" disabled={text === ''} onPress={() => onConfirm(parseISO(text))} />
      </ButtonRow>
    </Dialog>
  );
}
