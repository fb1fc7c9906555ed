import { getClockOffsetMs, type ApiClient } from '@swardline/core';
import { FileCache } from '../api/FileCache';
import type { Ports, StoragePort } from '../device/ports';
import { SyncScheduler } from '../sync/SyncScheduler';
import { createPersistedStore, type PersistedStore } from './createPersistedStore';
import { ProjectStore } from './ProjectStore';
import { clockOffsetMeasured, deviceIdAssigned } from './slices/device';
import { settingsChanged, type Settings } from './slices/settings';
import { guardStorage } from './storage/guardStorage';
import { getStateKey, getValueKeyPrefix } from './storage/storageFormat';
import { ValueStore } from './storage/ValueStore';

export interface StorePorts extends Pick<
  Ports,
  'api' | 'appState' | 'clock' | 'files' | 'ids' | 'network' | 'secrets' | 'storage'
> {
  backgroundLocation: Pick<Ports['backgroundLocation'], 'stopTracking'>;
  opener: Pick<Ports['opener'], 'shareFile'>;
}

interface UserStoreOptions {
  userId: string;
  ports: StorePorts;
  api: ApiClient;
  /** Aborting it stops sync and rejects further writes. */
  signal: AbortSignal;
}

/** Everything that the phone holds for one signed-in user. */
export class UserStore {
  readonly userId: string;
  readonly ports: StorePorts;
  readonly api: ApiClient;
  readonly storage: StoragePort;
  readonly redux: PersistedStore;
  readonly values: ValueStore;
  readonly fileCache: FileCache;
  readonly sync: SyncScheduler;
  /** The project opened last. It stays loaded, and is pulled first. */
  openProjectId: string | null = null;
  private readonly projectStores = new Map<string, ProjectStore>();

  /** Rejects when the user's state or unsent work is unreadable. */
  static async loadStore(options: UserStoreOptions): Promise<UserStore> {
    const storage = guardStorage(options.ports.storage, options.signal);
    const redux = await createPersistedStore(storage, getStateKey(options.userId));
    const userStore = new UserStore(options, storage, redux);
    for (const project of userStore.getProjects()) {
      if (project.getState().mayHaveUnsentWork) await project.loadRecords();
    }
    if (redux.getState().device.deviceId === '') {
      redux.dispatch(deviceIdAssigned(options.ports.ids.createUuid()));
    }
    return userStore;
  }

  private constructor(options: UserStoreOptions, storage: StoragePort, redux: PersistedStore) {
    this.userId = options.userId;
    this.ports = options.ports;
    this.api = options.api;
    this.storage = storage;
    this.redux = redux;
    this.values = new ValueStore(storage, getValueKeyPrefix(options.userId, null));
    this.fileCache = new FileCache(options.ports.files);
    this.sync = new SyncScheduler(this, options.signal);
  }

  /** Returns the device time corrected by the last server time. */
  getNowMs(): number {
    return this.ports.clock.getTimeMs() + this.redux.getState().device.clockOffsetMs;
  }

  correctClock(serverTime: string): void {
    const offsetMs = getClockOffsetMs(serverTime, this.ports.clock.getTimeMs());
    this.redux.dispatch(clockOffsetMeasured(offsetMs));
  }

  getProject(projectId: string): ProjectStore {
    const project = this.projectStores.get(projectId) ?? new ProjectStore(this, projectId);
    this.projectStores.set(projectId, project);
    return project;
  }

  getProjects(): ProjectStore[] {
    return Object.keys(this.redux.getState().projects).map((id) => this.getProject(id));
  }

  async openProject(projectId: string): Promise<ProjectStore> {
    this.openProjectId = projectId;
    const project = this.getProject(projectId);
    await project.loadRecords();
    return project;
  }

  async updateSettings(changes: Partial<Settings>): Promise<void> {
    const previousSettings = this.redux.getState().settings;
    this.redux.dispatch(settingsChanged(changes));
    try {
      await this.redux.flushState();
    } catch (error) {
      this.redux.dispatch(settingsChanged(previousSettings));
      throw error;
    }
  }

  /** Resolves once every write that has been started has succeeded or failed. */
  async settleWrites(): Promise<void> {
    await Promise.allSettled([
      ...this.getProjects().map((project) => project.flushWrites()),
      this.values.flushValues(),
      this.redux.flushState(),
    ]);
  }
}
