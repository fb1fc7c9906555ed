import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { AuthController } from '@swardline/mobile/src/auth/AuthController';
import type { StoragePort } from '@swardline/mobile/src/device/ports';
import type { StorePorts, UserStore } from '@swardline/mobile/src/store/UserStore';
import { createLimitedStorage } from '../../dev/phone/ports/limitedStorage';
import { MemoryFiles } from './MemoryFiles';

interface AppProcess {
  isKilled: boolean;
  events: EventEmitter;
}

/** Runs the app's real session, store and sync engine in Node. Starts with no reported network. */
export class FakePhone {
  readonly storedValues = new Map<string, string>();
  readonly secretValues = new Map<string, string>();
  readonly files = new MemoryFiles();
  /** Tests spy on these two to observe or fail calls. */
  readonly storage = createLimitedStorage(this.storedValues);
  readonly secrets = createLimitedStorage(this.secretValues);
  readonly sharedPaths: string[] = [];
  clockErrorMs = 0;
  isTracking = false;
  /** The app is killed right after this many more storage writes. */
  remainingWriteCount = Infinity;
  auth: AuthController;
  private isOnline = false;
  private appProcess: AppProcess = { isKilled: false, events: new EventEmitter() };

  constructor(private readonly baseUrl: string) {
    this.auth = new AuthController(this.createPorts());
  }

  get isKilled(): boolean {
    return this.appProcess.isKilled;
  }

  get userStore(): UserStore {
    const state = this.auth.getState();
    if (state.status !== 'signedIn') throw new Error(`Expected signedIn, but was ${state.status}`);
    return state.userStore;
  }

  /** Kills the app if it is running, and starts it on what storage holds. */
  async launchApp(): Promise<void> {
    this.killApp();
    this.remainingWriteCount = Infinity;
    this.appProcess = { isKilled: false, events: new EventEmitter() };
    this.auth = new AuthController(this.createPorts());
    await this.auth.loadSession();
  }

  killApp(): void {
    this.appProcess.isKilled = true;
    // Going offline cancels the retry timer, as the end of a real process would.
    this.appProcess.events.emit('connectivity', false);
  }

  /** Sets what the system reports. Requests still reach the server, so `syncNow` works offline. */
  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    if (!this.isKilled) this.appProcess.events.emit('connectivity', isOnline);
  }

  enterForeground(): void {
    this.appProcess.events.emit('foreground', true);
  }

  getSyncStatus() {
    return this.userStore.redux.getState().syncStatus;
  }

  syncNow(): Promise<void> {
    return this.userStore.sync.syncNow();
  }

  async waitForSync(): Promise<void> {
    const { redux } = this.userStore;
    if (!redux.getState().syncStatus.isRunning) return;
    await new Promise<void>((resolve) => {
      const unsubscribe = redux.subscribe(() => {
        if (redux.getState().syncStatus.isRunning) return;
        unsubscribe();
        resolve();
      });
    });
  }

  private createPorts(): StorePorts {
    const { events } = this.appProcess;
    function watchEvent(name: string, listener: (value: boolean) => void) {
      events.on(name, listener);
      return () => events.off(name, listener);
    }
    return {
      api: { baseUrl: this.baseUrl },
      appState: { watchForeground: (listener) => watchEvent('foreground', listener) },
      backgroundLocation: {
        stopTracking: async () => {
          this.isTracking = false;
        },
      },
      clock: { getTimeMs: () => Date.now() + this.clockErrorMs },
      files: this.files,
      ids: { createUuid: randomUUID },
      network: {
        watchConnectivity: (listener) => {
          listener(this.isOnline);
          return watchEvent('connectivity', listener);
        },
      },
      opener: {
        shareFile: async (path) => {
          this.sharedPaths.push(path);
        },
      },
      secrets: this.bindToProcess(this.secrets),
      storage: this.bindToProcess(this.storage),
    };
  }

  /** Returns a view of `storage` whose calls reject once the current process is killed. */
  private bindToProcess(storage: StoragePort): StoragePort {
    const { appProcess } = this;
    function assertRunning() {
      if (appProcess.isKilled) throw new Error('The app process was killed');
    }
    async function runRead<Result>(read: () => Promise<Result>) {
      assertRunning();
      return read();
    }
    const runWrite = async (write: () => Promise<void>) => {
      assertRunning();
      await write();
      this.remainingWriteCount -= 1;
      if (this.remainingWriteCount === 0) this.killApp();
      assertRunning();
    };
    return {
      getItem: (key) => runRead(() => storage.getItem(key)),
      getAllKeys: () => runRead(() => storage.getAllKeys()),
      multiGet: (keys) => runRead(() => storage.multiGet(keys)),
      setItem: (key, value) => runWrite(() => storage.setItem(key, value)),
      removeItem: (key) => runWrite(() => storage.removeItem(key)),
      multiRemove: (keys) => runWrite(() => storage.multiRemove(keys)),
    };
  }
}
