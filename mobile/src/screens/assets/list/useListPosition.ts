import { useIsFocused } from '@react-navigation/native';
import { getDistanceM, type LatLng } from '@swardline/core';
import { useState } from 'react';
import { useFixGetter, useFixListener } from '../../../components/location/useLiveFix';

const MIN_UPDATE_DISTANCE_M = 2;
const STALE_ORDER_DISTANCE_M = 10;

/**
 * `position` follows the user, for the distances in the rows. `sortOrigin` stays at the first fix
 * until `resetSortOrigin` is called, so that rows never move under the thumb.
 */
export function useListPosition() {
  const getFix = useFixGetter();
  const [position, setPosition] = useState<LatLng | null>(getFix);
  const [sortOrigin, setSortOrigin] = useState(position);

  function followFix(fix: LatLng) {
    if (!sortOrigin) setSortOrigin(fix);
    if (!position || getDistanceM(position, fix) >= MIN_UPDATE_DISTANCE_M) setPosition(fix);
  }

  useFixListener(followFix, useIsFocused());

  const movedDistanceM = position && sortOrigin ? getDistanceM(sortOrigin, position) : 0;
  return {
    position,
    sortOrigin,
    isOrderStale: movedDistanceM > STALE_ORDER_DISTANCE_M,
    resetSortOrigin: () => setSortOrigin(position),
  };
}
