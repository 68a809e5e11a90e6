import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import { runBestEffort } from './bestEffort';
import type { NetworkService } from './types';

export const networkService: NetworkService = {
  subscribe(listener) {
    let needsInitialState = true;

    function reportState({ isConnected }: NetworkState): void {
      needsInitialState = false;
      // isInternetReachable says nothing about our server, and an unknown state may be online.
      listener(isConnected === false);
    }

    const subscription = addNetworkStateListener(reportState);
    runBestEffort(async () => {
      const initialState = await getNetworkStateAsync();
      if (needsInitialState) reportState(initialState);
    });

    return () => {
      needsInitialState = false;
      subscription.remove();
    };
  },
};
