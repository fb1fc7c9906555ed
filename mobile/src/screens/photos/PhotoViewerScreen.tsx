import { formatDateTime } from '@swardline/core';
import { useEffect, useState } from 'react';
import { useSiblingPhotos } from '../../components/photos/usePhotoList';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routes';
import { PhotoActions } from './PhotoActions';
import { PhotoPager } from './PhotoPager';

export function PhotoViewerScreen({ navigation, route }: ScreenProps<'PhotoViewer'>) {
  const { photoId } = route.params;
  const photos = useSiblingPhotos(photoId);
  const [pageIndex, setPageIndex] = useState(() => photos.findIndex(({ id }) => id === photoId));
  // A deletion or an overscroll can leave `pageIndex` out of range.
  const index = Math.max(0, Math.min(pageIndex, photos.length - 1));
  const photo = photos[index];

  useEffect(() => {
    if (!photo) navigation.goBack();
  }, [navigation, photo]);

  if (!photo) return null;
  return (
    <Screen
      title={`Photo ${index + 1} of ${photos.length}`}
      subtitle={formatDateTime(new Date(photo.takenAt))}
      footer={<PhotoActions key={photo.id} photo={photo} />}
    >
      <PhotoPager photos={photos} index={index} onIndexChange={setPageIndex} />
    </Screen>
  );
}
