import ScaleLine from 'ol/control/ScaleLine';
import { useEffect, type ReactNode } from 'react';
import { IoAddOutline, IoRemoveOutline, IoScanOutline } from 'react-icons/io5';
import { IconButton } from '../components/Button';
import { useUnitSystem } from '../components/UnitSwitch';
import { useMap } from './MapProvider';
import styles from './ProjectMap.module.css';

export function MapControls({ onFit, children }: { onFit: () => void; children?: ReactNode }) {
  const map = useMap();
  const unitSystem = useUnitSystem();

  useEffect(() => {
    const scaleLine = new ScaleLine({ units: unitSystem });
    map.addControl(scaleLine);
    return () => void map.removeControl(scaleLine);
  }, [map, unitSystem]);

  return (
    <div className={styles.controls}>
      <IconButton label="Zoom in" icon={IoAddOutline} onClick={() => map.getView().adjustZoom(1)} />
      <IconButton
        label="Zoom out"
        icon={IoRemoveOutline}
        onClick={() => map.getView().adjustZoom(-1)}
      />
      <IconButton label="Fit project" icon={IoScanOutline} onClick={onFit} />
      {children}
    </div>
  );
}
