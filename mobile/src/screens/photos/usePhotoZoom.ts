import { useRef, useState } from 'react';
import { Animated } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { NO_ZOOM, panPhoto, scalePhoto, type PageSize, type PhotoZoom } from './photoZoom';

/** A pinch zooms. While `isZoomed`, a drag pans, so the caller must disable paging. */
export function usePhotoZoom(size: PageSize) {
  const [offset] = useState(() => new Animated.ValueXY());
  const [scale] = useState(() => new Animated.Value(1));
  const [isZoomed, setIsZoomed] = useState(false);
  const zoomRef = useRef(NO_ZOOM);

  function applyZoom(zoom: PhotoZoom) {
    zoomRef.current = zoom;
    offset.setValue(zoom);
    scale.setValue(zoom.scale);
  }

  function resetZoom() {
    applyZoom(NO_ZOOM);
    setIsZoomed(false);
  }

  /* eslint-disable react-hooks/refs -- the builders store these callbacks and do not call them */
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    // Paging stops at the second touch, because a native scroll that starts cancels the pinch.
    .onTouchesDown(({ numberOfTouches }) => {
      if (numberOfTouches > 1) setIsZoomed(true);
    })
    .onChange(({ scaleChange, focalX, focalY }) =>
      applyZoom(scalePhoto(zoomRef.current, scaleChange, { x: focalX, y: focalY }, size)),
    )
    .onFinalize(() => setIsZoomed(zoomRef.current.scale > 1));
  const pan = Gesture.Pan()
    .runOnJS(true)
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) =>
      applyZoom(panPhoto(zoomRef.current, { x: changeX, y: changeY }, size)),
    );
  /* eslint-enable react-hooks/refs */

  return {
    gesture: Gesture.Simultaneous(pinch, pan),
    transform: [...offset.getTranslateTransform(), { scale }],
    isZoomed,
    resetZoom,
  };
}
