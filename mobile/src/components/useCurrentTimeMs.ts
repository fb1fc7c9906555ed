import { useEffect, useState } from 'react';
import { useCorrectedClock } from '../store';

const REFRESH_INTERVAL_MS = 30_000;

/** Returns the corrected time, refreshed often enough for labels such as "5 minutes ago". */
export function useCurrentTimeMs(): number {
  const clock = useCorrectedClock();
  const [timeMs, setTimeMs] = useState(() => clock.getTimeMs());
  useEffect(() => {
    const timer = setInterval(() => setTimeMs(clock.getTimeMs()), REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock]);
  return timeMs;
}
