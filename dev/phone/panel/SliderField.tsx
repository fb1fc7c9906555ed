import { Field } from '@swardline/mobile/src/components/Field';
import { colors } from '@swardline/mobile/src/theme';

interface SliderFieldProps {
  label: string;
  unit: string;
  min: number;
  max: number;
  value: number;
  onChange: (value: number) => void;
}

export function SliderField({ label, unit, onChange, ...inputProps }: SliderFieldProps) {
  return (
    <Field label={`${label}: ${inputProps.value}${unit}`}>
      <input
        {...inputProps}
        type="range"
        aria-label={label}
        onChange={(event) => onChange(event.target.valueAsNumber)}
        style={{ accentColor: colors.primary, height: 24, margin: 0 }}
      />
    </Field>
  );
}
