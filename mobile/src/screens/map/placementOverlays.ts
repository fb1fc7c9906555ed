import { getDestination, mapColors, type LatLng, type Placement } from '@swardline/core';
import type { MapOverlay } from '../../components/map/ProjectMapView';
import type { ThrowTool } from './useThrowTool';

/** The length of the line that shows the bearing before a distance is entered. */
const AIM_LINE_LENGTH_M = 20;

function createTargetOverlay(placement: Placement, label: string): MapOverlay {
  const { accuracyM } = placement;
  return {
    markers: [{ kind: 'target', key: 'target', position: placement, label }],
    circles: accuracyM
      ? [{ key: 'target', center: placement, radiusM: accuracyM, color: mapColors.selection }]
      : [],
  };
}

function createLineOverlay(start: LatLng, end: LatLng): MapOverlay {
  return {
    polylines: [
      { key: 'line', vertices: [start, end], color: mapColors.selection, isDashed: true },
    ],
  };
}

export function createThrowOverlay({ origin, bearingDeg, landing }: ThrowTool): MapOverlay {
  if (!origin || bearingDeg === null) return {};
  if (!landing)
    return createLineOverlay(origin, getDestination(origin, bearingDeg, AIM_LINE_LENGTH_M));
  return {
    ...createLineOverlay(origin, landing),
    ...createTargetOverlay(landing, 'Landing point'),
  };
}

export function createMoveOverlay(
  currentPlacement: Placement,
  newPlacement: Placement | null,
): MapOverlay {
  if (!newPlacement) return createTargetOverlay(currentPlacement, 'Current pin');
  return {
    ...createLineOverlay(currentPlacement, newPlacement),
    ...createTargetOverlay(newPlacement, 'New pin'),
  };
}
