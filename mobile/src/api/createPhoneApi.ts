import {
  createApiClient,
  sessionSchema,
  type ApiClient,
  type TokenStore,
  type User,
} from '@swardline/core';
import type { Ports, SecretsPort } from '../device/ports';

const SESSION_SECRET_KEY = 'session';

type ApiPorts = Pick<Ports, 'api' | 'secrets'>;

interface UserApiOptions {
  userId: string;
  /** Every call fails once this is aborted. */
  signal: AbortSignal;
  onUserRefreshed: (user: User) => void;
  onSessionExpired: () => void;
}

function createTokenStore(secrets: SecretsPort): TokenStore {
  return {
    async load() {
      const text = await secrets.getItem(SESSION_SECRET_KEY);
      return text === null ? null : sessionSchema.parse(JSON.parse(text));
    },
    save: (session) => secrets.setItem(SESSION_SECRET_KEY, JSON.stringify(session)),
    clear: () => secrets.removeItem(SESSION_SECRET_KEY),
  };
}

export function createAuthApi({ api, secrets }: ApiPorts) {
  const tokenStore = createTokenStore(secrets);
  const { login, logout, forgotPasswordUrl } = createApiClient({ ...api, tokenStore });
  return { login, logout, forgotPasswordUrl };
}

/** Creates a client that only ever sends the tokens of `userId`. */
export function createUserApi({ api, secrets }: ApiPorts, options: UserApiOptions): ApiClient {
  const { userId, signal, onUserRefreshed, onSessionExpired } = options;
  const tokenStore = createTokenStore(secrets);
  return createApiClient({
    ...api,
    onSessionExpired,
    tokenStore: {
      ...tokenStore,
      async load() {
        const session = await tokenStore.load();
        if (signal.aborted) return null;
        if (session?.user.id === userId) return session;
        // A device backup restores storage but not the keychain.
        onSessionExpired();
        return null;
      },
      async save(session) {
        await tokenStore.save(session);
        onUserRefreshed(session.user);
      },
    },
  });
}
