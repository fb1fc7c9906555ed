import { randomUUID } from 'node:crypto';
import {
  documentFieldsSchema,
  LIMITS,
  projectDocumentSchema,
  type Project,
  type ProjectDocument,
  type User,
} from '@swardline/core';
import type { FastifyRequest } from 'fastify';
import { sql } from 'kysely';
import type { AppContext } from '../context';
import type { Database } from '../db/database';
import { formatTimestamp } from '../db/formatTimestamp';
import { createNotFoundError, HttpError } from '../http/HttpError';
import { selectVisibleProjects } from '../projects/authorization';
import type { MediaStore } from './mediaStore';
import { readUpload } from './readUpload';

const fileInfoSchema = projectDocumentSchema.pick({
  fileName: true,
  mimeType: true,
  sizeBytes: true,
});

const BELONGS_TO_PROJECT = sql<boolean>`
  case
    when documents.customer_name is null then documents.project_id = projects.id
    else lower(documents.customer_name) = lower(projects.customer_name)
  end`;

const SCOPE = sql<ProjectDocument['scope']>`
  case when documents.customer_name is null then 'project' else 'customer' end`;

/** Selects one row for each document in each project that the user may view. */
export function selectDocuments(db: Database, user: User) {
  return selectVisibleProjects(db, user)
    .innerJoin('documents', 'documents.firmId', 'projects.firmId')
    .where(BELONGS_TO_PROJECT)
    .select(['documents.id', 'projects.id as projectId', SCOPE.as('scope')])
    .select(['title', 'fileName', 'mimeType', 'sizeBytes', 'remoteKey'])
    .select((builder) => formatTimestamp(builder.ref('uploadedAt')).as('uploadedAt'))
    .orderBy('documents.uploadedAt', 'desc')
    .orderBy('documents.id');
}

export function getDocument(
  db: Database,
  user: User,
  documentId: string,
): Promise<ProjectDocument> {
  return selectDocuments(db, user)
    .where('documents.id', '=', documentId)
    .executeTakeFirstOrThrow(() => createNotFoundError('document'));
}

/** Streams the file to `remoteKey`, and deletes it again if the upload is refused. */
async function receiveDocument(request: FastifyRequest, media: MediaStore, remoteKey: string) {
  try {
    const { fields, file } = await readUpload(
      request,
      LIMITS.documentBytes,
      async (content, part) => {
        await media.writeFile(remoteKey, content);
        return { fileName: part.filename, mimeType: part.mimetype, sizeBytes: part.file.bytesRead };
      },
    );
    if (file.sizeBytes === 0) {
      throw new HttpError('invalid_request', 'This file is empty.');
    }
    return { ...documentFieldsSchema.parse(fields), ...fileInfoSchema.parse(file) };
  } catch (error) {
    await media.deleteFile(remoteKey);
    throw error;
  }
}

export async function saveDocument(
  { db, media, clock }: AppContext,
  request: FastifyRequest,
  project: Pick<Project, 'id' | 'firmId' | 'customerName'>,
): Promise<ProjectDocument> {
  const id = randomUUID();
  const remoteKey = `documents/${project.firmId}/${id}`;
  const { scope, ...details } = await receiveDocument(request, media, remoteKey);
  const document = { ...details, id, projectId: project.id, remoteKey };
  const customerName = scope === 'customer' ? project.customerName : null;
  const uploadedAt = clock.now();
  await db
    .insertInto('documents')
    .values({ ...document, firmId: project.firmId, customerName, uploadedAt })
    .execute();
  return { ...document, scope, uploadedAt: uploadedAt.toISOString() };
}
