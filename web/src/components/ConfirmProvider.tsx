import { createContext, useCallback, useState, type ReactNode } from 'react';
import { useRequiredContext } from '../useRequiredContext';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Row, Stack } from './Layout';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export const DISCARD_CONFIRMATION: Confirmation = {
  title: 'Discard your changes?',
  message: 'They have not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

interface ConfirmDialogProps extends Confirmation {
  onAnswer: (isConfirmed: boolean) => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onAnswer,
}: ConfirmDialogProps) {
  return (
    <Dialog title={title} onClose={() => onAnswer(false)}>
      <Stack>
        <p>{message}</p>
        <Row justify="end">
          <Button variant="secondary" label={cancelLabel} onClick={() => onAnswer(false)} />
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onClick={() => onAnswer(true)}
          />
        </Row>
      </Stack>
    </Dialog>
  );
}

const ConfirmContext = createContext<((confirmation: Confirmation) => Promise<boolean>) | null>(
  null,
);

export function ConfirmProvider({ children }: { children: ReactNode }) {
  const [dialogProps, setDialogProps] = useState<ConfirmDialogProps | null>(null);

  const requestConfirmation = useCallback(async (confirmation: Confirmation) => {
    const isConfirmed = await new Promise<boolean>((onAnswer) =>
      setDialogProps({ ...confirmation, onAnswer }),
    );
    setDialogProps(null);
    return isConfirmed;
  }, []);

  return (
    <ConfirmContext value={requestConfirmation}>
      {children}
      {dialogProps && <ConfirmDialog {...dialogProps} />}
    </ConfirmContext>
  );
}

/** Returns a function that opens a confirmation dialog and resolves to the user's answer. */
export function useConfirm() {
  return useRequiredContext(ConfirmContext, 'ConfirmProvider');
}
