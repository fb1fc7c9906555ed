import type { Tone } from '@swardline/core';
import type { IconType } from 'react-icons';
import { getToneStyle } from '../styles/getToneStyle';
import styles from './StatusPill.module.css';

interface StatusPillProps {
  label: string;
  tone: Tone;
  icon?: IconType;
}

export function StatusPill({ label, tone, icon: Icon }: StatusPillProps) {
  return (
    <span className={styles.pill} style={getToneStyle(tone)}>
      {Icon && <Icon aria-hidden size={14} />}
      {label}
    </span>
  );
}
