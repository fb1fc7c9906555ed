import { useEffect, useState } from 'react';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { SwitchRow } from '../../components/SwitchRow';
import { useAsyncAction } from '../../components/useAsyncAction';
import type { PermissionStatus } from '../../device/ports';
import { usePorts } from '../../device/PortsContext';
import { useSettings, useUpdateSettings } from '../../store';

export function BackgroundGpsCard() {
  const { appState, backgroundLocation, opener } = usePorts();
  const { isBackgroundGpsEnabled } = useSettings();
  const updateSettings = useUpdateSettings();
  const { runAction, isBusy, errorMessage } = useAsyncAction();
  const [permission, setPermission] = useState<PermissionStatus | null>(null);
  const isPermissionMissing = permission !== null && permission !== 'granted' && !isBusy;

  useEffect(() => {
    const refreshPermission = () => void backgroundLocation.getPermission().then(setPermission);
    refreshPermission();
    return appState.watchForeground(refreshPermission);
  }, [appState, backgroundLocation]);

  async function setEnabled(isEnabled: boolean) {
    await updateSettings({ isBackgroundGpsEnabled: isEnabled });
    if (isEnabled) setPermission(await backgroundLocation.requestPermission());
  }

  return (
    <Card>
      <SwitchRow
        label="Background GPS"
        hint="Keeps recording a walk with the screen off. Long use drains the battery; an external battery pack may help."
        value={isBackgroundGpsEnabled}
        onChange={(isEnabled) => runAction(() => setEnabled(isEnabled))}
      />
      {isBackgroundGpsEnabled && isPermissionMissing && (
        <Notice
          tone="warning"
          message="Location is not allowed all the time, so auto-drop works only with the screen on."
          action={{ label: 'Open settings', onPress: () => void runAction(opener.openAppSettings) }}
        />
      )}
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
    </Card>
  );
}
