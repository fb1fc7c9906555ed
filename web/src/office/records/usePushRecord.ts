import {
  createEditStamp,
  type PushChange,
  type RecordByKind,
  type RecordKind,
} from '@swardline/core';
import { useQueryClient } from '@tanstack/react-query';
import { v4 as createId } from 'uuid';
import { api } from '../../data/api';
import { UserFacingError } from '../../getErrorMessage';
import { applyChanges } from './projectRecords';
import { useRecords } from './RecordsLayout';
import { getRecordsQuery } from './recordsQuery';

/** Each tab is its own device, so the server also logs a version that another tab overwrote. */
const deviceId = createId();

const CONFLICT_MESSAGE =
  'Someone saved a newer version first, so yours went to the sync log. Save again to replace theirs.';

/**
 * Returns a function that saves one edit. `record.updatedAt` is ignored, and `baseUpdatedAt` is
 * the version that the edit started from. It rejects on a conflict or a rejection.
 */
export function usePushRecord() {
  const queryClient = useQueryClient();
  const { clockOffsetMs } = useRecords();

  return async function pushRecord<Kind extends RecordKind>(
    kind: Kind,
    record: RecordByKind[Kind],
    baseUpdatedAt: string | null,
  ): Promise<RecordByKind[Kind]> {
    const { queryKey } = getRecordsQuery(record.projectId);
    const latestVersion = queryClient.getQueryData(queryKey)?.[kind].byId.get(record.id);
    const updatedAt = createEditStamp(
      Date.now() + clockOffsetMs,
      latestVersion?.updatedAt ?? baseUpdatedAt,
    );
    // The compiler cannot correlate a generic `kind` with its `record`.
    const change = {
      kind,
      record: { ...record, updatedAt },
      baseUpdatedAt,
      editId: createId(),
    } as PushChange;

    const [result] = (await api.pushChanges({ deviceId, changes: [change] })).results;
    if (!result) throw new Error('The push response has no result');
    if (result.status === 'rejected') throw new UserFacingError(result.message);

    const storedRecord =
      result.status === 'conflict' ? result.winner : { ...record, updatedAt: result.updatedAt };
    // A pull that started before the push would overwrite the stored version with an older one.
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(
      queryKey,
      (records) => records && applyChanges(records, [{ kind, record: storedRecord }]),
    );
    void queryClient.invalidateQueries({ queryKey });

    if (result.status === 'conflict') throw new UserFacingError(CONFLICT_MESSAGE);
    return { ...record, updatedAt: result.updatedAt };
  };
}
