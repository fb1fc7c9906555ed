import { useRef, useState, type FormEvent, type ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { getErrorMessage } from '../getErrorMessage';
import { Button } from './Button';
import styles from './Form.module.css';
import { Notice } from './Notice';

export interface FormProps<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  submitLabel: string;
  /** Receives the validated values. If it rejects, the form shows the error and keeps its input. */
  onSubmit: (output: Output) => Promise<unknown> | void;
  onCancel?: () => void;
  children: ReactNode;
}

export function Form<Values extends FieldValues, Output>({
  form,
  submitLabel,
  onSubmit,
  onCancel,
  children,
}: FormProps<Values, Output>) {
  const { isSubmitting } = form.formState;
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  // A second submit event can arrive before `isSubmitting` has been rendered.
  const isSubmittingRef = useRef(false);

  async function handleSubmit(event: FormEvent) {
    event.preventDefault();
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    setErrorMessage(null);
    try {
      await form.handleSubmit((output) => onSubmit(output))(event);
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    } finally {
      isSubmittingRef.current = false;
    }
  }

  return (
    <form noValidate className={styles.form} onSubmit={handleSubmit}>
      {children}
      <div className={styles.footer}>
        {errorMessage && <Notice tone="danger" message={errorMessage} />}
        <div className={styles.actions}>
          {onCancel && (
            <Button variant="secondary" label="Cancel" disabled={isSubmitting} onClick={onCancel} />
          )}
          <Button type="submit" label={submitLabel} isBusy={isSubmitting} />
        </div>
      </div>
    </form>
  );
}
