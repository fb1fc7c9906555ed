import {
  findNeighbors,
  formatDialValue,
  formatIntervalUsage,
  formatMeterScale,
  formatProjectDateTime,
  formatProjectDay,
  getInterval,
  isDeviceOnProjectTime,
  isUnconfirmedDecrease,
} from '@swardline/core';
import { Controller, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { DateField } from '../../components/DateField';
import { TextField } from '../../components/TextField';
import { useCorrectedClock, useSettings } from '../../store';
import { colors, spacing, typography } from '../../theme';
import type { ReadingFormState } from './useReadingForm';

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
    if (!previous) return 'The first reading sets the baseline';
    if (!entry) return 'Use since the previous reading shows here';
    if (isUnconfirmedDecrease(previous, entry)) return 'Lower than the previous reading';
    return formatIntervalUsage(
      getInterval(previous, entry, meter.multiplier),
      meter.unit,
      unitSystem,
    );
  }

  return (
    <Card title={meter.label}>
      <Controller
        control={control}
        name="value"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label={`Reading (${formatMeterScale(meter)})`}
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
            maxFontSizeMultiplier={1.2}
            style={styles.valueInput}
            trailing={
              previous && (
                <View accessible style={styles.previous}>
                  <AppText variant="caption" color={colors.textMuted}>
                    Previous
                  </AppText>
                  <AppText variant="bodyStrong" isNumeric>
                    {formatDialValue(previous.value)}
                  </AppText>
                  <AppText variant="caption" color={colors.textMuted}>
                    {formatProjectDay(Date.parse(previous.readAt), timeZone)}
                  </AppText>
                </View>
              )
            }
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
    minHeight: 72,
    fontFamily: typography.title.fontFamily,
    fontSize: typography.title.fontSize,
    fontVariant: ['tabular-nums'],
  },
  previous: {
    maxWidth: '45%',
    paddingHorizontal: spacing.md,
    borderLeftWidth: 1,
    borderLeftColor: colors.outline,
  },
});
