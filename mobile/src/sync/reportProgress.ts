import type { ProjectStore } from '../store/ProjectStore';
import { syncStatusChanged, type SyncProgress } from '../store/slices/syncStatus';

export function reportProgress(
  { projectId, userStore }: ProjectStore,
  phase: SyncProgress['phase'],
  completedCount: number,
  totalCount: number,
): void {
  const progress = { phase, projectId, completedCount, totalCount };
  userStore.redux.dispatch(syncStatusChanged({ progress }));
}
