import {
  clampStamp,
  getParentRef,
  photoSchema,
  type Photo,
  type PhotoFields,
  type PhotoSize,
  type RecordRef,
  type StoredVersion,
  type User,
} from '@swardline/core';
import type { AppContext } from '../context';
import type { Database } from '../db/database';
import { runWithFirmLock } from '../db/runWithFirmLock';
import { createNotFoundError, HttpError } from '../http/HttpError';
import { selectVisibleProjects } from '../projects/authorization';
import { loadVersions, saveVersions } from '../sync/versions';
import { processImage } from './processImage';

function getThumbnailKey(remoteKey: string): string {
  return remoteKey.replace(/\.jpg$/, '.thumb.jpg');
}

function findVisibleRecord(db: Database, user: User, { kind, id }: RecordRef) {
  return db
    .selectFrom('records')
    .select(['projectId', 'deleted', 'recordJson'])
    .where('id', '=', id)
    .where('kind', '=', kind)
    .where('projectId', 'in', selectVisibleProjects(db, user).select('projects.id'))
    .executeTakeFirst();
}

/** The parent may be deleted: its photos are kept in case it is restored. */
async function getParentProjectId(db: Database, user: User, { assetId, readingId }: PhotoFields) {
  const kind = assetId ? 'asset' : 'reading';
  const id = assetId ?? readingId;
  const parent = id && (await findVisibleRecord(db, user, { kind, id }));
  if (!parent) {
    throw createNotFoundError(`photo's ${kind}`);
  }
  return parent.projectId;
}

/** Returns an earlier upload or tombstone of `photo`. Throws if its id names another record. */
async function findStoredPhoto(db: Database, photo: Photo) {
  const stored = (await loadVersions(db, [photo.id])).get(photo.id);
  if (!stored) {
    return undefined;
  }
  if (stored.kind === 'photo' && stored.record.projectId === photo.projectId) {
    const { assetId, readingId, remoteKey } = stored.record;
    if (remoteKey === null || (assetId === photo.assetId && readingId === photo.readingId)) {
      return stored;
    }
  }
  throw new HttpError('id_in_use', 'This ID already belongs to another record.');
}

function savePhotoRecord(db: Database, user: User, photo: Photo, now: Date): Promise<void> {
  return runWithFirmLock(db, user.firmId, async (transaction) => {
    const stored = await findStoredPhoto(transaction, photo);
    if (stored?.record.remoteKey) {
      return;
    }
    let version: StoredVersion = {
      kind: 'photo',
      record: photo,
      writer: { userId: user.id, deviceId: null },
      editId: null,
    };
    if (stored) {
      // A tombstone arrived first. The upload adds its file and leaves that edit in force.
      const { deleted, updatedAt } = stored.record;
      version = { ...stored, record: { ...photo, deleted, updatedAt } };
    }
    await saveVersions(transaction, user.firmId, [version], stored ? [photo.id] : [], now);
  });
}

/** Stores the files and then the record, and returns the remoteKey. A repeat changes nothing. */
export async function savePhoto(
  { db, media, clock }: AppContext,
  user: User,
  fields: PhotoFields,
  upload: Buffer,
): Promise<string> {
  const projectId = await getParentProjectId(db, user, fields);
  const remoteKey = `photos/${projectId}/${fields.id}.jpg`;
  const updatedAt = clampStamp(fields.takenAt, clock.now().toISOString());
  const photo = photoSchema.parse({
    ...fields,
    projectId,
    remoteKey,
    updatedAt,
    createdBy: user.id,
  });

  const stored = await findStoredPhoto(db, photo);
  if (!stored?.record.remoteKey) {
    const { full, thumbnail } = await processImage(upload);
    await Promise.all([
      media.writeFile(remoteKey, full),
      media.writeFile(getThumbnailKey(remoteKey), thumbnail),
    ]);
    await savePhotoRecord(db, user, photo, clock.now());
  }
  return remoteKey;
}

/** Throws 404 when the photo or its parent is deleted. */
export async function getPhotoFileKey(
  db: Database,
  user: User,
  photoId: string,
  size: PhotoSize,
): Promise<string> {
  const row = await findVisibleRecord(db, user, { kind: 'photo', id: photoId });
  if (!row || row.deleted) {
    throw createNotFoundError('photo');
  }
  const record: Photo = JSON.parse(row.recordJson);
  const parentRef = getParentRef({ kind: 'photo', record });
  const parent = parentRef && (await findVisibleRecord(db, user, parentRef));
  if (!record.remoteKey || !parent || parent.deleted) {
    throw createNotFoundError('photo');
  }
  return size === 'thumb' ? getThumbnailKey(record.remoteKey) : record.remoteKey;
}
