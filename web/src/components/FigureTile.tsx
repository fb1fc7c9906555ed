import type { Tone } from '@swardline/core';
import type { ReactNode } from 'react';
import type { IconType } from 'react-icons';
import { getToneStyle } from '../styles/getToneStyle';
import styles from './FigureTile.module.css';

interface FigureTileProps {
  value: string;
  label: string;
  icon: IconType;
  tone?: Tone;
}

export function FigureTile({ value, label, icon: Icon, tone = 'primary' }: FigureTileProps) {
  return (
    <div role="group" aria-label={label} className={styles.tile} style={getToneStyle(tone)}>
      <div className={styles.text}>
        <p className={styles.value}>{value}</p>
        <p className={styles.label}>{label}</p>
      </div>
      <span className={styles.icon}>
        <Icon aria-hidden size={20} />
      </span>
    </div>
  );
}

export function FigureGrid({ children }: { children: ReactNode }) {
  return <div className={styles.grid}>{children}</div>;
}
