import {
  formatDialValue,
  formatIntervalUsage,
  formatProjectDateTime,
  getAuthorName,
  getHistoryEntry,
  type MeterSummary,
  type Reading,
} from '@swardline/core';
import { IoTrashOutline } from 'react-icons/io5';
import { IconButton } from '../../components/Button';
import { DataTable, type Column } from '../../components/DataTable';
import { StatusPill } from '../../components/StatusPill';
import { useUnitSystem } from '../../components/UnitSwitch';
import { PhotoGallery } from '../photos/PhotoGallery';
import { useProject } from '../projects/ProjectLayout';
import { useRecords } from '../records/RecordsLayout';

interface ReadingTableProps {
  summary: MeterSummary;
  onDelete: (reading: Reading) => void;
}

export function ReadingTable({ summary: { meter, readings }, onDelete }: ReadingTableProps) {
  const project = useProject();
  const photosById = useRecords().photo.byId;
  const unitSystem = useUnitSystem();

  function renderUsage(reading: Reading) {
    const { interval, note } = getHistoryEntry(
      readings,
      readings.indexOf(reading),
      meter.multiplier,
    );
    return (
      <>
        <p>{formatIntervalUsage(interval, meter.unit, unitSystem)}</p>
        {note && <StatusPill label={note.label} tone={note.tone} />}
      </>
    );
  }

  function renderPhoto({ photoId }: Reading) {
    const photo = photoId === null ? undefined : photosById.get(photoId);
    return photo && !photo.deleted && <PhotoGallery photos={[photo]} />;
  }

  const columns: Column<Reading>[] = [
    {
      header: 'Read at (site time)',
      renderCell: ({ readAt, createdBy }) => (
        <>
          <time dateTime={readAt}>{formatProjectDateTime(readAt, project.timeZone)}</time>
          <small>{getAuthorName(project, createdBy)}</small>
        </>
      ),
    },
    {
      header: 'Reading',
      isNumeric: true,
      renderCell: ({ value }) => <strong>{formatDialValue(value)}</strong>,
    },
    { header: 'Use', renderCell: renderUsage },
    { header: 'Photo', renderCell: renderPhoto },
  ];

  return (
    <DataTable
      label="Readings"
      columns={columns}
      rows={readings.toReversed()}
      getRowKey={(reading) => reading.id}
      renderActions={(reading) => (
        <IconButton
          label={`Delete reading ${formatDialValue(reading.value)}`}
          icon={IoTrashOutline}
          onClick={() => onDelete(reading)}
        />
      )}
    />
  );
}
