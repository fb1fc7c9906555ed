import { useContext, useState, type ReactNode, type Ref } from 'react';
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
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const maxFontScale = useContext(MaxFontScaleContext);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} hint={hint} error={error}>
      <View
        style={[
          inputStyles.box,
          isFocused && styles.focusedBox,
          Boolean(error) && inputStyles.invalidBox,
        ]}
      >
        <TextInput
          aria-label={unit ? `${label} (${unit})` : label}
          placeholderTextColor={colors.placeholder}
          maxFontSizeMultiplier={maxFontScale}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            inputStyles.text,
            styles.text,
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
  focusedBox: { borderColor: colors.primary, boxShadow: `0 0 0 3px ${colors.outline}` },
  // The box shows the focus, so the input needs no outline of its own.
  text: { outlineStyle: 'solid', outlineWidth: 0 },
  multiline: { minHeight: 96, paddingVertical: spacing.md, verticalAlign: 'top' },
  textBeforeUnit: { paddingRight: spacing.xs },
  unit: { paddingLeft: spacing.xs, paddingRight: spacing.md },
});
