import type { FieldValues } from 'react-hook-form';
import { DISCARD_CONFIRMATION, useConfirm } from './ConfirmProvider';
import { Dialog, type DialogProps } from './Dialog';
import { Form, type FormProps } from './Form';
import { useNavigationGuard } from './NavigationGuardProvider';

type FormDialogProps<Values extends FieldValues, Output> = DialogProps &
  Omit<FormProps<Values, Output>, 'onCancel'>;

/** A form in a dialog. It asks before discarding changes. `onSubmit` closes it after saving. */
export function FormDialog<Values extends FieldValues, Output>({
  title,
  isWide,
  onClose,
  ...formProps
}: FormDialogProps<Values, Output>) {
  const confirm = useConfirm();
  const { isDirty, isSubmitting } = formProps.form.formState;
  useNavigationGuard({ isDirty, isSubmitting });

  async function requestClose() {
    // A request in flight cannot be recalled, so the dialog stays open to show its result.
    if (isSubmitting) return;
    if (!isDirty || (await confirm(DISCARD_CONFIRMATION))) onClose();
  }

  return (
    <Dialog title={title} isWide={isWide} onClose={requestClose}>
      <Form {...formProps} onCancel={requestClose} />
    </Dialog>
  );
}
