import { createStore, type StoreApi } from 'zustand';

import { DEFAULT_SETTINGS, type Settings } from '@/core/settings';

import type { StoreDependencies } from './storeDependencies';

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
    // Nothing is reported until the stored choices are known.
    settings: { ...DEFAULT_SETTINGS, analyticsOn: false, crashReportsOn: false },

    loadSettings: async () => {
      const [settings = DEFAULT_SETTINGS] = await repositories.settings.readAll();
      set({ settings });
    },

    updateSettings: (changes) => {
      const settings = { ...get().settings, ...changes };
      set({ settings });
      void saveRecord(repositories.settings, settings);
    },
  }));
}
