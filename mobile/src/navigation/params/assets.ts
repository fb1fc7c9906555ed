import type { Placement } from '@swardline/core';
import type { PhotoTarget } from '../../components/photos/photoTarget';

export interface AssetRouteParams {
  AssetList: { projectId: string };
  /** `placement` starts a new asset. `assetId` resumes that asset's draft, or else edits it. */
  AssetForm: { projectId: string; placement?: Placement; assetId?: string };
  AssetDetail: { projectId: string; assetId: string };
  Camera: { projectId: string; target: PhotoTarget };
  /** Starts at `photoId`, and pages through the photos of the same asset, reading or draft. */
  PhotoViewer: { projectId: string; photoId: string };
}
