import * as z from 'zod';

export const MAX_COMBO_LENGTH = 30;

const MIN_GAP_MS = 8_000;
const MAX_GAP_MS = 15_000;
/** No call starts this close to the end of a round, where it would overlap the countdown. */
const END_MARGIN_MS = 6_000;

export const customComboSchema = z.object({
  id: z.string(),
  text: z.string().trim().min(1).max(MAX_COMBO_LENGTH),
});

export type CustomCombo = z.infer<typeof customComboSchema>;

type Move = 'jab' | 'cross' | 'hook' | 'uppercut' | 'bodyHook' | 'slip' | 'roll';

/** Built-in combos are lists of moves, so that they can be spoken in every cue language. */
export type Combo = { moves: Move[] } | CustomCombo;

export const BUILT_IN_COMBOS: Combo[] = [
  { moves: ['jab', 'cross'] },
  { moves: ['jab', 'jab', 'cross'] },
  { moves: ['jab', 'cross', 'hook'] },
  { moves: ['jab', 'cross', 'hook', 'cross'] },
  { moves: ['cross', 'hook', 'cross'] },
  { moves: ['jab', 'cross', 'uppercut'] },
  { moves: ['jab', 'uppercut', 'hook'] },
  { moves: ['jab', 'cross', 'bodyHook'] },
  { moves: ['uppercut', 'hook', 'cross'] },
  { moves: ['jab', 'slip', 'cross'] },
  { moves: ['jab', 'cross', 'roll', 'cross'] },
  { moves: ['bodyHook', 'hook', 'cross'] },
];

/** Returns the offsets of one round's calls, 8–15 s apart. */
export function planComboOffsetsMs(roundDurationMs: number, getRandom: () => number): number[] {
  const getGapMs = (): number => MIN_GAP_MS + getRandom() * (MAX_GAP_MS - MIN_GAP_MS);
  const lastOffsetMs = roundDurationMs - END_MARGIN_MS;
  const offsetsMs: number[] = [];
  for (let offsetMs = getGapMs(); offsetMs <= lastOffsetMs; offsetMs += getGapMs()) {
    offsetsMs.push(offsetMs);
  }
  return offsetsMs;
}

/** Returns a random combo other than `previousCombo`. */
export function pickCombo(
  combos: Combo[],
  previousCombo: Combo | undefined,
  getRandom: () => number,
): Combo | undefined {
  const candidates = combos.filter((combo) => combo !== previousCombo);
  return candidates[Math.floor(getRandom() * candidates.length)];
}
