import { createContext, use } from 'react';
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

export function useSetting<Name extends keyof Settings>(settingName: Name): Settings[Name] {
  return useAppStore('settings', (state) => state.settings[settingName]);
}
