import * as z from 'zod';

export const MAX_DICTATION_SEC = 120;

/** Name of the multipart field that holds the recording. */
export const AUDIO_FIELD_NAME = 'audio';

/** `text` is empty when the recording has no speech. */
export const transcribeResponseSchema = z.object({ text: z.string() });
