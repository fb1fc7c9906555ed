import { zodResolver } from '@hookform/resolvers/zod';
import {
  maintenanceFormSchema,
  type MaintenanceEvent,
  type MaintenanceFields,
} from '@swardline/core';
import { formatISO } from 'date-fns/formatISO';
import { useController, useForm } from 'react-hook-form';
import { TextAreaField, TextField } from '../../components/Field';
import { FormDialog } from '../../components/FormDialog';
import { Columns } from '../../components/Layout';
import { useToast } from '../../components/ToastProvider';
import { useProject } from '../projects/ProjectLayout';
import { OutdatedNotice } from '../records/OutdatedNotice';
import { useRecords } from '../records/RecordsLayout';
import { useRecordEditor } from '../records/useRecordEditor';
import { AssetField } from './AssetField';

const MAX_SUGGESTION_COUNT = 50;

interface MaintenanceDialogProps {
  /** Absent for a new event. */
  event?: MaintenanceEvent;
  /** The asset of a new event. Without it, the form asks for one. */
  assetId?: string;
  onClose: () => void;
}

export function MaintenanceDialog({ event, assetId, onClose }: MaintenanceDialogProps) {
  const project = useProject();
  const records = useRecords();
  const showToast = useToast();
  const editor = useRecordEditor('maintenance', event);
  const form = useForm({
    resolver: zodResolver(maintenanceFormSchema),
    defaultValues: event ?? {
      assetId: assetId ?? '',
      date: formatISO(new Date(), { representation: 'date' }),
      action: '',
      by: '',
      notes: '',
    },
  });
  const { errors } = form.formState;
  const { field: assetField } = useController({ control: form.control, name: 'assetId' });
  const usedActions = new Set(records.maintenance.items.map(({ action }) => action));

  async function saveEvent(fields: MaintenanceFields) {
    await editor.saveFields(fields);
    showToast('Maintenance saved');
    onClose();
  }

  return (
    <FormDialog
      title={event ? 'Edit maintenance' : 'Add maintenance'}
      form={form}
      submitLabel="Save"
      onSubmit={saveEvent}
      onClose={onClose}
    >
      {editor.isOutdated && <OutdatedNotice />}
      {!assetId && <AssetField {...assetField} error={errors.assetId?.message} />}
      <TextField
        label="Work done"
        placeholder="Crown raised, valve replaced…"
        suggestions={[...usedActions].slice(-MAX_SUGGESTION_COUNT)}
        error={errors.action?.message}
        {...form.register('action')}
      />
      <Columns>
        <TextField
          label="Date"
          type="date"
          error={errors.date?.message}
          {...form.register('date')}
        />
        <TextField
          label="Done by"
          suggestions={[...new Set(project.members.map((member) => member.displayName))]}
          error={errors.by?.message}
          {...form.register('by')}
        />
      </Columns>
      <TextAreaField label="Notes" error={errors.notes?.message} {...form.register('notes')} />
    </FormDialog>
  );
}
