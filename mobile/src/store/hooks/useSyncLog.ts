import type { SyncLogEntry } from '@swardline/core';
import { useCallback, useEffect, useState } from 'react';
import { refreshSyncLog, SYNC_LOG_VALUE } from '../../sync/syncLog';
import { restoreVersion } from '../records/editRecords';
import { getErrorMessage } from '../UserFacingError';
import { useLocalValue } from './useLocalValue';
import { useProjectStore } from './useProject';

/** Fetches the open project's log, newest first, and resets its `newConflictCount`. */
export function useSyncLog() {
  const project = useProjectStore();
  const cachedEntries = useLocalValue(SYNC_LOG_VALUE);
  const [fetchedEntries, setFetchedEntries] = useState<SyncLogEntry[] | null>(null);
  const [isLoading, setIsLoading] = useState(true);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const fetchEntries = useCallback(() => {
    refreshSyncLog(project)
      .then((entries) => {
        setFetchedEntries(entries);
        project.changeState({ newConflictCount: 0 });
      })
      .catch((error) => setErrorMessage(getErrorMessage(error)))
      .finally(() => setIsLoading(false));
  }, [project]);

  useEffect(fetchEntries, [fetchEntries]);

  function reloadLog() {
    setIsLoading(true);
    setErrorMessage(null);
    fetchEntries();
  }

  return {
    /** The cached copy until the fetch succeeds. Null when there is none. */
    entries: fetchedEntries ?? cachedEntries,
    isLoading,
    errorMessage,
    reloadLog,
    restoreLoser: ({ kind, loser }: SyncLogEntry) => restoreVersion(project, kind, loser),
  };
}
