import { describeDerivedDiameter, type UnitSystem } from '@swardline/core';
import { useWatch } from 'react-hook-form';
import { AppText } from '../../../components/AppText';
import type { AssetForm } from './useAssetForm';

/** The diameter that a circumference or several stems will be saved as. */
export function DerivedDiameter({ form, unitSystem }: { form: AssetForm; unitSystem: UnitSystem }) {
  const description = useWatch({
    control: form.control,
    compute: (values) => describeDerivedDiameter(values, unitSystem),
  });
  if (!description) return null;
  return (
    <AppText aria-live="polite" variant="detail" isNumeric>
      {description}
    </AppText>
  );
}
