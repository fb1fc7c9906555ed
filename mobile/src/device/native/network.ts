import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import type { NetworkPort } from '../ports';

export const network: NetworkPort = {
  watchConnectivity(listener) {
    let isOnline: boolean | undefined;
    let isStopped = false;

    // An unknown state counts as online, so that it never blocks a sync. Android repeats the
    // event whenever the signal strength changes.
    function reportState({ isConnected = true }: NetworkState) {
      if (isStopped || isConnected === isOnline) return;
      isOnline = isConnected;
      listener(isOnline);
    }

    async function reportInitialState() {
      const state = await getNetworkStateAsync().catch(() => ({}));
      if (isOnline === undefined) reportState(state);
    }

    const subscription = addNetworkStateListener(reportState);
    void reportInitialState();
    return () => {
      isStopped = true;
      subscription.remove();
    };
  },
};
