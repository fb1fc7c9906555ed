import { useMemo } from 'react';
import { ScreenList } from '../../components/ScreenContent';
import { useSyncRefresh } from '../../components/useSyncRefresh';
import { useUnsentItems, type ProjectSummary } from '../../store';
import { ProjectNotices } from './ProjectNotices';
import { SyncLogLinks } from './SyncLogLinks';
import { SyncStatusCard } from './SyncStatusCard';
import { UnsentItemCard } from './UnsentItemCard';

const STATE_ORDER = { failed: 0, waiting: 1, pending: 2 } as const;

interface SyncQueueProps {
  /** Limits the queue to one project. */
  projectId?: string;
  summaries: readonly ProjectSummary[];
}

export function SyncQueue({ projectId, summaries }: SyncQueueProps) {
  const items = useUnsentItems(projectId);
  const refreshProps = useSyncRefresh();
  const sortedItems = useMemo(
    () => [...items].sort((a, b) => STATE_ORDER[a.state] - STATE_ORDER[b.state]),
    [items],
  );

  return (
    <ScreenList
      {...refreshProps}
      data={sortedItems}
      renderItem={({ item }) => {
        const summary = summaries.find(({ project }) => project.id === item.projectId);
        return (
          <UnsentItemCard
            item={item}
            projectName={summaries.length > 1 ? summary?.project.name : undefined}
            isProjectRemoved={summary?.isRemoved ?? false}
          />
        );
      }}
      ListHeaderComponent={
        <>
          <SyncStatusCard items={items} projectId={projectId} />
          {summaries.map((summary) => (
            <ProjectNotices key={summary.project.id} summary={summary} />
          ))}
        </>
      }
      ListFooterComponent={<SyncLogLinks summaries={summaries} />}
    />
  );
}
