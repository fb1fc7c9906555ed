import { queryOptions } from '@tanstack/react-query';
import { api } from '../../data/api';
import { applyPullPage, EMPTY_RECORDS, type ProjectRecords } from './projectRecords';

const POLL_INTERVAL_MS = 5000;
/** Smaller than the server's default, so that the first rows appear sooner. */
const PAGE_CHANGE_COUNT = 2000;

/** Each fetch continues from the cached cursor, and publishes every page as it arrives. */
export function getRecordsQuery(projectId: string) {
  return queryOptions({
    queryKey: ['records', projectId],
    async queryFn({ client, queryKey, signal }) {
      let records = client.getQueryData<ProjectRecords>(queryKey) ?? EMPTY_RECORDS;
      let hasMorePages;
      do {
        const page = await api.pullChanges({
          projectId,
          since: records.cursor,
          limit: PAGE_CHANGE_COUNT,
        });
        signal.throwIfAborted();
        records = applyPullPage(records, page, Date.now());
        client.setQueryData(queryKey, records);
        hasMorePages = page.more || !records.isComplete;
      } while (hasMorePages);
      return records;
    },
    refetchInterval: POLL_INTERVAL_MS,
    structuralSharing: false,
  });
}
