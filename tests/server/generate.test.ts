import { EXAMPLE_PROMPT, EXAMPLE_WORKOUT } from './support/bodies';
import { startApi } from './support/testServer';
import { buildSetStep, buildWorkStep } from '../support/steps';

async function generateFromSteps(steps) {
  const workout = { name: 'Workout', type: 'custom', steps };
  const generateWorkout = async () => ({ status: 'generated', workout });
  const api = await startApi({ provider: { generateWorkout } });
  return api.post('/v1/generate', { prompt: EXAMPLE_PROMPT });
}

describe('POST /v1/generate', () => {
  it('returns the workout for a prompt', async () => {
    const api = await startApi();

    const response = await api.post('/v1/generate', { prompt: EXAMPLE_PROMPT });

    expect(response).toMatchObject({ status: 200, text: JSON.stringify(EXAMPLE_WORKOUT) });
  });

  it('accepts 2,000 characters that are all JSON escapes', async () => {
    const api = await startApi();

    const response = await api.post('/v1/generate', `{"prompt":"${'\\u0142'.repeat(2_000)}"}`);

    expect(response.status).toBe(200);
  });

  it.each([
    ['a missing prompt', {}],
    ['a blank prompt', { prompt: ' \n ' }],
    ['a prompt of 2,001 characters', { prompt: 'a'.repeat(2_001) }],
    ['a prompt that is not a string', { prompt: 8 }],
    ['an unknown field', { prompt: EXAMPLE_PROMPT, userId: 'a1' }],
    ['malformed JSON', '{"prompt":'],
    ['an empty body', ''],
  ])('returns 400 for %s without calling the provider', async (_description, body) => {
    const generateWorkout = jest.fn();
    const api = await startApi({ provider: { generateWorkout } });

    const response = await api.post('/v1/generate', body);

    expect(response.status).toBe(400);
    expect(generateWorkout).not.toHaveBeenCalled();
  });

  it.each([
    [
      '200 segments',
      [buildWorkStep({ repeat: 99, restAfterSec: 5 }), buildWorkStep({ repeat: 3 })],
    ],
    ['24 hours', [buildWorkStep({ durationSec: 7_200, repeat: 12 })]],
    ['a set without a duration', [buildSetStep()]],
  ])('accepts output with %s', async (_description, steps) => {
    expect((await generateFromSteps(steps)).body.steps).toEqual(steps);
  });

  it.each([
    ['no steps', []],
    [
      '201 segments',
      [buildWorkStep({ repeat: 99, restAfterSec: 5 }), buildWorkStep({ repeat: 4 })],
    ],
    ['more than 24 hours', [buildWorkStep({ durationSec: 7_200, repeat: 12, restAfterSec: 1 })]],
    ['a duration of 0 s', [buildWorkStep({ durationSec: 0 })]],
    ['a duration of 7,201 s', [buildWorkStep({ durationSec: 7_201 })]],
    ['a work step without a duration', [buildWorkStep({ durationSec: null })]],
    ['a billion repeats', [buildWorkStep({ repeat: 1e9 })]],
  ])('returns 422 for output with %s', async (_description, steps) => {
    expect((await generateFromSteps(steps)).status).toBe(422);
  });

  it('omits output fields that the schema does not define', async () => {
    const response = await generateFromSteps([buildWorkStep({ calories: 12 })]);

    expect(response.body.steps).toEqual([buildWorkStep()]);
  });
});
