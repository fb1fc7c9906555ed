import {
  ASSET_TYPE_INFO,
  assetTypeColors,
  formatCount,
  getAssetName,
  getAssetSummary,
  type Asset,
} from '@swardline/core';
import { useState } from 'react';
import { Button } from '../Button';
import { Dialog } from '../Dialog';
import { ListCard } from '../ListCard';

/** A dialog scrolls but is not virtualized, and an import can put thousands of assets on one spot. */
const PAGE_SIZE = 30;

interface AssetPickerDialogProps {
  assets: readonly Asset[];
  onSelect: (asset: Asset) => void;
  onDismiss: () => void;
}

export function AssetPickerDialog({ assets, onSelect, onDismiss }: AssetPickerDialogProps) {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <Dialog
      title={`${formatCount(assets.length, 'asset')} here`}
      onDismiss={onDismiss}
      footer={<Button variant="secondary" label="Close" onPress={onDismiss} />}
    >
      {assets.slice(0, visibleCount).map((asset) => (
        <ListCard
          key={asset.id}
          icon={{ glyph: ASSET_TYPE_INFO[asset.type].glyph }}
          iconColor={assetTypeColors[asset.type]}
          title={getAssetName(asset)}
          lines={[getAssetSummary(asset)]}
          onPress={() => onSelect(asset)}
        />
      ))}
      {assets.length > visibleCount && (
        <Button
          variant="text"
          label="Show more"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Dialog>
  );
}
