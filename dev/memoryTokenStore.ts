import type { Session, TokenStore } from '@swardline/core';

export function createMemoryTokenStore(session: Session | null = null): TokenStore {
  return {
    load: async () => session,
    async save(newSession) {
      session = newSession;
    },
    async clear() {
      session = null;
    },
  };
}
