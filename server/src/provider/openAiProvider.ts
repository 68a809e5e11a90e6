import OpenAI, { toFile } from 'openai';
import { zodResponseFormat } from 'openai/helpers/zod';

import type { AiProvider, GenerationResult } from './aiProvider';
import { modelOutputSchema, parseModelOutput } from './modelOutput';
import { SYSTEM_PROMPT } from './systemPrompt';
import { transcribeResponseSchema } from '../../../src/core/api/transcription';
import type { OpenAiConfig } from '../config';

/** Bounds the cost of one request. Reasoning tokens count towards it. */
const MAX_OUTPUT_TOKENS = 8_000;

const RESPONSE_FORMAT = zodResponseFormat(modelOutputSchema, 'workout');

export function createOpenAiProvider(config: OpenAiConfig): AiProvider {
  const client = new OpenAI({
    apiKey: config.OPENAI_API_KEY,
    baseURL: config.OPENAI_BASE_URL,
    // The SDK ignores the abort signal while it waits to retry.
    maxRetries: 0,
    // OPENAI_LOG=debug would otherwise print request bodies.
    logLevel: 'off',
  });

  return {
    async generateWorkout(prompt, signal) {
      const completion = await client.chat.completions.create(
        {
          model: config.OPENAI_GENERATE_MODEL,
          reasoning_effort: config.OPENAI_REASONING_EFFORT,
          max_completion_tokens: MAX_OUTPUT_TOKENS,
          response_format: RESPONSE_FORMAT,
          store: false,
          messages: [
            { role: 'system', content: SYSTEM_PROMPT },
            { role: 'user', content: prompt },
          ],
        },
        { signal },
      );
      return parseCompletion(completion);
    },

    async transcribeAudio({ content, extension, mimeType }, signal) {
      const transcription = await client.audio.transcriptions.create(
        {
          model: config.OPENAI_TRANSCRIBE_MODEL,
          file: await toFile(content, `dictation.${extension}`, { type: mimeType }),
          response_format: 'json',
        },
        { signal },
      );
      return transcribeResponseSchema.parse(transcription).text;
    },
  };
}

/** A refusal and a truncated answer both arrive with HTTP status 200. */
function parseCompletion({ choices: [choice] }: OpenAI.ChatCompletion): GenerationResult {
  if (choice === undefined) throw new Error('completion.choices is empty');
  const { finish_reason: finishReason, message } = choice;
  if (finishReason === 'length') return { status: 'truncated' };
  if (finishReason === 'content_filter' || message.refusal) return { status: 'refused' };
  return parseModelOutput(message.content ?? '');
}
