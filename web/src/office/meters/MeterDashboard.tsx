import { formatMeterScale, type MeterSummary } from '@swardline/core';
import { IoCreateOutline, IoTrashOutline } from 'react-icons/io5';
import { Button, IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { Stack } from '../../components/Layout';
import { ErrorNotice, Notice } from '../../components/Notice';
import { useDeleteRecord } from '../records/useDeleteRecord';
import { MeterAdvice } from './MeterAdvice';
import { MonthlyUsageCard } from './MonthlyUsageCard';
import { ReadingTable } from './ReadingTable';

interface MeterDashboardProps {
  summary: MeterSummary;
  currentMonth: string;
  onEdit: () => void;
}

export function MeterDashboard({ summary, currentMonth, onEdit }: MeterDashboardProps) {
  const { meter, readings, forecast, note } = summary;
  const deleteAction = useDeleteRecord();

  return (
    <Stack>
      <ErrorNotice error={deleteAction.error} />
      <Card
        title={meter.label}
        description={formatMeterScale(meter)}
        actions={
          <>
            <Button
              variant="secondary"
              label="Edit meter and budgets"
              icon={IoCreateOutline}
              onClick={onEdit}
            />
            <IconButton
              label="Delete meter"
              icon={IoTrashOutline}
              onClick={() => deleteAction.mutate({ kind: 'meter', record: meter })}
            />
          </>
        }
      >
        {note?.warning && <Notice tone={note.tone} message={note.warning} />}
        {forecast ? (
          <MeterAdvice forecast={forecast} unit={meter.unit} />
        ) : (
          <Notice
            tone="info"
            message="No reading this month. Advice appears once the meter is read on the phone."
          />
        )}
      </Card>
      <MonthlyUsageCard summary={summary} currentMonth={currentMonth} />
      {readings.length > 0 && (
        <ReadingTable
          summary={summary}
          onDelete={(record) => deleteAction.mutate({ kind: 'reading', record })}
        />
      )}
    </Stack>
  );
}
