import { mapColors, type LatLng } from '@swardline/core';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, type PathProps } from 'react-native-svg';
import {
  OVERSCAN_DP,
  SHAPE_STYLES,
  type MapFeatures,
  type MapViewport,
} from '../../../device/mapPort';
import { createScreenProjection, getMetersPerDp } from '../projection';

/** The spacing at integer zooms. It doubles towards the next one, so the grid scales with the map. */
const MIN_GRID_SPACING_DP = 32;

function getGridOffsets(originDp: number, lengthDp: number, spacingDp: number): number[] {
  const firstOffset = originDp - Math.floor((originDp + OVERSCAN_DP) / spacingDp) * spacingDp;
  const lineCount = Math.ceil((lengthDp + 2 * OVERSCAN_DP) / spacingDp);
  return Array.from({ length: lineCount }, (_, index) => firstOffset + index * spacingDp);
}

function createGridPath(viewport: MapViewport): string {
  const { width, height, zoom } = viewport;
  const spacingDp = MIN_GRID_SPACING_DP * 2 ** (zoom % 1);
  const origin = createScreenProjection(viewport).project({ lat: 0, lng: 0 });
  const columns = getGridOffsets(origin.x, width, spacingDp);
  const rows = getGridOffsets(origin.y, height, spacingDp);
  return [
    ...columns.map((x) => `M${x.toFixed(1)} ${-OVERSCAN_DP}V${height + OVERSCAN_DP}`),
    ...rows.map((y) => `M${-OVERSCAN_DP} ${y.toFixed(1)}H${width + OVERSCAN_DP}`),
  ].join('');
}

interface VertexPathProps extends PathProps {
  viewport: MapViewport;
  vertices: readonly LatLng[];
  isClosed?: boolean;
}

const VertexPath = memo(function VertexPath({
  viewport,
  vertices,
  isClosed,
  ...pathProps
}: VertexPathProps) {
  if (vertices.length < 2) return null;
  const points = vertices
    .map(createScreenProjection(viewport).project)
    .map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`);
  return (
    <Path d={`M${points.join('L')}${isClosed ? 'Z' : ''}`} strokeLinejoin="round" {...pathProps} />
  );
});

interface ShapeLayerProps {
  viewport: MapViewport;
  features: MapFeatures;
}

export function ShapeLayer({ viewport, features }: ShapeLayerProps) {
  const { project } = createScreenProjection(viewport);
  const width = viewport.width + 2 * OVERSCAN_DP;
  const height = viewport.height + 2 * OVERSCAN_DP;
  return (
    <View aria-hidden style={styles.layer}>
      <Svg
        width={width}
        height={height}
        viewBox={`${-OVERSCAN_DP} ${-OVERSCAN_DP} ${width} ${height}`}
      >
        <Path d={createGridPath(viewport)} stroke={mapColors.grid} />
        {features.polygons.map(({ key, vertices, color }) => (
          <VertexPath
            key={key}
            viewport={viewport}
            vertices={vertices}
            isClosed
            fill={color}
            stroke={color}
            {...SHAPE_STYLES.polygon}
          />
        ))}
        {features.circles.map(({ key, center, radiusM, color }) => (
          <Circle
            key={key}
            cx={project(center).x}
            cy={project(center).y}
            r={radiusM / getMetersPerDp({ center, zoom: viewport.zoom })}
            fill={color}
            stroke={color}
            {...SHAPE_STYLES.circle}
          />
        ))}
        {features.polylines.map(({ key, vertices, color, isDashed }) => (
          <VertexPath
            key={key}
            viewport={viewport}
            vertices={vertices}
            fill="none"
            stroke={color}
            strokeWidth={SHAPE_STYLES.polyline.strokeWidth}
            strokeDasharray={isDashed ? SHAPE_STYLES.polyline.dashPattern : undefined}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: -OVERSCAN_DP, pointerEvents: 'none' },
});
