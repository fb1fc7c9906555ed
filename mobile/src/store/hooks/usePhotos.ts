import type { Photo, PhotoSize } from '@swardline/core';
import { useEffect, useMemo, useState } from 'react';
import type { TemporaryImage } from '../../device/ports';
import { retryFailures } from '../../sync/unsentWork';
import {
  attachPhotos,
  deletePhoto,
  discardPhotos,
  importPhoto,
  loadPhotoUri,
  type DraftPhoto,
  type PhotoParent,
} from '../photos';
import { useAppSelector } from '../StoreProvider';
import { useProjectStore } from './useProject';

export type PhotoUploadState = 'draft' | 'queued' | 'uploading' | 'done' | 'failed';

export function usePhotoActions() {
  const project = useProjectStore();
  return useMemo(
    () => ({
      importPhoto: (image: TemporaryImage) => importPhoto(project, image),
      attachPhotos: (photos: readonly DraftPhoto[], parent: PhotoParent) =>
        attachPhotos(project, photos, parent),
      discardPhotos: (photos: readonly DraftPhoto[]) => discardPhotos(project, photos),
      deletePhoto: (photo: Photo) => deletePhoto(project, photo),
      retryUpload: (photoId: string) => retryFailures([project], photoId),
    }),
    [project],
  );
}

export function usePhotoUploadState(photoId: string): PhotoUploadState {
  const project = useProjectStore();
  return useAppSelector((state) => {
    const entry = project.getEntry('photo', photoId);
    if (!entry) return 'draft';
    if (!entry.upload) return 'done';
    if (entry.failureReason !== undefined) return 'failed';
    return state.syncStatus.uploadingPhotoId === photoId ? 'uploading' : 'queued';
  });
}

/** `uri` is null while loading and after a failed download, which is repeated on reconnect. */
export function usePhotoUri(photoId: string, size: PhotoSize) {
  const project = useProjectStore();
  const isOnline = useAppSelector((state) => state.syncStatus.isOnline);
  const [result, setResult] = useState<{ key: string; uri: string | null } | null>(null);
  const key = `${photoId}/${size}`;

  useEffect(() => {
    let isCurrent = true;
    void loadPhotoUri(project, photoId, size)
      .catch(() => null)
      .then((uri) => isCurrent && setResult({ key, uri }));
    return () => {
      isCurrent = false;
    };
  }, [isOnline, key, photoId, project, size]);

  const isLoading = result?.key !== key;
  return { uri: isLoading ? null : result.uri, isLoading };
}
