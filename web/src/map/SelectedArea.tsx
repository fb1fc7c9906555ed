import { mapColors, type Area } from '@swardline/core';
import Feature from 'ol/Feature';
import Polygon from 'ol/geom/Polygon';
import { useEffect } from 'react';
import { convertToRing } from './coordinates';
import { createOutlineStyles } from './featureStyles';
import { useMap, Z_INDEXES } from './MapProvider';
import { useVectorSource } from './useVectorSource';
import { revealPositions } from './viewport';

/** Highlights `area` and brings it into view. */
export function SelectedArea({ area }: { area: Area }) {
  const map = useMap();
  const source = useVectorSource({
    zIndex: Z_INDEXES.selectedArea,
    style: createOutlineStyles(mapColors.selection),
  });

  useEffect(() => {
    source.addFeature(new Feature(new Polygon([convertToRing(area.vertices)])));
    revealPositions(map, area.vertices);
    return () => source.clear();
  }, [map, source, area]);

  return null;
}
