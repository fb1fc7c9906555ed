import type { MeterSummary } from '@swardline/core';
import { StatusPill } from '../../components/StatusPill';

export function MeterPills({ summary }: { summary: MeterSummary }) {
  const { badge, note, isReadToday } = summary;
  return (
    <>
      <StatusPill {...badge} />
      {note?.warning ? <StatusPill label={note.label} tone={note.tone} /> : null}
      {isReadToday && <StatusPill label="Read today" tone="neutral" icon="checkmark-outline" />}
    </>
  );
}
