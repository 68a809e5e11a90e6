import { createStore, type StoreApi } from 'zustand';

import type { CustomCombo } from '@/core/cues/combos';

import type { StoreDependencies } from './storeDependencies';

export interface ComboState {
  customCombos: CustomCombo[];
  loadCombos: () => Promise<void>;
  addCombo: (combo: CustomCombo) => void;
  deleteCombo: (combo: CustomCombo) => void;
}

export function createComboStore({
  repositories,
  saveRecord,
  removeRecord,
}: StoreDependencies): StoreApi<ComboState> {
  return createStore<ComboState>((set, get) => ({
    customCombos: [],

    loadCombos: async () => set({ customCombos: sortByText(await repositories.combos.readAll()) }),

    addCombo: (combo) => {
      set({ customCombos: sortByText([...get().customCombos, combo]) });
      void saveRecord(repositories.combos, combo);
    },

    deleteCombo: (combo) => {
      set({ customCombos: get().customCombos.filter(({ id }) => id !== combo.id) });
      void removeRecord(repositories.combos, combo);
    },
  }));
}

function sortByText(combos: CustomCombo[]): CustomCombo[] {
  return combos.sort((first, second) => first.text.localeCompare(second.text));
}
