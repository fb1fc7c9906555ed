import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { KeepAwakePort } from '../ports';

let lockCount = 0;

export const keepAwake: KeepAwakePort = {
  acquireWakeLock() {
    lockCount += 1;
    const tag = `wake-lock-${lockCount}`;
    void activateKeepAwakeAsync(tag);
    return () => void deactivateKeepAwake(tag);
  },
};
