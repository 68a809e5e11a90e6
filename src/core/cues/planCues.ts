import type { Combo } from './combos';
import type { SoundName } from './sounds';
import type { RunState } from '../run/runState';
import { getCurrentSegment, getNextSegment, getSegmentDurationMs } from '../run/selectors';
import type { Segment } from '../workout/expandWorkout';
import { isRestKind } from '../workout/step';

const COUNTDOWN_REMAINING_MS = [3_000, 2_000, 1_000];
const ROUND_WARNING_MS = 10_000;
const MIN_HALFWAY_DURATION_MS = 60_000;
/** A shorter rest has no time for the next exercise between its own label and the countdown. */
const MIN_UP_NEXT_DURATION_MS = 8_000;

export type Phrase =
  | { type: 'getReady' | 'halfway' | 'switchSides' | 'complete' }
  | { type: 'segmentStart' | 'upNext'; segment: Segment }
  | { type: 'combo'; combo: Combo };

export interface Cue {
  /** Time since the start of the segment. */
  offsetMs: number;
  /** A cue with a sound also has a haptic pulse. */
  sound?: SoundName;
  phrase?: Phrase;
}

/** Lists the cues of the current segment, or of the opening countdown. */
export function planCues(runState: RunState): Cue[] {
  const segment = getCurrentSegment(runState);
  const durationMs = getSegmentDurationMs(runState) ?? 0;
  const beeps = COUNTDOWN_REMAINING_MS.filter((remainingMs) => remainingMs < durationMs).map(
    (remainingMs): Cue => ({ offsetMs: durationMs - remainingMs, sound: 'beep' }),
  );
  if (!segment) return [{ offsetMs: 0, sound: 'beep', phrase: { type: 'getReady' } }, ...beeps];

  const { kind, side } = segment;
  const previousSegment = runState.segments[runState.segmentIndex - 1];
  const nextSegment = getNextSegment(runState);
  const phrase: Phrase =
    side === 'second' ? { type: 'switchSides' } : { type: 'segmentStart', segment };
  const cues: Cue[] = [{ offsetMs: 0, sound: getStartSound(segment, previousSegment), phrase }];

  if (isRestKind(kind) && nextSegment?.label && durationMs >= MIN_UP_NEXT_DURATION_MS) {
    cues.push({ offsetMs: 0, phrase: { type: 'upNext', segment: nextSegment } });
  }
  if ((kind === 'work' || kind === 'set') && durationMs >= MIN_HALFWAY_DURATION_MS) {
    cues.push({ offsetMs: durationMs / 2, phrase: { type: 'halfway' } });
  }
  if (kind === 'round' && durationMs >= 2 * ROUND_WARNING_MS) {
    cues.push({ offsetMs: durationMs - ROUND_WARNING_MS, sound: 'warning' });
  }
  return [...cues, ...beeps];
}

function getStartSound({ kind }: Segment, previousSegment: Segment | undefined): SoundName {
  if (kind === 'round' || kind === 'corner' || previousSegment?.kind === 'round') return 'bell';
  return kind === 'rest' || kind === 'cooldown' ? 'rest' : 'work';
}
