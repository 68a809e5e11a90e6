import { createStepContent } from '../../src/core/workout/step';
import type { WorkoutContent } from '../../src/core/workout/workout';

const DURATION = String.raw`(\d+\s*(?:s|secs?|seconds?|mins?|minutes?))(?:\s+of)?`;

/** Anchored, because the result would not reflect any further text. */
const INTERVAL_PATTERN = new RegExp(
  String.raw`^(\d+)\s+rounds?\s+of\s+${DURATION}\s+work,?\s+(?:and\s+)?${DURATION}\s+rest\.?$`,
  'i',
);

/** Parses "N rounds of X seconds work and Y seconds rest". Returns null for any other prompt. */
export function parseIntervalPrompt(prompt: string): WorkoutContent | null {
  const [, roundCount, workDuration, restDuration] = INTERVAL_PATTERN.exec(prompt) ?? [];
  if (workDuration === undefined || restDuration === undefined) return null;
  const repeat = Number(roundCount);
  const step = createStepContent({
    kind: 'work',
    label: 'Work',
    durationSec: parseDurationSec(workDuration),
    repeat,
    restAfterSec: parseDurationSec(restDuration),
  });
  return { name: repeat === 1 ? '1 Round' : `${repeat} Rounds`, type: 'custom', steps: [step] };
}

function parseDurationSec(duration: string): number {
  return Number.parseInt(duration, 10) * (/min/i.test(duration) ? 60 : 1);
}
