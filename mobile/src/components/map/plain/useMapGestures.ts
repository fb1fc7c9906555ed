import { useLayoutEffect, useRef, useState } from 'react';
import { Animated } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { OVERSCAN_DP, type MapViewport, type MapViewProps } from '../../../device/mapPort';
import { panViewport, zoomViewport } from '../camera';
import { createScreenProjection } from '../projection';

const TAP_SLOP_DP = 10;
const MAX_TAP_DURATION_MS = 1000;
const MAX_UNRENDERED_ZOOM_DELTA = 0.7;

/** Returns the transform that makes content drawn for `rendered` appear as seen through `live`. */
function getLayerTransform(rendered: MapViewport, live: MapViewport) {
  const { x, y } = createScreenProjection(live).project(rendered.center);
  return {
    offset: { x: x - live.width / 2, y: y - live.height / 2 },
    scale: 2 ** (live.zoom - rendered.zoom),
  };
}

/**
 * A gesture transforms the rendered layer. The camera is reported, and so the features redrawn,
 * only when the gesture ends or has moved past what was rendered.
 */
export function useMapGestures({ viewport, onCameraChange, onPress }: MapViewProps) {
  const [offset] = useState(() => new Animated.ValueXY());
  const [scale] = useState(() => new Animated.Value(1));
  const liveViewportRef = useRef(viewport);
  const activeGestureCountRef = useRef(0);

  useLayoutEffect(() => {
    if (activeGestureCountRef.current === 0) liveViewportRef.current = viewport;
    const transform = getLayerTransform(viewport, liveViewportRef.current);
    offset.setValue(transform.offset);
    scale.setValue(transform.scale);
  }, [viewport, offset, scale]);

  function moveLayer(liveViewport: MapViewport) {
    liveViewportRef.current = liveViewport;
    const transform = getLayerTransform(viewport, liveViewport);
    offset.setValue(transform.offset);
    scale.setValue(transform.scale);
    const needsRedraw =
      Math.hypot(transform.offset.x, transform.offset.y) > OVERSCAN_DP ||
      Math.abs(liveViewport.zoom - viewport.zoom) > MAX_UNRENDERED_ZOOM_DELTA;
    if (needsRedraw) onCameraChange(liveViewport);
  }

  function startGesture() {
    activeGestureCountRef.current += 1;
  }

  function endGesture() {
    activeGestureCountRef.current -= 1;
    onCameraChange(liveViewportRef.current);
  }

  /* eslint-disable react-hooks/refs -- the builders store these callbacks and do not call them */
  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(TAP_SLOP_DP)
    .averageTouches(true)
    .onStart(startGesture)
    .onChange(({ changeX, changeY }) =>
      moveLayer(panViewport(liveViewportRef.current, { x: changeX, y: changeY })),
    )
    .onEnd(endGesture);
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onStart(startGesture)
    .onChange(({ scaleChange, focalX, focalY }) =>
      moveLayer(
        zoomViewport(liveViewportRef.current, Math.log2(scaleChange), { x: focalX, y: focalY }),
      ),
    )
    .onEnd(endGesture);
  /* eslint-enable react-hooks/refs */
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(TAP_SLOP_DP)
    .maxDuration(MAX_TAP_DURATION_MS)
    .onStart((point) => onPress(createScreenProjection(viewport).unproject(point)));

  return {
    gesture: Gesture.Race(Gesture.Simultaneous(pan, pinch), tap),
    transform: [...offset.getTranslateTransform(), { scale }],
  };
}
