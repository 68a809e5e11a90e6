import { createStore, type StoreApi } from 'zustand';

import type { NetworkService } from '@/services/types';

export interface NetworkState {
  isOffline: boolean;
}

/** Follows the connection from launch, so a screen knows it on its first render. */
export function createNetworkStore(network: NetworkService): StoreApi<NetworkState> {
  const store = createStore<NetworkState>(() => ({ isOffline: false }));
  network.subscribe((isOffline) => store.setState({ isOffline }));
  return store;
}
