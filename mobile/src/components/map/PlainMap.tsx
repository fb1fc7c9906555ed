import { mapColors } from '@swardline/core';
import { Animated, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { MapViewProps } from '../../device/mapPort';
import { MarkerLayer } from './plain/MarkerLayer';
import { ShapeLayer } from './plain/ShapeLayer';
import { useMapGestures } from './plain/useMapGestures';

/** The map without imagery: the same features on a blank grid. */
export function PlainMap(props: MapViewProps) {
  const { viewport, features, onPress } = props;
  const { gesture, transform } = useMapGestures(props);
  return (
    <GestureDetector gesture={gesture}>
      <View style={styles.map}>
        <Animated.View style={[styles.layer, { transform }]}>
          <ShapeLayer viewport={viewport} features={features} />
          <MarkerLayer viewport={viewport} features={features} onPress={onPress} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden', backgroundColor: mapColors.base },
  layer: { flex: 1 },
});
