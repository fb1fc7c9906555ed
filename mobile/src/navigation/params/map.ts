import type { LatLng } from '@swardline/core';

export interface MapRouteParams {
  ProjectMap: { projectId: string; focusPositions?: readonly LatLng[] };
  /** Without `assetId`, moves the pin of the project's asset draft. */
  MovePoint: { projectId: string; assetId?: string };
}
