import { useContext, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { colors, spacing } from '../theme';
import { AppText } from './AppText';
import { Field, inputStyles, type FieldProps } from './Field';
import { MaxFontScaleContext } from './fontScale';

export interface TextFieldProps extends FieldProps, TextInputProps {
  /** A unit symbol, shown inside the box. */
  unit?: string;
  /** A control inside the box's trailing edge. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  unit,
  trailing,
  style,
  ...inputProps
}: TextFieldProps) {
  const maxFontScale = useContext(MaxFontScaleContext);
  return (
    <Field label={label} hint={hint} error={error}>
      <View style={[inputStyles.box, Boolean(error) && inputStyles.invalidBox]}>
        <TextInput
          aria-label={unit ? `${label} (${unit})` : label}
          placeholderTextColor={colors.placeholder}
          maxFontSizeMultiplier={maxFontScale}
          {...inputProps}
          style={[
            inputStyles.text,
            inputProps.multiline && styles.multiline,
            Boolean(unit) && styles.textBeforeUnit,
            style,
          ]}
        />
        {unit ? (
          <AppText aria-hidden variant="detail" style={styles.unit}>
            {unit}
          </AppText>
        ) : null}
        {trailing}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 96, paddingVertical: spacing.md, verticalAlign: 'top' },
  textBeforeUnit: { paddingRight: spacing.xs },
  unit: { paddingLeft: spacing.xs, paddingRight: spacing.md },
});
