import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import { DeletedRecordScreen } from '../../components/DeletedRecordScreen';
import type { ScreenProps } from '../../navigation/routes';
import { AssetEditor } from './form/AssetEditor';
import { useInitialDraft } from './form/useInitialDraft';

export function AssetFormScreen({ navigation, route }: ScreenProps<'AssetForm'>) {
  const { projectId } = route.params;
  const initialDraft = useInitialDraft(route.params);

  useEffect(() => navigation.addListener('blur', () => Keyboard.dismiss()), [navigation]);

  if (!initialDraft) return <DeletedRecordScreen kind="asset" />;
  return (
    <AssetEditor
      initialDraft={initialDraft}
      onAdjust={() => navigation.navigate('MovePoint', { projectId })}
      onSave={() => navigation.popTo('AssetDetail', { projectId, assetId: initialDraft.assetId })}
      onSaveAndNext={navigation.goBack}
    />
  );
}
