import { useMemo } from 'react';
import type { ClockPort } from '../../device/ports';
import { useUserStore } from '../StoreProvider';

/** Returns the device clock corrected by the last server time. */
export function useCorrectedClock(): ClockPort {
  const userStore = useUserStore();
  return useMemo(() => ({ getTimeMs: () => userStore.getNowMs() }), [userStore]);
}
