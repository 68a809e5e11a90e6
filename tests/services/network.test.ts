import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import { networkService } from '@/services/network';

import { flushPromises } from './support/phone';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

const listener = jest.fn();
const subscription = { remove: jest.fn() };

beforeEach(() => {
  jest.resetAllMocks();
  addNetworkStateListener.mockReturnValue(subscription);
  getNetworkStateAsync.mockResolvedValue({ isConnected: true });
});

function emitNetworkState(networkState) {
  const [nativeListener] = addNetworkStateListener.mock.calls[0];
  nativeListener(networkState);
}

it.each([
  [{ isConnected: false }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{}, false],
])('reports %j as isOffline %s', async (networkState, expectedIsOffline) => {
  getNetworkStateAsync.mockResolvedValue(networkState);

  networkService.subscribe(listener);
  await flushPromises();

  expect(listener.mock.calls).toEqual([[expectedIsOffline]]);
});

it('reports a change after the initial state', async () => {
  networkService.subscribe(listener);
  await flushPromises();

  emitNetworkState({ isConnected: false });

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

it('drops an initial state that arrives after a change', async () => {
  networkService.subscribe(listener);

  emitNetworkState({ isConnected: false });
  await flushPromises();

  expect(listener.mock.calls).toEqual([[true]]);
});

it('reports nothing after unsubscribing', async () => {
  const unsubscribe = networkService.subscribe(listener);

  unsubscribe();
  await flushPromises();

  expect(subscription.remove).toHaveBeenCalledTimes(1);
  expect(listener).not.toHaveBeenCalled();
});
