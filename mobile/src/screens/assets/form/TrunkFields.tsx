import { convertStemText, getLengthSymbol, LIMITS, TRUNK_MEASURE_OPTIONS } from '@swardline/core';
import { useController, useFieldArray } from 'react-hook-form';
import type { AssetDraft } from '../../../components/assets/useAssetDrafts';
import { Button } from '../../../components/Button';
import { ChoiceField } from '../../../components/ChoiceField';
import { FormTextField } from '../../../components/FormTextField';
import { IconButton } from '../../../components/IconButton';
import { DerivedDiameter } from './DerivedDiameter';
import type { AssetForm } from './useAssetForm';

/** How the trunk is measured, and its stems after the first. */
export function TrunkFields({ form, initialDraft }: { form: AssetForm; initialDraft: AssetDraft }) {
  const { unitSystem, openedVersion } = initialDraft;
  const { control } = form;
  const { field } = useController({ control, name: 'isCircumference' });
  const { fields: extraStems, append, remove } = useFieldArray({ control, name: 'extraStems' });
  const stemCount = extraStems.length + 1;

  function changeMeasure(isCircumference: boolean) {
    const extraStemNames = extraStems.map((_stem, index) => `extraStems.${index}.size` as const);
    for (const name of ['attributes.dbhCm', ...extraStemNames] as const) {
      const text = form.getValues(name);
      form.setValue(
        name,
        convertStemText(text, isCircumference, unitSystem, openedVersion?.attributes),
      );
    }
    field.onChange(isCircumference);
  }

  return (
    <>
      <ChoiceField
        label="Trunk measured as"
        options={TRUNK_MEASURE_OPTIONS}
        value={field.value ? 'circumference' : 'diameter'}
        onChange={(measure) => changeMeasure(measure === 'circumference')}
      />
      {extraStems.map((stem, index) => (
        <FormTextField
          key={stem.id}
          control={control}
          name={`extraStems.${index}.size`}
          label={`Stem ${index + 2}`}
          unit={getLengthSymbol('cm', unitSystem)}
          inputMode="decimal"
          enterKeyHint="done"
          trailing={
            <IconButton
              icon="close-circle-outline"
              label={`Remove stem ${index + 2}`}
              onPress={() => remove(index)}
            />
          }
        />
      ))}
      {stemCount > 1 && <DerivedDiameter form={form} unitSystem={unitSystem} />}
      <Button
        variant="secondary"
        icon="add-outline"
        label="Add stem"
        disabled={stemCount >= LIMITS.stemCount}
        onPress={() => append({ size: '' })}
      />
    </>
  );
}
