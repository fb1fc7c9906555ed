import { formatValidationError } from '@swardline/core';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ZodError } from 'zod';
import { createNotFoundError, HttpError } from './HttpError';

function convertToHttpError(error: FastifyError): HttpError {
  if (error instanceof HttpError) {
    return error;
  }
  if (error.validationContext === 'params') {
    return createNotFoundError('address');
  }
  if (error instanceof ZodError) {
    return new HttpError('invalid_request', formatValidationError(error));
  }
  if (error.statusCode === 413) {
    return new HttpError('too_large', 'This is too large to send in one request.');
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new HttpError('invalid_request', error.message);
  }
  return new HttpError('server_error', 'The server had a problem. Try again in a moment.');
}

/** Sends every failure as `{ code, message }`, without the details of an unexpected error. */
export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { statusCode, code, message } = convertToHttpError(error);
  if (statusCode >= 500) {
    request.log.error(error);
  }
  reply.status(statusCode).send({ code, message });
}
