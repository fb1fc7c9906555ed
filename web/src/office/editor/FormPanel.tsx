import { RECORD_KIND_LABELS } from '@swardline/core';
import type { ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { Form } from '../../components/Form';
import { useNavigationGuard } from '../../components/NavigationGuardProvider';
import { useToast } from '../../components/ToastProvider';
import { Panel } from '../../inventory/Panel';
import type { Selection } from '../../map/FeaturePicker';
import { OutdatedNotice } from '../records/OutdatedNotice';
import { useMapNavigation } from './useMapNavigation';

interface FormPanelProps<Values extends FieldValues, Output> {
  kind: Selection['kind'];
  form: UseFormReturn<Values, unknown, Output>;
  editor: { baseRecord?: { id: string }; isOutdated: boolean };
  isDirty: boolean;
  /** Resolves to the saved record, or to null to keep the form open. */
  onSave: (output: Output) => Promise<{ id: string } | null>;
  children: ReactNode;
}

/** The frame of the asset and area forms. It asks before any navigation discards changes. */
export function FormPanel<Values extends FieldValues, Output>({
  kind,
  form,
  editor: { baseRecord, isOutdated },
  isDirty,
  onSave,
  children,
}: FormPanelProps<Values, Output>) {
  const showToast = useToast();
  const { showTables, showRecord } = useMapNavigation();
  const { isSubmitting } = form.formState;
  useNavigationGuard({ isDirty, isSubmitting });

  async function saveRecord(output: Output) {
    const savedRecord = await onSave(output);
    if (!savedRecord) return;
    showToast(`${RECORD_KIND_LABELS[kind]} saved`);
    await showRecord({ kind, id: savedRecord.id }, { replace: true });
  }

  function closeForm() {
    return baseRecord ? showRecord({ kind, id: baseRecord.id }) : showTables();
  }

  return (
    <Panel
      title={`${baseRecord ? 'Edit' : 'New'} ${kind}`}
      notice={isOutdated && !isSubmitting && <OutdatedNotice />}
      onBack={closeForm}
    >
      <Form form={form} submitLabel={`Save ${kind}`} onSubmit={saveRecord} onCancel={closeForm}>
        {children}
      </Form>
    </Panel>
  );
}
