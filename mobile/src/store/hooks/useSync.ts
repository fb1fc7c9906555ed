import { createSelector } from '@reduxjs/toolkit';
import type { RecordRef } from '@swardline/core';
import { useMemo } from 'react';
import { dismissDeletedParent, restoreDeletedParent } from '../../sync/deletedParents';
import { shareUnsentPhoto, shareUnsentWork } from '../../sync/shareUnsentWork';
import { getUnsentItems, type UnsentItem } from '../../sync/unsentItems';
import { discardChange, retryFailures } from '../../sync/unsentWork';
import type { RootState } from '../createPersistedStore';
import type { SyncStatus } from '../slices/syncStatus';
import { useAppSelector, useUserStore } from '../StoreProvider';
import type { UserStore } from '../UserStore';

function selectProjects(userStore: UserStore, projectId: string | undefined) {
  return projectId === undefined ? userStore.getProjects() : [userStore.getProject(projectId)];
}

export function useSyncStatus(): SyncStatus {
  return useAppSelector((state) => state.syncStatus);
}

/** Returns the queue in push order: of one project, or of all without `projectId`. */
export function useUnsentItems(projectId?: string): readonly UnsentItem[] {
  const userStore = useUserStore();
  const selectItems = useMemo(
    () =>
      createSelector(
        [(state: RootState) => state.records, (state: RootState) => state.projects],
        () => selectProjects(userStore, projectId).flatMap(getUnsentItems),
      ),
    [projectId, userStore],
  );
  return useAppSelector(selectItems);
}

/** Show a rejection with getErrorMessage. `syncNow` never rejects. */
export function useSyncActions() {
  const userStore = useUserStore();
  return useMemo(
    () => ({
      syncNow: () => userStore.sync.syncNow(),
      retryItem: (item: UnsentItem) =>
        retryFailures([userStore.getProject(item.projectId)], item.id),
      retryAll: (projectId?: string) => retryFailures(selectProjects(userStore, projectId)),
      discardItem: (item: UnsentItem) => discardChange(userStore.getProject(item.projectId), item),
      restoreDeletedParent: (projectId: string, parent: RecordRef) =>
        restoreDeletedParent(userStore.getProject(projectId), parent),
      dismissDeletedParent: (projectId: string, parent: RecordRef) =>
        dismissDeletedParent(userStore.getProject(projectId), parent),
      shareUnsentWork: (projectId: string) => shareUnsentWork(userStore.getProject(projectId)),
      shareUnsentPhoto: (photoId: string) => shareUnsentPhoto(userStore, photoId),
    }),
    [userStore],
  );
}
