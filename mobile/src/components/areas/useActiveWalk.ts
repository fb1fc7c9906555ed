import { useEffect, useMemo } from 'react';
import { z } from 'zod';
import { usePorts } from '../../device/PortsContext';
import { useUserStore } from '../../store/StoreProvider';

/** Stored for the user, not the project, so that it is readable at launch. */
const WALK_PROJECT_ID = { key: 'walkProjectId', schema: z.string() };

export type ActiveWalk = ReturnType<typeof useActiveWalk>;

/** Records which project's draft auto-drop is adding to. The record survives a kill. */
export function useActiveWalk() {
  const { values } = useUserStore();
  return useMemo(
    () => ({
      getProjectId: () => values.getValue(WALK_PROJECT_ID),
      setProjectId: (projectId: string | null) => values.setValue(WALK_PROJECT_ID, projectId),
    }),
    [values],
  );
}

/** Android's location service outlives the app, so a launch without an active walk stops it. */
export function useOrphanedTrackingCleanup() {
  const { backgroundLocation } = usePorts();
  const { values } = useUserStore();

  useEffect(() => {
    async function stopOrphanedTracking() {
      if ((await values.loadValue(WALK_PROJECT_ID)) === null)
        await backgroundLocation.stopTracking();
    }
    // After a failure the next launch tries again.
    void Promise.allSettled([stopOrphanedTracking()]);
  }, [backgroundLocation, values]);
}
