import { iconSizes } from '@swardline/core';
import type { ReactNode } from 'react';
import type { IconType } from 'react-icons';
import { IoAlertCircleOutline, IoRefreshOutline, IoSearchOutline } from 'react-icons/io5';
import { getErrorMessage } from '../getErrorMessage';
import { Button } from './Button';
import styles from './EmptyState.module.css';
import { Spinner } from './Spinner';

interface EmptyStateProps {
  icon: IconType;
  title: string;
  hint: string;
  /** The action that resolves the empty state. */
  children?: ReactNode;
}

export function EmptyState({ icon: Icon, title, hint, children }: EmptyStateProps) {
  return (
    <div className={styles.state}>
      <Icon aria-hidden size={iconSizes.emptyState} />
      <h2>{title}</h2>
      <p>{hint}</p>
      {children}
    </div>
  );
}

export function NoMatchesState() {
  return (
    <EmptyState
      icon={IoSearchOutline}
      title="Nothing matches"
      hint="Check the spelling, or try fewer words."
    />
  );
}

export function LoadingState({ label }: { label: string }) {
  return (
    <div role="status" className={styles.state}>
      <Spinner size={36} />
      <p>{label}</p>
    </div>
  );
}

interface ErrorStateProps {
  title: string;
  error: unknown;
  onRetry: () => void;
}

export function ErrorState({ title, error, onRetry }: ErrorStateProps) {
  return (
    <EmptyState icon={IoAlertCircleOutline} title={title} hint={getErrorMessage(error)}>
      <Button label="Retry" icon={IoRefreshOutline} onClick={() => onRetry()} />
    </EmptyState>
  );
}
