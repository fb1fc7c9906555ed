import type { ReactNode } from 'react';
import { Brand } from '../../components/Brand';
import { Card } from '../../components/Card';
import { QueryProvider } from '../../data/QueryProvider';
import styles from './AccountLayout.module.css';

export function AccountLayout({ children }: { children: ReactNode }) {
  return (
    <QueryProvider>
      <main className={styles.layout}>
        <div className={styles.brand}>
          <Brand />
        </div>
        <Card>{children}</Card>
      </main>
    </QueryProvider>
  );
}

export function AccountHeading({ title, description }: { title: string; description: string }) {
  return (
    <div className={styles.heading}>
      <title>{`${title} · Swardline`}</title>
      <h1>{title}</h1>
      <p>{description}</p>
    </div>
  );
}
