import { areaColors } from '@swardline/core';
import styles from './ColorField.module.css';

export function ColorField({
  colorHex,
  onChange,
}: {
  colorHex: string;
  onChange: (colorHex: string) => void;
}) {
  return (
    <fieldset className={styles.swatches}>
      <legend>Colour</legend>
      {Object.entries(areaColors).map(([name, optionHex]) => (
        <input
          key={name}
          type="radio"
          name="color"
          aria-label={name}
          title={name}
          style={{ backgroundColor: optionHex }}
          checked={optionHex === colorHex.toUpperCase()}
          onChange={() => onChange(optionHex)}
        />
      ))}
    </fieldset>
  );
}
