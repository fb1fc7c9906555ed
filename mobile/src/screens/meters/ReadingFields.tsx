import {
  describeDialScale,
  findNeighbors,
  formatDialValue,
  formatIntervalUsage,
  formatProjectDateTime,
  formatProjectDay,
  getInterval,
  isDeviceOnProjectTime,
  isUnconfirmedDecrease,
} from '@swardline/core';
import { Controller, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { DateField } from '../../components/DateField';
import { DetailRow } from '../../components/DetailRow';
import { TextField } from '../../components/TextField';
import { useCorrectedClock, useSettings } from '../../store';
import { colors, typography } from '../../theme';
import type { ReadingFormState } from './useReadingForm';

/** Keeps the whole entry in view above the keypad. */
const MAX_ENTRY_FONT_SCALE = 1.2;

interface ReadingFieldsProps {
  state: ReadingFormState;
  onSubmit: () => void;
}

export function ReadingFields({ state: { form, schema, context }, onSubmit }: ReadingFieldsProps) {
  const { meter, otherReadings, timeZone } = context;
  const { control, setValue } = form;
  const { unitSystem } = useSettings();
  const clock = useCorrectedClock();
  const values = useWatch({ control });
  const readAt = useWatch({ control, name: 'readAt' });

  const entry = schema.safeParse(values).data;
  const { previous } = findNeighbors(otherReadings, entry ?? { value: 0, readAt });
  const siteTimeHint = isDeviceOnProjectTime(Date.parse(readAt), timeZone)
    ? undefined
    : `At the site: ${formatProjectDateTime(readAt, timeZone)}`;

  function describeUsage(): string {
    if (!entry) return describeDialScale(meter);
    if (!previous) return 'The first reading sets the baseline';
    if (isUnconfirmedDecrease(previous, entry)) return 'Lower than the previous reading';
    return formatIntervalUsage(
      getInterval(previous, entry, meter.multiplier),
      meter.unit,
      unitSystem,
    );
  }

  return (
    <Card>
      <AppText
        role="heading"
        aria-level={2}
        variant="bodyStrong"
        color={colors.primaryDark}
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_ENTRY_FONT_SCALE}
      >
        {meter.label}
      </AppText>
      {previous && (
        <DetailRow
          label={`Previous, ${formatProjectDay(Date.parse(previous.readAt), timeZone)}`}
          value={formatDialValue(previous.value)}
        />
      )}
      <Controller
        control={control}
        name="value"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label="Reading on the dial"
            hint={describeUsage()}
            error={fieldState.error?.message}
            value={field.value}
            onChangeText={(text) => {
              // The form can stay open for the whole drive to the meter.
              if (!values.isTimeChosen)
                setValue('readAt', new Date(clock.getTimeMs()).toISOString());
              field.onChange(text);
            }}
            inputMode="decimal"
            enterKeyHint="done"
            onSubmitEditing={onSubmit}
            autoFocus
            maxFontSizeMultiplier={MAX_ENTRY_FONT_SCALE}
            style={styles.valueInput}
          />
        )}
      />
      <Controller
        control={control}
        name="readAt"
        render={({ field, fieldState }) => (
          <DateField
            label="Date and time"
            mode="datetime"
            hint={siteTimeHint}
            error={fieldState.error?.message}
            value={new Date(field.value)}
            onChange={(date) => {
              setValue('isTimeChosen', true);
              field.onChange(date.toISOString());
            }}
          />
        )}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  valueInput: {
    minHeight: 56,
    fontFamily: typography.title.fontFamily,
    fontSize: typography.title.fontSize,
    fontVariant: ['tabular-nums'],
  },
});
