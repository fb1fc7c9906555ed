import { z } from 'zod';

export const API_ERROR_STATUSES = {
  invalid_request: 400,
  unauthorized: 401,
  invalid_credentials: 401,
  session_expired: 401,
  forbidden: 403,
  not_found: 404,
  id_in_use: 409,
  email_in_use: 409,
  last_manager: 409,
  not_invited: 409,
  link_expired: 410,
  link_revoked: 410,
  too_large: 413,
  invalid_image: 415,
  too_many_attempts: 429,
  server_error: 500,
  mail_failed: 502,
  unavailable: 503,
} as const;
export type ApiErrorCode = keyof typeof API_ERROR_STATUSES;

export const errorBodySchema = z.object({
  code: z.enum(Object.keys(API_ERROR_STATUSES) as ApiErrorCode[]),
  message: z.string(),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;
