import { randomUUID } from 'node:crypto';
import { photoSchema, projectDocumentSchema, type ProjectDocument } from '@swardline/core';
import type { FakeRecords } from './FakeRecords';
import { createErrorResponse, createJsonResponse, type HttpRequest } from './interceptableServer';

/** Photo and document files in memory. */
export class FakeMedia {
  /** By photo or document id. */
  readonly files = new Map<string, Buffer>();
  documents: ProjectDocument[] = [];

  constructor(private readonly records: FakeRecords) {}

  async savePhoto({ body, headers }: HttpRequest, userId: string, projectIds: Set<string>) {
    const form = await new Response(body, {
      headers: { 'content-type': headers['content-type'] },
    }).formData();
    const { file, ...fields } = Object.fromEntries(form);
    const parent = this.records.versions.get(fields.assetId ?? fields.readingId)?.record;
    if (!projectIds.has(parent?.projectId)) {
      return createErrorResponse('not_found', "The photo's parent was not found.");
    }

    const remoteKey = `photos/${fields.id}.jpg`;
    if (!this.files.has(fields.id)) {
      this.files.set(fields.id, Buffer.from(await file.arrayBuffer()));
      const tombstone = this.records.versions.get(fields.id);
      const record = photoSchema.parse({
        ...fields,
        projectId: parent.projectId,
        updatedAt: fields.takenAt,
        createdBy: userId,
        ...tombstone?.record,
        remoteKey,
      });
      const writer = { userId, deviceId: null };
      this.records.saveVersion({ kind: 'photo', writer, editId: null, ...tombstone, record });
    }
    return createJsonResponse({ remoteKey });
  }

  addDocument(projectId: string, fileName: string, content: string): ProjectDocument {
    const document = projectDocumentSchema.parse({
      id: randomUUID(),
      projectId,
      title: 'Irrigation plan',
      fileName,
      mimeType: 'application/pdf',
      sizeBytes: Buffer.byteLength(content),
      remoteKey: 'documents/plan',
      uploadedAt: new Date().toISOString(),
    });
    this.documents.push(document);
    this.files.set(document.id, Buffer.from(content));
    return document;
  }

  getFileResponse(id: string) {
    const body = this.files.get(id);
    if (!body) return createErrorResponse('not_found', 'The file was not found.');
    return { status: 200, headers: { 'content-type': 'application/octet-stream' }, body };
  }
}
