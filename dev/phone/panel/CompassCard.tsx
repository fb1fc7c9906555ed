import { Card } from '@swardline/mobile/src/components/Card';
import { ChoiceField } from '@swardline/mobile/src/components/ChoiceField';
import type { SimulatorCardProps } from './SimulatorCardProps';
import { SliderField } from './SliderField';

const SENSOR_OPTIONS = [
  { value: 'good', label: 'Good' },
  { value: 'disturbed', label: 'Disturbed' },
  { value: 'missing', label: 'Missing' },
] as const;

const ORIENTATION_OPTIONS = [
  { value: 'flat', label: 'Flat' },
  { value: 'upright', label: 'Upright' },
] as const;

export function CompassCard({ simulator, state }: SimulatorCardProps) {
  return (
    <Card title="Compass">
      <SliderField
        label="True heading"
        unit="°"
        min={0}
        max={359}
        value={state.headingDeg}
        onChange={(headingDeg) => simulator.setState({ headingDeg })}
      />
      <ChoiceField
        label="Magnetometer"
        options={SENSOR_OPTIONS}
        value={state.compass}
        onChange={(compass) => simulator.setState({ compass })}
      />
      <ChoiceField
        label="Phone held"
        options={ORIENTATION_OPTIONS}
        value={state.orientation}
        onChange={(orientation) => simulator.setState({ orientation })}
      />
    </Card>
  );
}
