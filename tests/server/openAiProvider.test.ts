import { buildAudioForm, readAudioFixture } from './support/audio';
import { EXAMPLE_PROMPT, EXAMPLE_WORKOUT } from './support/bodies';
import {
  dropConnection,
  respondWithJson,
  respondWithText,
  stallBody,
  stallHeaders,
} from './support/http';
import {
  respondWithApiError,
  respondWithCompletion,
  respondWithWorkout,
} from './support/openAiResponses';
import { startApiWithUpstream } from './support/testServer';
import { SYSTEM_PROMPT } from '../../server/src/provider/systemPrompt';

async function generateWorkout(respond, environment) {
  const { api, upstream } = await startApiWithUpstream(respond, environment);
  const response = await api.post('/v1/generate', { prompt: EXAMPLE_PROMPT });
  const [upstreamRequest] = upstream.requests;
  return { response, upstreamRequest, upstreamBody: JSON.parse(upstreamRequest.body) };
}

describe('generation request', () => {
  it('goes to Chat Completions with the key', async () => {
    const { upstreamRequest } = await generateWorkout(respondWithWorkout());

    expect(upstreamRequest).toMatchObject({
      url: '/v1/chat/completions',
      headers: { authorization: 'Bearer test-key' },
    });
  });

  it('uses the configured model and reasoning effort', async () => {
    const environment = { OPENAI_GENERATE_MODEL: 'model-a', OPENAI_REASONING_EFFORT: 'none' };

    const { upstreamBody } = await generateWorkout(respondWithWorkout(), environment);

    expect(upstreamBody).toMatchObject({ model: 'model-a', reasoning_effort: 'none' });
  });

  it('disables storage and caps the output', async () => {
    const { upstreamBody } = await generateWorkout(respondWithWorkout());

    expect(upstreamBody).toMatchObject({ store: false, max_completion_tokens: 8_000 });
  });

  it('holds the prompt only in the user message', async () => {
    const { upstreamBody } = await generateWorkout(respondWithWorkout());

    expect(upstreamBody.messages).toEqual([
      { role: 'system', content: SYSTEM_PROMPT },
      { role: 'user', content: EXAMPLE_PROMPT },
    ]);
  });

  it('asks for strict structured output with every step field required', async () => {
    const { upstreamBody } = await generateWorkout(respondWithWorkout());

    const { strict, schema } = upstreamBody.response_format.json_schema;
    const stepSchema = schema.properties.workout.anyOf[0].properties.steps.items;
    expect(strict).toBe(true);
    expect(stepSchema).toMatchObject({
      required: Object.keys(stepSchema.properties),
      additionalProperties: false,
    });
  });
});

describe('generation response', () => {
  it('omits optional step fields that are unset', async () => {
    const { response } = await generateWorkout(respondWithWorkout({ note: '' }));

    expect(response.text).toBe(JSON.stringify(EXAMPLE_WORKOUT));
  });

  it('keeps optional step fields that are set', async () => {
    const stepFields = {
      kind: 'set',
      durationSec: null,
      reps: 6,
      repsMax: 8,
      isAmrap: true,
      isPerSide: true,
      load: '80 kg',
      note: 'RPE 8',
      restBeforeNextSec: 120,
      groupId: 'a',
    };

    const { response } = await generateWorkout(respondWithWorkout(stepFields));

    expect(response.body.steps).toMatchObject([stepFields]);
  });

  it.each([
    ['a refusal', { refusal: 'I cannot help with that.' }, /refused/],
    ['filtered content', { finishReason: 'content_filter' }, /refused/],
    ['truncated output', { content: '{"workout":{"na', finishReason: 'length' }, /token limit/],
    ['malformed JSON', { content: '{"workout":' }, /format/],
    ['JSON of another shape', { content: '{"steps":[]}' }, /format/],
    ['no content', { content: null }, /format/],
    ['"not a workout"', { content: '{"workout":null}' }, /does not describe a workout/],
  ])('returns 422 for %s', async (_description, completion, expectedMessage) => {
    const { response } = await generateWorkout(respondWithCompletion(completion));

    expect(response.status).toBe(422);
    expect(response.body.message).toMatch(expectedMessage);
  });

  it('returns 422 for a value outside the limits', async () => {
    const { response } = await generateWorkout(respondWithWorkout({ durationSec: 9_000 }));

    expect(response.status).toBe(422);
  });
});

