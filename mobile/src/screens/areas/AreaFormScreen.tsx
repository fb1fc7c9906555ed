import { StackActions, useNavigation } from '@react-navigation/native';
import {
  createAreaGeometry,
  getDefaultAreaValues,
  measureArea,
  type Area,
  type AreaFormValues,
  type AreaGeometry,
  type ShapeVertex,
} from '@swardline/core';
import { useEffect, useState } from 'react';
import { useAreaDraftActions } from '../../components/areas/useAreaDraft';
import { DeletedRecordScreen } from '../../components/DeletedRecordScreen';
import { useDiscardGuard } from '../../components/useDiscardGuard';
import type { ScreenProps } from '../../navigation/routes';
import { useProject, useRecord, useRecordActions, useRecords } from '../../store';
import { AreaForm, useAreaForm } from './AreaForm';

function getClosedGeometry(vertices: readonly ShapeVertex[]): AreaGeometry {
  const measurement = measureArea(vertices);
  if (!measurement.ok) throw new Error(`AreaForm requires a valid shape: ${measurement.reason}`);
  return createAreaGeometry(vertices, measurement);
}

/** Keeps its input in the draft, so that going back to adjust the shape loses nothing. */
function NewAreaForm() {
  const navigation = useNavigation();
  const projectId = useProject().id;
  const areas = useRecords('area');
  const { saveRecord } = useRecordActions();
  const { getDraft, updateDraft, removeDraft } = useAreaDraftActions();
  const [{ areaId, vertices, formValues }] = useState(getDraft);
  const [geometry] = useState(() => getClosedGeometry(vertices));
  const form = useAreaForm(formValues ?? getDefaultAreaValues(areas));

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        // Save reports a storage failure in its turn.
        callback: ({ values }) => void Promise.allSettled([updateDraft({ formValues: values })]),
      }),
    [form, updateDraft],
  );

  async function saveArea(values: AreaFormValues) {
    await saveRecord('area', { id: areaId, ...values, ...geometry }, null);
    await Promise.allSettled([removeDraft()]);
    // Closes this form and the MeasureArea screen below it.
    navigation.dispatch(StackActions.pop(2));
    navigation.navigate('AreaDetail', { projectId, areaId });
  }

  return <AreaForm title="New area" geometry={geometry} form={form} onSave={saveArea} />;
}

function SavedAreaForm({ area }: { area: Area }) {
  const navigation = useNavigation();
  const { saveRecord } = useRecordActions();
  const form = useAreaForm(area);
  const disableDiscardGuard = useDiscardGuard(form.formState.isDirty);

  async function saveArea(values: AreaFormValues) {
    await saveRecord('area', { ...area, ...values }, area);
    disableDiscardGuard();
    navigation.goBack();
  }

  return <AreaForm title="Edit area" geometry={area} form={form} onSave={saveArea} />;
}

export function AreaFormScreen({ route }: ScreenProps<'AreaForm'>) {
  const { areaId } = route.params;
  const [openedVersion] = useState(useRecord('area', areaId));
  if (!areaId) return <NewAreaForm />;
  return openedVersion ? (
    <SavedAreaForm area={openedVersion} />
  ) : (
    <DeletedRecordScreen kind="area" />
  );
}
