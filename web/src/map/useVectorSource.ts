import VectorLayer, { type Options } from 'ol/layer/Vector';
import VectorSource from 'ol/source/Vector';
import { useState } from 'react';
import { useLayer } from './MapProvider';

/** Adds a vector layer to the map and returns its source. Only the first `layerOptions` apply. */
export function useVectorSource(layerOptions: Options): VectorSource {
  const [source] = useState(() => new VectorSource());
  useLayer(() => new VectorLayer({ ...layerOptions, source }));
  return source;
}
