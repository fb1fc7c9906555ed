import { createApiClient, sessionSchema } from '@swardline/core';
import { createStoredValue } from './createStoredValue';

export const storedSession = createStoredValue('swardline.session', sessionSchema);

export const api = createApiClient({
  baseUrl: location.origin,
  tokenStore: {
    load: async () => storedSession.get(),
    save: async (session) => storedSession.set(session),
    clear: async () => storedSession.set(null),
  },
});
