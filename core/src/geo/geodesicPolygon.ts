import geographicLib from 'geographiclib-geodesic';
import type { Area, LatLng } from '../entities';
import { getRingElement } from './ring';

const { WGS84, AREA, DISTANCE } = geographicLib.Geodesic;

export type AreaSize = Pick<Area, 'areaM2' | 'perimeterM'>;

interface GeodesicEdge {
  end: LatLng;
  lengthM: number;
  /** The signed area between the edge and the equator. */
  equatorAreaM2: number;
}

/** An edit changes two edges. Solving all 5,000 again takes about 200 ms without a JIT. */
const edgeCache = new WeakMap<LatLng, GeodesicEdge>();

function getGeodesicEdge(start: LatLng, end: LatLng): GeodesicEdge {
  const cachedEdge = edgeCache.get(start);
  if (cachedEdge?.end === end) return cachedEdge;
  const { s12 = NaN, S12 = NaN } = WGS84.Inverse(
    start.lat,
    start.lng,
    end.lat,
    end.lng,
    DISTANCE | AREA,
  );
  const edge = { end, lengthM: s12, equatorAreaM2: S12 };
  edgeCache.set(start, edge);
  return edge;
}

/** Measures a simple polygon that encloses no pole. The vertex objects must never be mutated. */
export function measureGeodesicPolygon(vertices: readonly LatLng[]): AreaSize {
  const edges = vertices.map((start, index) =>
    getGeodesicEdge(start, getRingElement(vertices, index + 1)),
  );
  return {
    areaM2: Math.abs(edges.reduce((sumM2, edge) => sumM2 + edge.equatorAreaM2, 0)),
    perimeterM: edges.reduce((sumM, edge) => sumM + edge.lengthM, 0),
  };
}
