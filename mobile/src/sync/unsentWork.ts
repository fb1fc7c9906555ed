import type { RecordKind } from '@swardline/core';
import { deletePhotoFiles } from '../store/photos';
import type { ProjectStore } from '../store/ProjectStore';
import type { RecordEntry } from '../store/records/recordEntry';

function isOnServer({ edit, upload }: RecordEntry): boolean {
  return edit ? edit.serverRecord !== null : upload === undefined;
}

/** Returns the ancestors that the server must receive before `entry`, nearest first. */
export function getUnsentAncestors(project: ProjectStore, entry: RecordEntry): RecordEntry[] {
  const parent = project.getParentEntry(entry);
  return parent && !isOnServer(parent) ? [parent, ...getUnsentAncestors(project, parent)] : [];
}

export function getSendableEntries(project: ProjectStore): RecordEntry[] {
  return project
    .getUnsentEntries()
    .filter((entry) => entry.failureReason === undefined)
    .filter((entry) => getUnsentAncestors(project, entry).length === 0);
}

/** Makes failed entries pending again: the one with `recordId`, or all without it. */
export async function clearFailures(project: ProjectStore, recordId?: string): Promise<void> {
  const getFailedEntries = () =>
    project
      .getUnsentEntries()
      .filter((entry) => entry.failureReason !== undefined)
      .filter((entry) => recordId === undefined || entry.record.id === recordId);

  for (const kind of new Set(getFailedEntries().map((entry) => entry.kind))) {
    await project.updateEntries(kind, () =>
      getFailedEntries()
        .filter((entry) => entry.kind === kind)
        .map((entry) => ({
          ...entry,
          failureReason: undefined,
          upload: entry.upload && { failureCount: 0 },
        })),
    );
  }
}

/** Resolves once the entries are pending again. The sync that follows reports through the status. */
export async function retryFailures(projects: ProjectStore[], recordId?: string): Promise<void> {
  for (const project of projects) {
    await clearFailures(project, recordId);
    void project.userStore.sync.syncNow();
  }
}

/** Reverts a record to the server's version. Without one, removes it and its descendants. */
export async function discardChange<Kind extends RecordKind>(
  project: ProjectStore,
  { kind, id }: { kind: Kind; id: string },
): Promise<void> {
  await project.updateEntries(kind, (): RecordEntry<Kind>[] => {
    const record = project.getEntry(kind, id)?.edit?.serverRecord;
    return record ? [{ kind, record }] : [];
  });

  let removedEntries: RecordEntry[] = [];
  await project.removeEntries(() => {
    removedEntries = project
      .getUnsentEntries()
      .filter((entry) => !isOnServer(entry))
      .filter((entry) =>
        [entry, ...getUnsentAncestors(project, entry)].some(({ record }) => record.id === id),
      );
    return removedEntries;
  });
  for (const entry of removedEntries) {
    if (entry.kind === 'photo') await deletePhotoFiles(project, entry.record.id);
  }
}
