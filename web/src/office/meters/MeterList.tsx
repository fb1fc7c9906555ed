import type { MeterSummary } from '@swardline/core';
import { NavLink } from 'react-router';
import { StatusPill } from '../../components/StatusPill';
import styles from './MeterList.module.css';

interface MeterListProps {
  summaries: readonly MeterSummary[];
  getMeterPath: (meterId: string) => string;
}

export function MeterList({ summaries, getMeterPath }: MeterListProps) {
  return (
    <nav aria-label="Meters, worst first" className={styles.list}>
      {summaries.map(({ meter, badge, note }) => (
        <NavLink key={meter.id} to={getMeterPath(meter.id)} className={styles.link}>
          <span className={styles.label}>{meter.label}</span>
          <StatusPill {...badge} />
          {note?.warning && <StatusPill label={note.label} tone={note.tone} />}
        </NavLink>
      ))}
    </nav>
  );
}
