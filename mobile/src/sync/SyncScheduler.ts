import { syncStatusChanged, type SyncStatus } from '../store/slices/syncStatus';
import { getErrorMessage } from '../store/UserFacingError';
import type { UserStore } from '../store/UserStore';
import { SyncRunner } from './SyncRunner';

const FIRST_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 60_000;

/** Decides when to sync: one run at a time, with exponential backoff after a failure. */
export class SyncScheduler {
  private readonly runner: SyncRunner;
  private activeRuns: Promise<void> | null = null;
  private isRunRequested = false;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private retryDelayMs = FIRST_RETRY_DELAY_MS;

  constructor(
    private readonly userStore: UserStore,
    private readonly signal: AbortSignal,
  ) {
    this.runner = new SyncRunner(userStore);
  }

  /** Syncs at start, on reconnect and on return to the app, until the signal is aborted. */
  startWatching(): void {
    const { appState, network } = this.userStore.ports;
    const stopWatchingNetwork = network.watchConnectivity((isOnline) => {
      this.setStatus({ isOnline });
      this.resetBackoff();
      if (isOnline) void this.syncNow();
    });
    const stopWatchingAppState = appState.watchForeground((isForeground) => {
      if (isForeground) this.requestSync();
    });
    this.signal.addEventListener('abort', () => {
      stopWatchingNetwork();
      stopWatchingAppState();
      this.resetBackoff();
    });
  }

  /** Does nothing offline, because reconnecting starts a run. */
  requestSync(): void {
    if (this.isOnline()) void this.requestRun();
  }

  /** Runs even when the system reports no network. Never rejects: a failure sets the status. */
  syncNow(): Promise<void> {
    this.runner.photoUploader.deferredPhotoIds.clear();
    return this.requestRun();
  }

  private requestRun(): Promise<void> {
    if (this.signal.aborted) return Promise.resolve();
    this.isRunRequested = true;
    this.activeRuns ??= this.runWhileRequested();
    return this.activeRuns;
  }

  private async runWhileRequested(): Promise<void> {
    this.setStatus({ isRunning: true });
    let errors: unknown[] = [];
    while (this.isRunRequested) {
      this.isRunRequested = false;
      errors = await this.runner.runSync();
    }
    this.activeRuns = null;
    const hasFailed = errors.length > 0;
    this.setStatus({
      isRunning: false,
      progress: null,
      errorMessage: hasFailed ? getErrorMessage(errors[0]) : null,
    });
    if (hasFailed || this.runner.photoUploader.deferredPhotoIds.size > 0) this.scheduleRetry();
    else this.resetBackoff();
  }

  private scheduleRetry(): void {
    if (this.retryTimer !== undefined || this.signal.aborted || !this.isOnline()) return;
    this.retryTimer = setTimeout(() => {
      this.retryTimer = undefined;
      void this.syncNow();
    }, this.retryDelayMs);
    this.retryDelayMs = Math.min(this.retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  private resetBackoff(): void {
    clearTimeout(this.retryTimer);
    this.retryTimer = undefined;
    this.retryDelayMs = FIRST_RETRY_DELAY_MS;
  }

  private isOnline(): boolean {
    return this.userStore.redux.getState().syncStatus.isOnline;
  }

  private setStatus(changes: Partial<SyncStatus>): void {
    this.userStore.redux.dispatch(syncStatusChanged(changes));
  }
}
