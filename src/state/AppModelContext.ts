import { createContext, startTransition, use, useEffect, useState } from 'react';
import { useStore, type StoreApi } from 'zustand';

import type { Settings } from '@/core/settings';
import type { Services } from '@/services/types';

import type { AppModel, StoreStates } from './createAppModel';

export const AppModelContext = createContext<AppModel | null>(null);

export function useAppModel(): AppModel {
  const appModel = use(AppModelContext);
  if (appModel === null) throw new Error('useAppModel requires an AppModelContext provider');
  return appModel;
}

export function useServices(): Services {
  return useAppModel().services;
}

export function useAppStore<Name extends keyof StoreStates, Value>(
  storeName: Name,
  selectValue: (state: StoreStates[Name]) => Value,
): Value {
  const store: StoreApi<StoreStates[Name]> = useAppModel().stores[storeName];
  return useStore(store, selectValue);
}

/**
 * Returns a store's state and renders its changes in the background. Screens that stay mounted
 * beneath others use it, so that they never delay the screen on top.
 */
export function useDeferredStore<Name extends keyof StoreStates>(
  storeName: Name,
): StoreStates[Name] {
  const store: StoreApi<StoreStates[Name]> = useAppModel().stores[storeName];
  const [state, setState] = useState(store.getState);
  useEffect(() => {
    const copyState = (): void => startTransition(() => setState(store.getState()));
    copyState();
    return store.subscribe(copyState);
  }, [store]);
  return state;
}

export function useSetting<Name extends keyof Settings>(settingName: Name): Settings[Name] {
  return useAppStore('settings', (state) => state.settings[settingName]);
}
