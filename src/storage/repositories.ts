import type * as z from 'zod';

import { customComboSchema, type CustomCombo } from '@/core/cues/combos';
import type { TimeRange } from '@/core/history/ranges';
import { sessionSchema, type Session } from '@/core/history/session';
import { runCheckpointSchema, type RunCheckpoint } from '@/core/run/runState';
import { settingsSchema, type Settings } from '@/core/settings';
import { stopwatchSchema, type Stopwatch } from '@/core/timers/stopwatch';
import { timerSchema, type Timer } from '@/core/timers/timer';
import { workoutSchema, type Workout } from '@/core/workout/workout';

import type { RecordStore } from './recordStore';

type KeyRange = [fromKey: string, toKey: string];

export interface Repository<Data> {
  getKey: (data: Data) => string;
  readAll: () => Promise<Data[]>;
  /** Counts unreadable records too. */
  hasAny: () => Promise<boolean>;
  save: (data: Data) => Promise<void>;
  remove: (data: Data) => Promise<void>;
}

interface SessionRepository extends Repository<Session> {
  readRange: (range: TimeRange) => Promise<Session[]>;
  /** Answers from the keys alone, without reading a record. */
  hasAnyInRange: (range: TimeRange) => Promise<boolean>;
}

export interface Repositories {
  workouts: Repository<Workout>;
  sessions: SessionRepository;
  combos: Repository<CustomCombo>;
  checkpoints: Repository<RunCheckpoint>;
  settings: Repository<Settings>;
  timer: Repository<Timer>;
  stopwatch: Repository<Stopwatch>;
}

export function createRepositories(recordStore: RecordStore): Repositories {
  async function hasKeyInRange(keyRange: KeyRange): Promise<boolean> {
    return (await recordStore.listKeys(...keyRange)).length > 0;
  }

  function createRepository<Data>(
    typeName: string,
    schema: z.ZodType<Data>,
    getId: (data: Data) => string = () => 'current',
  ): Repository<Data> {
    const getKey = (data: Data): string => `${typeName}:${getId(data)}`;
    // ";" is the character after ":", so this range is every key with the prefix.
    const keyRange: KeyRange = [`${typeName}:`, `${typeName};`];
    return {
      getKey,
      readAll: () => recordStore.readRange(schema, ...keyRange),
      hasAny: () => hasKeyInRange(keyRange),
      save: (data) => recordStore.write(schema, getKey(data), data),
      remove: (data) => recordStore.remove([getKey(data)]),
    };
  }

  const sessions = createRepository(
    'session',
    sessionSchema,
    ({ startedAt, id }) => `${startedAt}:${id}`,
  );

  return {
    workouts: createRepository('workout', workoutSchema, (workout) => workout.id),
    sessions: {
      ...sessions,
      // A checkpoint that outlived a failed write would restore the session at the next launch.
      remove: (session) => recordStore.remove([sessions.getKey(session), `run:${session.id}`]),
      readRange: (range) => recordStore.readRange(sessionSchema, ...getSessionKeyRange(range)),
      hasAnyInRange: (range) => hasKeyInRange(getSessionKeyRange(range)),
    },
    combos: createRepository('combo', customComboSchema, (combo) => combo.id),
    checkpoints: createRepository('run', runCheckpointSchema, (run) => run.sessionId),
    settings: createRepository('settings', settingsSchema),
    timer: createRepository('timer', timerSchema),
    stopwatch: createRepository('stopwatch', stopwatchSchema),
  };
}

/** Session keys start with the UTC start time, so they sort by time. */
function getSessionKeyRange({ fromMs, toMs }: TimeRange): KeyRange {
  return [`session:${new Date(fromMs).toISOString()}`, `session:${new Date(toMs).toISOString()}`];
}
