import { getLengthSymbol, type UnitSystem } from '@swardline/core';
import { useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { FormTextField } from '../../../components/FormTextField';
import { spacing } from '../../../theme';
import { DerivedDiameter } from './DerivedDiameter';
import type { AssetForm } from './useAssetForm';

const MAX_ROW_FONT_SCALE = 1.2;

/** Trunk, height and canopy on one row, joined by the keyboard's Next key. */
export function SizeFields({ form, unitSystem }: { form: AssetForm; unitSystem: UnitSystem }) {
  const { control, setFocus } = form;
  const { errors } = useFormState({ control });
  const { fontScale } = useWindowDimensions();
  const [isCircumference, extraStems] = useWatch({
    control,
    name: ['isCircumference', 'extraStems'],
  });

  const isSingleStem = extraStems.length === 0;
  const trunkLabel = isCircumference ? 'Circumference' : 'Trunk diameter';
  // An error message or large text does not fit a third of the width.
  const isStacked = errors.attributes !== undefined || fontScale > MAX_ROW_FONT_SCALE;
  const wideStyle = !isStacked && styles.wideColumn;
  // iOS's decimal pad has no return key. React Native adds a bar with one when `enterKeyHint` is set.
  const inputProps = { control, inputMode: 'decimal', style: styles.input } as const;
  const nextKeyProps = { enterKeyHint: 'next', submitBehavior: 'submit' } as const;

  return (
    <>
      <View style={[styles.fields, !isStacked && styles.row]}>
        <View style={wideStyle}>
          <FormTextField
            {...inputProps}
            {...nextKeyProps}
            name="attributes.dbhCm"
            label={isSingleStem ? trunkLabel : 'Stem 1'}
            unit={getLengthSymbol('cm', unitSystem)}
            onSubmitEditing={() => setFocus('attributes.heightM')}
          />
        </View>
        <View style={!isStacked && styles.narrowColumn}>
          <FormTextField
            {...inputProps}
            {...nextKeyProps}
            name="attributes.heightM"
            label="Height"
            unit={getLengthSymbol('m', unitSystem)}
            onSubmitEditing={() => setFocus('attributes.canopyM')}
          />
        </View>
        <View style={wideStyle}>
          <FormTextField
            {...inputProps}
            name="attributes.canopyM"
            label="Canopy spread"
            unit={getLengthSymbol('m', unitSystem)}
            enterKeyHint="done"
          />
        </View>
      </View>
      {isSingleStem && <DerivedDiameter form={form} unitSystem={unitSystem} />}
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  wideColumn: { flex: 5 },
  narrowColumn: { flex: 4 },
  input: { paddingLeft: spacing.sm },
});
