import { useIsFocused, useNavigation } from '@react-navigation/native';
import { getAssetName } from '@swardline/core';
import { StyleSheet, View } from 'react-native';
import { useProject } from '../../store';
import { radii, shadows, spacing, tones } from '../../theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { useConfirm } from '../ConfirmProvider';
import { useAssetDraftActions, useAssetDrafts } from './useAssetDrafts';

/** Offers the newest asset form that was interrupted. Renders nothing when there is none. */
export function AssetDraftBanner() {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const requestConfirmation = useConfirm();
  const projectId = useProject().id;
  const draft = useAssetDrafts().at(-1);
  const { removeDraft } = useAssetDraftActions();
  if (!draft || !isFocused) return null;

  const { assetId } = draft;
  const name = getAssetName(draft.values);

  async function confirmDiscard() {
    const isConfirmed = await requestConfirmation({
      title: `Discard your unsaved work on ${name}?`,
      confirmLabel: 'Discard',
      cancelLabel: 'Keep',
      isDestructive: true,
    });
    if (isConfirmed) removeDraft(assetId);
  }

  return (
    <View style={styles.banner}>
      <AppText
        variant="label"
        color={tones.warning.foreground}
        numberOfLines={2}
        style={styles.text}
      >
        Unfinished: {name}
      </AppText>
      <Button
        variant="text"
        label="Discard"
        accessibilityLabel={`Discard ${name}`}
        onPress={confirmDiscard}
      />
      <Button
        label="Resume"
        accessibilityLabel={`Resume ${name}`}
        onPress={() => navigation.navigate('AssetForm', { projectId, assetId })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    padding: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.lg,
    backgroundColor: tones.warning.background,
    ...shadows.floating,
  },
  text: { flexGrow: 1, flexBasis: 96 },
});
