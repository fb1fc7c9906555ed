import type { ReactNode } from 'react';
import styles from './InventoryLayout.module.css';

interface InventoryLayoutProps {
  tables: ReactNode;
  /** Covers the tables, which stay mounted to keep their search, order and scroll position. */
  panel: ReactNode;
  map: ReactNode;
}

export function InventoryLayout({ tables, panel, map }: InventoryLayoutProps) {
  return (
    <div className={styles.layout}>
      <div className={styles.side} style={{ visibility: panel ? 'hidden' : undefined }}>
        {tables}
      </div>
      {panel && <div className={styles.side}>{panel}</div>}
      <div className={styles.map}>{map}</div>
    </div>
  );
}
