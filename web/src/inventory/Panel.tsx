import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { IoArrowBackOutline } from 'react-icons/io5';
import { IconButton } from '../components/Button';
import styles from './Panel.module.css';

export interface PanelProps {
  title: string;
  subtitle?: string;
  icon?: ReactNode;
  actions?: ReactNode;
  /** Shown above `children`. */
  notice?: ReactNode;
  onBack: () => void;
  children?: ReactNode;
}

export function Panel({ title, subtitle, icon, actions, notice, onBack, children }: PanelProps) {
  const panelRef = useRef<HTMLElement>(null);

  // The panel hides the row that opened it, so it takes the keyboard focus and later returns it.
  useLayoutEffect(() => {
    const opener = document.activeElement;
    panelRef.current?.focus();
    return () => {
      requestAnimationFrame(() => {
        if (opener instanceof HTMLElement && document.activeElement === document.body)
          opener.focus();
      });
    };
  }, []);

  return (
    <section ref={panelRef} tabIndex={-1} aria-label={title} className={styles.panel}>
      <div className={styles.header}>
        <IconButton label="Back" icon={IoArrowBackOutline} onClick={onBack} />
        {icon}
        <div className={styles.heading}>
          <h2 title={title}>{title}</h2>
          {subtitle && <small>{subtitle}</small>}
        </div>
        {actions}
      </div>
      <div tabIndex={0} className={styles.body}>
        {notice}
        {children}
      </div>
    </section>
  );
}

interface PanelSectionProps {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}

export function PanelSection({ title, action, children }: PanelSectionProps) {
  return (
    <section aria-label={title} className={styles.section}>
      <div className={styles.sectionHeader}>
        <h3>{title}</h3>
        {action}
      </div>
      {children}
    </section>
  );
}
