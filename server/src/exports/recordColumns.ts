import type { SyncRecord } from '@swardline/core';
import type { LayerColumn } from './columns';
import type { ProjectData } from './projectData';

/** Returns a function that formats an instant as a `dateTime` value in `timeZone`. */
export function createTimeFormatter(timeZone: string): (instant: string | Date) => string {
  // The Swedish locale's short format is "YYYY-MM-DD HH:mm".
  const format = new Intl.DateTimeFormat('sv-SE', {
    timeZone,
    dateStyle: 'short',
    timeStyle: 'short',
  });
  return (instant) => format.format(new Date(instant));
}

/** Returns the last columns of every layer and sheet. */
export function getRecordColumns({ project, userNames }: ProjectData): LayerColumn<SyncRecord>[] {
  const formatTime = createTimeFormatter(project.timeZone);
  return [
    {
      exportName: 'CREATED_BY',
      label: 'Recorded by',
      type: 'text',
      getValue: (record) => userNames.get(record.createdBy) ?? null,
    },
    {
      exportName: 'UPDATED_AT',
      label: `Last changed (${project.timeZone})`,
      type: 'dateTime',
      getValue: (record) => formatTime(record.updatedAt),
    },
    { exportName: 'ID', label: 'ID', type: 'text', getValue: (record) => record.id },
  ];
}
