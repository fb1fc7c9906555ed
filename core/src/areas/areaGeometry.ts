import type { Area } from '../entities';
import { roundToDecimals } from '../units';
import type { AreaSize } from '../geo/geodesicPolygon';
import type { ShapeVertex } from './shapeEditor';

/** The fields of an area that derive from its shape. */
export type AreaGeometry = AreaSize & Pick<Area, 'vertices' | 'method' | 'accuracyM'>;

/** Returns the value of `Area.accuracyM` for `vertices`. */
export function getMeanAccuracyM(vertices: readonly ShapeVertex[]): number | null {
  const totalM = vertices.reduce((sumM, vertex) => sumM + (vertex.accuracyM ?? 0), 0);
  return totalM === 0 ? null : roundToDecimals(totalM / vertices.length, 2);
}

/** `size` is the successful result of `measureArea(vertices)`. */
export function createAreaGeometry(vertices: readonly ShapeVertex[], size: AreaSize): AreaGeometry {
  const accuracyM = getMeanAccuracyM(vertices);
  return {
    vertices: vertices.map(({ lat, lng }) => ({ lat, lng })),
    areaM2: size.areaM2,
    perimeterM: size.perimeterM,
    method: accuracyM === null ? 'tap' : 'walk',
    accuracyM,
  };
}

/** Returns the vertices of a saved area for the editor, so that an edit preserves its accuracy. */
export function getShapeVertices({ vertices, accuracyM }: AreaGeometry): ShapeVertex[] {
  return accuracyM === null ? vertices : vertices.map((vertex) => ({ ...vertex, accuracyM }));
}
