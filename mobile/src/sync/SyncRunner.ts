import { ApiError, LIMITS } from '@swardline/core';
import type { ProjectStore } from '../store/ProjectStore';
import type { UserStore } from '../store/UserStore';
import { BatchLimit } from './BatchLimit';
import { storeDocuments } from './documents';
import { purgeSyncedData, refreshProjects } from './membership';
import { PhotoUploader } from './PhotoUploader';
import { ProjectPull } from './ProjectPull';
import { pushChanges } from './pushChanges';
import { refreshSpecies } from './species';
import { refreshSyncLog } from './syncLog';

/** Bounds how long parsing and storing one page delays a save. */
const MAX_PULL_CHANGE_COUNT = 1_000;

/** Returns true when every later request of the run would fail in the same way. */
function isConnectionError(error: unknown): boolean {
  return error instanceof ApiError && (error.status === undefined || error.status === 401);
}

/** Runs the steps of a sync. The caller must not start a run while another is active. */
export class SyncRunner {
  readonly photoUploader = new PhotoUploader();
  private readonly pushLimit = new BatchLimit(LIMITS.pushChangeCount);
  private readonly pullLimit = new BatchLimit(MAX_PULL_CHANGE_COUNT);
  private hasRefreshedSpecies = false;
  private errors: unknown[] = [];

  constructor(private readonly userStore: UserStore) {}

  /** Resolves to the errors of the steps that failed. */
  async runSync(): Promise<unknown[]> {
    this.errors = [];
    try {
      await refreshProjects(this.userStore);
      await this.pushProjects();
      // Ahead of the pull, so that species search works during a long first download.
      await this.runStep(() => this.refreshSpeciesOnce());
      await this.pullProjects(this.getMemberProjects());
      await this.runStep(() => this.refreshDocuments());
      await this.runForEachProject((project) => this.refreshStaleSyncLog(project));
      await this.runForEachProject((project) => this.uploadPhotos(project));
    } catch (error) {
      this.errors.push(error);
    }
    for (const project of this.userStore.getProjects()) {
      await this.runStep(() => this.releaseProject(project));
    }
    await this.runStep(() => this.userStore.redux.flushState());
    return this.errors;
  }

  /** Collects the error of `step`, so that one failing project or endpoint blocks no other. */
  private async runStep<Result>(step: () => Promise<Result>): Promise<Result | undefined> {
    try {
      return await step();
    } catch (error) {
      if (isConnectionError(error)) throw error;
      this.errors.push(error);
      return undefined;
    }
  }

  private async runForEachProject(step: (project: ProjectStore) => Promise<void>): Promise<void> {
    for (const project of this.getMemberProjects()) await this.runStep(() => step(project));
  }

  private getMemberProjects(): ProjectStore[] {
    return this.userStore.getProjects().filter((project) => !project.getState().isRemoved);
  }

  private pushProjects(): Promise<void> {
    return this.runForEachProject((project) => pushChanges(project, this.pushLimit));
  }

  /** Between pages, pushes new work and switches to the project that the user has opened. */
  private async pullProjects(projects: ProjectStore[]): Promise<void> {
    let pulls = projects.map((project) => new ProjectPull(project, this.pullLimit));
    while (true) {
      const { openProjectId } = this.userStore;
      const pull = pulls.find(({ project }) => project.projectId === openProjectId) ?? pulls[0];
      if (!pull) return;
      const hasMorePages = await this.runStep(() => pull.pullPage());
      if (hasMorePages) {
        await this.pushProjects();
      } else {
        pulls = pulls.filter((otherPull) => otherPull !== pull);
        await pull.project.releaseRecords();
      }
    }
  }

  private async refreshSpeciesOnce(): Promise<void> {
    if (this.hasRefreshedSpecies) return;
    await refreshSpecies(this.userStore);
    this.hasRefreshedSpecies = true;
  }

  private async refreshDocuments(): Promise<void> {
    const documents = await this.userStore.api.listDocuments();
    await this.runForEachProject((project) => storeDocuments(project, documents));
  }

  private async refreshStaleSyncLog(project: ProjectStore): Promise<void> {
    if (project.getState().isSyncLogStale) await refreshSyncLog(project);
  }

  private async uploadPhotos(project: ProjectStore): Promise<void> {
    const uploadedCount = await this.photoUploader.uploadPhotos(project, () => this.pushProjects());
    // The pull returns the new photo records, and shows whether their parents still exist.
    if (uploadedCount > 0) await this.pullProjects([project]);
  }

  private async releaseProject(project: ProjectStore): Promise<void> {
    const { isRemoved, mayHaveUnsentWork } = project.getState();
    if (isRemoved && mayHaveUnsentWork) await purgeSyncedData(project);
    await project.releaseRecords();
    await project.values.flushValues();
  }
}
