import { createAssetSearch, getAssetName, getAssetSummary, type Asset } from '@swardline/core';
import { useMemo, useState, type Ref } from 'react';
import { ComboboxField } from '../../components/ComboboxField';
import { sortRows } from '../../data/rows';
import { useRecords } from '../records/RecordsLayout';

interface AssetFieldProps {
  ref: Ref<HTMLInputElement>;
  /** The asset's id, or empty until one is chosen. */
  value: string;
  error?: string;
  onChange: (assetId: string) => void;
}

export function AssetField({ ref, value: assetId, error, onChange }: AssetFieldProps) {
  const { items: assets, byId: assetsById } = useRecords().asset;
  const [query, setQuery] = useState('');
  // Natural order keeps "T-1" ahead of "T-10" among the few options that are shown.
  const searchAssets = useMemo(
    () => createAssetSearch(sortRows(assets, (asset) => asset.label)),
    [assets],
  );
  const selectedAsset = assetsById.get(assetId);

  function changeQuery(text: string) {
    setQuery(text);
    onChange('');
  }

  return (
    <ComboboxField<Asset>
      ref={ref}
      error={error}
      label="Asset"
      placeholder="Search by label or species"
      text={selectedAsset ? getAssetName(selectedAsset) : query}
      matches={searchAssets({ query })}
      describeItem={(asset) => ({ name: getAssetName(asset), detail: getAssetSummary(asset) })}
      onTextChange={changeQuery}
      onSelect={(asset) => onChange(asset.id)}
    />
  );
}
