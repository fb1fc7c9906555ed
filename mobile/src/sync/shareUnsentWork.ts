import type { ProjectStore } from '../store/ProjectStore';
import { getPhotoPath, getUnsentWorkPath } from '../store/storage/filePaths';
import { WRITE_FAILED_MESSAGE } from '../store/storage/guardStorage';
import { rethrowWithMessage } from '../store/UserFacingError';
import type { UserStore } from '../store/UserStore';
import { getUnsentItems } from './unsentItems';

/** Shares the project's unsent records as one JSON file. Photo files are shared separately. */
export async function shareUnsentWork(project: ProjectStore): Promise<void> {
  const { ports, userId } = project.userStore;
  const { id, name, customerName } = project.getState().project;
  const changes = getUnsentItems(project).map((item) => ({
    name: item.name,
    kind: item.kind,
    record: item.entry.record,
    baseUpdatedAt: item.entry.edit?.baseUpdatedAt ?? null,
  }));
  const text = JSON.stringify({ project: { id, name, customerName }, changes }, null, 2);
  const path = getUnsentWorkPath(userId);
  await ports.files.writeTextFile(path, text).catch(rethrowWithMessage(WRITE_FAILED_MESSAGE));
  await ports.opener.shareFile(path, 'application/json');
}

export function shareUnsentPhoto({ ports, userId }: UserStore, photoId: string): Promise<void> {
  return ports.opener.shareFile(getPhotoPath(userId, photoId), 'image/jpeg');
}
