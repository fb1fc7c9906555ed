import { hash, randomBytes } from 'node:crypto';

const TOKEN_BYTES = 32;
/** Longer than a UUID, so that ids stay in the logs. A token has 43 characters. */
const TOKEN_PATTERN = /[\w-]{37,}/g;

export function createToken(): string {
  return randomBytes(TOKEN_BYTES).toString('base64url');
}

export function hashText(text: string): string {
  return hash('sha256', text, 'base64url');
}

export function redactTokens(text: string): string {
  return text.replace(TOKEN_PATTERN, '[redacted]');
}
