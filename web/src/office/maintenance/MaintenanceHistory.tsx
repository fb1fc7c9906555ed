import { formatCalendarDate } from '@swardline/core';
import { IoAddOutline } from 'react-icons/io5';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/Notice';
import { sortRows } from '../../data/rows';
import { PanelSection } from '../../inventory/Panel';
import { useRecords } from '../records/RecordsLayout';
import styles from './MaintenanceHistory.module.css';
import { useMaintenanceActions } from './useMaintenanceActions';

export function MaintenanceHistory({ assetId }: { assetId: string }) {
  const events = useRecords().maintenance.items.filter((event) => event.assetId === assetId);
  const { openNewEvent, deleteError, dialog, renderButtons } = useMaintenanceActions(assetId);

  return (
    <PanelSection
      title="Maintenance history"
      action={
        <Button variant="text" label="Add maintenance" icon={IoAddOutline} onClick={openNewEvent} />
      }
    >
      <ErrorNotice error={deleteError} />
      {events.length === 0 && <small>No maintenance recorded yet.</small>}
      <ul>
        {sortRows(events, (event) => event.date, 'descending').map((event) => (
          <li key={event.id} className={styles.event}>
            <div className={styles.text}>
              <strong>{event.action}</strong>
              <small>
                {[formatCalendarDate(event.date), event.by].filter(Boolean).join(' · ')}
              </small>
              {event.notes}
            </div>
            {renderButtons(event)}
          </li>
        ))}
      </ul>
      {dialog}
    </PanelSection>
  );
}
