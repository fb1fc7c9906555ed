import { photoSchema, type Photo, type PhotoSize } from '@swardline/core';
import type { z } from 'zod';
import type { TemporaryImage } from '../device/ports';
import type { ProjectStore } from './ProjectStore';
import { deleteRecord } from './records/editRecords';
import { getCachedPhotoDirectory, getPhotoPath } from './storage/filePaths';
import { rethrowWithMessage } from './UserFacingError';

/** A photo that has a permanent file but no record yet. */
export const draftPhotoSchema = photoSchema.pick({ id: true, takenAt: true });
export type DraftPhoto = z.infer<typeof draftPhotoSchema>;

export type PhotoParent = { assetId: string } | { readingId: string };

export async function importPhoto(
  { userStore }: ProjectStore,
  image: TemporaryImage,
): Promise<DraftPhoto> {
  const { files, ids } = userStore.ports;
  const photo = { id: ids.createUuid(), takenAt: new Date(userStore.getNowMs()).toISOString() };
  await files
    .importPhoto(image, getPhotoPath(userStore.userId, photo.id))
    .catch(
      rethrowWithMessage('The photo could not be saved. Check your storage space and try again.'),
    );
  return photo;
}

/** Queues `photos` for upload. `parent` must be saved first. Skips photos already attached. */
export async function attachPhotos(
  project: ProjectStore,
  photos: readonly DraftPhoto[],
  parent: PhotoParent,
): Promise<void> {
  const { projectId, userStore } = project;
  const fields = { ...parent, projectId, createdBy: userStore.userId };
  await project.updateEntries('photo', () =>
    photos
      .filter(({ id }) => !project.getEntry('photo', id))
      .map((photo) => ({
        kind: 'photo',
        record: photoSchema.parse({ ...photo, ...fields, updatedAt: photo.takenAt }),
        upload: { failureCount: 0 },
      })),
  );
  userStore.sync.requestSync();
}

/** Deletes the files of draft `photos`. Skips attached ones, which a resumed draft may still list. */
export async function discardPhotos(
  project: ProjectStore,
  photos: readonly DraftPhoto[],
): Promise<void> {
  await project.loadRecords();
  for (const { id } of photos.filter((photo) => !project.getEntry('photo', photo.id))) {
    await deletePhotoFiles(project, id);
  }
}

export async function deletePhoto(project: ProjectStore, photo: Photo): Promise<void> {
  await deleteRecord(project, 'photo', photo);
  await deletePhotoFiles(project, photo.id);
}

/** Never rejects: a file that remains only takes space. */
export async function deletePhotoFiles(project: ProjectStore, photoId: string): Promise<void> {
  const { ports, userId } = project.userStore;
  await Promise.allSettled([
    ports.files.deletePath(getPhotoPath(userId, photoId)),
    ports.files.deletePath(getCachedPhotoDirectory(userId, project.projectId, photoId)),
  ]);
}

/** Resolves to the URI of the original, or else of a cached copy, downloading it if necessary. */
export async function loadPhotoUri(
  project: ProjectStore,
  photoId: string,
  size: PhotoSize,
): Promise<string> {
  const { api, fileCache, ports, userId } = project.userStore;
  const originalUri = await ports.files.getFileUri(getPhotoPath(userId, photoId));
  return (
    originalUri ??
    fileCache.loadFile({
      path: `${getCachedPhotoDirectory(userId, project.projectId, photoId)}/${size}.jpg`,
      getRequest: () => api.getPhotoDownloadRequest(photoId, size),
    })
  );
}
