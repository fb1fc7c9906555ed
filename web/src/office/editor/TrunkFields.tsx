import {
  convertStemText,
  describeDerivedDiameter,
  getLengthSymbol,
  LIMITS,
  TRUNK_MEASURE_OPTIONS,
  type AssetAttributes,
  type AssetFormValues,
  type UnitSystem,
} from '@swardline/core';
import { useFieldArray, useFormContext, useWatch } from 'react-hook-form';
import { IoAddOutline } from 'react-icons/io5';
import { Button } from '../../components/Button';
import { TextField } from '../../components/Field';
import { SegmentedControl } from '../../components/SegmentedControl';
import styles from './TrunkFields.module.css';

export interface TrunkFieldsProps {
  unitSystem: UnitSystem;
  /** Absent for a new asset. */
  storedAttributes?: AssetAttributes;
}

export function TrunkFields({ unitSystem, storedAttributes }: TrunkFieldsProps) {
  const { control, register, getValues, setValue, formState } = useFormContext<AssetFormValues>();
  const { fields: stemFields, append } = useFieldArray({ control, name: 'extraStems' });
  const [attributes, extraStems, isCircumference] = useWatch({
    control,
    name: ['attributes', 'extraStems', 'isCircumference'],
  });
  const measure = isCircumference ? 'circumference' : 'diameter';
  const symbol = getLengthSymbol('cm', unitSystem);
  const derivedDiameter = describeDerivedDiameter(
    { attributes, extraStems, isCircumference },
    unitSystem,
  );

  function changeMeasure(nextIsCircumference: boolean) {
    const extraStemNames = stemFields.map((_field, index) => `extraStems.${index}.size` as const);
    for (const name of ['attributes.dbhCm', ...extraStemNames] as const) {
      setValue(
        name,
        convertStemText(getValues(name), nextIsCircumference, unitSystem, storedAttributes),
      );
    }
    setValue('isCircumference', nextIsCircumference, { shouldDirty: true });
  }

  return (
    <div className={styles.grid}>
      <TextField
        label={`Trunk ${measure} (${symbol})`}
        inputMode="decimal"
        error={formState.errors.attributes?.dbhCm?.message}
        {...register('attributes.dbhCm')}
      />
      <div className={styles.measure}>
        <SegmentedControl
          label="Measured as"
          options={TRUNK_MEASURE_OPTIONS}
          value={measure}
          onChange={(value) => changeMeasure(value === 'circumference')}
        />
      </div>
      {stemFields.map((stemField, index) => (
        <TextField
          key={stemField.id}
          label={`Stem ${index + 2} ${measure} (${symbol})`}
          inputMode="decimal"
          placeholder="Leave blank to remove"
          error={formState.errors.extraStems?.[index]?.size?.message}
          {...register(`extraStems.${index}.size`)}
        />
      ))}
      <div className={styles.footer}>
        <Button
          variant="text"
          label="Add stem"
          icon={IoAddOutline}
          disabled={stemFields.length + 1 >= LIMITS.stemCount}
          onClick={() => append({ size: '' })}
        />
        <small role="status">{derivedDiameter}</small>
      </div>
    </div>
  );
}
