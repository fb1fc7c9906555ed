import { resolve } from 'node:path';

export function resolveFromRoot(path: string): string {
  return resolve(import.meta.dirname, '..', path);
}
