import { TaskQueue } from '@swardline/core';
import { useMemo, useState } from 'react';
import { z } from 'zod';
import type { TemporaryImage } from '../../device/ports';
import {
  draftPhotoSchema,
  useChildRecords,
  useLocalValue,
  useLocalValueActions,
  usePhotoActions,
  useRecord,
  type DraftPhoto,
} from '../../store';
import type { PhotoTarget } from './photoTarget';

/** The photos of all unsaved forms. `parentId` is the id that the form's record will have. */
const DRAFT_PHOTOS = {
  key: 'draftPhotos',
  schema: z.array(draftPhotoSchema.extend({ parentId: z.string() })),
};

/** Lets a form's save wait for photos that are still being imported. */
const importQueue = new TaskQueue();

/** Returns the saved and draft photos of `parentId`, oldest first. */
export function usePhotoList(parentId: string): DraftPhoto[] {
  const savedPhotos = useChildRecords('photo', parentId);
  const draftPhotos = useLocalValue(DRAFT_PHOTOS);
  return useMemo(() => {
    const unattachedPhotos = (draftPhotos ?? []).filter(
      (photo) => photo.parentId === parentId && !savedPhotos.some(({ id }) => id === photo.id),
    );
    return [...savedPhotos, ...unattachedPhotos].sort(
      (first, second) => Date.parse(first.takenAt) - Date.parse(second.takenAt),
    );
  }, [draftPhotos, parentId, savedPhotos]);
}

/** Returns the list that contained `photoId` at mount, also after that photo is deleted. */
export function useSiblingPhotos(photoId: string): DraftPhoto[] {
  const record = useRecord('photo', photoId);
  const draftPhoto = useLocalValue(DRAFT_PHOTOS)?.find(({ id }) => id === photoId);
  const [parentId] = useState(record?.assetId ?? record?.readingId ?? draftPhoto?.parentId ?? '');
  return usePhotoList(parentId);
}

/** Show a rejection of any action with getErrorMessage. */
export function usePhotoListActions() {
  const { importPhoto, attachPhotos, discardPhotos } = usePhotoActions();
  const { getValue, setValue } = useLocalValueActions(DRAFT_PHOTOS);

  async function addImage(image: TemporaryImage, { parentId, mode }: PhotoTarget) {
    const photo = await importPhoto(image);
    if (mode === 'asset') await attachPhotos([photo], { assetId: parentId });
    else await setValue([...(getValue() ?? []), { ...photo, parentId }]);
  }

  /** Rejects if any image fails, after adding the others. */
  async function addImages(images: TemporaryImage[], target: PhotoTarget) {
    const acceptedImages = target.mode === 'singleDraft' ? images.slice(0, 1) : images;
    const imports = acceptedImages.map((image) =>
      importQueue.runTask(() => addImage(image, target)),
    );
    await Promise.all(imports).finally(() => importQueue.waitUntilIdle());
  }

  /** Resolves after pending imports. */
  async function getDraftPhotos(parentId: string): Promise<DraftPhoto[]> {
    await importQueue.waitUntilIdle();
    return (getValue() ?? []).filter((photo) => photo.parentId === parentId);
  }

  /** Also deletes the files of those `photos` that are not attached to a record. */
  async function removeDraftPhotos(photos: DraftPhoto[]) {
    if (photos.length === 0) return;
    const removedIds = new Set(photos.map((photo) => photo.id));
    await setValue((getValue() ?? []).filter((photo) => !removedIds.has(photo.id)));
    await discardPhotos(photos);
  }

  return { addImages, getDraftPhotos, removeDraftPhotos };
}
