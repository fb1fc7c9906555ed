import { summarizeMeters } from '@swardline/core';
import { useMemo, useState } from 'react';
import { IoAddOutline, IoSpeedometerOutline } from 'react-icons/io5';
import { Navigate, useNavigate, useParams } from 'react-router';
import { Button } from '../../components/Button';
import { EmptyState, LoadingState } from '../../components/EmptyState';
import { useProject } from '../projects/ProjectLayout';
import { ProjectPage } from '../projects/ProjectPage';
import { useRecords } from '../records/RecordsLayout';
import { MeterDashboard } from './MeterDashboard';
import { MeterDialog } from './MeterDialog';
import { MeterList } from './MeterList';
import styles from './MetersPage.module.css';
import { useProjectToday } from './useProjectToday';

export function MetersPage() {
  const { id: projectId, timeZone } = useProject();
  const { meter, reading, isComplete } = useRecords();
  const selectedId = useParams()['*'];
  const navigate = useNavigate();
  const [isAdding, setIsAdding] = useState(false);
  // Held here, so that the form keeps its input when someone else deletes the meter.
  const [editedMeterId, setEditedMeterId] = useState<string | null>(null);

  const today = useProjectToday();
  const summaries = useMemo(
    () => summarizeMeters(meter.items, reading.items, today, timeZone),
    [meter.items, reading.items, today, timeZone],
  );
  const getMeterPath = (meterId: string) => `/projects/${projectId}/meters/${meterId}`;

  function renderContent() {
    // Advice from a partial history would be wrong.
    if (!isComplete) return <LoadingState label="Loading meters…" />;
    const [worstSummary] = summaries;
    if (!worstSummary) {
      return (
        <EmptyState
          icon={IoSpeedometerOutline}
          title="No meters yet"
          hint="Add each water meter with its monthly budgets. Readings are taken on the phone."
        />
      );
    }
    const selectedSummary = summaries.find((summary) => summary.meter.id === selectedId);
    if (!selectedId) return <Navigate to={getMeterPath(worstSummary.meter.id)} replace />;
    return (
      <div className={styles.columns}>
        <MeterList summaries={summaries} getMeterPath={getMeterPath} />
        {selectedSummary ? (
          <MeterDashboard
            key={selectedId}
            summary={selectedSummary}
            currentMonth={today.month}
            onEdit={() => setEditedMeterId(selectedId)}
          />
        ) : (
          <EmptyState
            icon={IoSpeedometerOutline}
            title="This meter was deleted"
            hint="Choose another from the list."
          />
        )}
      </div>
    );
  }

  return (
    <ProjectPage
      title="Meters"
      actions={<Button label="Add meter" icon={IoAddOutline} onClick={() => setIsAdding(true)} />}
    >
      {renderContent()}
      {isAdding && (
        <MeterDialog
          currentMonth={today.month}
          onSaved={({ id }) => navigate(getMeterPath(id))}
          onClose={() => setIsAdding(false)}
        />
      )}
      {editedMeterId && (
        <MeterDialog
          meter={meter.byId.get(editedMeterId)}
          currentMonth={today.month}
          onClose={() => setEditedMeterId(null)}
        />
      )}
    </ProjectPage>
  );
}
