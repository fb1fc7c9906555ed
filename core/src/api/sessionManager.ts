import { userSchema } from '../entities';
import { ApiError, hasApiErrorCode } from './ApiError';
import { sessionSchema, type LoginRequest, type Session } from './schemas/auth';
import { expectJson, expectNoContent, type ApiRequest, type Transport } from './transport';

/** Holds the signed-in session. `load` runs before every request. */
export interface TokenStore {
  load(): Promise<Session | null>;
  save(session: Session): Promise<void>;
  clear(): Promise<void>;
}

export interface SessionOptions {
  tokenStore: TokenStore;
  /** Called after our server has refused the refresh token and the token store has been cleared. */
  onSessionExpired?: () => void;
}

function createSignedOutError(): ApiError {
  return new ApiError('http', { status: 401, code: 'session_expired', message: 'Sign in again.' });
}

function createAuthHeaders(session: Session): Record<string, string> {
  return { Authorization: `Bearer ${session.accessToken}` };
}

export function createSessionManager(transport: Transport, options: SessionOptions) {
  const { tokenStore, onSessionExpired } = options;
  const refreshesByAccessToken = new Map<string, Promise<Session>>();

  async function loadSession(): Promise<Session> {
    const session = await tokenStore.load();
    if (!session) {
      throw createSignedOutError();
    }
    return session;
  }

  /** Throws if `session` was signed out meanwhile, so that nothing continues as the next user. */
  async function reloadSession(session: Session): Promise<Session> {
    const stored = await loadSession();
    if (stored.refreshToken !== session.refreshToken) {
      throw createSignedOutError();
    }
    return stored;
  }

  async function refreshSession(expired: Session): Promise<Session> {
    const stored = await reloadSession(expired);
    if (stored.accessToken !== expired.accessToken) {
      return stored;
    }
    const refreshed = await transport({
      method: 'POST',
      path: '/auth/refresh',
      body: { refreshToken: expired.refreshToken },
      parse: expectJson(sessionSchema),
    }).catch(async (error: unknown) => {
      if (hasApiErrorCode(error, 'session_expired')) {
        await reloadSession(expired);
        await tokenStore.clear();
        onSessionExpired?.();
      }
      throw error;
    });
    await reloadSession(expired);
    await tokenStore.save(refreshed);
    return refreshed;
  }

  function shareRefresh(expired: Session): Promise<Session> {
    const { accessToken } = expired;
    const refresh =
      refreshesByAccessToken.get(accessToken) ??
      refreshSession(expired).finally(() => refreshesByAccessToken.delete(accessToken));
    refreshesByAccessToken.set(accessToken, refresh);
    return refresh;
  }

  async function send<Result>(request: ApiRequest<Result>): Promise<Result> {
    const session = await loadSession();
    try {
      return await transport(request, createAuthHeaders(session));
    } catch (error) {
      if (!hasApiErrorCode(error, 'unauthorized')) {
        throw error;
      }
      return transport(request, createAuthHeaders(await shareRefresh(session)));
    }
  }

  function getCurrentUser() {
    return send({ method: 'GET', path: '/me', parse: expectJson(userSchema) });
  }

  /** Returns headers whose access token the server has just accepted. */
  async function getVerifiedHeaders(): Promise<Record<string, string>> {
    const session = await loadSession();
    await getCurrentUser();
    return createAuthHeaders(await reloadSession(session));
  }

  async function login(credentials: LoginRequest): Promise<Session> {
    const session = await transport({
      method: 'POST',
      path: '/auth/login',
      body: credentials,
      parse: expectJson(sessionSchema),
    });
    await tokenStore.save(session);
    return session;
  }

  /** Clears the token store first, then revokes the tokens if the server can be reached. */
  async function logout(): Promise<void> {
    const session = await tokenStore.load();
    await tokenStore.clear();
    if (session) {
      await transport({
        method: 'POST',
        path: '/auth/logout',
        body: { refreshToken: session.refreshToken },
        parse: expectNoContent,
      }).catch(() => {
        // Signing out must work offline. The discarded tokens expire on the server.
      });
    }
  }

  return { send, login, logout, getCurrentUser, getVerifiedHeaders };
}
