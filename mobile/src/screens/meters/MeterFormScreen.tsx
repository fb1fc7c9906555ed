import { zodResolver } from '@hookform/resolvers/zod';
import {
  canDeleteRecord,
  getMeterFormValues,
  meterFormSchema,
  NEW_METER_FIELDS,
  type Meter,
  type MeterFields,
} from '@swardline/core';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../components/Button';
import { useConfirm } from '../../components/ConfirmProvider';
import { DeletedRecordScreen } from '../../components/DeletedRecordScreen';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenContent';
import { useToast } from '../../components/ToastProvider';
import { useAsyncAction } from '../../components/useAsyncAction';
import { useDiscardGuard } from '../../components/useDiscardGuard';
import { usePorts } from '../../device/PortsContext';
import type { ScreenProps } from '../../navigation/routes';
import { useCurrentUser, useRecord, useRecordActions } from '../../store';
import { colors } from '../../theme';
import { BudgetFields } from './BudgetFields';
import { MeterSetupFields } from './MeterSetupFields';
import { useProjectToday } from './useMeterSummaries';

export function MeterFormScreen({ navigation, route }: ScreenProps<'MeterForm'>) {
  const { projectId, meterId, assetId, budgetMonth } = route.params;
  const { ids } = usePorts();
  const user = useCurrentUser();
  const { saveRecord, deleteRecord } = useRecordActions();
  const requestConfirmation = useConfirm();
  const showToast = useToast();
  const { runAction, isBusy, errorMessage } = useAsyncAction();

  const today = useProjectToday();
  const asset = useRecord('asset', assetId);
  const [meter] = useState(useRecord('meter', meterId));
  const [id] = useState(() => meterId ?? ids.createUuid());
  const [startMonth] = useState(budgetMonth ?? today.month);
  const [defaultValues] = useState(() => {
    const assetFields = asset && { label: asset.label, assetId: asset.id };
    return getMeterFormValues(meter ?? { ...NEW_METER_FIELDS, ...assetFields }, startMonth);
  });
  const form = useForm({ resolver: zodResolver(meterFormSchema), defaultValues });
  const disableGuard = useDiscardGuard(form.formState.isDirty);

  async function saveMeter(fields: MeterFields) {
    await saveRecord('meter', { ...fields, id }, meter ?? null);
    showToast('Meter saved');
    disableGuard();
    if (meter) navigation.goBack();
    else navigation.replace('MeterDetail', { projectId, meterId: id });
  }

  async function deleteMeter(record: Meter) {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this meter?',
      message: `${record.label} and its readings will be removed for everyone on the project.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteRecord('meter', record);
    showToast('Meter deleted');
    disableGuard();
    // The screen below this form shows the deleted meter.
    navigation.pop(2);
  }

  if (meterId && !meter) return <DeletedRecordScreen kind="meter" />;
  return (
    <Screen
      title={meter ? 'Edit meter' : 'Add meter'}
      subtitle={meter?.label}
      actions={
        meter &&
        canDeleteRecord(user, 'meter') && (
          <IconButton
            icon="trash-outline"
            label="Delete meter"
            color={colors.danger}
            onPress={() => void runAction(() => deleteMeter(meter))}
          />
        )
      }
      footer={
        <>
          {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
          <Button
            label="Save meter"
            isBusy={isBusy}
            onPress={() => void runAction(form.handleSubmit(saveMeter))}
          />
        </>
      }
    >
      <ScreenScrollView>
        {!budgetMonth && <MeterSetupFields form={form} meterId={id} savedMeter={meter} />}
        <BudgetFields form={form} startMonth={startMonth} shouldAutoFocus={Boolean(budgetMonth)} />
      </ScreenScrollView>
    </Screen>
  );
}
