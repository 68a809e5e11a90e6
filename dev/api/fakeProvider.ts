import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import { parseIntervalPrompt } from './intervalPrompt';
import { selectSampleWorkout } from './sampleWorkouts';
import type { AiProvider } from '../../server/src/provider/aiProvider';

const SLOW_RESPONSE_MS = 8_000;
const TRANSCRIPT = '8 rounds of 30 seconds work and 15 seconds rest';

/** Answers without a network call. docs/api.md lists the trigger words. */
export const fakeProvider: AiProvider = {
  async generateWorkout(prompt, signal) {
    if (prompt.includes('#slow')) await sleep(SLOW_RESPONSE_MS, undefined, { signal });
    if (prompt.includes('#timeout') && !signal.aborted) await once(signal, 'abort');
    signal.throwIfAborted();

    if (prompt.includes('#fail')) throw new Error('prompt contains "#fail"');
    if (prompt.includes('#refuse')) return { status: 'refused' };
    if (prompt.includes('#invalid')) return { status: 'generated', workout: { steps: [] } };

    const workout = parseIntervalPrompt(prompt) ?? selectSampleWorkout(prompt);
    return { status: 'generated', workout };
  },

  transcribeAudio: () => Promise.resolve(TRANSCRIPT),
};
