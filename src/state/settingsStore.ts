import { createStore, type StoreApi } from 'zustand';

import { DEFAULT_SETTINGS, type Settings } from '@/core/settings';

import type { StoreDependencies } from './storeDependencies';

/** Applies while the stored settings are not loaded or unreadable: they may hold an opt-out. */
const FALLBACK_SETTINGS: Settings = {
  ...DEFAULT_SETTINGS,
  analyticsOn: false,
  crashReportsOn: false,
};

export interface SettingsState {
  settings: Settings;
  loadSettings: () => Promise<void>;
  updateSettings: (changes: Partial<Settings>) => void;
}

export function createSettingsStore({
  repositories,
  saveRecord,
}: StoreDependencies): StoreApi<SettingsState> {
  return createStore<SettingsState>((set, get) => ({
    settings: FALLBACK_SETTINGS,

    loadSettings: async () => {
      const [settings = FALLBACK_SETTINGS] = await repositories.settings.readAll();
      const isStored = await repositories.settings.hasAny();
      set({ settings: isStored ? settings : DEFAULT_SETTINGS });
    },

    updateSettings: (changes) => {
      const settings = { ...get().settings, ...changes };
      set({ settings });
      void saveRecord(repositories.settings, settings);
    },
  }));
}
