import { projectDocumentSchema, type ProjectDocument } from '@swardline/core';
import { z } from 'zod';
import type { ProjectStore } from '../store/ProjectStore';
import { getCachedDocumentDirectory } from '../store/storage/filePaths';

export const DOCUMENTS_VALUE = { key: 'documents', schema: z.array(projectDocumentSchema) };

const MAX_FILE_NAME_LENGTH = 100;

function getDirectory({ projectId, userStore }: ProjectStore, documentId: string): string {
  return getCachedDocumentDirectory(userStore.userId, projectId, documentId);
}

/** Keeps the end of `fileName`, whose extension selects the viewer, as one safe path segment. */
export function getDocumentPath(project: ProjectStore, { id, fileName }: ProjectDocument): string {
  const safeName = fileName.slice(-MAX_FILE_NAME_LENGTH).replace(/^\.|[^\w.-]/g, '_');
  return `${getDirectory(project, id)}/${safeName || 'document'}`;
}

/** Stores the project's part of `allDocuments`, and deletes the cached files of the rest. */
export async function storeDocuments(project: ProjectStore, allDocuments: ProjectDocument[]) {
  const documents = allDocuments.filter(({ projectId }) => projectId === project.projectId);
  const storedDocuments = await project.values.loadValue(DOCUMENTS_VALUE);
  if (JSON.stringify(documents) === JSON.stringify(storedDocuments)) return;
  for (const { id } of storedDocuments ?? []) {
    const isDeleted = !documents.some((document) => document.id === id);
    if (isDeleted) await project.userStore.ports.files.deletePath(getDirectory(project, id));
  }
  await project.values.setValue(DOCUMENTS_VALUE, documents);
}

/** Does nothing when the file is cached. `onProgress` receives a fraction from 0 to 1. */
export async function downloadDocument(
  project: ProjectStore,
  document: ProjectDocument,
  onProgress: (fraction: number) => void,
): Promise<void> {
  const { api, fileCache } = project.userStore;
  await fileCache.loadFile({
    path: getDocumentPath(project, document),
    getRequest: () => api.getDocumentDownloadRequest(document.id),
    expectedSizeBytes: document.sizeBytes,
    onProgress: (receivedBytes) => onProgress(receivedBytes / Math.max(document.sizeBytes, 1)),
  });
}
