import {
  getProjectDay,
  summarizeMeter,
  summarizeMeters,
  type MeterSummary,
  type ProjectDay,
} from '@swardline/core';
import { useMemo } from 'react';
import { useCurrentTimeMs } from '../../components/useCurrentTimeMs';
import { useChildRecords, useProject, useRecord, useRecords } from '../../store';

/** Returns the current day in the project's time zone. It keeps its identity until midnight. */
export function useProjectToday(): ProjectDay {
  const { timeZone } = useProject();
  const nowMs = useCurrentTimeMs();
  const { month, dayOfMonth } = useMemo(() => getProjectDay(nowMs, timeZone), [nowMs, timeZone]);
  return useMemo(() => ({ month, dayOfMonth }), [month, dayOfMonth]);
}

/** Returns a summary of each meter of the project, worst first. */
export function useMeterSummaries(): MeterSummary[] {
  const { timeZone } = useProject();
  const today = useProjectToday();
  const meters = useRecords('meter');
  const readings = useRecords('reading');
  return useMemo(
    () => summarizeMeters(meters, readings, today, timeZone),
    [meters, readings, today, timeZone],
  );
}

/** Returns undefined when the meter is deleted. */
export function useMeterSummary(meterId: string): MeterSummary | undefined {
  const { timeZone } = useProject();
  const today = useProjectToday();
  const meter = useRecord('meter', meterId);
  const readings = useChildRecords('reading', meterId);
  return useMemo(
    () => meter && summarizeMeter(meter, readings, today, timeZone),
    [meter, readings, today, timeZone],
  );
}
