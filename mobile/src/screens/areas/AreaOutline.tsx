import { createLocalProjection, mapColors, type LatLng } from '@swardline/core';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';
import { radii } from '../../theme';

const VIEW_BOX_SIZE = 100;
const SHAPE_SIZE = 80;

/** Returns SVG points that center the shape in the view box, with north up. */
function getOutlinePoints(vertices: readonly LatLng[]): string {
  const [origin] = vertices;
  if (!origin) return '';
  const points = vertices.map(createLocalProjection(origin).project);
  const eastingsM = points.map((point) => point.x);
  const northingsM = points.map((point) => point.y);
  const [west, east] = [Math.min(...eastingsM), Math.max(...eastingsM)];
  const [south, north] = [Math.min(...northingsM), Math.max(...northingsM)];
  const scale = SHAPE_SIZE / Math.max(east - west, north - south);
  const formatOffset = (offsetM: number) => (VIEW_BOX_SIZE / 2 + offsetM * scale).toFixed(1);
  return points
    .map(
      ({ x, y }) =>
        `${formatOffset(x - (west + east) / 2)},${formatOffset((south + north) / 2 - y)}`,
    )
    .join(' ');
}

/** A thumbnail of an area's shape in its colour. */
export function AreaOutline({
  vertices,
  colorHex,
}: {
  vertices: readonly LatLng[];
  colorHex: string;
}) {
  const points = useMemo(() => getOutlinePoints(vertices), [vertices]);
  return (
    <View aria-hidden style={styles.tile}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}>
        <Polygon
          points={points}
          fill={colorHex}
          fillOpacity={0.5}
          stroke={colorHex}
          strokeWidth={3}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 56, height: 56, borderRadius: radii.md, backgroundColor: mapColors.base },
});
