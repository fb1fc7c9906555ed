import {
  applyRollover,
  formatDialValue,
  formatVolume,
  getRolloverUnits,
  type Meter,
  type ReadingCheck,
  type ReadingEntry,
} from '@swardline/core';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Dialog } from '../../components/Dialog';

interface ReadingCheckDialogProps {
  meter: Meter;
  entry: ReadingEntry;
  check: ReadingCheck;
  onSaveAnyway: () => void;
  onRollover: (baselineEntry: ReadingEntry) => void;
  onReplacement: () => void;
  onCorrectPrevious: (readingId: string) => void;
  onDismiss: () => void;
}

/** One Dialog serves both checks, because iOS cannot open a second while the first is closing. */
export function ReadingCheckDialog({
  meter,
  entry,
  check,
  onSaveAnyway,
  onRollover,
  onReplacement,
  onCorrectPrevious,
  onDismiss,
}: ReadingCheckDialogProps) {
  const valueText = formatDialValue(entry.value);

  if (check.kind === 'unusual') {
    return (
      <Dialog
        title={`Is ${valueText} right?`}
        message={check.message}
        onDismiss={onDismiss}
        footer={
          <ButtonRow>
            <Button variant="secondary" label="Save anyway" onPress={onSaveAnyway} />
            <Button label="Change it" onPress={onDismiss} />
          </ButtonRow>
        }
      />
    );
  }

  const { previous } = check;
  const previousText = formatDialValue(previous.value);
  const rolloverUsage = getRolloverUnits(previous.value, entry.value) * meter.multiplier;
  return (
    <Dialog
      title="Meter rollover or replacement?"
      message={`${valueText} is lower than the previous reading, ${previousText}.`}
      onDismiss={onDismiss}
      footer={<Button label="Change this reading" onPress={onDismiss} />}
    >
      <Button
        variant="secondary"
        label={`Rollover: ${formatVolume(rolloverUsage, meter.unit)} used`}
        onPress={() => onRollover(applyRollover(entry, previous.value))}
      />
      <Button variant="secondary" label="Replacement" onPress={onReplacement} />
      <AppText variant="label">It’s a typo</AppText>
      <Button
        variant="secondary"
        label="Correct the previous reading"
        onPress={() => onCorrectPrevious(previous.id)}
      />
    </Dialog>
  );
}
