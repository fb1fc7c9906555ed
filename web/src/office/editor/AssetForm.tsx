import { zodResolver } from '@hookform/resolvers/zod';
import {
  ASSET_TYPE_INFO,
  ASSET_TYPES,
  createAssetFormSchema,
  createAssetFormValues,
  createTapPlacement,
  describeImplausibleSizes,
  formatPosition,
  getNextLabel,
  isDuplicateLabel,
  mergeAssetEdit,
  placementSchema,
  type Asset,
  type AssetFields,
  type AssetFormValues,
  type LatLng,
} from '@swardline/core';
import { useState } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useConfirm } from '../../components/ConfirmProvider';
import { SelectField, TextAreaField, TextField } from '../../components/Field';
import { Columns } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { useUnitSystem } from '../../components/UnitSwitch';
import { useRecords } from '../records/RecordsLayout';
import { useRecordEditor } from '../records/useRecordEditor';
import { AttributeFields } from './AttributeFields';
import { FormPanel } from './FormPanel';
import { PositionField } from './PositionField';
import { positionFormSchema } from './positionFormSchema';

type FormValues = AssetFormValues & { position: string };
type FormOutput = AssetFields & { position: LatLng };

const TYPE_OPTIONS = ASSET_TYPES.map((value) => ({ value, label: ASSET_TYPE_INFO[value].label }));

/** `asset` is absent for a new asset. */
export function AssetForm({ asset }: { asset?: Asset }) {
  const assets = useRecords().asset.items;
  const confirm = useConfirm();
  const editor = useRecordEditor('asset', asset);
  const { baseRecord } = editor;
  // The sizes are typed in these units, so a later switch must not reinterpret them.
  const [unitSystem] = useState(useUnitSystem());
  const [defaultValues] = useState(() => ({
    ...createAssetFormValues(
      asset ?? { type: 'tree', label: getNextLabel(assets, 'tree') },
      unitSystem,
    ),
    position: asset ? formatPosition(asset) : '',
  }));
  const [suggestedLabel, setSuggestedLabel] = useState(asset ? null : defaultValues.label);
  const form = useForm<FormValues, unknown, FormOutput>({
    resolver: zodResolver(
      z.intersection(createAssetFormSchema(unitSystem, baseRecord), positionFormSchema),
    ),
    defaultValues,
  });
  const { errors, isDirty, isSubmitting } = form.formState;
  const [type, label] = useWatch({ control: form.control, name: ['type', 'label'] });

  function suggestLabel() {
    if (label !== suggestedLabel) return;
    const nextLabel = getNextLabel(assets, form.getValues('type'));
    setSuggestedLabel(nextLabel);
    form.setValue('label', nextLabel);
  }

  async function confirmSizes(fields: AssetFields): Promise<boolean> {
    const message = describeImplausibleSizes(fields, unitSystem, baseRecord);
    if (!message) return true;
    return confirm({
      title: 'Is this size right?',
      message,
      confirmLabel: 'Save anyway',
      cancelLabel: 'Correct it',
    });
  }

  async function saveAsset({ position, ...fields }: FormOutput) {
    if (!(await confirmSizes(fields))) return null;
    const isUnmoved = baseRecord && formatPosition(position) === formatPosition(baseRecord);
    const placement = isUnmoved ? placementSchema.parse(baseRecord) : createTapPlacement(position);
    const editedVersion = { ...fields, ...placement };
    return editor.saveFields(
      baseRecord && asset ? mergeAssetEdit(baseRecord, editedVersion, asset) : editedVersion,
    );
  }

  return (
    <FormProvider {...form}>
      <FormPanel kind="asset" form={form} editor={editor} isDirty={isDirty} onSave={saveAsset}>
        <PositionField type={type} />
        <Columns>
          <SelectField
            label="Type"
            options={TYPE_OPTIONS}
            {...form.register('type', { onChange: suggestLabel })}
          />
          <TextField label="Label" error={errors.label?.message} {...form.register('label')} />
        </Columns>
        {!isSubmitting && isDuplicateLabel(assets, label, asset?.id) && (
          <Notice tone="warning" message="Another asset already has this label." />
        )}
        <AttributeFields
          type={type}
          unitSystem={unitSystem}
          storedAttributes={baseRecord?.attributes}
        />
        <TextAreaField label="Notes" error={errors.notes?.message} {...form.register('notes')} />
      </FormPanel>
    </FormProvider>
  );
}
