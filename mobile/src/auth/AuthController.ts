import { ApiError, TaskQueue, userSchema, type LoginRequest, type User } from '@swardline/core';
import { z } from 'zod';
import { createAuthApi, createUserApi } from '../api/createPhoneApi';
import type { Unsubscribe } from '../device/ports';
import { WRITE_FAILED_MESSAGE } from '../store/storage/guardStorage';
import {
  AUTH_KEY,
  FORMAT_VERSION_KEY,
  STORAGE_FORMAT_VERSION,
} from '../store/storage/storageFormat';
import { rethrowWithMessage, UserFacingError } from '../store/UserFacingError';
import { UserStore, type StorePorts } from '../store/UserStore';

export type AuthState =
  | { status: 'loading' | 'loadFailed' | 'newerFormat' }
  /** `expiredUser` is set when the server, not the user, ended the session. */
  | { status: 'signedOut'; expiredUser: User | null }
  | { status: 'signedIn'; user: User; userStore: UserStore };

const storedAuthSchema = z.object({ user: userSchema, isExpired: z.boolean() });
type StoredAuth = z.infer<typeof storedAuthSchema>;

function getSignInErrorMessage(error: unknown): string {
  if (!(error instanceof ApiError)) return WRITE_FAILED_MESSAGE;
  return error.kind === 'http' ? error.message : 'Connect once to sign in';
}

/** Decides who is signed in, and opens and closes that user's store. Transitions run in order. */
export class AuthController {
  readonly authApi: ReturnType<typeof createAuthApi>;
  private readonly listeners = new Set<() => void>();
  private readonly queue = new TaskQueue();
  private state: AuthState = { status: 'loading' };
  private sessionController = new AbortController();

  constructor(private readonly ports: StorePorts) {
    this.authApi = createAuthApi(ports);
  }

  getState = (): AuthState => this.state;

  subscribe = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Resumes the stored session. Needs neither the network nor the keychain. */
  loadSession = (): Promise<void> =>
    this.queue.runTask(async () => {
      if (this.state.status === 'signedIn') return;
      this.setState({ status: 'loading' });
      await this.openStoredSession();
    });

  signIn = (credentials: LoginRequest): Promise<void> =>
    this.queue.runTask(async () => {
      if (this.state.status !== 'signedOut') return;
      try {
        const { user } = await this.authApi.login(credentials);
        await this.ports.storage.setItem(FORMAT_VERSION_KEY, String(STORAGE_FORMAT_VERSION));
        await this.writeAuth({ user, isExpired: false });
      } catch (cause) {
        throw new UserFacingError(getSignInErrorMessage(cause), { cause });
      }
      await this.openStoredSession();
    });

  signOut = (): Promise<void> =>
    this.queue.runTask(async () => {
      if (this.state.status !== 'signedIn') return;
      await this.ports.storage.removeItem(AUTH_KEY).catch(rethrowWithMessage(WRITE_FAILED_MESSAGE));
      await this.closeSession(this.state.userStore);
      // Not awaited, because revoking the tokens can take until the request timeout.
      void Promise.allSettled([this.authApi.logout()]);
      this.setState({ status: 'signedOut', expiredUser: null });
    });

  private async openStoredSession(): Promise<void> {
    try {
      this.setState(await this.readSession());
    } catch {
      this.sessionController.abort();
      this.setState({ status: 'loadFailed' });
    }
  }

  private async readSession(): Promise<AuthState> {
    const { ports } = this;
    const formatVersion = Number(await ports.storage.getItem(FORMAT_VERSION_KEY));
    if (formatVersion > STORAGE_FORMAT_VERSION) return { status: 'newerFormat' };
    const authText = await ports.storage.getItem(AUTH_KEY);
    if (authText === null) return { status: 'signedOut', expiredUser: null };
    const { user, isExpired } = storedAuthSchema.parse(JSON.parse(authText));
    if (isExpired) return { status: 'signedOut', expiredUser: user };

    this.sessionController = new AbortController();
    const { signal } = this.sessionController;
    const api = createUserApi(ports, {
      userId: user.id,
      signal,
      onUserRefreshed: (refreshedUser) =>
        this.updateSession(signal, { user: refreshedUser, isExpired: false }),
      onSessionExpired: () => this.updateSession(signal, { user, isExpired: true }),
    });
    const userStore = await UserStore.loadStore({ userId: user.id, ports, api, signal });
    userStore.sync.startWatching();
    return { status: 'signedIn', user, userStore };
  }

  /** Applies the server's answer to a token refresh, unless `signal` says that its session ended. */
  private updateSession(signal: AbortSignal, { user, isExpired }: StoredAuth): void {
    void this.queue.runTask(async () => {
      const { state } = this;
      if (signal.aborted || state.status !== 'signedIn') return;
      // If this write fails, a later refresh gives the same answer.
      await Promise.allSettled([this.writeAuth({ user, isExpired })]);
      if (isExpired) await this.closeSession(state.userStore);
      this.setState(isExpired ? { status: 'signedOut', expiredUser: user } : { ...state, user });
    });
  }

  private async closeSession(userStore: UserStore): Promise<void> {
    await Promise.allSettled([this.ports.backgroundLocation.stopTracking()]);
    await userStore.settleWrites();
    this.sessionController.abort();
  }

  private writeAuth(auth: StoredAuth): Promise<void> {
    return this.ports.storage.setItem(AUTH_KEY, JSON.stringify(auth));
  }

  private setState(state: AuthState): void {
    this.state = state;
    this.listeners.forEach((listener) => listener());
  }
}
