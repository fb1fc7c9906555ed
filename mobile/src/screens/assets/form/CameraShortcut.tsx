import { useNavigation } from '@react-navigation/native';
import { formatCount } from '@swardline/core';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import type { PhotoTarget } from '../../../components/photos/photoTarget';
import { useCameraPermission } from '../../../components/photos/useCameraPermission';
import { usePhotoList } from '../../../components/photos/usePhotoList';
import { useProject } from '../../../store';
import { spacing } from '../../../theme';

/** Opens the camera and shows the photo count, without scrolling to the photo strip. */
export function CameraShortcut({ target }: { target: PhotoTarget }) {
  const navigation = useNavigation();
  const projectId = useProject().id;
  const { permission } = useCameraPermission();
  const photoCount = usePhotoList(target.parentId).length;
  if (permission === 'denied') return null;
  return (
    <Button
      variant="secondary"
      icon="camera-outline"
      label={String(photoCount)}
      accessibilityLabel={`Camera, ${formatCount(photoCount, 'photo')}`}
      onPress={() => navigation.navigate('Camera', { projectId, target })}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { gap: spacing.xs, paddingHorizontal: spacing.md },
});
