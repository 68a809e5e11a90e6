import { buildAudioForm, buildWav, readAudioFixture } from './support/audio';
import { startApi } from './support/testServer';

async function postAudio(body, { transcript = 'ten burpees', headers } = {}) {
  const transcribeAudio = jest.fn(async () => transcript);
  const api = await startApi({ provider: { transcribeAudio } });
  const response = await api.post('/v1/transcribe', body, { headers });
  return { ...response, forwardedAudio: transcribeAudio.mock.lastCall?.[0] };
}

describe('POST /v1/transcribe', () => {
  it('returns the transcript', async () => {
    const response = await postAudio(buildAudioForm());

    expect(response).toMatchObject({ status: 200, text: '{"text":"ten burpees"}' });
  });

  it('returns empty text for silence', async () => {
    const response = await postAudio(buildAudioForm(), { transcript: ' \n' });

    expect(response.body).toEqual({ text: '' });
  });

  it('returns empty text for 50 ms of audio without calling the provider', async () => {
    const response = await postAudio(buildAudioForm(buildWav(0.05)));

    expect(response).toMatchObject({ body: { text: '' }, forwardedAudio: undefined });
  });

  it.each([
    ['silence-120.3s.m4a', 'm4a'],
    ['silence-mp42.m4a', 'm4a'],
    ['chromium-no-duration.webm', 'webm'],
    ['silence.mp3', 'mp3'],
    ['silence.ogg', 'ogg'],
    ['silence.flac', 'flac'],
  ])('detects %s as %s whatever its declared type', async (fixtureName, expectedExtension) => {
    const declaredType = { fileName: 'blob', type: 'application/octet-stream' };

    const response = await postAudio(buildAudioForm(readAudioFixture(fixtureName), declaredType));

    expect(response.forwardedAudio.extension).toBe(expectedExtension);
  });

  it('accepts a fraction of a second over 120 s', async () => {
    expect((await postAudio(buildAudioForm(buildWav(120.9)))).status).toBe(200);
  });

  it.each([
    ['121 s of audio', buildWav(121)],
    ['a file of 4 MiB and one byte', Buffer.alloc(4 * 1024 * 1024 + 1)],
  ])('returns 413 for %s', async (_description, content) => {
    const response = await postAudio(buildAudioForm(content));

    expect(response).toMatchObject({ status: 413, forwardedAudio: undefined });
  });

  it.each([
    ['a text file', Buffer.from('eight rounds of burpees')],
    ['an empty file', Buffer.alloc(0)],
    ['a video', readAudioFixture('video.mp4')],
    ['a format that the provider does not take', readAudioFixture('silence.aac')],
    ['a truncated recording', readAudioFixture('silence-120.3s.m4a').subarray(0, 1_000)],
  ])('returns 415 for %s', async (_description, content) => {
    const response = await postAudio(buildAudioForm(content));

    expect(response).toMatchObject({ status: 415, forwardedAudio: undefined });
  });

  it('returns 415 for a JSON body', async () => {
    expect((await postAudio({ audio: 'AAAA' })).status).toBe(415);
  });

  it.each([
    ['an empty form', new FormData()],
    ['another field name', buildAudioForm(buildWav(1), { fieldName: 'recording' })],
  ])('returns 400 for %s', async (_description, form) => {
    expect((await postAudio(form)).status).toBe(400);
  });

  it.each([
    ['text field', 'a1'],
    ['file', new Blob([buildWav(1)])],
  ])('returns 400 for an additional %s', async (_description, value) => {
    const form = buildAudioForm();
    form.append('extra', value);

    expect(await postAudio(form)).toMatchObject({ status: 400, forwardedAudio: undefined });
  });

  it.each(['multipart/form-data', 'multipart/form-data; boundary=x'])(
    'returns 400 for a malformed body sent as "%s"',
    async (contentType) => {
      const response = await postAudio('--x\r\nbroken', {
        headers: { 'content-type': contentType },
      });

      expect(response.status).toBe(400);
    },
  );
});
