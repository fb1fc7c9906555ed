import type { Area } from '@swardline/core';
import { useMemo } from 'react';
import type { MapViewport } from '../../device/mapPort';
import type { Chunk } from '../../store';
import { getAssetIndex } from './features/AssetIndex';
import { getAssetMarkers } from './features/assetMarkers';
import { layOutLabels } from './features/labels';
import { getVisibleAreas } from './features/visibleAreas';

/** Returns the project's pins, clusters, areas and labels in and around `viewport`. */
export function useProjectScene(
  assetChunks: readonly Chunk<'asset'>[],
  areas: readonly Area[],
  viewport: MapViewport,
  { hiddenRecordId, hidesPins }: { hiddenRecordId?: string; hidesPins?: boolean },
) {
  return useMemo(() => {
    const visibleAreas = getVisibleAreas(areas, viewport).filter(({ id }) => id !== hiddenRecordId);
    if (hidesPins) return { pins: [], clusters: [], labels: [], visibleAreas };

    const { pins, clusters } = getAssetMarkers(getAssetIndex(assetChunks), viewport);
    const markers = { clusters, pins: pins.filter((pin) => pin.key !== hiddenRecordId) };
    return { ...markers, visibleAreas, labels: layOutLabels(markers, visibleAreas, viewport) };
  }, [assetChunks, areas, viewport, hiddenRecordId, hidesPins]);
}

export type ProjectScene = ReturnType<typeof useProjectScene>;
