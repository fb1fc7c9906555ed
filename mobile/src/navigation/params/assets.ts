import type { Placement } from '@swardline/core';

export interface AssetRouteParams {
  AssetList: { projectId: string };
  /** `placement` starts a new asset, `assetId` edits one, and neither resumes the draft. */
  AssetForm: { projectId: string; placement?: Placement; assetId?: string };
  AssetDetail: { projectId: string; assetId: string };
  Camera: { projectId: string };
  PhotoViewer: { projectId: string; photoId: string };
}
