import { getLengthSymbol, type ScalarAttribute, type UnitSystem } from '@swardline/core';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { Controller } from 'react-hook-form';
import { ChoiceField } from '../../../components/ChoiceField';
import { DateField } from '../../../components/DateField';
import { FormTextField } from '../../../components/FormTextField';
import type { AssetForm } from './useAssetForm';

interface AttributeFieldProps {
  form: AssetForm;
  definition: ScalarAttribute;
  unitSystem: UnitSystem;
}

/** The control for one entry of the attribute table. */
export function AttributeField({ form, definition, unitSystem }: AttributeFieldProps) {
  const { label } = definition;
  const binding = { control: form.control, name: `attributes.${definition.key}` } as const;

  switch (definition.kind) {
    case 'choice':
      return (
        <Controller
          {...binding}
          render={({ field }) => (
            <ChoiceField
              label={label}
              options={definition.options}
              value={field.value}
              onChange={field.onChange}
              onClear={() => field.onChange('')}
            />
          )}
        />
      );
    case 'date':
      return (
        <Controller
          {...binding}
          render={({ field, fieldState }) => (
            <DateField
              mode="date"
              label={label}
              error={fieldState.error?.message}
              value={field.value ? parseISO(field.value) : null}
              onChange={(date) => field.onChange(formatISO(date, { representation: 'date' }))}
              onClear={() => field.onChange('')}
            />
          )}
        />
      );
    case 'length':
      return (
        <FormTextField
          {...binding}
          label={label}
          unit={getLengthSymbol(definition.unit, unitSystem)}
          inputMode="decimal"
          enterKeyHint="done"
        />
      );
    case 'integer':
      return <FormTextField {...binding} label={label} inputMode="numeric" enterKeyHint="done" />;
    default:
      return <FormTextField {...binding} label={label} autoCorrect={false} enterKeyHint="done" />;
  }
}
