import type { FastifyServerOptions } from 'fastify';
import { redactTokens } from '../accounts/tokens';

export interface LogOptions {
  level: 'info' | 'warn' | 'error' | 'silent';
  /** Defaults to standard output. */
  stream?: { write(line: string): void };
}

/** Headers and bodies are never logged, and a share token in a URL is redacted. */
export function createLoggerOptions(options: LogOptions): FastifyServerOptions['logger'] {
  return {
    ...options,
    serializers: {
      req: ({ method, url, ip }) => ({ method, url: redactTokens(url), remoteAddress: ip }),
    },
  };
}
