import { useNavigation } from '@react-navigation/native';
import { useEffect, useSyncExternalStore } from 'react';
import { useFixListener } from '../../../components/location/useLiveFix';
import { usePorts } from '../../../device/PortsContext';
import type { WalkRecorder, WalkState } from './WalkRecorder';

/** Connects `recorder` to the GPS, the wake lock and the screen's lifetime. */
export function useWalk(recorder: WalkRecorder): WalkState {
  const navigation = useNavigation();
  const { appState, keepAwake } = usePorts();
  const walk = useSyncExternalStore(recorder.subscribe, recorder.getState);
  const needsWakeLock = walk.isRecording && walk.background !== 'tracking';

  useFixListener((fix) => void recorder.recordFixes(fix));

  useEffect(
    () => appState.watchForeground(() => void recorder.recordFixes(null)),
    [appState, recorder],
  );

  useEffect(() => {
    if (needsWakeLock) return keepAwake.acquireWakeLock();
  }, [keepAwake, needsWakeLock]);

  // Not on unmount: Android unmounts the app when it is swiped away, and the walk must continue.
  useEffect(
    () => navigation.addListener('beforeRemove', () => void recorder.pauseRecording()),
    [navigation, recorder],
  );

  return walk;
}
