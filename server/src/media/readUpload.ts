import type { MultipartFile } from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import { HttpError } from '../http/HttpError';

const PART_LIMITS = { files: 1, fields: 10, fieldSize: 4 * 1024 };
const MULTIPART_OVERHEAD_BYTES = 64 * 1024;

function createMalformedError(cause?: unknown): HttpError {
  return new HttpError('invalid_request', 'Send a complete multipart form with one file.', {
    cause,
  });
}

function createTooLargeError(maxFileBytes: number): HttpError {
  return new HttpError('too_large', `This file is larger than ${maxFileBytes / 1024 / 1024} MB.`);
}

/** Turns a parser error into a 400. An error in the consumer, such as a full disk, stays a 500. */
async function* wrapParserErrors<Item>(source: AsyncIterable<Item>): AsyncIterable<Item> {
  try {
    yield* source;
  } catch (cause) {
    throw createMalformedError(cause);
  }
}

/** Reads a multipart form with one file, whose text fields may come before or after the file. */
export async function readUpload<Result extends object>(
  request: FastifyRequest,
  maxFileBytes: number,
  consumeFile: (content: AsyncIterable<Buffer>, part: MultipartFile) => Promise<Result>,
): Promise<{ fields: Record<string, unknown>; file: Result }> {
  if (Number(request.headers['content-length']) > maxFileBytes + MULTIPART_OVERHEAD_BYTES) {
    throw createTooLargeError(maxFileBytes);
  }
  const parts = request.parts({ limits: { ...PART_LIMITS, fileSize: maxFileBytes } });
  const fields: Record<string, unknown> = {};
  let file: Result | undefined;
  for await (const part of wrapParserErrors(parts)) {
    if (part.type === 'field') {
      fields[part.fieldname] = part.value;
      continue;
    }
    file = await consumeFile(wrapParserErrors(part.file), part);
    if (part.file.truncated) {
      throw createTooLargeError(maxFileBytes);
    }
  }
  if (!file) {
    throw createMalformedError();
  }
  return { fields, file };
}
