import type { Coordinate } from 'ol/coordinate';
import { unByKey } from 'ol/Observable';
import { useEffect, useEffectEvent } from 'react';
import { useMap } from './MapProvider';

/** Reports clicks on the map. Pressing Enter on the focused map counts as a click at its center. */
export function useMapClick(onClick: (coordinate: Coordinate) => void): void {
  const map = useMap();
  const reportClick = useEffectEvent(onClick);

  useEffect(() => {
    function handleKeyDown({ key, target }: KeyboardEvent) {
      const center = map.getView().getCenter();
      if (key === 'Enter' && target === map.getTargetElement() && center) reportClick(center);
    }

    const listenerKey = map.on('click', (event) => reportClick(event.coordinate));
    document.addEventListener('keydown', handleKeyDown);
    return () => {
      unByKey(listenerKey);
      document.removeEventListener('keydown', handleKeyDown);
    };
  }, [map]);
}
