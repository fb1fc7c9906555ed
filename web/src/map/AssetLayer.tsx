import type { Asset } from '@swardline/core';
import { buffer, containsXY } from 'ol/extent';
import Feature from 'ol/Feature';
import Point from 'ol/geom/Point';
import { unByKey } from 'ol/Observable';
import { useEffect, useMemo } from 'react';
import { clusterPoints, type Cluster } from './clusterPoints';
import { convertToCoordinate } from './coordinates';
import { createClusterStyle, createPinLabelStyle, getPinStyle } from './featureStyles';
import { useMap, Z_INDEXES } from './MapProvider';
import { PIN_SIZE_PX } from './pinImages';
import { useVectorSource } from './useVectorSource';
import { getZoom, SITE_ZOOM } from './viewport';

/** Assets this far outside the viewport are drawn too, so that a pan reveals no gap. */
const VIEWPORT_MARGIN_PX = 250;
/** Up to this many assets, only overlapping pins are clustered. */
const MAX_PIN_COUNT = 600;
const CLUSTER_DISTANCE_PX = 60;

function projectAsset(asset: Asset) {
  const [x = 0, y = 0] = convertToCoordinate(asset);
  return { x, y, item: asset };
}

function createClusterFeature({ x, y, items: assets }: Cluster<Asset>, hasLabel: boolean): Feature {
  const feature = new Feature({ geometry: new Point([x, y]), assets });
  const [asset] = assets;
  if (asset && assets.length === 1) {
    const pinStyle = getPinStyle(asset.type);
    feature.setStyle(hasLabel ? [pinStyle, createPinLabelStyle(asset.label)] : pinStyle);
  } else {
    feature.setStyle(createClusterStyle(assets.length));
  }
  return feature;
}

export function AssetLayer({ assets, hiddenId }: { assets: readonly Asset[]; hiddenId?: string }) {
  const map = useMap();
  const source = useVectorSource({ zIndex: Z_INDEXES.assets, declutter: true });
  const points = useMemo(() => assets.map(projectAsset), [assets]);

  useEffect(() => {
    function updateFeatures() {
      const resolution = map.getView().getResolution() ?? 1;
      const extent = buffer(map.getView().calculateExtent(), VIEWPORT_MARGIN_PX * resolution);
      const visiblePoints = points.filter(
        ({ x, y, item }) => containsXY(extent, x, y) && item.id !== hiddenId,
      );
      const distancePx =
        visiblePoints.length > MAX_PIN_COUNT ? CLUSTER_DISTANCE_PX : PIN_SIZE_PX - 4;
      const hasLabels = getZoom(map) >= SITE_ZOOM;
      const clusters = clusterPoints(visiblePoints, distancePx * resolution);
      source.clear(true);
      source.addFeatures(clusters.map((cluster) => createClusterFeature(cluster, hasLabels)));
    }

    updateFeatures();
    const listenerKey = map.on('moveend', updateFeatures);
    return () => unByKey(listenerKey);
  }, [map, source, points, hiddenId]);

  return null;
}
