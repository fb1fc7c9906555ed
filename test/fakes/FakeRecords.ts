import { randomUUID } from 'node:crypto';
import {
  planPush,
  validateChange,
  type PastEdit,
  type PullQuery,
  type PullResponse,
  type PushEnvelope,
  type PushResponse,
  type StoredVersion,
  type User,
} from '@swardline/core';
import { formatCursor, parseCursor } from '@swardline/server/sync/cursor';

/** One firm's records and sync log in memory. */
export class FakeRecords {
  versions = new Map<string, StoredVersion & { syncTimeUs: number }>();
  readonly logEntries = [];
  private pastEdits = new Map<string, PastEdit>();
  private syncTimeUs = 0;
  private epoch = randomUUID();

  saveVersion(version: StoredVersion): void {
    this.syncTimeUs += 1;
    this.versions.set(version.record.id, { ...version, syncTimeUs: this.syncTimeUs });
  }

  pushChanges(user: User, projectIds: Set<string>, body: PushEnvelope): PushResponse {
    const serverTime = new Date().toISOString();
    const { versions, pastEdits } = this;
    const plan = planPush(
      body.changes.map((change) => validateChange(change, Date.now(), (json) => json)),
      { user, projectIds, deviceId: body.deviceId ?? null, serverTime, versions, pastEdits },
    );
    plan.versions.forEach((version) => this.saveVersion(version));
    plan.pastEdits.forEach((edit, key) => pastEdits.set(key, edit));
    for (const conflict of plan.conflicts) {
      this.logEntries.unshift({ ...conflict, id: randomUUID(), loggedAt: serverTime });
    }
    return { results: plan.results, serverTime };
  }

  pullChanges(
    projectIds: Set<string>,
    { since, limit = Infinity, includeTotal }: PullQuery,
  ): PullResponse {
    const sinceUs = parseCursor(since);
    const versions = [...this.versions.values()]
      .filter(({ record, syncTimeUs }) => syncTimeUs > sinceUs && projectIds.has(record.projectId))
      .sort((a, b) => a.syncTimeUs - b.syncTimeUs);
    const page = versions.slice(0, limit);
    return {
      changes: page.map(({ kind, record }) => ({ kind, record })),
      cursor: formatCursor(page.at(-1)?.syncTimeUs ?? sinceUs),
      more: versions.length > page.length,
      total: includeTotal ? versions.length : undefined,
      serverTime: new Date().toISOString(),
      epoch: this.epoch,
    };
  }

  /** Returns a function that restores the current records under a new epoch. */
  createBackup(): () => void {
    const backup = { versions: new Map(this.versions), pastEdits: new Map(this.pastEdits) };
    return () => Object.assign(this, backup, { epoch: randomUUID() });
  }
}
