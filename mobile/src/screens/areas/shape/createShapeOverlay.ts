import {
  areaColors,
  getEdgeMidpoint,
  getEdges,
  mapColors,
  MIN_VERTEX_COUNT,
  type AreaMeasurement,
  type LatLng,
} from '@swardline/core';
import type { MapOverlay } from '../../../components/map/ProjectMapView';
import type { MapPolyline, SymbolMarker } from '../../../device/mapPort';

/** `index` is the vertex index, or for a midpoint the edge index. */
type ShapeHandle = SymbolMarker & { index: number };

/** Stands out from vegetation on imagery, and from the red of a crossing edge. */
const SHAPE_COLOR = areaColors.Blue;

function createHandles(
  vertices: readonly LatLng[],
  selectedIndex: number | null,
  isOpen: boolean,
): ShapeHandle[] {
  const edges = getEdges(vertices).slice(0, isOpen ? vertices.length - 1 : undefined);
  return [
    ...vertices.map((position, index): ShapeHandle => ({
      index,
      position,
      key: `vertex-${index}`,
      kind: index === selectedIndex ? 'selectedVertex' : 'vertex',
      label: `Vertex ${index + 1}`,
    })),
    ...edges.map((edge, index): ShapeHandle => ({
      index,
      position: getEdgeMidpoint(edge),
      key: `midpoint-${index}`,
      kind: 'midpoint',
      label: `Insert on edge ${index + 1}`,
    })),
  ];
}

function createOutline(
  vertices: readonly LatLng[],
  measurement: AreaMeasurement,
  isOpen: boolean,
): MapPolyline[] {
  const edges = getEdges(vertices);
  const crossingIndexes = 'edgeIndexes' in measurement ? measurement.edgeIndexes : [];
  const lines: MapPolyline[] = [
    { key: 'path', vertices, color: SHAPE_COLOR },
    {
      key: 'closing-edge',
      vertices: edges[vertices.length - 1] ?? [],
      color: SHAPE_COLOR,
      isDashed: isOpen,
    },
    ...crossingIndexes.map((index) => ({
      key: `crossing-edge-${index}`,
      vertices: edges[index] ?? [],
      color: mapColors.invalidEdge,
    })),
  ];
  return lines.filter((line) => line.vertices.length > 1);
}

/** The closing edge of a shape that `isOpen` is dashed and has no handle. */
export function createShapeOverlay(
  vertices: readonly LatLng[],
  measurement: AreaMeasurement,
  selectedIndex: number | null,
  isOpen: boolean,
) {
  return {
    polygons:
      vertices.length < MIN_VERTEX_COUNT ? [] : [{ key: 'shape', vertices, color: SHAPE_COLOR }],
    polylines: createOutline(vertices, measurement, isOpen),
    markers: createHandles(vertices, selectedIndex, isOpen),
  } satisfies MapOverlay;
}
