import { useNavigation } from '@react-navigation/native';
import { ActivityIndicator, FlatList, Image, StyleSheet, View } from 'react-native';
import { usePhotoUploadState, usePhotoUri, useProject } from '../../store';
import { colors, radii, spacing, tones } from '../../theme';
import { MAX_FONT_SCALES, MaxFontScaleContext } from '../fontScale';
import { Icon } from '../Icon';
import { StatusPill } from '../StatusPill';
import { Touchable } from '../Touchable';
import { UPLOAD_STATES } from './uploadStates';
import { usePhotoList } from './usePhotoList';

const THUMBNAIL_SIZE = 108;

interface PhotoThumbnailProps {
  photoId: string;
  label: string;
  onPress: () => void;
}

function PhotoThumbnail({ photoId, label, onPress }: PhotoThumbnailProps) {
  const { uri, isLoading } = usePhotoUri(photoId, 'thumb');
  const uploadState = UPLOAD_STATES[usePhotoUploadState(photoId)];
  return (
    <Touchable
      aria-label={`${label}, ${uploadState.label}`}
      onPress={onPress}
      style={styles.thumbnail}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors.primary} />}
      {!isLoading && !uri && <Icon name="cloud-offline-outline" color={colors.textMuted} />}
      {/* A local photo is full size. Without `resize`, Android decodes all of it into memory. */}
      {uri ? (
        <Image source={{ uri }} resizeMethod="resize" style={StyleSheet.absoluteFill} />
      ) : null}
      <View style={styles.uploadState}>
        <MaxFontScaleContext value={MAX_FONT_SCALES.thumbnail}>
          <StatusPill {...uploadState} />
        </MaxFontScaleContext>
      </View>
    </Touchable>
  );
}

/** The thumbnails of an asset, reading or draft. Each opens the viewer. */
export function PhotoStrip({ parentId }: { parentId: string }) {
  const navigation = useNavigation();
  const projectId = useProject().id;
  const photos = usePhotoList(parentId);
  if (photos.length === 0) return null;
  return (
    <FlatList
      horizontal
      data={photos}
      keyboardShouldPersistTaps="handled"
      initialNumToRender={4}
      windowSize={3}
      contentContainerStyle={styles.strip}
      renderItem={({ item, index }) => (
        <PhotoThumbnail
          photoId={item.id}
          label={`Photo ${index + 1}`}
          onPress={() => navigation.navigate('PhotoViewer', { projectId, photoId: item.id })}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  strip: { gap: spacing.sm },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.md,
    backgroundColor: tones.neutral.background,
  },
  uploadState: { position: 'absolute', left: spacing.xs, right: spacing.xs, bottom: spacing.xs },
});
