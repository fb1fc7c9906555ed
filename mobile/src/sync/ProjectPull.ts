import { RECORD_KINDS, type TaggedRecord } from '@swardline/core';
import { deletePhotoFiles } from '../store/photos';
import type { ProjectStore } from '../store/ProjectStore';
import { applyPulledRecord } from '../store/records/entryTransitions';
import type { RecordEntry } from '../store/records/recordEntry';
import type { BatchLimit } from './BatchLimit';
import { updateDeletedParents } from './deletedParents';
import { adoptEpoch } from './epoch';
import { reportProgress } from './reportProgress';

/** One run's pull of one project, taken a page at a time so that other work can go in between. */
export class ProjectPull {
  private completedCount = 0;
  private totalCount = 0;

  constructor(
    readonly project: ProjectStore,
    private readonly limit: BatchLimit,
  ) {}

  /** Resolves to true when another page follows. */
  async pullPage(): Promise<boolean> {
    const { project, limit } = this;
    const { projectId, userStore } = project;
    const { cursor } = project.getState();
    const page = await limit.runRequest(limit.itemCount, () =>
      userStore.api.pullChanges({
        projectId,
        since: cursor ?? undefined,
        limit: limit.itemCount,
        includeTotal: this.completedCount === 0,
      }),
    );
    userStore.correctClock(page.serverTime);

    const isEpochNew = await adoptEpoch(project, page.epoch);
    if (isEpochNew) return true;
    if (page.changes.length > 0) {
      this.completedCount += page.changes.length;
      this.totalCount = Math.max(page.total ?? this.totalCount, this.completedCount);
      reportProgress(project, 'pull', this.completedCount, this.totalCount);
      await this.storeChanges(page.changes);
    }
    project.changeState({ cursor: page.cursor });
    if (!page.more) project.changeState({ lastSyncTimeMs: Date.parse(page.serverTime) });
    return page.more;
  }

  private async storeChanges(changes: TaggedRecord[]): Promise<void> {
    const { project } = this;
    await project.loadRecords();
    const deletedPhotos = changes.filter(
      ({ record }) => record.deleted && project.getEntry('photo', record.id),
    );
    for (const kind of RECORD_KINDS) {
      await project.updateEntries(kind, () =>
        changes
          .filter((change) => change.kind === kind)
          .flatMap((change) => this.mergeChange(change)),
      );
    }
    for (const { record } of deletedPhotos) await deletePhotoFiles(project, record.id);
    updateDeletedParents(project, changes);
  }

  private mergeChange(change: TaggedRecord): RecordEntry[] {
    const current = this.project.getEntry(change.kind, change.record.id);
    if (!current) return [change];
    const merged = applyPulledRecord(current, change.record);
    return merged === current ? [] : [merged];
  }
}
