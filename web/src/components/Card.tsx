import type { ReactNode } from 'react';
import styles from './Card.module.css';
import { Row } from './Layout';

interface CardProps {
  title?: string;
  description?: string;
  actions?: ReactNode;
  children: ReactNode;
}

export function Card({ title, description, actions, children }: CardProps) {
  return (
    <section className={styles.card} aria-label={title}>
      {title && (
        <div className={styles.header}>
          <div className={styles.heading}>
            <h2>{title}</h2>
            {description && <p>{description}</p>}
          </div>
          {actions && <Row>{actions}</Row>}
        </div>
      )}
      {children}
    </section>
  );
}
