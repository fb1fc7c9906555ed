import { useIsFocused, useNavigation } from '@react-navigation/native';
import { getAssetName } from '@swardline/core';
import { useProject } from '../../store';
import { DraftBanner } from '../DraftBanner';
import { useAssetDraftActions, useAssetDrafts } from './useAssetDrafts';

/** Offers the newest asset form that was interrupted. Renders nothing when there is none. */
export function AssetDraftBanner() {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const projectId = useProject().id;
  const draft = useAssetDrafts().at(-1);
  const { removeDraft } = useAssetDraftActions();
  if (!draft || !isFocused) return null;

  const { assetId } = draft;
  const name = getAssetName(draft.values);

  return (
    <DraftBanner
      message={`Unfinished: ${name}`}
      name={name}
      onResume={() => navigation.navigate('AssetForm', { projectId, assetId })}
      onDiscard={() => removeDraft(assetId)}
    />
  );
}
