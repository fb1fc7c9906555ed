import {
  addCompassSample,
  COMPASS_TIMEOUT_MS,
  getGeomagneticField,
  getTrueHeading,
  type CompassState,
  type Fix,
  type TrueHeading,
} from '@swardline/core';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { usePorts } from '../../device/PortsContext';

/** Calls `listener` for each compass sample while `isEnabled`. True north needs the user's `fix`. */
export function useHeadingListener(
  listener: (heading: TrueHeading) => void,
  fix: Fix | null,
  isEnabled: boolean,
) {
  const { compass } = usePorts();
  const field = useMemo(
    () => (isEnabled && fix ? getGeomagneticField(fix, fix.timestampMs) : null),
    [isEnabled, fix],
  );
  const hasField = field !== null;
  const reportState = useEffectEvent((state: CompassState | null) => {
    if (field) listener(getTrueHeading(state, field));
  });

  useEffect(() => {
    if (!hasField) return;
    const startTimeout = () => setTimeout(() => reportState(null), COMPASS_TIMEOUT_MS);
    let state: CompassState | null = null;
    let timer = startTimeout();
    const unsubscribe = compass.watchSamples((sample) => {
      clearTimeout(timer);
      timer = startTimeout();
      state = addCompassSample(state, sample);
      reportState(state);
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [compass, hasField]);
}
