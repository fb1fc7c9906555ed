import { useState } from 'react';
import { useLiveFix } from '../../components/location/useLiveFix';
import type { MapFocus } from '../../components/map/ProjectMapView';
import type { ShapeEditing } from './shape/useShapeEditing';

/** Frames a resumed draft. In Walk mode, keeps the user, the last vertex and any crossing in view. */
export function useDraftFocus(
  { editor: { vertices }, measurement }: ShapeEditing,
  isWalking: boolean,
): MapFocus {
  const fix = useLiveFix();
  const [resumedVertices] = useState(vertices);
  if (!isWalking || !fix) {
    return { key: 'draft', positions: vertices === resumedVertices ? vertices : [] };
  }
  const crossingIndexes = 'edgeIndexes' in measurement ? measurement.edgeIndexes : [];
  const positions = [vertices.length - 1, ...crossingIndexes].flatMap(
    (index) => vertices[index] ?? [],
  );
  return { key: 'walk', positions: [fix, ...positions] };
}
