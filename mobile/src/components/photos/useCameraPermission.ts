import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { PermissionStatus } from '../../device/ports';
import { usePorts } from '../../device/PortsContext';

/** `permission` is null until known, and is read again after a visit to the system settings. */
export function useCameraPermission() {
  const { appState, camera } = usePorts();
  const [permission, setPermission] = useState<PermissionStatus | null>(null);

  useFocusEffect(
    useCallback(() => {
      const readPermission = () => void camera.getPermission().then(setPermission);
      readPermission();
      return appState.watchForeground(readPermission);
    }, [appState, camera]),
  );

  const requestPermission = useCallback(
    () => void camera.requestPermission().then(setPermission),
    [camera],
  );

  return { permission, requestPermission };
}
