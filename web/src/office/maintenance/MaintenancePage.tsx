import {
  formatCalendarDate,
  getAssetName,
  getAssetSummary,
  type Asset,
  type MaintenanceEvent,
} from '@swardline/core';
import { useMemo, useState } from 'react';
import { IoAddOutline, IoConstructOutline } from 'react-icons/io5';
import { Link } from 'react-router';
import { Button } from '../../components/Button';
import { DataTable, type Column } from '../../components/DataTable';
import { EmptyState, LoadingState, NoMatchesState } from '../../components/EmptyState';
import { ErrorNotice } from '../../components/Notice';
import { SearchBox } from '../../components/SearchBox';
import { filterRows, sortRows } from '../../data/rows';
import { ProjectPage } from '../projects/ProjectPage';
import { useRecords } from '../records/RecordsLayout';
import { useMaintenanceActions } from './useMaintenanceActions';

interface MaintenanceRow {
  event: MaintenanceEvent;
  asset: Asset;
}

const COLUMNS: Column<MaintenanceRow>[] = [
  {
    header: 'Date',
    renderCell: ({ event }) => <time dateTime={event.date}>{formatCalendarDate(event.date)}</time>,
  },
  {
    header: 'Asset',
    renderCell: ({ asset }) => (
      <>
        <Link to={`/projects/${asset.projectId}/map/assets/${asset.id}`}>
          {getAssetName(asset)}
        </Link>
        <small>{getAssetSummary(asset)}</small>
      </>
    ),
  },
  {
    header: 'Work done',
    renderCell: ({ event }) => (
      <>
        {event.action}
        <small>{event.notes}</small>
      </>
    ),
  },
  { header: 'Done by', renderCell: ({ event }) => event.by },
];

function getSearchTexts({ event, asset }: MaintenanceRow): string[] {
  return [event.action, event.by, event.notes, asset.label, getAssetSummary(asset)];
}

export function MaintenancePage() {
  const records = useRecords();
  const { openNewEvent, deleteError, dialog, renderButtons } = useMaintenanceActions();
  const [searchText, setSearchText] = useState('');
  const rows = useMemo(
    () =>
      sortRows(records.maintenance.items, (event) => Date.parse(event.date), 'descending').flatMap(
        (event) => {
          const asset = records.asset.byId.get(event.assetId);
          return asset && !asset.deleted ? { event, asset } : [];
        },
      ),
    [records.maintenance, records.asset],
  );

  function renderRows() {
    if (!records.isComplete) return <LoadingState label="Loading maintenance…" />;
    if (rows.length === 0) {
      return (
        <EmptyState
          icon={IoConstructOutline}
          title="No maintenance yet"
          hint="Record pruning, repairs and inspections here. Crews see each asset’s history on their phones."
        />
      );
    }
    const matches = filterRows(rows, searchText, getSearchTexts);
    return (
      <>
        <SearchBox label="Search maintenance" value={searchText} onChange={setSearchText} />
        {matches.length === 0 ? (
          <NoMatchesState />
        ) : (
          <DataTable
            key={searchText}
            label="Maintenance"
            columns={COLUMNS}
            rows={matches}
            getRowKey={({ event }) => event.id}
            renderActions={({ event }) => renderButtons(event)}
          />
        )}
      </>
    );
  }

  return (
    <ProjectPage
      title="Maintenance"
      actions={<Button label="Add maintenance" icon={IoAddOutline} onClick={openNewEvent} />}
    >
      <ErrorNotice error={deleteError} />
      {renderRows()}
      {dialog}
    </ProjectPage>
  );
}
