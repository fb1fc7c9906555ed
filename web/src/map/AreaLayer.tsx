import type { Area } from '@swardline/core';
import Feature from 'ol/Feature';
import Polygon from 'ol/geom/Polygon';
import { useEffect } from 'react';
import { convertToRing } from './coordinates';
import { createAreaStyle } from './featureStyles';
import { Z_INDEXES } from './MapProvider';
import { useVectorSource } from './useVectorSource';

function createAreaFeature(area: Area): Feature {
  const feature = new Feature({ geometry: new Polygon([convertToRing(area.vertices)]), area });
  feature.setStyle(createAreaStyle(area.colorHex, area.name));
  return feature;
}

export function AreaLayer({ areas, hiddenId }: { areas: readonly Area[]; hiddenId?: string }) {
  const source = useVectorSource({
    zIndex: Z_INDEXES.areas,
    declutter: true,
    // Larger areas are drawn first, so that a bed inside a lawn stays visible.
    renderOrder: (first, second) => second.get('area').areaM2 - first.get('area').areaM2,
  });

  useEffect(() => {
    const visibleAreas = areas.filter((area) => area.id !== hiddenId);
    source.addFeatures(visibleAreas.map(createAreaFeature));
    return () => source.clear(true);
  }, [source, areas, hiddenId]);

  return null;
}
