import type { SimulatorControls, SimulatorState } from '../simulator/state';

export interface SimulatorCardProps {
  simulator: SimulatorControls;
  state: SimulatorState;
}
