import { queryOptions } from '@tanstack/react-query';
import { api } from '../../data/api';
import { applyPullPage, EMPTY_RECORDS, type ProjectRecords } from './projectRecords';

const POLL_INTERVAL_MS = 5000;

/** Each fetch continues from the cached cursor, and publishes every page as it arrives. */
export function getRecordsQuery(projectId: string) {
  return queryOptions({
    queryKey: ['records', projectId],
    async queryFn({ client, queryKey, signal }) {
      let records = client.getQueryData<ProjectRecords>(queryKey) ?? EMPTY_RECORDS;
      do {
        const page = await api.pullChanges({ projectId, since: records.cursor });
        signal.throwIfAborted();
        records = applyPullPage(records, page, Date.now());
        client.setQueryData(queryKey, records);
      } while (!records.isComplete);
      return records;
    },
    refetchInterval: POLL_INTERVAL_MS,
    structuralSharing: false,
  });
}
