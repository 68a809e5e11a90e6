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
  return createStore<SessionState>((set, get) => {
    const deletedIds = new Set<string>();

    /** Applies the changes in memory, which storage lacks while a write is pending or has failed. */
    async function readSessions(range: TimeRange): Promise<Session[]> {
      const storedSessions = await repositories.sessions.readRange(range);
      const loadedSessionsById = new Map(get().sessions.map((session) => [session.id, session]));
      return storedSessions
        .filter(({ id }) => !deletedIds.has(id))
        .map((session) => loadedSessionsById.get(session.id) ?? session);
    }

    function saveSession(session: Session): Promise<boolean> {
      deletedIds.delete(session.id);
      set({ sessions: mergeSessions(get().sessions, [session]) });
      return saveRecord(repositories.sessions, session);
    }

    return {
      sessions: [],
      saveSession,

      loadSessions: async (range) => {
        const sessions = await readSessions(range);
        set({ sessions: mergeSessions(sessions, get().sessions) });
      },

      hasSessionsBefore: (timeMs) =>
        repositories.sessions.hasAnyInRange({ fromMs: 0, toMs: timeMs }),

      deleteSession: (session) => {
        deletedIds.add(session.id);
        set({ sessions: get().sessions.filter(({ id }) => id !== session.id) });
        void removeRecord(repositories.sessions, session);
      },

      detachSessions: async (workout) => {
        const listDetached = (sessions: Session[]): Session[] =>
          sessions
            .filter((session) => session.workoutId === workout.id)
            .map((session) => ({ ...session, workoutId: null }));
        const writeSessions = (sessions: Session[]): Promise<boolean[]> =>
          Promise.all(sessions.map((session) => saveRecord(repositories.sessions, session)));

        const loadedSessions = listDetached(get().sessions);
        set({ sessions: mergeSessions(get().sessions, loadedSessions) });
        await writeSessions(loadedSessions);

        // One month at a time, so that years of history never block the JavaScript thread.
        let range = getMonthRange(Date.parse(workout.createdAt));
        while (range.fromMs <= services.system.getNowMs()) {
          await writeSessions(listDetached(await readSessions(range)));
          range = getMonthRange(range.toMs);
        }
      },
    };
  });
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
