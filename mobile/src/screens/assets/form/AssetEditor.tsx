import { useNavigation } from '@react-navigation/native';
import {
  ASSET_TYPE_INFO,
  getAssetName,
  getScalarAttributes,
  type AssetFields,
} from '@swardline/core';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { AssetDraft } from '../../../components/assets/useAssetDrafts';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { FormTextField } from '../../../components/FormTextField';
import { PlacementSummary } from '../../../components/map/PlacementSummary';
import { Notice } from '../../../components/Notice';
import { PhotoField } from '../../../components/photos/PhotoField';
import type { PhotoTarget } from '../../../components/photos/photoTarget';
import { Screen } from '../../../components/Screen';
import { ScreenScrollView } from '../../../components/ScreenContent';
import { useAsyncAction } from '../../../components/useAsyncAction';
import { useRecord } from '../../../store';
import { spacing } from '../../../theme';
import { AttributeField } from './AttributeField';
import { CameraShortcut } from './CameraShortcut';
import { IdentityFields } from './IdentityFields';
import { MainTreeFields, OtherTreeFields } from './TreeFields';
import { useAssetForm } from './useAssetForm';
import { useNewAssetDefaults } from './useNewAssetDefaults';
import { useSaveAsset } from './useSaveAsset';

interface AssetEditorProps {
  initialDraft: AssetDraft;
  onAdjust: () => void;
  onSave: () => void;
  onSaveAndNext: () => void;
}

export function AssetEditor({ initialDraft, onAdjust, onSave, onSaveAndNext }: AssetEditorProps) {
  const { assetId, openedVersion, unitSystem } = initialDraft;
  const navigation = useNavigation();
  const currentVersion = useRecord('asset', assetId);
  const { form, placement, setPlacement, finishEditing } = useAssetForm(initialDraft);
  const saveAsset = useSaveAsset(initialDraft);
  const { storeDefaults } = useNewAssetDefaults();
  const { runAction, isBusy, errorMessage } = useAsyncAction();
  const type = useWatch({ control: form.control, name: 'type' });

  const isNew = openedVersion === null;
  const typeName = type === 'other' ? 'asset' : ASSET_TYPE_INFO[type].label.toLowerCase();
  const photoTarget: PhotoTarget = { parentId: assetId, mode: isNew ? 'draft' : 'asset' };

  function submitForm(onSaved: () => void) {
    async function saveFields(fields: AssetFields) {
      if (!(await saveAsset(fields, placement))) return;
      if (isNew) storeDefaults(form.getValues());
      // A save waits for photo imports, during which the user can go back or open the camera.
      if (!navigation.isFocused()) return;
      finishEditing();
      onSaved();
    }
    void runAction(form.handleSubmit(saveFields));
  }

  function adjustPlacement() {
    // Move point works on the newest stored draft.
    setPlacement(placement);
    onAdjust();
  }

  const footer = (
    <>
      {!isNew && !currentVersion && (
        <Notice tone="warning" message="Someone deleted this asset. Saving brings it back." />
      )}
      {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
      <View style={styles.buttons}>
        <CameraShortcut target={photoTarget} />
        <Button
          variant={isNew ? 'secondary' : 'primary'}
          label="Save"
          disabled={isBusy}
          onPress={() => submitForm(onSave)}
          style={styles.button}
        />
        {isNew && (
          <Button
            label="Save and next"
            disabled={isBusy}
            onPress={() => submitForm(onSaveAndNext)}
            style={styles.button}
          />
        )}
      </View>
    </>
  );

  return (
    <Screen
      title={isNew ? `New ${typeName}` : `Edit ${getAssetName(openedVersion)}`}
      footer={footer}
    >
      <ScreenScrollView contentContainerStyle={styles.content}>
        <PlacementSummary
          placement={placement}
          onChange={setPlacement}
          onAdjust={adjustPlacement}
        />
        <Card style={styles.mainCard}>
          <IdentityFields form={form} assetId={assetId} />
          {type === 'tree' ? (
            <MainTreeFields form={form} initialDraft={initialDraft} />
          ) : (
            getScalarAttributes(type).map((definition) => (
              <AttributeField
                key={definition.key}
                form={form}
                definition={definition}
                unitSystem={unitSystem}
              />
            ))
          )}
        </Card>
        {type === 'tree' && (
          <Card title="Trunk and work">
            <OtherTreeFields form={form} initialDraft={initialDraft} />
          </Card>
        )}
        <Card title="Photos and notes">
          <PhotoField target={photoTarget} />
          <FormTextField control={form.control} name="notes" label="Notes" multiline />
        </Card>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Tighter than other forms, so that a repeat tree needs no scrolling at 360 × 640.
  content: { gap: spacing.sm, paddingVertical: spacing.sm, paddingHorizontal: spacing.md },
  mainCard: { gap: spacing.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
