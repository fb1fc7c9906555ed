import { isFixFresh, type Fix } from '@swardline/core';
import { usePorts } from '../../device/PortsContext';
import { useLiveFix } from '../location/useLiveFix';
import { useFocusedSubscription } from '../useFocusedSubscription';

const FRESHNESS_POLL_INTERVAL_MS = 500;

function subscribeToInterval(listener: () => void) {
  const timer = setInterval(listener, FRESHNESS_POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Renders on each fix, and once more when the latest one goes stale. */
export function useCurrentFix(): { fix: Fix | null; isFresh: boolean } {
  const { clock } = usePorts();
  const fix = useLiveFix();
  const isFresh = useFocusedSubscription(
    subscribeToInterval,
    () => fix !== null && isFixFresh(fix, clock.getTimeMs()),
  );
  return { fix, isFresh };
}
