import { randomUUID } from 'node:crypto';
import { createTreeInput } from '../fakes/recordInputs';

/** Returns the stamp `minutes` after a fixed time in the past. */
export function createStamp(minutes: number): string {
  return new Date(Date.UTC(2020, 5, 1, 0, minutes)).toISOString();
}

/** Returns the change that creates a record from one of the inputs in recordInputs. */
export function createChange(project, kind, input) {
  const record = { projectId: project.id, updatedAt: createStamp(0), ...input };
  return { kind, record, baseUpdatedAt: null, editId: randomUUID() };
}

export function createTreeChange(project, fields = {}) {
  return createChange(project, 'asset', createTreeInput(fields));
}

/** Returns an edit that starts from `base`. By default it is stamped one minute later. */
export function createEdit(base, fields = {}) {
  const baseUpdatedAt = base.record.updatedAt;
  const updatedAt = new Date(Date.parse(baseUpdatedAt) + 60_000).toISOString();
  const record = { ...base.record, updatedAt, ...fields };
  return { kind: base.kind, record, baseUpdatedAt, editId: randomUUID() };
}

/** Pushes from the account's own device, and returns the results. */
export async function pushAs(account, ...changes) {
  const { results } = await account.api.pushChanges({ deviceId: account.user.id, changes });
  return results;
}

export async function pullRecords(account, query = {}) {
  const { changes } = await account.api.pullChanges(query);
  return changes.map(({ record }) => record);
}
