import { projectDocumentSchema } from '../../entities';
import {
  documentListSchema,
  photoUploadResponseSchema,
  type DocumentFields,
  type PhotoFields,
  type PhotoSize,
} from '../schemas/media';
import {
  expectFile,
  expectJson,
  expectNoContent,
  type ProgressListener,
  type SendRequest,
} from '../transport';

/** A Blob or File, or the file reference that React Native's FormData streams from disk. */
export type UploadFile = Blob | { uri: string; name: string; type: string };

/** The input for a native file download. */
export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
}

function createFormData(fields: Record<string, string | null | undefined>, file: UploadFile) {
  const formData = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (typeof value === 'string') {
      formData.append(name, value);
    }
  }
  // The standard FormData type does not declare React Native's file reference.
  formData.append('file', file as Blob);
  return formData;
}

function getPhotoPath(photoId: string, size: PhotoSize): string {
  return `/photos/${photoId}/file${size === 'thumb' ? '?size=thumb' : ''}`;
}

function getDocumentPath(documentId: string): string {
  return `/documents/${documentId}/file`;
}

export function createMediaEndpoints(
  send: SendRequest,
  authorizeDownload: (path: string) => Promise<DownloadRequest>,
) {
  function downloadFile(path: string) {
    return send({ method: 'GET', path, transfer: 'download', parse: expectFile });
  }

  return {
    uploadPhoto: (
      { id, assetId, readingId, takenAt }: PhotoFields,
      file: UploadFile,
      onProgress?: ProgressListener,
    ) =>
      send({
        method: 'POST',
        path: '/photos',
        body: createFormData({ id, assetId, readingId, takenAt }, file),
        transfer: 'upload',
        onProgress,
        parse: expectJson(photoUploadResponseSchema),
      }),

    downloadPhoto: (photoId: string, size: PhotoSize) => downloadFile(getPhotoPath(photoId, size)),

    getPhotoDownloadRequest: (photoId: string, size: PhotoSize) =>
      authorizeDownload(getPhotoPath(photoId, size)),

    /** Without `projectId`, a customer document appears once for each of the customer's projects. */
    listDocuments: (projectId?: string) =>
      send({
        method: 'GET',
        path: '/documents',
        query: { projectId },
        parse: expectJson(documentListSchema),
      }).then(({ documents }) => documents),

    uploadDocument: (
      projectId: string,
      { title, scope }: DocumentFields,
      file: File,
      onProgress?: ProgressListener,
    ) =>
      send({
        method: 'POST',
        path: `/projects/${projectId}/documents`,
        body: createFormData({ title, scope }, file),
        transfer: 'upload',
        onProgress,
        parse: expectJson(projectDocumentSchema),
      }),

    deleteDocument: (documentId: string) =>
      send({ method: 'DELETE', path: `/documents/${documentId}`, parse: expectNoContent }),

    downloadDocument: (documentId: string) => downloadFile(getDocumentPath(documentId)),

    getDocumentDownloadRequest: (documentId: string) =>
      authorizeDownload(getDocumentPath(documentId)),
  };
}
