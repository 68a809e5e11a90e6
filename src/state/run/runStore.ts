import { createStore, type StoreApi } from 'zustand';

import type { Combo } from '@/core/cues/combos';
import type { Session } from '@/core/history/session';
import { reduceRun, type RunCommand } from '@/core/run/reduceRun';
import { createRunState, restoreRunState, type RunPlan, type RunState } from '@/core/run/runState';
import { summarizeRun } from '@/core/run/summarizeRun';

import type { StoreDependencies } from '../storeDependencies';
import { startRunDriver, type RunDriver } from './runDriver';

export interface RunStoreState {
  /** The current run, or the last one until another starts. */
  runState: RunState | null;
  /** True while a run from a killed process waits for Resume or End. */
  isInterrupted: boolean;
  /** Set after a finished run has been stored. `sessionId` is null if it recorded nothing. */
  result: { sessionId: string | null } | null;
  /** The latest combo call of the current round. */
  currentCombo: Combo | null;
  /** Resolves to false, and does nothing, while another run is in progress. */
  startRun: (plan: RunPlan) => Promise<boolean>;
  dispatch: (command: RunCommand) => void;
  /** Stores each checkpointed run whose time has run out, and pauses one that has time left. */
  recoverRun: () => Promise<void>;
}

interface RunStoreOptions {
  saveSession: (session: Session) => Promise<boolean>;
  getCombos: () => Combo[];
}

export function createRunStore(
  dependencies: StoreDependencies,
  { saveSession, getCombos }: RunStoreOptions,
): StoreApi<RunStoreState> {
  const { services, repositories, saveRecord, removeRecord, trackEvent } = dependencies;
  const { getNowMs, createId } = services.system;

  return createStore<RunStoreState>((set, get) => {
    let driver: RunDriver | undefined;

    function connectToDevice(): void {
      driver = startRunDriver(dependencies, dispatch, {
        combos: getCombos(),
        onComboCall: (currentCombo) => set({ currentCombo }),
      });
    }

    function disconnectFromDevice(): void {
      driver?.stop();
      driver = undefined;
    }

    function dispatch(command: RunCommand): void {
      const { runState: previousState, isInterrupted } = get();
      if (previousState?.outcome !== null) return;
      if (isInterrupted && command.type === 'resume') connectToDevice();

      const nowMs = getNowMs();
      const runState = reduceRun(previousState, { ...command, nowMs });
      if (runState !== previousState) {
        const isSameSegment = runState.entryCount === previousState.entryCount;
        const currentCombo = isSameSegment ? get().currentCombo : null;
        set({ runState, isInterrupted: false, currentCombo });
      }
      driver?.syncDevice(runState, nowMs);

      // Ticks need no checkpoint: replaying the clock from the last one gives the same state.
      if (command.type !== 'tick') void saveRecord(repositories.checkpoints, runState);
      if (runState.outcome !== null) void finishRun(runState);
    }

    async function finishRun(runState: RunState): Promise<void> {
      disconnectFromDevice();
      const session = await storeSession(runState);
      set({ result: { sessionId: session?.id ?? null } });
    }

    /** Keeps the checkpoint if the session could not be written, so the next launch tries again. */
    async function storeSession(runState: RunState): Promise<Session | null> {
      const session = summarizeRun(runState);
      if (session) {
        trackEvent({ name: 'workout_finished', type: session.workoutType, status: session.status });
      }
      const isStored = session === null || (await saveSession(session));
      if (isStored) await removeRecord(repositories.checkpoints, runState);
      return session;
    }

    return {
      runState: null,
      isInterrupted: false,
      result: null,
      currentCombo: null,
      dispatch,

      startRun: async (plan) => {
        await services.notifications.requestPermission();
        if (get().runState?.outcome === null) return false;

        const runState = createRunState(plan, createId(), getNowMs());
        set({ runState, isInterrupted: false, result: null, currentCombo: null });
        connectToDevice();
        driver?.syncDevice(runState, runState.startedAtMs);
        void saveRecord(repositories.checkpoints, runState);
        trackEvent({ name: 'workout_started', type: plan.workoutType });
        return true;
      },

      recoverRun: async () => {
        disconnectFromDevice();
        services.notifications.replaceScheduled('run', []);
        // When the screens restart after a crash, the run in memory may never have been written.
        const activeRun = get().runState;
        const checkpoints =
          activeRun?.outcome === null ? [activeRun] : await repositories.checkpoints.readAll();
        for (const checkpoint of checkpoints) {
          const runState = reduceRun(restoreRunState(checkpoint), {
            type: 'pause',
            nowMs: getNowMs(),
          });
          const startRange = { fromMs: checkpoint.startedAtMs, toMs: checkpoint.startedAtMs + 1 };
          if (await repositories.sessions.hasAnyInRange(startRange)) {
            await removeRecord(repositories.checkpoints, checkpoint);
          } else if (runState.outcome !== null) {
            await storeSession(runState);
          } else {
            set({ runState, isInterrupted: true });
            await saveRecord(repositories.checkpoints, runState);
          }
        }
      },
    };
  });
}
