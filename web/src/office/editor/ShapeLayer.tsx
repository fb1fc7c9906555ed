import {
  LIMITS,
  mapColors,
  MIN_VERTEX_COUNT,
  type AreaMeasurement,
  type ShapeVertex,
} from '@swardline/core';
import Collection from 'ol/Collection';
import type { Coordinate } from 'ol/coordinate';
import { never } from 'ol/events/condition';
import Feature from 'ol/Feature';
import { MultiLineString, MultiPoint, Polygon } from 'ol/geom';
import Modify from 'ol/interaction/Modify';
import { Circle, Fill, Stroke, Style } from 'ol/style';
import { useEffect, useEffectEvent } from 'react';
import { convertToPosition, convertToRing } from '../../map/coordinates';
import { createAreaStyle, createOutlineStyles } from '../../map/featureStyles';
import { useMap, Z_INDEXES } from '../../map/MapProvider';
import { useVectorSource } from '../../map/useVectorSource';

export const HIT_TOLERANCE_PX = 10;

interface ShapeAppearance {
  measurement: AreaMeasurement;
  colorHex: string;
  selectedIndex: number | null;
}

function getRing(polygon: Polygon): Coordinate[] {
  return polygon.getCoordinates()[0] ?? [];
}

function createVertexImage(radius: number, fillColor: string): Circle {
  return new Circle({
    radius,
    fill: new Fill({ color: fillColor }),
    stroke: new Stroke({ color: mapColors.selection, width: 2 }),
  });
}

const VERTEX_IMAGE = createVertexImage(5, mapColors.pinOutline);
const ACTIVE_VERTEX_IMAGE = createVertexImage(7, mapColors.selection);

function createShapeStyles(
  ring: Coordinate[],
  { measurement, colorHex, selectedIndex }: ShapeAppearance,
): Style[] {
  const crossingIndexes =
    !measurement.ok && measurement.reason === 'edges_cross' ? measurement.edgeIndexes : [];
  return [
    createAreaStyle(colorHex),
    ...createOutlineStyles(colorHex),
    new Style({
      geometry: new MultiLineString(crossingIndexes.map((index) => ring.slice(index, index + 2))),
      stroke: new Stroke({ color: mapColors.invalidEdge, width: 4 }),
    }),
    new Style({ geometry: new MultiPoint(ring), image: VERTEX_IMAGE }),
    new Style({
      geometry: new MultiPoint(ring.filter((_coordinate, index) => index === selectedIndex)),
      image: ACTIVE_VERTEX_IMAGE,
    }),
  ];
}

interface ShapeLayerProps extends ShapeAppearance {
  vertices: readonly ShapeVertex[];
  onDragEnd: (vertices: ShapeVertex[]) => void;
}

/** Draws the edited shape, and lets the user drag its vertices and edges. */
export function ShapeLayer({
  vertices,
  measurement,
  colorHex,
  selectedIndex,
  onDragEnd,
}: ShapeLayerProps) {
  const map = useMap();
  const source = useVectorSource({ zIndex: Z_INDEXES.editing });
  const reportDragEnd = useEffectEvent(onDragEnd);

  useEffect(() => {
    if (vertices.length === 0) return;
    const ring = convertToRing(vertices);
    const polygon = new Polygon([ring]);
    const feature = new Feature(polygon);
    feature.setStyle(() =>
      createShapeStyles(getRing(polygon), { measurement, colorHex, selectedIndex }),
    );
    source.addFeature(feature);

    const modify = new Modify({
      features: new Collection([feature]),
      pixelTolerance: HIT_TOLERANCE_PX,
      style: new Style({ image: VERTEX_IMAGE }),
      deleteCondition: never,
      insertVertexCondition: () =>
        vertices.length >= MIN_VERTEX_COUNT && vertices.length < LIMITS.areaVertexCount,
    });
    modify.on('modifyend', () => {
      // Unmoved vertices are reused, which preserves their exact position and GPS accuracy.
      const vertexByCoordinate = new Map(
        vertices.map((vertex, index) => [String(ring[index]), vertex]),
      );
      const coordinates = getRing(polygon).slice(0, -1);
      reportDragEnd(
        coordinates.map(
          (coordinate) =>
            vertexByCoordinate.get(String(coordinate)) ?? convertToPosition(coordinate),
        ),
      );
    });
    map.addInteraction(modify);

    return () => {
      map.removeInteraction(modify);
      source.clear();
    };
  }, [map, source, vertices, measurement, colorHex, selectedIndex]);

  return null;
}
