import styles from './CheckboxGroup.module.css';

interface CheckboxGroupProps {
  label: string;
  options: readonly { value: string; label: string; detail: string }[];
  values: readonly string[];
  onChange: (values: string[]) => void;
}

export function CheckboxGroup({ label, options, values, onChange }: CheckboxGroupProps) {
  function setChecked(changedValue: string, isChecked: boolean) {
    onChange(
      isChecked ? [...values, changedValue] : values.filter((value) => value !== changedValue),
    );
  }

  return (
    <fieldset>
      <legend>{label}</legend>
      <div className={styles.options}>
        {options.map((option) => (
          <label key={option.value} className={styles.option}>
            <input
              type="checkbox"
              checked={values.includes(option.value)}
              onChange={(event) => setChecked(option.value, event.target.checked)}
            />
            <span>
              {option.label}
              <small>{option.detail}</small>
            </span>
          </label>
        ))}
      </div>
    </fieldset>
  );
}
