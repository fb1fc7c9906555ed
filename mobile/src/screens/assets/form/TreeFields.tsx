import { CONDITION, getScalarAttributes, RISK, type AttributeKey } from '@swardline/core';
import { useRef } from 'react';
import type { TextInput } from 'react-native';
import type { AssetDraft } from '../../../components/assets/useAssetDrafts';
import { AttributeField } from './AttributeField';
import { SizeFields } from './SizeFields';
import { SpeciesField } from './SpeciesField';
import { TrunkFields } from './TrunkFields';
import type { AssetForm } from './useAssetForm';

const MAIN_KEYS: AttributeKey[] = [
  'speciesName',
  'speciesRefId',
  'dbhCm',
  'heightM',
  'canopyM',
  'condition',
  'risk',
];
const OTHER_ATTRIBUTES = getScalarAttributes('tree').filter(({ key }) => !MAIN_KEYS.includes(key));

interface TreeFieldsProps {
  form: AssetForm;
  initialDraft: AssetDraft;
}

/** The fields that nearly every tree gets. */
export function MainTreeFields({ form, initialDraft: { unitSystem } }: TreeFieldsProps) {
  const trunkInputRef = useRef<TextInput>(null);

  function focusBlankDiameter() {
    if (form.getValues('attributes.dbhCm') === '') trunkInputRef.current?.focus();
  }

  return (
    <>
      <SpeciesField form={form} onRecentSelected={focusBlankDiameter} />
      <SizeFields form={form} unitSystem={unitSystem} trunkInputRef={trunkInputRef} />
      <AttributeField form={form} definition={CONDITION} unitSystem={unitSystem} />
      <AttributeField form={form} definition={RISK} unitSystem={unitSystem} />
    </>
  );
}

export function OtherTreeFields({ form, initialDraft }: TreeFieldsProps) {
  return (
    <>
      <TrunkFields form={form} initialDraft={initialDraft} />
      {OTHER_ATTRIBUTES.map((definition) => (
        <AttributeField
          key={definition.key}
          definition={definition}
          form={form}
          unitSystem={initialDraft.unitSystem}
        />
      ))}
    </>
  );
}
