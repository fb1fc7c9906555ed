import {
  formatMonth,
  formatMonthRange,
  formatVolumeWithConversion,
  getMonthlyUsage,
  getMonthRange,
  listMonths,
  METER_UNIT_SYMBOLS,
  shiftMonth,
  type MeterSummary,
  type MonthlyUsage,
} from '@swardline/core';
import { monthsInYear } from 'date-fns/constants';
import { useState } from 'react';
import { IoChevronBackOutline, IoChevronForwardOutline } from 'react-icons/io5';
import { IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { DataTable, type Column } from '../../components/DataTable';
import { Row } from '../../components/Layout';
import { SegmentedControl } from '../../components/SegmentedControl';
import { StatusPill } from '../../components/StatusPill';
import { useUnitSystem } from '../../components/UnitSwitch';
import { useProject } from '../projects/ProjectLayout';
import { MonthlyUsageChart } from './MonthlyUsageChart';

const VIEW_OPTIONS = [
  { value: 'chart', label: 'Chart' },
  { value: 'table', label: 'Table' },
] as const;

interface MonthlyUsageCardProps {
  summary: MeterSummary;
  currentMonth: string;
}

export function MonthlyUsageCard({ summary, currentMonth }: MonthlyUsageCardProps) {
  const { meter, readings } = summary;
  const { timeZone } = useProject();
  const unitSystem = useUnitSystem();
  const [view, setView] = useState<'chart' | 'table'>('chart');
  const [yearOffset, setYearOffset] = useState(0);

  const firstMonth = shiftMonth(currentMonth, (yearOffset - 1) * monthsInYear + 1);
  const rows = getMonthlyUsage(meter, readings, listMonths(firstMonth, monthsInYear), timeZone);
  const { startMs } = getMonthRange(firstMonth, timeZone);
  const hasEarlierReadings = readings.some((reading) => Date.parse(reading.readAt) < startMs);

  const formatCell = (volume: number | null) =>
    volume === null ? '–' : formatVolumeWithConversion(volume, meter.unit, unitSystem);
  const columns: Column<MonthlyUsage>[] = [
    { header: 'Month', renderCell: (row) => formatMonth(row.month) },
    { header: 'Actual', isNumeric: true, renderCell: (row) => formatCell(row.actual) },
    { header: 'Budget', isNumeric: true, renderCell: (row) => formatCell(row.budget) },
    {
      header: 'Note',
      renderCell: (row) => (
        <Row>
          {row.isOverBudget && <StatusPill label="Over budget" tone="danger" />}
          {row.isPartial && <StatusPill label="Part of the month" tone="neutral" />}
        </Row>
      ),
    },
  ];

  return (
    <Card
      title="Actual against budget"
      description={`${formatMonthRange(firstMonth, monthsInYear)}, in ${METER_UNIT_SYMBOLS[meter.unit]}`}
      actions={
        <>
          <IconButton
            label="Earlier year"
            icon={IoChevronBackOutline}
            disabled={!hasEarlierReadings}
            onClick={() => setYearOffset(yearOffset - 1)}
          />
          <IconButton
            label="Later year"
            icon={IoChevronForwardOutline}
            disabled={yearOffset === 0}
            onClick={() => setYearOffset(yearOffset + 1)}
          />
          <SegmentedControl label="View" options={VIEW_OPTIONS} value={view} onChange={setView} />
        </>
      }
    >
      {view === 'chart' ? (
        <MonthlyUsageChart rows={rows} formatValue={formatCell} />
      ) : (
        <DataTable
          label="Use by month"
          columns={columns}
          rows={rows.toReversed()}
          getRowKey={(row) => row.month}
        />
      )}
    </Card>
  );
}
