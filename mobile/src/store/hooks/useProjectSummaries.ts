import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import type { RootState } from '../createPersistedStore';
import { getUnsentEntries } from '../records/chunkSelectors';
import type { ProjectState } from '../slices/projects';
import type { ProjectChunks } from '../slices/records';
import { useAppSelector } from '../StoreProvider';
import { useProjectStore } from './useProject';

export interface ProjectSummary extends Pick<
  ProjectState,
  'project' | 'lastSyncTimeMs' | 'isRemoved' | 'deletedParents' | 'newConflictCount'
> {
  unsyncedCount: number;
  /** True once the phone holds all of the project's records. */
  isReadyOffline: boolean;
}

function createSummary(state: ProjectState, chunks: ProjectChunks | undefined): ProjectSummary {
  const { project, lastSyncTimeMs, isRemoved, deletedParents, newConflictCount } = state;
  return {
    project,
    lastSyncTimeMs,
    isRemoved,
    deletedParents,
    newConflictCount,
    unsyncedCount: chunks ? getUnsentEntries(chunks).length : 0,
    isReadyOffline: lastSyncTimeMs !== null,
  };
}

const selectProjectSummaries = createSelector(
  [(state: RootState) => state.projects, (state: RootState) => state.records],
  (projects, records) =>
    Object.values(projects)
      .map((state) => createSummary(state, records[state.project.id]))
      .filter(({ isRemoved, unsyncedCount }) => !isRemoved || unsyncedCount > 0)
      .sort((a, b) => a.project.name.localeCompare(b.project.name)),
);

/** Sorted by name. A project that the user has left is listed while it has unsent work. */
export function useProjectSummaries(): readonly ProjectSummary[] {
  return useAppSelector(selectProjectSummaries);
}

/** Returns the summary of the open project. */
export function useProjectSummary(): ProjectSummary {
  const project = useProjectStore();
  return useAppSelector(
    (state) => createSummary(project.getState(), state.records[project.projectId]),
    shallowEqual,
  );
}

/** Counts the unsent items of all projects. */
export function useUnsyncedCount(): number {
  return useAppSelector((state) =>
    selectProjectSummaries(state).reduce((count, summary) => count + summary.unsyncedCount, 0),
  );
}
