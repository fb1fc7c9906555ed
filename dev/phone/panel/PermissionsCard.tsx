import { AppText } from '@swardline/mobile/src/components/AppText';
import { Card } from '@swardline/mobile/src/components/Card';
import { ChoiceField } from '@swardline/mobile/src/components/ChoiceField';
import type { SimulatorCardProps } from './SimulatorCardProps';

const PERMISSION_OPTIONS = [
  { value: 'granted', label: 'Granted' },
  { value: 'denied', label: 'Denied' },
  { value: 'undetermined', label: 'Not asked' },
] as const;

const LOCATION_OPTIONS = [
  ...PERMISSION_OPTIONS,
  { value: 'approximate', label: 'Approximate' },
  { value: 'disabled', label: 'Off' },
] as const;

export function PermissionsCard({ simulator, state }: SimulatorCardProps) {
  return (
    <Card title="Permissions">
      <ChoiceField
        label="Location"
        options={LOCATION_OPTIONS}
        value={state.locationAccess}
        onChange={(locationAccess) => simulator.setState({ locationAccess })}
      />
      <ChoiceField
        label="Background location"
        options={PERMISSION_OPTIONS}
        value={state.backgroundPermission}
        onChange={(backgroundPermission) => simulator.setState({ backgroundPermission })}
      />
      <ChoiceField
        label="Camera"
        options={PERMISSION_OPTIONS}
        value={state.cameraPermission}
        onChange={(cameraPermission) => simulator.setState({ cameraPermission })}
      />
      <AppText variant="detail">Open settings in the app grants all three.</AppText>
    </Card>
  );
}
