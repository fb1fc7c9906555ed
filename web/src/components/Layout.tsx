import type { ReactNode } from 'react';
import styles from './Layout.module.css';

/** Lays out `children` vertically. */
export function Stack({ children }: { children: ReactNode }) {
  return <div className={styles.stack}>{children}</div>;
}

interface RowProps {
  justify?: 'start' | 'end' | 'space-between';
  children: ReactNode;
}

/** Lays out `children` horizontally at their own widths, wrapping when they do not fit. */
export function Row({ justify, children }: RowProps) {
  return (
    <div className={styles.row} style={{ justifyContent: justify }}>
      {children}
    </div>
  );
}

/** Lays out `children` in columns of equal width. */
export function Columns({ children }: { children: ReactNode }) {
  return <div className={styles.columns}>{children}</div>;
}
