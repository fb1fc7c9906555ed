import { areaColors } from '@swardline/core';
import { StyleSheet, View } from 'react-native';
import { Field } from '../../components/Field';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { colors, radii, spacing } from '../../theme';

interface ColorFieldProps {
  value: string;
  onChange: (colorHex: string) => void;
}

export function ColorField({ value, onChange }: ColorFieldProps) {
  return (
    <Field label="Colour">
      <View role="radiogroup" aria-label="Colour" style={styles.swatches}>
        {Object.entries(areaColors).map(([name, colorHex]) => {
          const isSelected = colorHex === value.toUpperCase();
          return (
            <Touchable
              key={name}
              role="radio"
              aria-label={name}
              aria-checked={isSelected}
              onPress={() => onChange(colorHex)}
              style={[
                styles.swatch,
                { backgroundColor: colorHex },
                isSelected && styles.selectedSwatch,
              ]}
            >
              {isSelected && <Icon name="checkmark-sharp" color={colors.onPrimary} />}
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  swatch: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
  selectedSwatch: { borderWidth: 3, borderColor: colors.text },
});
