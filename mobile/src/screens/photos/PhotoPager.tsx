import { useRef, useState } from 'react';
import { ActivityIndicator, Animated, FlatList, Image, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { usePhotoUri, type DraftPhoto } from '../../store';
import { colors, spacing } from '../../theme';
import type { PageSize } from './photoZoom';
import { usePhotoZoom } from './usePhotoZoom';

/** Shows the cached thumbnail until the full-size file is available. */
function PhotoPage({ photoId, label, size }: { photoId: string; label: string; size: PageSize }) {
  const thumbnail = usePhotoUri(photoId, 'thumb');
  const original = usePhotoUri(photoId, 'full');
  const uri = original.uri ?? thumbnail.uri;
  return (
    <View style={[styles.page, size]}>
      {uri ? (
        <Image
          accessible
          aria-label={label}
          source={{ uri }}
          resizeMode="contain"
          // Android otherwise decodes a local file at screen size, which blurs when zoomed.
          resizeMethod="scale"
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      {original.isLoading && (
        <ActivityIndicator
          accessibilityLabel="Loading photo"
          size="large"
          color={colors.onPrimary}
        />
      )}
      {!original.isLoading && !original.uri && (
        <AppText color={colors.onPrimary} isCentered style={styles.message}>
          Connect to download the full photo.
        </AppText>
      )}
    </View>
  );
}

interface PhotoPagerProps {
  photos: DraftPhoto[];
  index: number;
  onIndexChange: (index: number) => void;
}

/** Pages by swipe, and by buttons for gloves and screen readers. */
export function PhotoPager({ photos, index, onIndexChange }: PhotoPagerProps) {
  const listRef = useRef<FlatList<DraftPhoto>>(null);
  const [initialIndex] = useState(index);
  const [size, setSize] = useState<PageSize>({ width: 0, height: 0 });
  const { gesture, transform, isZoomed, resetZoom } = usePhotoZoom(size);

  function showPage(pageIndex: number) {
    resetZoom();
    listRef.current?.scrollToIndex({ index: pageIndex, animated: false });
  }

  return (
    <View
      onLayout={({ nativeEvent: { layout } }) =>
        setSize({ width: layout.width, height: layout.height })
      }
      style={styles.pager}
    >
      {size.width > 0 && (
        <GestureDetector gesture={gesture}>
          <View style={styles.fill}>
            <Animated.View style={[styles.fill, { transform }]}>
              <FlatList
                ref={listRef}
                horizontal
                pagingEnabled
                scrollEnabled={!isZoomed}
                tabIndex={0}
                showsHorizontalScrollIndicator={false}
                data={photos}
                initialScrollIndex={Math.min(initialIndex, photos.length - 1)}
                initialNumToRender={1}
                windowSize={3}
                getItemLayout={(_photos, pageIndex) => ({
                  index: pageIndex,
                  length: size.width,
                  offset: pageIndex * size.width,
                })}
                onScroll={({ nativeEvent }) =>
                  onIndexChange(Math.round(nativeEvent.contentOffset.x / size.width))
                }
                renderItem={(page) => (
                  <PhotoPage photoId={page.item.id} label={`Photo ${page.index + 1}`} size={size} />
                )}
              />
            </Animated.View>
          </View>
        </GestureDetector>
      )}
      {photos.length > 1 && (
        <View style={styles.buttons}>
          <IconButton
            variant="floating"
            icon="chevron-back-outline"
            label="Previous photo"
            disabled={index === 0}
            onPress={() => showPage(index - 1)}
          />
          <IconButton
            variant="floating"
            icon="chevron-forward-outline"
            label="Next photo"
            disabled={index === photos.length - 1}
            onPress={() => showPage(index + 1)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1, overflow: 'hidden', backgroundColor: colors.viewerBackground },
  fill: { flex: 1 },
  page: { justifyContent: 'center' },
  message: { padding: spacing.md, backgroundColor: colors.viewerBackground },
  buttons: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    bottom: spacing.md,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
});
