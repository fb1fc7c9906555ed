import { getProjectDay, type ProjectDay } from '@swardline/core';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useProject } from '../projects/ProjectLayout';
import { useRecords } from '../records/RecordsLayout';
import { getRecordsQuery } from '../records/recordsQuery';

/** Returns the project's day at the latest pull, so a page left open moves on to the next month. */
export function useProjectToday(): ProjectDay {
  const { id, timeZone } = useProject();
  const { clockOffsetMs } = useRecords();
  const { dataUpdatedAt } = useQuery(getRecordsQuery(id));
  const { month, dayOfMonth } = getProjectDay(dataUpdatedAt + clockOffsetMs, timeZone);
  return useMemo(() => ({ month, dayOfMonth }), [month, dayOfMonth]);
}
