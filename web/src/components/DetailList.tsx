import type { ReactNode } from 'react';
import styles from './DetailList.module.css';

interface DetailListProps {
  rows: readonly { label: string; value: ReactNode }[];
}

export function DetailList({ rows }: DetailListProps) {
  return (
    <dl>
      {rows.map(({ label, value }) => (
        <div key={label} className={styles.row}>
          <dt>{label}</dt>
          <dd>{value}</dd>
        </div>
      ))}
    </dl>
  );
}
