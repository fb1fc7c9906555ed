import { usePorts } from '../../device/PortsContext';
import { Notice } from '../Notice';
import { useLocationAccess } from './useLocationAccess';
import { useLocationStore } from './useLocationStore';

const MESSAGES = {
  undetermined: 'Drop, Throw and Walk need your location.',
  denied: 'Location is denied. Allow it in settings to use Drop, Throw and Walk.',
  approximate:
    'Location is only approximate. Turn on precise location to use Drop, Throw and Walk.',
  disabled: 'Location is switched off on this phone. Turn it on to use Drop, Throw and Walk.',
} as const;

/** Says why the GPS tools are unavailable and how to enable them. Empty while they work. */
export function LocationPrompt() {
  const { opener } = usePorts();
  const { requestAccess } = useLocationStore();
  const access = useLocationAccess();
  if (access === null || access === 'granted') return null;

  const openSettings = access === 'disabled' ? opener.openLocationSettings : opener.openAppSettings;
  const action =
    access === 'undetermined'
      ? { label: 'Allow location', onPress: () => void requestAccess() }
      : { label: 'Open settings', onPress: () => void openSettings() };
  return <Notice tone="warning" message={MESSAGES[access]} action={action} />;
}
