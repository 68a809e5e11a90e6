import multipart from '@fastify/multipart';
import type { FastifyPluginAsync, FastifyRequest } from 'fastify';

import { callProvider, type ProviderRouteOptions } from './callProvider';
import { API_ROUTES } from '../../../src/core/api/routes';
import { AUDIO_FIELD_NAME, MAX_DICTATION_SEC } from '../../../src/core/api/transcription';
import { readAudioFormat } from '../audioFormat';
import { HttpError } from '../httpError';

/** The app's longest recording is about 1 MB. */
const MAX_AUDIO_BYTES = 4 * 1024 * 1024;

/** A recorder that stops at the limit writes a fraction of a second more. */
const DURATION_TOLERANCE_SEC = 1;

/** A shorter recording cannot hold a word, so the provider is not called. */
const MIN_SPEECH_SEC = 0.1;

export const registerTranscribeRoute: FastifyPluginAsync<ProviderRouteOptions> = async (
  server,
  { provider, timeoutMs },
) => {
  // Fastify then answers 415 to any Content-Type but multipart, on this route only.
  server.removeAllContentTypeParsers();
  await server.register(multipart, { limits: { fileSize: MAX_AUDIO_BYTES, files: 1, fields: 0 } });

  server.post(API_ROUTES.transcribe, { config: { rateLimit: {} } }, async (request, reply) => {
    const content = await readAudioField(request);
    const { durationSec, ...fileType } = await readAudioFormat(content);
    if (durationSec >= MAX_DICTATION_SEC + DURATION_TOLERANCE_SEC) {
      throw new HttpError(413, `audio must last at most ${MAX_DICTATION_SEC} s`);
    }
    if (durationSec < MIN_SPEECH_SEC) return { text: '' };

    const transcript = await callProvider(reply, timeoutMs, (signal) =>
      provider.transcribeAudio({ content, ...fileType }, signal),
    );
    return { text: transcript.trim() };
  });
};

/** Reads the uploaded file into memory. Audio is never written to disk. */
async function readAudioField(request: FastifyRequest): Promise<Buffer> {
  const invalidBodyMessage = `body must be a form with only a file named "${AUDIO_FIELD_NAME}"`;
  let content: Buffer | undefined;
  try {
    for await (const part of request.files()) {
      const partContent = await part.toBuffer();
      if (part.fieldname === AUDIO_FIELD_NAME) content = partContent;
    }
  } catch (error) {
    throw error instanceof request.server.multipartErrors.RequestFileTooLargeError
      ? new HttpError(413, `audio must be at most ${MAX_AUDIO_BYTES} bytes`)
      : new HttpError(400, invalidBodyMessage);
  }
  if (content === undefined) throw new HttpError(400, invalidBodyMessage);
  return content;
}
