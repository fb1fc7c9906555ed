import type { ReactNode } from 'react';
import { Row } from './Layout';
import styles from './Page.module.css';

interface PageProps {
  title: string;
  /** The project that the page belongs to, or another short qualifier. */
  subtitle?: string;
  actions?: ReactNode;
  /** Gives `children` the whole content area, without padding or scrolling. */
  isFullSize?: boolean;
  children: ReactNode;
}

export function Page({ title, subtitle, actions, isFullSize, children }: PageProps) {
  return (
    <>
      <title>{[title, subtitle, 'Swardline'].filter(Boolean).join(' · ')}</title>
      <div className={styles.topBar}>
        <div className={styles.heading}>
          <h1>{title}</h1>
          {subtitle && <small>{subtitle}</small>}
        </div>
        {actions && <Row>{actions}</Row>}
      </div>
      <div className={isFullSize ? styles.fullSizeContent : styles.content}>{children}</div>
    </>
  );
}
