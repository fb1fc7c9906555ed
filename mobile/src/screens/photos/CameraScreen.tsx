import { useEffect } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useCameraPermission } from '../../components/photos/useCameraPermission';
import { Screen } from '../../components/Screen';
import { usePorts } from '../../device/PortsContext';
import type { ScreenProps } from '../../navigation/routes';
import { Viewfinder } from './Viewfinder';

export function CameraScreen({ navigation, route }: ScreenProps<'Camera'>) {
  const { opener } = usePorts();
  const { permission, requestPermission } = useCameraPermission();

  useEffect(() => {
    if (permission === 'undetermined') requestPermission();
  }, [permission, requestPermission]);

  return (
    <Screen title="Camera">
      {permission === 'granted' && (
        <Viewfinder target={route.params.target} onDone={navigation.goBack} />
      )}
      {permission !== null && permission !== 'granted' && (
        <EmptyState
          icon="camera-outline"
          title="Camera access is off"
          hint="Allow the camera to take photos, or go back and choose from your library."
        >
          {permission === 'denied' ? (
            <Button label="Open settings" onPress={opener.openAppSettings} />
          ) : (
            <Button label="Allow camera" onPress={requestPermission} />
          )}
        </EmptyState>
      )}
    </Screen>
  );
}
