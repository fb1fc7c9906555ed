import { memo, useCallback, useLayoutEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MapLabel, MapMarker, MapViewProps } from '../../../device/mapPort';
import { MIN_TOUCH_TARGET } from '../../../theme';
import { ClusterBadge } from '../ClusterBadge';
import { getLabelBounds } from '../features/labels';
import { LabelText } from '../LabelText';
import { createScreenProjection, type Point } from '../projection';
import { Pin } from './Pin';

const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];
/** Wider than any label, so that the text is centred without being measured. */
const LABEL_CONTAINER_WIDTH_DP = 320;

interface MarkerViewProps extends Point, Pick<MapViewProps, 'onPress'> {
  marker: MapMarker;
}

const MarkerView = memo(function MarkerView({ marker, x, y, onPress }: MarkerViewProps) {
  return (
    <View
      accessible
      role="img"
      aria-label={marker.label}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={() => onPress(marker.position)}
      style={[styles.marker, { transform: [{ translateX: x }, { translateY: y }] }]}
    >
      {marker.kind === 'cluster' ? <ClusterBadge count={marker.count} /> : <Pin variant={marker} />}
    </View>
  );
});

const LabelView = memo(function LabelView({ label, x, y }: Point & { label: MapLabel }) {
  return (
    <View
      aria-hidden
      style={[styles.label, { left: x, top: getLabelBounds(label, { x, y }).minY }]}
    >
      <LabelText text={label.text} kind={label.kind} />
    </View>
  );
});

export function MarkerLayer({ viewport, features, onPress }: Omit<MapViewProps, 'onCameraChange'>) {
  const { project } = createScreenProjection(viewport);
  // A stable callback lets every marker skip the render that each GPS fix causes.
  const onPressRef = useRef(onPress);
  useLayoutEffect(() => {
    onPressRef.current = onPress;
  });
  const handlePress = useCallback<typeof onPress>((position) => onPressRef.current(position), []);

  return (
    <>
      {features.labels.map((label) => (
        <LabelView key={label.key} label={label} {...project(label.position)} />
      ))}
      {features.markers.map((marker) => (
        <MarkerView
          key={marker.key}
          marker={marker}
          onPress={handlePress}
          {...project(marker.position)}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    margin: -MIN_TOUCH_TARGET / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: {
    position: 'absolute',
    width: LABEL_CONTAINER_WIDTH_DP,
    marginLeft: -LABEL_CONTAINER_WIDTH_DP / 2,
    alignItems: 'center',
  },
});
