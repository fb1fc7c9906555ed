import {
  getParentRef,
  planPush,
  validateChange,
  type PushEnvelope,
  type PushResponse,
  type User,
  type ValidChange,
} from '@swardline/core';
import { hashText } from '../accounts/tokens';
import type { AppContext } from '../context';
import { runWithFirmLock } from '../db/runWithFirmLock';
import { listVisibleProjectIds } from '../projects/authorization';
import { loadPastEdits, savePastEdits } from './pastEdits';
import { saveConflicts } from './syncLog';
import { loadVersions, saveVersions } from './versions';

function listReferencedIds(changes: ValidChange[]): string[] {
  const parentIds = changes.flatMap((change) => getParentRef(change)?.id ?? []);
  return [...changes.map(({ record }) => record.id), ...parentIds];
}

/** Runs a fixed number of statements, whatever the batch size. */
export function pushChanges(
  { db, clock }: AppContext,
  user: User,
  envelope: PushEnvelope,
): Promise<PushResponse> {
  const receivedAtMs = clock.now().getTime();
  const changes = envelope.changes.map((change) => validateChange(change, receivedAtMs, hashText));
  const validChanges = changes.filter((change) => 'record' in change);

  return runWithFirmLock(db, user.firmId, async (transaction) => {
    const projectIds = new Set(await listVisibleProjectIds(transaction, user));
    const versions = await loadVersions(transaction, listReferencedIds(validChanges));
    const updates = validChanges.filter(({ record }) => versions.has(record.id));
    const pastEdits = await loadPastEdits(transaction, updates);

    const now = clock.now();
    const serverTime = now.toISOString();
    const deviceId = envelope.deviceId ?? null;
    const plan = planPush(changes, { user, projectIds, deviceId, serverTime, versions, pastEdits });

    const replacedIds = [...plan.versions.keys()].filter((id) => versions.has(id));
    await saveVersions(transaction, user.firmId, [...plan.versions.values()], replacedIds, now);
    await savePastEdits(transaction, [...plan.pastEdits.values()]);
    await saveConflicts(transaction, plan.conflicts, now);
    return { results: plan.results, serverTime };
  });
}
