import Attribution from 'ol/control/Attribution';
import { defaults as createDefaultInteractions } from 'ol/interaction/defaults';
import type BaseLayer from 'ol/layer/Base';
import OlMap from 'ol/Map';
import { EXTENT as WORLD_EXTENT } from 'ol/proj/epsg3857';
import View from 'ol/View';
import { createContext, useEffect, useState, type ReactNode } from 'react';
import { useRequiredContext } from '../useRequiredContext';
import { MAX_ZOOM } from './viewport';

const MapContext = createContext<OlMap | null>(null);

function createMap(): OlMap {
  return new OlMap({
    view: new View({
      center: [0, 0],
      zoom: 2,
      maxZoom: MAX_ZOOM,
      enableRotation: false,
      extent: WORLD_EXTENT,
    }),
    controls: [new Attribution({ collapsible: false })],
    // Two vertices placed in quick succession would count as a double click.
    interactions: createDefaultInteractions({ doubleClickZoom: false }),
  });
}

/** Shares one map between ProjectMap and the panels that move it or draw on it. */
export function MapProvider({ children }: { children: ReactNode }) {
  const [map] = useState(createMap);
  return <MapContext value={map}>{children}</MapContext>;
}

export function useMap(): OlMap {
  return useRequiredContext(MapContext, 'MapProvider');
}

export const Z_INDEXES = { grid: 0, imagery: 1, areas: 2, selectedArea: 3, assets: 4, editing: 5 };

/** Creates a layer once, and keeps it on the map while the component is mounted. */
export function useLayer<Layer extends BaseLayer>(createLayer: () => Layer): Layer {
  const map = useMap();
  const [layer] = useState(createLayer);
  useEffect(() => {
    map.addLayer(layer);
    return () => void map.removeLayer(layer);
  }, [map, layer]);
  return layer;
}
