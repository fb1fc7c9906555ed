import type { Area } from '@swardline/core';
import { useEffect } from 'react';
import { createAreaFeature } from './AreaLayer';
import { useMap, Z_INDEXES } from './MapProvider';
import { useVectorSource } from './useVectorSource';
import { revealPositions } from './viewport';

/** Highlights `area` and brings it into view. */
export function SelectedArea({ area }: { area: Area }) {
  const map = useMap();
  const source = useVectorSource({ zIndex: Z_INDEXES.selectedArea });

  useEffect(() => {
    source.addFeature(createAreaFeature(area, true));
    revealPositions(map, area.vertices);
    return () => source.clear();
  }, [map, source, area]);

  return null;
}
