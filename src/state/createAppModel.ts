import type { StoreApi } from 'zustand';

import { BUILT_IN_COMBOS } from '@/core/cues/combos';
import type { Settings } from '@/core/settings';
import type { Services } from '@/services/types';
import { createRecordStore } from '@/storage/recordStore';
import { createRepositories } from '@/storage/repositories';

import { createComboStore, type ComboState } from './comboStore';
import { createComposeStore, type ComposeState } from './composeStore';
import { createMessageStore, type MessageState } from './messageStore';
import { createNetworkStore, type NetworkState } from './networkStore';
import { createPersistenceStore, type PersistenceState } from './persistenceStore';
import { createRunStore, type RunStoreState } from './run/runStore';
import { createSessionStore, type SessionState } from './sessionStore';
import { createSettingsStore, type SettingsState } from './settingsStore';
import { createStopwatchStore, type StopwatchState } from './stopwatchStore';
import type { StoreDependencies } from './storeDependencies';
import { createTelemetry, type Telemetry } from './telemetry';
import { createTimerStore, type TimerState } from './timerStore';
import { createWorkoutStore, type WorkoutState } from './workoutStore';

export interface StoreStates {
  combos: ComboState;
  compose: ComposeState;
  messages: MessageState;
  network: NetworkState;
  persistence: PersistenceState;
  run: RunStoreState;
  sessions: SessionState;
  settings: SettingsState;
  stopwatch: StopwatchState;
  timer: TimerState;
  workouts: WorkoutState;
}

/** The whole app without its screens. */
export interface AppModel {
  services: Services;
  stores: { [Name in keyof StoreStates]: StoreApi<StoreStates[Name]> };
  telemetry: Telemetry;
  /** Loads everything except sessions, which History and Calendar load by range. */
  loadStoredData: () => Promise<void>;
  deleteAllData: () => Promise<void>;
}

export function createAppModel(services: Services): AppModel {
  const persistence = createPersistenceStore();
  const { saveRecord, removeRecord, addReadProblem } = persistence.getState();
  const recordStore = createRecordStore(services.keyValueStore, addReadProblem);
  const getSettings = (): Settings => settings.getState().settings;
  const telemetry = createTelemetry(services, getSettings);
  const dependencies: StoreDependencies = {
    services,
    repositories: createRepositories(recordStore),
    saveRecord,
    removeRecord,
    getSettings,
    trackEvent: telemetry.trackEvent,
  };

  const messages = createMessageStore();
  const settings = createSettingsStore(dependencies);
  const combos = createComboStore(dependencies);
  const sessions = createSessionStore(dependencies);
  const stores = {
    combos,
    compose: createComposeStore(messages.getState().showMessage),
    messages,
    network: createNetworkStore(services.network),
    persistence,
    run: createRunStore(dependencies, {
      saveSession: sessions.getState().saveSession,
      getCombos: () => [...BUILT_IN_COMBOS, ...combos.getState().customCombos],
    }),
    sessions,
    settings,
    stopwatch: createStopwatchStore(dependencies),
    timer: createTimerStore(dependencies),
    workouts: createWorkoutStore(dependencies, sessions.getState().detachSessions),
  };

  async function loadStoredData(): Promise<void> {
    // Listing the voices starts Android's speech engine in time for the first cue.
    void services.speech.getMissingLanguages();
    await settings.getState().loadSettings();
    await Promise.all([
      stores.workouts.getState().loadWorkouts(),
      stores.combos.getState().loadCombos(),
      stores.timer.getState().loadTimer(),
      stores.stopwatch.getState().loadStopwatch(),
      stores.run.getState().recoverRun(),
    ]);
  }

  async function deleteAllData(): Promise<void> {
    await recordStore.removeAll();
    const memoryStores: StoreApi<object>[] = [stores.compose, stores.run, persistence, sessions];
    for (const store of memoryStores) store.setState(store.getInitialState());
    await loadStoredData();
  }

  return { services, stores, telemetry, loadStoredData, deleteAllData };
}
