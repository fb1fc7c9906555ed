/** The original of a photo taken on this phone. Until it is uploaded, this is the only copy. */
export function getPhotoPath(userId: string, photoId: string): string {
  return `users/${userId}/photos/${photoId}.jpg`;
}

/** Holds only files that can be downloaded again. */
export function getCacheDirectory(userId: string, projectId: string): string {
  return `users/${userId}/cache/${projectId}`;
}

export function getCachedPhotoDirectory(
  userId: string,
  projectId: string,
  photoId: string,
): string {
  return `${getCacheDirectory(userId, projectId)}/photos/${photoId}`;
}

export function getCachedDocumentDirectory(
  userId: string,
  projectId: string,
  documentId: string,
): string {
  return `${getCacheDirectory(userId, projectId)}/documents/${documentId}`;
}

export function getUnsentWorkPath(userId: string): string {
  return `users/${userId}/swardline-unsent-work.json`;
}
