import { Card } from '@swardline/mobile/src/components/Card';
import { SwitchRow } from '@swardline/mobile/src/components/SwitchRow';
import { millisecondsInHour } from 'date-fns/constants';
import type { SimulatorCardProps } from './SimulatorCardProps';
import { SliderField } from './SliderField';

export function FaultsCard({ simulator, state }: SimulatorCardProps) {
  return (
    <Card title="Phone">
      <SwitchRow
        label="Airplane mode"
        hint="Every request fails"
        value={state.isAirplaneMode}
        onChange={(isAirplaneMode) => simulator.setState({ isAirplaneMode })}
      />
      <SwitchRow
        label="Screen off"
        hint="Only background GPS keeps running"
        value={!state.isForeground}
        onChange={(isScreenOff) => simulator.setState({ isForeground: !isScreenOff })}
      />
      <SwitchRow
        label="Full disk"
        hint="Every write fails"
        value={state.isDiskFull}
        onChange={(isDiskFull) => simulator.setState({ isDiskFull })}
      />
      <SwitchRow
        label="Camera fault"
        hint="Each photo is an empty file"
        value={state.isCameraFileEmpty}
        onChange={(isCameraFileEmpty) => simulator.setState({ isCameraFileEmpty })}
      />
      <SliderField
        label="Clock offset"
        unit=" h"
        min={-48}
        max={48}
        value={Math.round(state.clockOffsetMs / millisecondsInHour)}
        onChange={(hours) => simulator.setState({ clockOffsetMs: hours * millisecondsInHour })}
      />
    </Card>
  );
}
