import {
  CONDITION,
  getScalarAttributes,
  RISK,
  type AttributeKey,
  type UnitSystem,
} from '@swardline/core';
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
  unitSystem: UnitSystem;
}

/** The fields that nearly every tree gets. */
export function MainTreeFields({ form, unitSystem }: TreeFieldsProps) {
  function focusBlankDiameter() {
    if (form.getValues('attributes.dbhCm') === '') form.setFocus('attributes.dbhCm');
  }

  return (
    <>
      <SpeciesField form={form} onRecentSelected={focusBlankDiameter} />
      <SizeFields form={form} unitSystem={unitSystem} />
      <AttributeField form={form} definition={CONDITION} unitSystem={unitSystem} />
      <AttributeField form={form} definition={RISK} unitSystem={unitSystem} />
    </>
  );
}

export function OtherTreeFields(props: TreeFieldsProps) {
  return (
    <>
      <TrunkFields {...props} />
      {OTHER_ATTRIBUTES.map((definition) => (
        <AttributeField key={definition.key} definition={definition} {...props} />
      ))}
    </>
  );
}
