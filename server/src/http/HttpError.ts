import { API_ERROR_STATUSES, type ApiErrorCode } from '@swardline/core';

/** A refusal that is sent to the client. Clients show `message` to the user. */
export class HttpError extends Error {
  readonly code: ApiErrorCode;
  readonly statusCode: number;

  constructor(code: ApiErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
    this.statusCode = API_ERROR_STATUSES[code];
  }
}

/** Also used for a resource that exists but that the caller may not see. */
export function createNotFoundError(resourceName: string): HttpError {
  return new HttpError('not_found', `This ${resourceName} was not found.`);
}
