import { Card } from '../../components/Card';
import { AppText } from '../../components/AppText';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import {
  useProjectSummary,
  useRecordChunks,
  useRecords,
  useSyncActions,
  useSyncStatus,
} from '../../store';

function DownloadStatus({ projectId }: { projectId: string }) {
  const { isOnline, isRunning, progress, errorMessage } = useSyncStatus();
  const { syncNow } = useSyncActions();

  if (!isOnline) {
    return (
      <Notice
        tone="warning"
        message="This project downloads when you are back online. You can map meanwhile."
      />
    );
  }
  if (errorMessage && !isRunning) {
    return (
      <Notice
        tone="warning"
        message={`This project has not finished downloading. ${errorMessage}`}
        action={{ label: 'Retry', onPress: () => void syncNow() }}
      />
    );
  }
  const isPulling = progress?.phase === 'pull' && progress.projectId === projectId;
  return (
    <Card>
      <AppText variant="label">Downloading this project…</AppText>
      <ProgressBar
        label="Project download"
        fraction={isPulling ? progress.completedCount / Math.max(1, progress.totalCount) : 0}
      />
    </Card>
  );
}

/** Explains an empty or incomplete map. Renders nothing otherwise. */
export function ProjectStatusBanner() {
  const { project, isReadyOffline } = useProjectSummary();
  const hasAssets = useRecordChunks('asset').some((chunk) => chunk.length > 0);
  const hasAreas = useRecords('area').length > 0;

  if (!isReadyOffline) return <DownloadStatus projectId={project.id} />;
  if (hasAssets || hasAreas) return null;
  return (
    <Notice
      tone="info"
      message="Nothing mapped yet. Stand at an asset and press Drop, or use Tap-and-map."
    />
  );
}
