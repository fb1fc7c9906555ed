import type { ApiErrorCode, ErrorBody } from './schemas/error';

/** Only `http` is an answer from our server. `invalid_response` covers Wi-Fi portals and proxies. */
type ApiErrorKind = 'network' | 'timeout' | 'invalid_response' | 'http';

interface ApiErrorDetails extends Partial<ErrorBody> {
  status?: number;
}

const TRANSPORT_MESSAGES = {
  network: 'No connection to the server. Check your network and try again.',
  timeout: 'The server took too long to answer. Try again.',
  invalid_response:
    'The server could not be reached. If this Wi-Fi has a login page, open it first.',
};

export class ApiError extends Error {
  readonly kind: ApiErrorKind;
  /** Set when a response arrived. */
  readonly status: number | undefined;
  /** Set when `kind` is `http`. */
  readonly code: ApiErrorCode | undefined;

  constructor(kind: ApiErrorKind, { status, code, message }: ApiErrorDetails = {}) {
    super(message ?? `API request failed: ${kind}`);
    this.name = 'ApiError';
    this.kind = kind;
    this.status = status;
    this.code = code;
  }
}

export function hasApiErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

/** Returns the text to show a user for any error thrown by an API call. */
export function getApiErrorMessage(error: unknown): string {
  if (!(error instanceof ApiError)) {
    return 'Something went wrong. Try again.';
  }
  return error.kind === 'http' ? error.message : TRANSPORT_MESSAGES[error.kind];
}
