import { createStore, type StoreApi } from 'zustand';

import { getElapsedMs, pauseClock, startClock } from '@/core/timers/elapsedClock';
import { IDLE_STOPWATCH, type Stopwatch } from '@/core/timers/stopwatch';

import type { StoreDependencies } from './storeDependencies';

export interface StopwatchState {
  stopwatch: Stopwatch;
  loadStopwatch: () => Promise<void>;
  startStopwatch: () => void;
  pauseStopwatch: () => void;
  addLap: () => void;
  resetStopwatch: () => void;
}

export function createStopwatchStore({
  services,
  repositories,
  saveRecord,
}: StoreDependencies): StoreApi<StopwatchState> {
  const { getNowMs } = services.system;

  return createStore<StopwatchState>((set, get) => {
    function updateStopwatch(changes: Partial<Stopwatch>): void {
      const stopwatch = { ...get().stopwatch, ...changes };
      set({ stopwatch });
      void saveRecord(repositories.stopwatch, stopwatch);
    }

    return {
      stopwatch: IDLE_STOPWATCH,
      loadStopwatch: async () => {
        const [stopwatch = IDLE_STOPWATCH] = await repositories.stopwatch.readAll();
        set({ stopwatch });
      },
      startStopwatch: () =>
        updateStopwatch({ clock: startClock(get().stopwatch.clock, getNowMs()) }),
      pauseStopwatch: () =>
        updateStopwatch({ clock: pauseClock(get().stopwatch.clock, getNowMs()) }),
      addLap: () => {
        const { clock, lapTotalsMs } = get().stopwatch;
        // Truncated to the displayed hundredths, so that the lap times add up to the total.
        const totalMs = Math.floor(getElapsedMs(clock, getNowMs()) / 10) * 10;
        updateStopwatch({ lapTotalsMs: [...lapTotalsMs, totalMs] });
      },
      resetStopwatch: () => updateStopwatch(IDLE_STOPWATCH),
    };
  });
}
