import {
  getLengthSymbol,
  getScalarAttributes,
  type AssetFormValues,
  type AssetType,
  type ScalarAttribute,
  type UnitSystem,
} from '@swardline/core';
import { useFormContext } from 'react-hook-form';
import { SelectField, TextField } from '../../components/Field';
import { Columns } from '../../components/Layout';
import { SpeciesField } from './SpeciesField';
import { TrunkFields, type TrunkFieldsProps } from './TrunkFields';

const UNSET_OPTION = { value: '', label: 'Not recorded' };

function AttributeField({
  definition,
  unitSystem,
}: {
  definition: ScalarAttribute;
  unitSystem: UnitSystem;
}) {
  const { register, formState } = useFormContext<AssetFormValues>();
  const fieldProps = {
    label: definition.label,
    error: formState.errors.attributes?.[definition.key]?.message,
    ...register(`attributes.${definition.key}`),
  };

  switch (definition.kind) {
    case 'choice':
      return <SelectField {...fieldProps} options={[UNSET_OPTION, ...definition.options]} />;
    case 'length': {
      const label = `${definition.label} (${getLengthSymbol(definition.unit, unitSystem)})`;
      return <TextField {...fieldProps} label={label} inputMode="decimal" />;
    }
    case 'integer':
      return <TextField {...fieldProps} inputMode="numeric" />;
    case 'date':
      return <TextField {...fieldProps} type="date" />;
    default:
      return <TextField {...fieldProps} />;
  }
}

/** These attributes are edited by SpeciesField and TrunkFields. */
const TREE_FIELD_KEYS = new Set(['speciesName', 'speciesRefId', 'dbhCm']);

export function AttributeFields({
  type,
  unitSystem,
  storedAttributes,
}: TrunkFieldsProps & { type: AssetType }) {
  const definitions = getScalarAttributes(type).filter(({ key }) => !TREE_FIELD_KEYS.has(key));

  function renderField(definition: ScalarAttribute) {
    return <AttributeField key={definition.key} definition={definition} unitSystem={unitSystem} />;
  }

  return (
    <>
      {type === 'tree' && (
        <>
          <SpeciesField />
          <TrunkFields unitSystem={unitSystem} storedAttributes={storedAttributes} />
        </>
      )}
      <Columns>{definitions.filter(({ kind }) => kind !== 'choice').map(renderField)}</Columns>
      <Columns>{definitions.filter(({ kind }) => kind === 'choice').map(renderField)}</Columns>
    </>
  );
}
