import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import {
  createAssetFormSchema,
  type AssetFields,
  type AssetFormValues,
  type Placement,
} from '@swardline/core';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import {
  useAssetDraftActions,
  useAssetDrafts,
  type AssetDraft,
} from '../../../components/assets/useAssetDrafts';
import { usePhotoList } from '../../../components/photos/usePhotoList';
import { useDiscardGuard } from '../../../components/useDiscardGuard';

export type AssetForm = UseFormReturn<AssetFormValues, unknown, AssetFields>;

/** Holds the form's state, and mirrors it to a stored draft until it is saved or discarded. */
export function useAssetForm(initialDraft: AssetDraft) {
  const { assetId, openedVersion, unitSystem } = initialDraft;
  const navigation = useNavigation();
  const { storeDraft, removeDraft } = useAssetDraftActions();
  const storedDraft = useAssetDrafts().find((draft) => draft.assetId === assetId);
  const photoCount = usePhotoList(assetId).length;
  const [isResumed] = useState(storedDraft !== undefined);
  const isClosedRef = useRef(false);
  const form: AssetForm = useForm({
    defaultValues: initialDraft.values,
    resolver: zodResolver(createAssetFormSchema(unitSystem, openedVersion)),
  });

  const { placement } = storedDraft ?? initialDraft;
  const hasChanges =
    form.formState.isDirty ||
    isResumed ||
    placement !== initialDraft.placement ||
    (!openedVersion && photoCount > 0);
  const disableGuard = useDiscardGuard(hasChanges, closeDraft);

  function closeDraft() {
    isClosedRef.current = true;
    removeDraft(assetId);
  }

  function setPlacement(nextPlacement: Placement) {
    // A form that is animating out must not recreate its removed draft.
    if (isClosedRef.current) return;
    storeDraft({ ...initialDraft, placement: nextPlacement, values: form.getValues() });
  }

  const storeValues = useEffectEvent(() => setPlacement(placement));
  const closeUnchangedDraft = useEffectEvent(() => {
    if (!hasChanges) closeDraft();
  });

  useEffect(() => {
    // A new pin is worth restoring by itself. An edit has nothing to restore until it changes.
    if (!openedVersion) storeValues();
    return form.subscribe({ formState: { values: true }, callback: () => storeValues() });
  }, [form, openedVersion]);

  useEffect(
    () => navigation.addListener('beforeRemove', () => closeUnchangedDraft()),
    [navigation],
  );

  /** Call after a successful save, before navigating away. */
  function finishEditing() {
    disableGuard();
    closeDraft();
  }

  return { form, placement, setPlacement, finishEditing };
}
