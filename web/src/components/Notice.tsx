import type { ReactNode } from 'react';
import {
  IoAlertCircleOutline,
  IoCheckmarkCircleOutline,
  IoInformationCircleOutline,
  IoWarningOutline,
} from 'react-icons/io5';
import { getErrorMessage } from '../getErrorMessage';
import { getToneStyle } from '../styles/getToneStyle';
import styles from './Notice.module.css';

const ICONS = {
  info: IoInformationCircleOutline,
  success: IoCheckmarkCircleOutline,
  warning: IoWarningOutline,
  danger: IoAlertCircleOutline,
};

interface NoticeProps {
  tone: keyof typeof ICONS;
  message: string;
  /** The action that resolves the notice. */
  children?: ReactNode;
}

/** An inline message that stays until its cause is gone. */
export function Notice({ tone, message, children }: NoticeProps) {
  const Icon = ICONS[tone];
  return (
    <div className={styles.notice} style={getToneStyle(tone)}>
      <Icon aria-hidden size={20} />
      <p role={tone === 'danger' ? 'alert' : 'status'}>{message}</p>
      {children}
    </div>
  );
}

/** Shows the `error` of a mutation, or nothing while it is null. */
export function ErrorNotice({ error }: { error: Error | null }) {
  return error && <Notice tone="danger" message={getErrorMessage(error)} />;
}
