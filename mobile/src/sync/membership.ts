import { RECORD_KINDS } from '@swardline/core';
import { deletePhotoFiles } from '../store/photos';
import type { ProjectStore } from '../store/ProjectStore';
import { isUnsent, type RecordEntry } from '../store/records/recordEntry';
import { projectListed } from '../store/slices/projects';
import { getCacheDirectory } from '../store/storage/filePaths';
import type { UserStore } from '../store/UserStore';
import { DOCUMENTS_VALUE } from './documents';
import { adoptEpoch } from './epoch';
import { SYNC_LOG_VALUE } from './syncLog';
import { clearFailures } from './unsentWork';

async function markRemoved(project: ProjectStore): Promise<void> {
  // A restored backup can lack the membership, and then this phone may hold the only copy.
  const { epoch } = await project.userStore.api.pullChanges({ limit: 1 });
  await adoptEpoch(project, epoch);
  project.changeState({
    isRemoved: true,
    cursor: null,
    lastSyncTimeMs: null,
    deletedParents: [],
    newConflictCount: 0,
    // Stays set until purgeSyncedData has finished, so that a restart resumes it.
    mayHaveUnsentWork: true,
  });
}

export async function refreshProjects(userStore: UserStore): Promise<void> {
  const { api, redux } = userStore;
  const listedProjects = await api.listProjects();

  for (const project of listedProjects) {
    const known = redux.getState().projects[project.id];
    if (known?.isRemoved) await clearFailures(userStore.getProject(project.id));
    if (known?.isRemoved || JSON.stringify(known?.project) !== JSON.stringify(project)) {
      redux.dispatch(projectListed(project));
    }
  }

  for (const project of userStore.getProjects()) {
    const isListed = listedProjects.some(({ id }) => id === project.projectId);
    if (!isListed && !project.getState().isRemoved) await markRemoved(project);
  }
}

function getOwnAndAncestorIds(project: ProjectStore, entry: RecordEntry | undefined): string[] {
  return entry
    ? [entry.record.id, ...getOwnAndAncestorIds(project, project.getParentEntry(entry))]
    : [];
}

/** Removes everything of a project that the user has left, except unsent work and its parents. */
export async function purgeSyncedData(project: ProjectStore): Promise<void> {
  const { ports, redux, userId } = project.userStore;
  // The cleared cursor must be stored before the records that it covered are removed.
  await redux.flushState();
  await project.loadRecords();

  for (const entry of project.getEntries('photo')) {
    const hasSyncedOriginal = entry.record.createdBy === userId && !isUnsent(entry);
    if (hasSyncedOriginal) await deletePhotoFiles(project, entry.record.id);
  }
  await ports.files.deletePath(getCacheDirectory(userId, project.projectId));
  await project.values.setValue(DOCUMENTS_VALUE, null);
  await project.values.setValue(SYNC_LOG_VALUE, null);
  await project.removeEntries(() => {
    const keptIds = new Set(
      project.getUnsentEntries().flatMap((entry) => getOwnAndAncestorIds(project, entry)),
    );
    return RECORD_KINDS.flatMap((kind) => project.getEntries(kind)).filter(
      ({ record }) => !keptIds.has(record.id),
    );
  });
}
