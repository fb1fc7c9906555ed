import { useSyncActions, useSyncStatus } from '../store';
import { AppText } from './AppText';
import { Card } from './Card';
import { Notice } from './Notice';
import { ProgressBar } from './ProgressBar';

/** The state of a project's unfinished first download. */
export function DownloadStatus({ projectId }: { projectId: string }) {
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
