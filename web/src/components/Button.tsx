import type { ComponentProps } from 'react';
import type { IconType } from 'react-icons';
import styles from './Button.module.css';
import { Spinner } from './Spinner';

interface BaseProps extends Omit<ComponentProps<'button'>, 'children' | 'className'> {
  label: string;
}

interface ButtonProps extends BaseProps {
  variant?: 'primary' | 'secondary' | 'danger' | 'text';
  icon?: IconType;
  /** Shows a spinner and ignores clicks. Unlike `disabled`, it keeps the keyboard focus. */
  isBusy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon: Icon,
  isBusy,
  onClick,
  ...buttonProps
}: ButtonProps) {
  return (
    <button
      type="button"
      className={styles[variant]}
      aria-busy={isBusy}
      aria-disabled={isBusy}
      onClick={isBusy ? undefined : onClick}
      {...buttonProps}
    >
      {isBusy ? <Spinner size={18} /> : Icon && <Icon aria-hidden size={18} />}
      {label}
    </button>
  );
}

export function IconButton({ label, icon: Icon, ...buttonProps }: BaseProps & { icon: IconType }) {
  return (
    <button type="button" className={styles.icon} aria-label={label} title={label} {...buttonProps}>
      <Icon aria-hidden size={20} />
    </button>
  );
}
