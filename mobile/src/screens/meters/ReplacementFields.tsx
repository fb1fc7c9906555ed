import { useWatch } from 'react-hook-form';
import { Card } from '../../components/Card';
import { FormTextField } from '../../components/FormTextField';
import { SwitchRow } from '../../components/SwitchRow';
import type { ReadingFormState } from './useReadingForm';

interface ReplacementFieldsProps {
  form: ReadingFormState['form'];
  onTurnOn: () => void;
}

export function ReplacementFields({ form, onTurnOn }: ReplacementFieldsProps) {
  const { control, setValue } = form;
  const isReplacement = useWatch({ control, name: 'isReplacement' });

  function clearReplacement() {
    setValue('isReplacement', false);
    // Invalid text in a hidden field would block Save.
    setValue('oldFinalValue', '');
    setValue('newStartValue', '');
  }

  return (
    <Card>
      <SwitchRow
        label="Meter was replaced"
        hint={
          isReplacement
            ? 'Without both numbers, the water used since the previous reading is not counted.'
            : undefined
        }
        value={isReplacement}
        onChange={(isOn) => (isOn ? onTurnOn() : clearReplacement())}
      />
      {isReplacement && (
        <>
          <FormTextField
            control={control}
            name="oldFinalValue"
            label="Old meter’s final reading (optional)"
            inputMode="decimal"
          />
          <FormTextField
            control={control}
            name="newStartValue"
            label="New meter’s start (optional)"
            inputMode="decimal"
          />
        </>
      )}
    </Card>
  );
}