describe('transcription', () => {
  const respondWithTranscript = respondWithJson(200, { text: 'ten burpees', usage: {} });

  it('returns the transcript', async () => {
    const { api } = await startApiWithUpstream(respondWithTranscript);

    const response = await api.post('/v1/transcribe', buildAudioForm());

    expect(response.body).toEqual({ text: 'ten burpees' });
  });

  it('uploads the unchanged audio under a fixed name to the configured model', async () => {
    const environment = { OPENAI_TRANSCRIBE_MODEL: 'model-b' };
    const { api, upstream } = await startApiWithUpstream(respondWithTranscript, environment);
    const content = readAudioFixture('silence-mp42.m4a');

    await api.post('/v1/transcribe', buildAudioForm(content, { fileName: 'recording-5F1C.mp4' }));

    const [{ url, headers, body }] = upstream.requests;
    const { file, ...fields } = Object.fromEntries(
      await new Response(body, { headers }).formData(),
    );
    expect(url).toBe('/v1/audio/transcriptions');
    expect(fields).toEqual({ model: 'model-b', response_format: 'json' });
    expect(file.name).toBe('dictation.m4a');
    expect(Buffer.from(await file.arrayBuffer())).toEqual(content);
  });
});

describe.each([
  ['/v1/generate', { prompt: EXAMPLE_PROMPT }, 'GENERATE_TIMEOUT_MS'],
  ['/v1/transcribe', buildAudioForm(), 'TRANSCRIBE_TIMEOUT_MS'],
])('upstream failure on %s', (route, body, timeoutVariable) => {
  it.each([
    ['status 401', respondWithApiError(401)],
    ['status 429', respondWithApiError(429)],
    ['status 500', respondWithApiError(500)],
    ['a malformed response body', respondWithText(200, '{"id":')],
    ['a response body of another shape', respondWithJson(200, { choices: [] })],
    ['an HTML page', respondWithText(200, '<html></html>', 'text/html')],
    ['a dropped connection', dropConnection],
  ])('returns 502 for %s without a retry', async (_description, respond) => {
    const { api, upstream } = await startApiWithUpstream(respond);

    const response = await api.post(route, body);

    expect(response.status).toBe(502);
    expect(upstream.requests).toHaveLength(1);
  });

  it('logs the class of the upstream error', async () => {
    const { api } = await startApiWithUpstream(respondWithApiError(401));

    await api.post(route, body);

    expect(api.getLogEntries()[0].err.type).toBe('AuthenticationError');
  });

  it.each([
    ['stalled headers', stallHeaders],
    ['a stalled body', stallBody],
  ])('returns 504 for %s', async (_description, respond) => {
    const { api } = await startApiWithUpstream(respond, { [timeoutVariable]: '200' });

    expect((await api.post(route, body)).status).toBe(504);
  });

  it('aborts the upstream request when the client disconnects', async () => {
    const environment = { [timeoutVariable]: '600000' };
    const { api, upstream } = await startApiWithUpstream(stallHeaders, environment);
    const controller = new AbortController();
    const pendingResponse = api.post(route, body, { signal: controller.signal });
    const exchange = await upstream.firstExchange;

    controller.abort();

    await expect(pendingResponse).rejects.toMatchObject({ name: 'AbortError' });
    await exchange.closed;
    expect(api.getLogEntries()[0]).toMatchObject({ statusCode: 499 });
  });
});
