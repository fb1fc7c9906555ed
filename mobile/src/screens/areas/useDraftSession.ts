import { resumeShapeEditor } from '@swardline/core';
import { useCallback, useEffect, useState } from 'react';
import { useActiveWalk } from '../../components/areas/useActiveWalk';
import { useAreaDraftActions, type AreaDraft } from '../../components/areas/useAreaDraft';
import { usePorts } from '../../device/PortsContext';
import { getErrorMessage, useCurrentUser, useProject, useSettings } from '../../store';
import { createShapeStore } from './shape/shapeStore';
import { WalkRecorder } from './walk/WalkRecorder';

/** Opens the project's area draft, stores each edit, and continues a walk that a kill interrupted. */
export function useDraftSession() {
  const ports = usePorts();
  const userId = useCurrentUser().id;
  const projectId = useProject().id;
  const { isBackgroundGpsEnabled } = useSettings();
  const activeWalk = useActiveWalk();
  const { getDraft, updateDraft } = useAreaDraftActions();
  const [error, setError] = useState<unknown>(null);
  const [shapeStore] = useState(() => createShapeStore(resumeShapeEditor(getDraft().vertices)));
  const [recorder] = useState(
    () =>
      new WalkRecorder({
        ports,
        userId,
        projectId,
        isBackgroundGpsEnabled,
        shapeStore,
        activeWalk,
        updateDraft,
        onError: setError,
      }),
  );

  const storeChanges = useCallback(
    (changes: Partial<AreaDraft>) => {
      updateDraft(changes).then(() => setError(null), setError);
    },
    [updateDraft],
  );

  useEffect(
    () => shapeStore.subscribe(() => storeChanges({ vertices: shapeStore.getEditor().vertices })),
    [shapeStore, storeChanges],
  );

  useEffect(() => {
    const { lastFixTimestampMs } = getDraft();
    if (activeWalk.getProjectId() === projectId && lastFixTimestampMs !== null) {
      void recorder.startRecording(lastFixTimestampMs);
    }
  }, [activeWalk, getDraft, projectId, recorder]);

  return {
    shapeStore,
    recorder,
    storeChanges,
    errorMessage: error ? getErrorMessage(error) : null,
  };
}
