import { createStore, type StoreApi } from 'zustand';

import { NewerFormatError, type ReadProblem } from '@/storage/recordStore';
import type { Repository } from '@/storage/repositories';

interface Write {
  key: string;
  execute: () => Promise<void>;
}

export interface PersistenceState {
  /** The latest failed write of each record, kept until a retry or a later write succeeds. */
  failedWrites: Write[];
  /** One item for each unreadable record that the athlete has not yet dismissed. */
  readProblems: ReadProblem[];
  /** Resolves to false if the write failed. */
  saveRecord: <Data>(repository: Repository<Data>, data: Data) => Promise<boolean>;
  removeRecord: <Data>(repository: Repository<Data>, data: Data) => Promise<boolean>;
  retryFailedWrites: () => Promise<void>;
  addReadProblem: (problem: ReadProblem) => void;
  dismissReadProblems: () => void;
}

/** Every write goes through this store, so that no storage failure is silent. */
export function createPersistenceStore(): StoreApi<PersistenceState> {
  return createStore<PersistenceState>((set, get) => {
    async function attemptWrite(write: Write): Promise<boolean> {
      const listOtherWrites = (): Write[] =>
        get().failedWrites.filter(({ key }) => key !== write.key);
      try {
        await write.execute();
        set({ failedWrites: listOtherWrites() });
        return true;
      } catch (error) {
        if (!(error instanceof NewerFormatError)) {
          set({ failedWrites: [...listOtherWrites(), write] });
        } else if (!get().readProblems.includes('newerFormat')) {
          // No retry can succeed; only an update of the app helps.
          get().addReadProblem('newerFormat');
        }
        return false;
      }
    }

    return {
      failedWrites: [],
      readProblems: [],
      saveRecord: ({ getKey, save }, data) =>
        attemptWrite({ key: getKey(data), execute: () => save(data) }),
      removeRecord: ({ getKey, remove }, data) =>
        attemptWrite({ key: getKey(data), execute: () => remove(data) }),
      retryFailedWrites: async () => {
        await Promise.all(get().failedWrites.map(attemptWrite));
      },
      addReadProblem: (problem) => set({ readProblems: [...get().readProblems, problem] }),
      dismissReadProblems: () => set({ readProblems: [] }),
    };
  });
}
