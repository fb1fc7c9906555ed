import { useNavigation } from '@react-navigation/native';
import { formatNumber, matchesQuery } from '@swardline/core';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { EmptyState, ErrorState, LoadingState } from '../../components/EmptyState';
import { FigureGrid, FigureTile } from '../../components/FigureTile';
import { Notice } from '../../components/Notice';
import { ScreenList } from '../../components/ScreenContent';
import { SearchBox } from '../../components/SearchBox';
import { TabScreen } from '../../components/TabScreen';
import { useCurrentTimeMs } from '../../components/useCurrentTimeMs';
import { useSyncRefresh } from '../../components/useSyncRefresh';
import {
  useProjectSummaries,
  useSyncActions,
  useSyncStatus,
  useUnsyncedCount,
  type ProjectSummary,
} from '../../store';
import { ProjectRow } from './ProjectRow';

function NoProjectsState() {
  const { isOnline, isRunning, errorMessage } = useSyncStatus();
  const { syncNow } = useSyncActions();
  if (isRunning) return <LoadingState label="Loading your projects" />;
  if (!isOnline)
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title="You are offline"
        hint="Your projects download when you have a signal."
      />
    );
  if (errorMessage)
    return (
      <ErrorState title="Could not load your projects" hint={errorMessage} onRetry={syncNow} />
    );
  return (
    <EmptyState icon="map-outline" title="No projects yet. Ask your office to add you.">
      <Button variant="secondary" icon="refresh-outline" label="Check again" onPress={syncNow} />
    </EmptyState>
  );
}

export function ProjectsScreen() {
  const navigation = useNavigation();
  const summaries = useProjectSummaries();
  const unsyncedCount = useUnsyncedCount();
  const { isOnline, progress } = useSyncStatus();
  const refreshProps = useSyncRefresh();
  const nowMs = useCurrentTimeMs();
  const [query, setQuery] = useState('');

  const matches = summaries.filter(({ project }) =>
    matchesQuery(`${project.name} ${project.customerName}`, query),
  );
  const readyCount = summaries.filter((summary) => summary.isReadyOffline).length;

  function openProject({ project, isRemoved }: ProjectSummary) {
    navigation.navigate(isRemoved ? 'ProjectSync' : 'ProjectMap', { projectId: project.id });
  }

  if (summaries.length === 0) {
    return (
      <TabScreen title="Projects">
        <NoProjectsState />
      </TabScreen>
    );
  }

  return (
    <TabScreen title="Projects">
      <ScreenList
        {...refreshProps}
        data={matches}
        keyExtractor={({ project }) => project.id}
        renderItem={({ item }) => (
          <ProjectRow
            summary={item}
            isDownloading={progress?.projectId === item.project.id}
            nowMs={nowMs}
            onPress={() => openProject(item)}
          />
        )}
        ListHeaderComponent={
          <>
            {!isOnline && (
              <Notice
                tone="info"
                message="You are offline. Work is saved on this phone and syncs later."
              />
            )}
            <SearchBox label="Search projects" value={query} onChangeText={setQuery} />
            <FigureGrid>
              <FigureTile
                value={`${readyCount} of ${summaries.length}`}
                label="Downloaded"
                icon="cloud-done-outline"
              />
              <FigureTile
                value={formatNumber(unsyncedCount)}
                label="To sync"
                icon="cloud-upload-outline"
                tone={unsyncedCount > 0 ? 'warning' : 'secondary'}
              />
            </FigureGrid>
          </>
        }
        ListEmptyComponent={
          <EmptyState
            icon="search-outline"
            title="No matching projects"
            hint="Try part of the project or customer name."
          />
        }
      />
    </TabScreen>
  );
}
