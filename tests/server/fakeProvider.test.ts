import { WORKOUT_TYPES } from '@/core/workout/workout';

import { buildAudioForm } from './support/audio';
import { EXAMPLE_PROMPT } from './support/bodies';
import { startApi } from './support/testServer';

async function generateWorkout(prompt, environment) {
  const api = await startApi({ environment });
  return api.post('/v1/generate', { prompt });
}

describe('fakeProvider', () => {
  it.each([
    ['5 rounds of 45s work and 20s rest', { repeat: 5, durationSec: 45, restAfterSec: 20 }],
    ['2 Rounds of 3 s work, 2 sec rest.', { repeat: 2, durationSec: 3, restAfterSec: 2 }],
    ['4 rounds of 2 min work and 1 minute rest', { repeat: 4, durationSec: 120, restAfterSec: 60 }],
  ])('reflects "%s"', async (prompt, expectedStep) => {
    const { body } = await generateWorkout(prompt);

    expect(body).toMatchObject({ name: `${expectedStep.repeat} Rounds`, steps: [expectedStep] });
  });

  it.each(WORKOUT_TYPES)('has a sample of type %s', async (type) => {
    const { body } = await generateWorkout(`a hard ${type} session`);

    expect(body).toMatchObject({ type, name: expect.stringMatching(/^Sample: /) });
  });

  it('returns a sample when it would reflect only part of the prompt', async () => {
    const { body } = await generateWorkout(`${EXAMPLE_PROMPT}, then a plank`);

    expect(body.name).toMatch(/^Sample: /);
  });

  it.each([
    ['#invalid', 422],
    ['#refuse', 422],
    ['#fail', 502],
  ])('answers %s with %i', async (triggerWord, expectedStatus) => {
    expect((await generateWorkout(`tabata ${triggerWord}`)).status).toBe(expectedStatus);
  });

  it.each(['#slow', '#timeout'])('stops waiting on %s at the timeout', async (triggerWord) => {
    expect((await generateWorkout(triggerWord, { GENERATE_TIMEOUT_MS: '1' })).status).toBe(504);
  });

  it('transcribes any recording as the example prompt', async () => {
    const api = await startApi();

    expect((await api.post('/v1/transcribe', buildAudioForm())).body.text).toBe(EXAMPLE_PROMPT);
  });
});
