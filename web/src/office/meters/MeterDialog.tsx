import { zodResolver } from '@hookform/resolvers/zod';
import {
  describeScaleChanges,
  getMeterAssetOptions,
  getMeterFormValues,
  METER_UNIT_OPTIONS,
  meterFormSchema,
  MULTIPLIER_HINT,
  NEW_METER_FIELDS,
  type Meter,
  type MeterFields,
} from '@swardline/core';
import { useForm, useWatch } from 'react-hook-form';
import { SelectField, TextField } from '../../components/Field';
import { FormDialog } from '../../components/FormDialog';
import { Columns } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { useToast } from '../../components/ToastProvider';
import { OutdatedNotice } from '../records/OutdatedNotice';
import { useRecords } from '../records/RecordsLayout';
import { useRecordEditor } from '../records/useRecordEditor';
import { BudgetFields } from './BudgetFields';

interface MeterDialogProps {
  /** Absent for a new meter. */
  meter?: Meter;
  currentMonth: string;
  onSaved?: (meter: Meter) => void;
  onClose: () => void;
}

export function MeterDialog({ meter, currentMonth, onSaved, onClose }: MeterDialogProps) {
  const records = useRecords();
  const showToast = useToast();
  const { isOutdated, saveFields } = useRecordEditor('meter', meter);
  const form = useForm({
    resolver: zodResolver(meterFormSchema),
    defaultValues: getMeterFormValues(meter ?? NEW_METER_FIELDS, currentMonth),
  });
  const { errors } = form.formState;
  const [unit, multiplier] = useWatch({ control: form.control, name: ['unit', 'multiplier'] });

  const assetOptions = getMeterAssetOptions(records.asset.items, records.meter.items, meter?.id);
  const hasReadings = records.reading.items.some((reading) => reading.meterId === meter?.id);
  const scaleWarning = meter && hasReadings && describeScaleChanges(meter, { unit, multiplier });

  async function saveMeter(fields: MeterFields) {
    const savedMeter = await saveFields(fields);
    showToast('Meter saved');
    onSaved?.(savedMeter);
    onClose();
  }

  return (
    <FormDialog
      title={meter ? 'Edit meter' : 'Add meter'}
      isWide
      form={form}
      submitLabel="Save meter"
      onSubmit={saveMeter}
      onClose={onClose}
    >
      {isOutdated && <OutdatedNotice />}
      <Columns>
        <TextField label="Label" error={errors.label?.message} {...form.register('label')} />
        <SelectField
          label="Meter on the map (optional)"
          options={[{ value: '', label: 'None' }, ...assetOptions]}
          {...form.register('assetId')}
        />
      </Columns>
      <Columns>
        <SelectField label="Unit" options={METER_UNIT_OPTIONS} {...form.register('unit')} />
        <TextField
          label="Multiplier"
          hint={MULTIPLIER_HINT}
          inputMode="decimal"
          error={errors.multiplier?.message}
          {...form.register('multiplier')}
        />
      </Columns>
      {scaleWarning && <Notice tone="warning" message={scaleWarning} />}
      <BudgetFields form={form} startMonth={currentMonth} />
    </FormDialog>
  );
}
