import type { AssetType } from '@swardline/core';
import { getPinUrl } from '../map/pinImages';

export function AssetPin({ type, size }: { type: AssetType; size: number }) {
  return <img src={getPinUrl(type)} alt="" width={size} height={size} />;
}
