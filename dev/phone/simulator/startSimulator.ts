import { emitFix, restartFixTimer, walkRoute } from './gps';
import { SimulatedXmlHttpRequest } from './SimulatedXmlHttpRequest';
import type { SimulatorState } from './state';
import { getState, getUsage, subscribe, updateState } from './store';

function setState(changes: Partial<SimulatorState>) {
  updateState(changes);
  if ('position' in changes || 'accuracyM' in changes || 'gps' in changes) emitFix();
}

/** Starts the simulated hardware. The panel and the browser tests control it via `window.simulator`. */
export function startSimulator() {
  window.XMLHttpRequest = SimulatedXmlHttpRequest;
  window.simulator = { getState, setState, emitFix, walkRoute, getUsage, subscribe };
  restartFixTimer();
}
