import type { Ports } from '../../device/ports';
import { usePorts } from '../../device/PortsContext';
import { createLocationStore, type LocationStore } from './locationStore';

const storesByPorts = new WeakMap<Ports, LocationStore>();

function getLocationStore(ports: Ports): LocationStore {
  const store = storesByPorts.get(ports) ?? createLocationStore(ports);
  storesByPorts.set(ports, store);
  return store;
}

export function useLocationStore(): LocationStore {
  return getLocationStore(usePorts());
}
