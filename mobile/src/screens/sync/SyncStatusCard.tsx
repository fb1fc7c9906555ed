import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { useAsyncAction } from '../../components/useAsyncAction';
import { useSyncActions, useSyncStatus, type UnsentItem } from '../../store';
import { spacing, tones } from '../../theme';
import { canRetryAll, describeProgress, describeSyncStatus } from './describeSyncStatus';

interface SyncStatusCardProps {
  items: readonly UnsentItem[];
  /** Limits Retry all to one project. */
  projectId?: string;
}

export function SyncStatusCard({ items, projectId }: SyncStatusCardProps) {
  const status = useSyncStatus();
  const { syncNow, retryAll } = useSyncActions();
  const { runAction, errorMessage } = useAsyncAction();
  const { title, detail, icon, tone } = describeSyncStatus(status, items, projectId !== undefined);
  const { progress, isRunning } = status;

  return (
    <Card>
      <View style={styles.row}>
        <IconTile icon={icon} color={tones[tone].foreground} />
        <View accessible role="status" aria-live="polite" style={styles.text}>
          <AppText variant="heading">{title}</AppText>
          <AppText variant="detail">{detail}</AppText>
        </View>
      </View>
      {progress && progress.completedCount < progress.totalCount && (
        <>
          <AppText variant="label" isNumeric>
            {describeProgress(progress)}
          </AppText>
          <ProgressBar
            label="Sync progress"
            fraction={progress.completedCount / progress.totalCount}
          />
        </>
      )}
      {errorMessage !== null && <Notice tone="danger" message={errorMessage} />}
      {canRetryAll(status, items) ? (
        <Button
          label="Retry all"
          icon="refresh-outline"
          isBusy={isRunning && !progress}
          onPress={() => runAction(() => retryAll(projectId))}
        />
      ) : (
        <Button
          variant="secondary"
          label="Sync now"
          icon="sync-outline"
          isBusy={isRunning}
          onPress={syncNow}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: 2 },
});
