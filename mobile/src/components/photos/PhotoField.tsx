import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { getErrorMessage, useProject } from '../../store';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { Notice } from '../Notice';
import { PhotoStrip } from './PhotoStrip';
import type { PhotoTarget } from './photoTarget';
import { useCameraPermission } from './useCameraPermission';
import { usePhotoList } from './usePhotoList';
import { usePhotoPicker } from './usePhotoPicker';

/** The photo strip of `target`, with buttons that take and pick photos. */
export function PhotoField({ target }: { target: PhotoTarget }) {
  const navigation = useNavigation();
  const projectId = useProject().id;
  const { permission } = useCameraPermission();
  const { pickPhotos } = usePhotoPicker();
  const photoCount = usePhotoList(target.parentId).length;
  const [isPicking, setIsPicking] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function openPicker() {
    setIsPicking(true);
    setErrorMessage(null);
    pickPhotos(target)
      .catch((error) => setErrorMessage(getErrorMessage(error)))
      .finally(() => setIsPicking(false));
  }

  if (target.mode === 'singleDraft' && photoCount > 0) {
    return <PhotoStrip parentId={target.parentId} />;
  }
  return (
    <View style={styles.field}>
      <PhotoStrip parentId={target.parentId} />
      {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
      <ButtonRow>
        {permission !== 'denied' && (
          <Button
            variant="secondary"
            icon="camera-outline"
            label="Take photo"
            onPress={() => navigation.navigate('Camera', { projectId, target })}
          />
        )}
        <Button
          variant="secondary"
          icon="images-outline"
          label="Library"
          isBusy={isPicking}
          onPress={openPicker}
        />
      </ButtonRow>
      {permission === 'denied' && (
        <AppText variant="detail">
          To take photos, allow the camera in your phone’s settings.
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
