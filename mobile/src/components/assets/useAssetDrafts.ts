import {
  assetFormValuesSchema,
  assetSchema,
  placementSchema,
  UNIT_SYSTEMS,
  type Placement,
} from '@swardline/core';
import { z } from 'zod';
import { useLocalValue, useLocalValueActions } from '../../store';
import { usePhotoListActions } from '../photos/usePhotoList';

const assetDraftSchema = z.object({
  assetId: z.string(),
  /** The asset when the edit began, or null for a new asset. */
  openedVersion: assetSchema.nullable(),
  placement: placementSchema,
  /** The unit system of the sizes in `values`. The setting can change before a draft is resumed. */
  unitSystem: z.enum(UNIT_SYSTEMS),
  values: assetFormValuesSchema,
});
export type AssetDraft = z.infer<typeof assetDraftSchema>;

/** One draft for each unfinished asset, so that a new placement overwrites none. Newest last. */
const ASSET_DRAFTS = { key: 'assetDrafts', schema: z.array(assetDraftSchema) };

export function useAssetDrafts(): AssetDraft[] {
  return useLocalValue(ASSET_DRAFTS) ?? [];
}

/** A change takes effect at once. Its write error is ignored, because Save reports the same fault. */
export function useAssetDraftActions() {
  const { getValue, setValue } = useLocalValueActions(ASSET_DRAFTS);
  const { getDraftPhotos, removeDraftPhotos } = usePhotoListActions();

  function getDraft(assetId: string | undefined): AssetDraft | undefined {
    return getValue()?.find((draft) => draft.assetId === assetId);
  }

  function getOtherDrafts(assetId: string): AssetDraft[] {
    return (getValue() ?? []).filter((draft) => draft.assetId !== assetId);
  }

  function storeDraft(draft: AssetDraft) {
    void Promise.allSettled([setValue([...getOtherDrafts(draft.assetId), draft])]);
  }

  function removeDraft(assetId: string) {
    void Promise.allSettled([
      setValue(getOtherDrafts(assetId)),
      getDraftPhotos(assetId).then(removeDraftPhotos),
    ]);
  }

  return { getDraft, storeDraft, removeDraft };
}

/** Reads and replaces the placement of the newest draft, which is that of the open form. */
export function useDraftPlacement() {
  const draft = useAssetDrafts().at(-1);
  const { storeDraft } = useAssetDraftActions();
  return {
    assetId: draft?.assetId,
    placement: draft?.placement ?? null,
    setPlacement(placement: Placement) {
      if (draft) storeDraft({ ...draft, placement });
    },
  };
}
