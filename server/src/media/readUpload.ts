import type { MultipartFile } from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import { HttpError } from '../http/HttpError';

const FIELD_LIMITS = { files: 1, fields: 10, fieldSize: 4 * 1024 };
const MULTIPART_OVERHEAD_BYTES = 64 * 1024;

/** Reports the parser's errors as the client's fault. The consumer's errors do not pass through. */
async function* readParts(request: FastifyRequest, maxFileBytes: number) {
  try {
    yield* request.parts({ limits: { ...FIELD_LIMITS, fileSize: maxFileBytes } });
  } catch (cause) {
    throw createMalformedError(cause);
  }
}

function createMalformedError(cause?: unknown): HttpError {
  return new HttpError('invalid_request', 'Send a multipart form with one `file` part.', { cause });
}

function createTooLargeError(maxFileBytes: number): HttpError {
  return new HttpError('too_large', `This file is larger than ${maxFileBytes / 1024 / 1024} MB.`);
}

/** Reads a multipart form with one file, whose text fields may come before or after the file. */
export async function readUpload<File extends object>(
  request: FastifyRequest,
  maxFileBytes: number,
  consumeFile: (part: MultipartFile) => Promise<File>,
): Promise<{ fields: Record<string, unknown>; file: File }> {
  if (Number(request.headers['content-length']) > maxFileBytes + MULTIPART_OVERHEAD_BYTES) {
    throw createTooLargeError(maxFileBytes);
  }
  const fields: Record<string, unknown> = {};
  let file: File | undefined;
  for await (const part of readParts(request, maxFileBytes)) {
    if (part.type === 'field') {
      fields[part.fieldname] = part.value;
      continue;
    }
    file = await consumeFile(part);
    if (part.file.truncated) {
      throw createTooLargeError(maxFileBytes);
    }
  }
  if (!file) {
    throw createMalformedError();
  }
  return { fields, file };
}
