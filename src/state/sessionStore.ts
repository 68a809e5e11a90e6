import { createStore, type StoreApi } from 'zustand';

import { getMonthRange, type TimeRange } from '@/core/history/ranges';
import type { Session } from '@/core/history/session';
import type { Workout } from '@/core/workout/workout';

import type { StoreDependencies } from './storeDependencies';

export interface SessionState {
  /** The sessions of every range loaded so far, newest first. */
  sessions: Session[];
  loadSessions: (range: TimeRange) => Promise<void>;
  hasSessionsBefore: (timeMs: number) => Promise<boolean>;
  /** Resolves to false if the write failed. The session is then kept in memory for a retry. */
  saveSession: (session: Session) => Promise<boolean>;
  deleteSession: (session: Session) => void;
  /** Sets `workoutId` to null in the sessions of a deleted workout. */
  detachSessions: (workout: Workout) => Promise<void>;
}

export function createSessionStore({
  services,
  repositories,
  saveRecord,
  removeRecord,
}: StoreDependencies): StoreApi<SessionState> {
  return createStore<SessionState>((set, get) => ({
    sessions: [],

    loadSessions: async (range) => {
      const storedSessions = await repositories.sessions.readRange(range);
      set({ sessions: mergeSessions(storedSessions, get().sessions) });
    },

    hasSessionsBefore: (timeMs) => repositories.sessions.hasAnyInRange({ fromMs: 0, toMs: timeMs }),

    saveSession: (session) => {
      set({ sessions: mergeSessions(get().sessions, [session]) });
      return saveRecord(repositories.sessions, session);
    },

    deleteSession: (session) => {
      set({ sessions: get().sessions.filter(({ id }) => id !== session.id) });
      void removeRecord(repositories.sessions, session);
    },

    detachSessions: async (workout) => {
      const listDetached = (sessions: Session[]): Session[] =>
        sessions
          .filter((session) => session.workoutId === workout.id)
          .map((session) => ({ ...session, workoutId: null }));
      set({ sessions: mergeSessions(get().sessions, listDetached(get().sessions)) });

      // One month at a time, so that years of history never block the JavaScript thread.
      let range = getMonthRange(Date.parse(workout.createdAt));
      while (range.fromMs <= services.system.getNowMs()) {
        const sessions = listDetached(await repositories.sessions.readRange(range));
        await Promise.all(sessions.map((session) => saveRecord(repositories.sessions, session)));
        range = getMonthRange(range.toMs);
      }
    },
  }));
}

/** Returns both lists as one, newest first. For an id in both, `preferredSessions` wins. */
function mergeSessions(sessions: Session[], preferredSessions: Session[]): Session[] {
  const sessionsById = new Map(
    [...sessions, ...preferredSessions].map((session) => [session.id, session]),
  );
  return [...sessionsById.values()].sort((first, second) =>
    first.startedAt < second.startedAt ? 1 : -1,
  );
}
