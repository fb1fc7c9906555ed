import { useId, type ComponentProps, type ReactNode } from 'react';
import styles from './Field.module.css';

interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

interface ControlProps {
  id: string;
  className: string | undefined;
  'aria-invalid': boolean;
  'aria-describedby': string | undefined;
}

/** A label above a control, and its error or hint under it. */
export function Field({
  label,
  hint,
  error,
  renderControl,
}: FieldProps & { renderControl: (controlProps: ControlProps) => ReactNode }) {
  const id = useId();
  const messageId = `${id}-message`;
  return (
    <div className={styles.field}>
      <label htmlFor={id} className={styles.label}>
        {label}
      </label>
      {renderControl({
        id,
        className: styles.control,
        'aria-invalid': Boolean(error),
        'aria-describedby': error || hint ? messageId : undefined,
      })}
      {error && (
        <p id={messageId} role="alert" className={styles.error}>
          {error}
        </p>
      )}
      {hint && !error && <small id={messageId}>{hint}</small>}
    </div>
  );
}

interface TextFieldProps extends FieldProps, ComponentProps<'input'> {
  /** Values that the browser offers while the user types. */
  suggestions?: readonly string[];
}

export function TextField({ label, hint, error, suggestions, ...inputProps }: TextFieldProps) {
  const listId = useId();
  return (
    <Field
      {...{ label, hint, error }}
      renderControl={(controlProps) => (
        <>
          <input
            autoComplete="off"
            list={suggestions && listId}
            {...controlProps}
            {...inputProps}
          />
          {suggestions && (
            <datalist id={listId}>
              {suggestions.map((suggestion) => (
                <option key={suggestion} value={suggestion} />
              ))}
            </datalist>
          )}
        </>
      )}
    />
  );
}

export function TextAreaField({
  label,
  hint,
  error,
  ...textAreaProps
}: FieldProps & ComponentProps<'textarea'>) {
  return (
    <Field
      {...{ label, hint, error }}
      renderControl={(controlProps) => <textarea rows={3} {...controlProps} {...textAreaProps} />}
    />
  );
}

interface SelectFieldProps extends FieldProps, ComponentProps<'select'> {
  options: readonly { value: string; label: string }[];
}

export function SelectField({ label, hint, error, options, ...selectProps }: SelectFieldProps) {
  return (
    <Field
      {...{ label, hint, error }}
      renderControl={(controlProps) => (
        <select {...controlProps} {...selectProps}>
          {options.map((option) => (
            <option key={option.value} value={option.value}>
              {option.label}
            </option>
          ))}
        </select>
      )}
    />
  );
}
