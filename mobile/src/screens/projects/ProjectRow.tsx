import { formatAge, formatNumber } from '@swardline/core';
import { ListCard } from '../../components/ListCard';
import { StatusPill } from '../../components/StatusPill';
import type { ProjectSummary } from '../../store';

interface ProjectRowProps {
  summary: ProjectSummary;
  isDownloading: boolean;
  nowMs: number;
  onPress: () => void;
}

function AvailabilityPill({
  summary,
  isDownloading,
}: Pick<ProjectRowProps, 'summary' | 'isDownloading'>) {
  if (summary.isRemoved)
    return <StatusPill tone="danger" icon="person-remove-outline" label="You were removed" />;
  if (summary.isReadyOffline)
    return <StatusPill tone="success" icon="checkmark-circle-outline" label="Ready offline" />;
  if (isDownloading)
    return <StatusPill tone="info" icon="cloud-download-outline" label="Downloading" />;
  return <StatusPill tone="neutral" icon="cloud-outline" label="Not ready offline" />;
}

export function ProjectRow({ summary, isDownloading, nowMs, onPress }: ProjectRowProps) {
  const { project, lastSyncTimeMs, unsyncedCount } = summary;
  return (
    <ListCard
      icon="map-outline"
      title={project.name}
      lines={[
        project.customerName,
        lastSyncTimeMs === null ? 'Not synced yet' : `Synced ${formatAge(lastSyncTimeMs, nowMs)}`,
      ]}
      pills={
        <>
          <AvailabilityPill summary={summary} isDownloading={isDownloading} />
          {unsyncedCount > 0 && (
            <StatusPill
              tone="warning"
              icon="cloud-upload-outline"
              label={`${formatNumber(unsyncedCount)} unsynced`}
            />
          )}
        </>
      }
      onPress={onPress}
    />
  );
}
