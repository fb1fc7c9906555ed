import { useId, useLayoutEffect, useRef, type KeyboardEvent, type ReactNode } from 'react';
import { IoCloseOutline } from 'react-icons/io5';
import { IconButton } from './Button';
import styles from './Dialog.module.css';

export interface DialogProps {
  title: string;
  isWide?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** A modal dialog that is open for as long as it is mounted. */
export function Dialog({ title, isWide, onClose, children }: DialogProps) {
  const dialogRef = useRef<HTMLDialogElement>(null);
  const titleId = useId();

  // The cleanup runs before the element is removed, so the browser restores the previous focus.
  useLayoutEffect(() => {
    const dialog = dialogRef.current;
    dialog?.showModal();
    return () => dialog?.close();
  }, []);

  // Browsers ignore preventDefault() on a repeated `cancel` event, so Escape is handled here.
  function handleKeyDown(event: KeyboardEvent) {
    if (event.key !== 'Escape' || event.defaultPrevented) return;
    event.preventDefault();
    onClose();
  }

  return (
    <dialog
      ref={dialogRef}
      aria-labelledby={titleId}
      className={isWide ? styles.wideDialog : styles.dialog}
      // eslint-disable-next-line react/no-unknown-property -- The rule predates this attribute.
      closedby="none"
      onKeyDown={handleKeyDown}
    >
      <h2 id={titleId} className={styles.title}>
        {title}
      </h2>
      {children}
      <div className={styles.close}>
        <IconButton label="Close" icon={IoCloseOutline} onClick={onClose} />
      </div>
    </dialog>
  );
}
