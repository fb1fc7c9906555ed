import {
  formatCount,
  getAssetName,
  getAssetSummary,
  getDistanceM,
  type Asset,
} from '@swardline/core';
import { unByKey } from 'ol/Observable';
import { useEffect, useState } from 'react';
import { Button } from '../components/Button';
import { DataTable } from '../components/DataTable';
import { Dialog } from '../components/Dialog';
import { findAreaAt, findAssetsAt } from './hitTest';
import { useMap } from './MapProvider';
import { useMapClick } from './useMapClick';
import { fitPositions, getZoom, MAX_ZOOM } from './viewport';

/** Zooming cannot separate pins that are closer together than this. */
const COINCIDENT_DISTANCE_M = 0.5;
const MAX_ZOOM_STEP = 3;

export interface Selection {
  kind: 'asset' | 'area';
  id: string;
}

/** Selects the clicked pin or area, zooms into a cluster, or lists assets that share a position. */
export function FeaturePicker({ onSelect }: { onSelect: (selection: Selection) => void }) {
  const map = useMap();
  const [listedAssets, setListedAssets] = useState<Asset[] | null>(null);

  function selectAsset({ id }: Asset) {
    setListedAssets(null);
    onSelect({ kind: 'asset', id });
  }

  function openCluster(assets: Asset[]) {
    const [firstAsset] = assets;
    if (!firstAsset) return;
    const isCoincident = assets.every(
      (asset) => getDistanceM(firstAsset, asset) < COINCIDENT_DISTANCE_M,
    );
    if (assets.length === 1) selectAsset(firstAsset);
    else if (isCoincident || getZoom(map) >= MAX_ZOOM) setListedAssets(assets);
    else fitPositions(map, assets, getZoom(map) + MAX_ZOOM_STEP);
  }

  useMapClick((coordinate) => {
    const assets = findAssetsAt(map, coordinate);
    const area = findAreaAt(map, coordinate);
    if (assets) openCluster(assets);
    else if (area) onSelect({ kind: 'area', id: area.id });
  });

  useEffect(() => {
    const style = map.getViewport()?.style;
    const listenerKey = map.on('pointermove', ({ coordinate }) => {
      const hoveredItem = findAssetsAt(map, coordinate) ?? findAreaAt(map, coordinate);
      style?.setProperty('cursor', hoveredItem ? 'pointer' : 'grab');
    });
    return () => {
      unByKey(listenerKey);
      style?.removeProperty('cursor');
    };
  }, [map]);

  if (!listedAssets) return null;
  return (
    <Dialog
      title={`${formatCount(listedAssets.length, 'asset')} at this point`}
      onClose={() => setListedAssets(null)}
    >
      <DataTable
        label="Assets at this point"
        columns={[
          { header: 'Label', renderCell: (asset) => <strong>{getAssetName(asset)}</strong> },
          { header: 'Species or type', renderCell: getAssetSummary },
        ]}
        rows={listedAssets}
        getRowKey={(asset) => asset.id}
        renderActions={(asset) => (
          <Button variant="text" label="Open" onClick={() => selectAsset(asset)} />
        )}
      />
    </Dialog>
  );
}
