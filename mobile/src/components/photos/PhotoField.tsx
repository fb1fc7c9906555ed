import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useProject } from '../../store';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { Notice } from '../Notice';
import { useAsyncAction } from '../useAsyncAction';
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
  const { runAction, isBusy, errorMessage } = useAsyncAction();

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
          isBusy={isBusy}
          onPress={() => runAction(() => pickPhotos(target))}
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
