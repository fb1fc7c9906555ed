import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { useConfirm } from '../../components/ConfirmProvider';
import { Notice } from '../../components/Notice';
import { UPLOAD_STATES } from '../../components/photos/uploadStates';
import { usePhotoListActions } from '../../components/photos/usePhotoList';
import { StatusPill } from '../../components/StatusPill';
import { useAsyncAction } from '../../components/useAsyncAction';
import { usePhotoActions, usePhotoUploadState, useRecord, type DraftPhoto } from '../../store';
import { spacing } from '../../theme';

/** The upload state of `photo`, with Retry and Delete. */
export function PhotoActions({ photo }: { photo: DraftPhoto }) {
  const requestConfirmation = useConfirm();
  const { deletePhoto, retryUpload } = usePhotoActions();
  const { removeDraftPhotos } = usePhotoListActions();
  const record = useRecord('photo', photo.id);
  const uploadState = usePhotoUploadState(photo.id);
  const { runAction, errorMessage } = useAsyncAction();

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this photo?',
      message: 'This cannot be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await (record ? deletePhoto(record) : removeDraftPhotos([photo]));
  }

  return (
    <>
      {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
      <View style={styles.row}>
        <View style={styles.uploadState}>
          <StatusPill {...UPLOAD_STATES[uploadState]} />
        </View>
        {uploadState === 'failed' && (
          <Button label="Retry" onPress={() => runAction(() => retryUpload(photo.id))} />
        )}
        <Button
          variant="danger"
          icon="trash-outline"
          label="Delete"
          accessibilityLabel="Delete photo"
          onPress={() => runAction(confirmDeletion)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  uploadState: { flexGrow: 1 },
});
