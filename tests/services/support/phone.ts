import { setImmediate } from 'node:timers/promises';

import { AppState, Platform } from 'react-native';

export const isAndroid = Platform.OS === 'android';

const appStateListeners = new Set();

/** Makes the app active and drops the listeners of earlier tests. */
export function resetAppState() {
  appStateListeners.clear();
  AppState.currentState = 'active';
  AppState.addEventListener = (_eventName, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  };
}

export function changeAppState(appState) {
  AppState.currentState = appState;
  for (const listener of appStateListeners) listener(appState);
}

/** Runs every pending promise callback without advancing fake timers. */
export function flushPromises() {
  return setImmediate();
}

export function createDeferred() {
  const deferred = {};
  deferred.promise = new Promise((resolve) => {
    deferred.resolve = resolve;
  });
  return deferred;
}

export function throwNativeError() {
  throw new Error('Native call failed');
}
