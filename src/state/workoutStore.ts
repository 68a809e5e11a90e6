import { createStore, type StoreApi } from 'zustand';

import type { Workout } from '@/core/workout/workout';

import type { StoreDependencies } from './storeDependencies';

export interface WorkoutState {
  /** Newest first. */
  workouts: Workout[];
  loadWorkouts: () => Promise<void>;
  /** Resolves to false if the write failed. The workout is then kept in memory for a retry. */
  saveWorkout: (workout: Workout) => Promise<boolean>;
  deleteWorkout: (workout: Workout) => Promise<void>;
}

export function createWorkoutStore(
  { services, repositories, saveRecord, removeRecord, trackEvent }: StoreDependencies,
  detachSessions: (workout: Workout) => Promise<void>,
): StoreApi<WorkoutState> {
  return createStore<WorkoutState>((set, get) => ({
    workouts: [],

    loadWorkouts: async () =>
      set({ workouts: sortNewestFirst(await repositories.workouts.readAll()) }),

    saveWorkout: (draft) => {
      const workout = { ...draft, updatedAt: new Date(services.system.getNowMs()).toISOString() };
      const otherWorkouts = get().workouts.filter(({ id }) => id !== workout.id);
      if (otherWorkouts.length === get().workouts.length) {
        trackEvent({ name: 'workout_created', source: workout.source, type: workout.type });
      }
      set({ workouts: sortNewestFirst([workout, ...otherWorkouts]) });
      return saveRecord(repositories.workouts, workout);
    },

    deleteWorkout: async (workout) => {
      set({ workouts: get().workouts.filter(({ id }) => id !== workout.id) });
      await removeRecord(repositories.workouts, workout);
      // Sessions are self-contained, so a workoutId left behind by a failed read is harmless.
      await detachSessions(workout).catch(() => undefined);
    },
  }));
}

function sortNewestFirst(workouts: Workout[]): Workout[] {
  return workouts.sort(
    (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
  );
}
