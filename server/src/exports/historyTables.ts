import {
  ASSET_TYPE_INFO,
  getBudgetBadge,
  getIntervals,
  METER_UNIT_LABELS,
  sortReadings,
  TYPED_DECIMAL_COUNT,
  type Asset,
  type MaintenanceEvent,
  type Meter,
  type Reading,
} from '@swardline/core';
import type { Column, Table } from './columns';
import type { ProjectData } from './projectData';
import { createTimeFormatter, getRecordColumns } from './recordColumns';

type ReadingRow = Reading & { meter: Meter; usage: number | null };
type MaintenanceRow = MaintenanceEvent & { asset: Asset };

function getReadingRows(meter: Meter, projectReadings: readonly Reading[]): ReadingRow[] {
  const readings = sortReadings(projectReadings.filter((reading) => reading.meterId === meter.id));
  const intervals = getIntervals(readings, meter.multiplier);
  return readings.map((reading, index) => ({
    ...reading,
    meter,
    usage: intervals[index - 1]?.usage ?? null,
  }));
}

function createDialColumn(
  label: string,
  getValue: (row: ReadingRow) => number | null,
): Column<ReadingRow> {
  return { label, type: 'number', decimalCount: TYPED_DECIMAL_COUNT, getValue };
}

/** Omits the readings of a deleted meter. */
export function getReadingTable(data: ProjectData): Table<ReadingRow> {
  const { timeZone } = data.project;
  const formatTime = createTimeFormatter(timeZone);
  return {
    rows: data.meters.flatMap((meter) => getReadingRows(meter, data.readings)),
    columns: [
      { label: 'Meter', type: 'text', getValue: (row) => row.meter.label },
      {
        label: `Read at (${timeZone})`,
        type: 'dateTime',
        getValue: (row) => formatTime(row.readAt),
      },
      createDialColumn('Reading', (row) => row.value),
      createDialColumn('Multiplier', (row) => row.meter.multiplier),
      createDialColumn('Use since previous', (row) => row.usage),
      { label: 'Unit', type: 'text', getValue: (row) => METER_UNIT_LABELS[row.meter.unit] },
      { label: 'New baseline', type: 'text', getValue: (row) => (row.baseline ? 'Yes' : null) },
      {
        label: 'Status when saved',
        type: 'text',
        getValue: (row) => row.recommendation && getBudgetBadge(row.recommendation).label,
      },
      {
        label: 'Reduction advised when saved (%)',
        type: 'number',
        getValue: (row) => row.recommendation?.adjustPct ?? null,
      },
      ...getRecordColumns(data),
    ],
  };
}

/** Omits the events of a deleted asset. */
export function getMaintenanceTable(data: ProjectData): Table<MaintenanceRow> {
  const assetsById = new Map(
    [...data.trees, ...data.otherAssets].map((asset) => [asset.id, asset]),
  );
  const rows = data.maintenanceEvents.flatMap((event) => {
    const asset = assetsById.get(event.assetId);
    return asset ? [{ ...event, asset }] : [];
  });
  return {
    rows: rows.sort((first, second) => first.date.localeCompare(second.date)),
    columns: [
      { label: 'Date', type: 'date', getValue: (row) => row.date },
      { label: 'Asset', type: 'text', getValue: (row) => row.asset.label },
      { label: 'Type', type: 'text', getValue: (row) => ASSET_TYPE_INFO[row.asset.type].label },
      { label: 'Action', type: 'text', getValue: (row) => row.action },
      { label: 'Done by', type: 'text', getValue: (row) => row.by },
      { label: 'Notes', type: 'text', getValue: (row) => row.notes },
      { label: 'Asset ID', type: 'text', getValue: (row) => row.assetId },
      ...getRecordColumns(data),
    ],
  };
}
