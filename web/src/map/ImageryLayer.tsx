import TileLayer from 'ol/layer/Tile';
import Google from 'ol/source/Google';
import { useEffect, useState } from 'react';
import { StatusPill } from '../components/StatusPill';
import { useLayer, Z_INDEXES } from './MapProvider';
import styles from './ProjectMap.module.css';

const GOOGLE_LOGO_URL = 'https://maps.gstatic.com/mapfiles/api-3/images/google_white5_hdpi.png';

/** Google's satellite tiles. Its terms require the logo, and the attribution that the source sets. */
export function ImageryLayer({ apiKey }: { apiKey: string }) {
  const layer = useLayer(() => new TileLayer({ zIndex: Z_INDEXES.imagery }));
  const [sourceState, setSourceState] = useState('loading');

  useEffect(() => {
    const source = new Google({
      key: apiKey,
      mapType: 'satellite',
      // The source reports an error response, but leaves a network failure unhandled.
      fetchSessionToken: (url, request) => fetch(url, request).catch(() => Response.error()),
    });
    source.on('change', () => setSourceState(source.getState()));
    layer.setSource(source);
    return () => source.dispose();
  }, [layer, apiKey]);

  return (
    <div className={styles.imageryStatus}>
      {sourceState === 'ready' && <img src={GOOGLE_LOGO_URL} alt="Google Maps" height={26} />}
      {sourceState === 'error' && (
        <StatusPill tone="warning" label="Satellite imagery is unavailable" />
      )}
    </div>
  );
}
