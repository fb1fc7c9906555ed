import { getLengthSymbol, type UnitSystem } from '@swardline/core';
import { useRef, type RefObject } from 'react';
import { useController, useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View, type TextInput } from 'react-native';
import { useFontScale } from '../../../components/fontScale';
import { TextField } from '../../../components/TextField';
import { spacing } from '../../../theme';
import { DerivedDiameter } from './DerivedDiameter';
import type { AssetForm } from './useAssetForm';

const MAX_ROW_FONT_SCALE = 1.2;

type InputRef = RefObject<TextInput | null>;

interface SizeFieldProps {
  form: AssetForm;
  name: `attributes.${string}`;
  label: string;
  unit: string;
  inputRef: InputRef;
  /** The form's `setFocus` is deferred, so a fast typist's next digit would reach this field. */
  nextInputRef?: InputRef;
}

function SizeField({ form, name, inputRef, nextInputRef, ...textFieldProps }: SizeFieldProps) {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <TextField
      {...textFieldProps}
      ref={(input) => {
        field.ref(input);
        inputRef.current = input;
      }}
      value={field.value}
      onChangeText={field.onChange}
      error={fieldState.error?.message}
      inputMode="decimal"
      // iOS's decimal pad has no return key. With this prop React Native adds a bar that has one.
      enterKeyHint={nextInputRef ? 'next' : 'done'}
      submitBehavior={nextInputRef ? 'submit' : 'blurAndSubmit'}
      onSubmitEditing={() => nextInputRef?.current?.focus()}
      style={styles.input}
    />
  );
}

interface SizeFieldsProps {
  form: AssetForm;
  unitSystem: UnitSystem;
  trunkInputRef: InputRef;
}

/** Trunk, height and canopy on one row, joined by the keyboard's Next key. */
export function SizeFields({ form, unitSystem, trunkInputRef }: SizeFieldsProps) {
  const { control } = form;
  const heightInputRef = useRef<TextInput>(null);
  const canopyInputRef = useRef<TextInput>(null);
  const { errors } = useFormState({ control });
  const fontScale = useFontScale();
  const [isCircumference, extraStems] = useWatch({
    control,
    name: ['isCircumference', 'extraStems'],
  });

  const isSingleStem = extraStems.length === 0;
  const trunkLabel = isCircumference ? 'Circumference' : 'Trunk diameter';
  // An error message or large text does not fit a third of the width.
  const isOneRow = errors.attributes === undefined && fontScale <= MAX_ROW_FONT_SCALE;

  return (
    <>
      <View style={[styles.fields, isOneRow && styles.row]}>
        <View style={isOneRow && styles.wideColumn}>
          <SizeField
            form={form}
            name="attributes.dbhCm"
            label={isSingleStem ? trunkLabel : 'Stem 1'}
            unit={getLengthSymbol('cm', unitSystem)}
            inputRef={trunkInputRef}
            nextInputRef={heightInputRef}
          />
        </View>
        <View style={isOneRow && styles.narrowColumn}>
          <SizeField
            form={form}
            name="attributes.heightM"
            label="Height"
            unit={getLengthSymbol('m', unitSystem)}
            inputRef={heightInputRef}
            nextInputRef={canopyInputRef}
          />
        </View>
        <View style={isOneRow && styles.wideColumn}>
          <SizeField
            form={form}
            name="attributes.canopyM"
            label="Canopy spread"
            unit={getLengthSymbol('m', unitSystem)}
            inputRef={canopyInputRef}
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
