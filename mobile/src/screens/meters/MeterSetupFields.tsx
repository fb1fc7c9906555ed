import {
  describeScaleChanges,
  getMeterAssetOptions,
  METER_UNIT_OPTIONS,
  MULTIPLIER_HINT,
  type Meter,
  type MeterFields,
  type MeterFormValues,
} from '@swardline/core';
import { useMemo } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { Card } from '../../components/Card';
import { ChoiceField } from '../../components/ChoiceField';
import { FormTextField } from '../../components/FormTextField';
import { Notice } from '../../components/Notice';
import { useChildRecords, useRecords } from '../../store';

interface MeterSetupFieldsProps {
  form: UseFormReturn<MeterFormValues, unknown, MeterFields>;
  meterId: string;
  /** Absent for a new meter. */
  savedMeter?: Meter;
}

export function MeterSetupFields({ form, meterId, savedMeter }: MeterSetupFieldsProps) {
  const { control, setValue } = form;
  const [unit, multiplier, assetId] = useWatch({
    control,
    name: ['unit', 'multiplier', 'assetId'],
  });
  const assets = useRecords('asset');
  const meters = useRecords('meter');
  const hasReadings = useChildRecords('reading', meterId).length > 0;
  const assetOptions = useMemo(
    () => getMeterAssetOptions(assets, meters, meterId),
    [assets, meters, meterId],
  );
  const scaleWarning =
    savedMeter && hasReadings && describeScaleChanges(savedMeter, { unit, multiplier });

  const setAssetId = (value: string) => setValue('assetId', value, { shouldDirty: true });

  return (
    <Card>
      <FormTextField
        control={control}
        name="label"
        label="Label"
        placeholder="Where it is, or its number"
      />
      <ChoiceField
        label="Unit"
        options={METER_UNIT_OPTIONS}
        value={unit}
        onChange={(value) => setValue('unit', value, { shouldDirty: true })}
      />
      <FormTextField
        control={control}
        name="multiplier"
        label="Multiplier"
        hint={MULTIPLIER_HINT}
        inputMode="decimal"
        selectTextOnFocus
      />
      {scaleWarning ? <Notice tone="warning" message={scaleWarning} /> : null}
      <ChoiceField
        label="Meter on the map (optional)"
        hint={
          assetOptions.length === 0 ? 'Place a Meter asset on the map to link it here.' : undefined
        }
        options={assetOptions}
        value={assetId}
        onChange={setAssetId}
        onClear={() => setAssetId('')}
      />
    </Card>
  );
}
