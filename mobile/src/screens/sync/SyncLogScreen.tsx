import { EmptyState, ErrorState, LoadingState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenContent';
import { useProject, useSyncLog } from '../../store';
import { SyncLogCard } from './SyncLogCard';

export function SyncLogScreen() {
  const project = useProject();
  const { entries, isLoading, errorMessage, reloadLog, restoreLoser } = useSyncLog();
  const hasEntries = Boolean(entries?.length);

  function renderEmptyState() {
    if (isLoading) return <LoadingState label="Loading the sync log" />;
    if (errorMessage !== null) {
      return (
        <ErrorState title="Could not load the sync log" hint={errorMessage} onRetry={reloadLog} />
      );
    }
    return (
      <EmptyState
        icon="git-compare-outline"
        title="No conflicts"
        hint="When two people change the same record, the newer change wins and the other is kept here."
      />
    );
  }

  return (
    <Screen title="Sync log" subtitle={project.name}>
      <ScreenList
        data={entries}
        renderItem={({ item }) => <SyncLogCard entry={item} onRestore={restoreLoser} />}
        refreshing={isLoading && hasEntries}
        onRefresh={reloadLog}
        ListHeaderComponent={
          hasEntries && errorMessage !== null ? (
            <Notice
              tone="warning"
              message={`This is the copy saved on this phone. ${errorMessage}`}
              action={{ label: 'Retry', onPress: reloadLog }}
            />
          ) : null
        }
        ListEmptyComponent={renderEmptyState()}
      />
    </Screen>
  );
}
