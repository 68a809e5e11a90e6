import { respondWithJson } from './http';
import { PROMPT_EXAMPLES } from '../../../server/src/provider/promptExamples';

/** Follows the SDK's `ChatCompletion` type. */
export function respondWithCompletion({ content = null, refusal = null, finishReason = 'stop' }) {
  return respondWithJson(200, {
    id: 'chatcmpl-1',
    object: 'chat.completion',
    created: 1_800_000_000,
    model: 'mock-model',
    choices: [
      {
        index: 0,
        finish_reason: finishReason,
        logprobs: null,
        message: { role: 'assistant', content, refusal },
      },
    ],
  });
}

/** Responds with the model's output for `EXAMPLE_PROMPT`, with `stepFields` replaced. */
export function respondWithWorkout(stepFields = {}) {
  const { workout } = PROMPT_EXAMPLES.intervals.output;
  const steps = [{ ...workout.steps[0], ...stepFields }];
  return respondWithCompletion({ content: JSON.stringify({ workout: { ...workout, steps } }) });
}

export function respondWithApiError(statusCode, message = 'Upstream failure') {
  return respondWithJson(statusCode, {
    error: { message, type: 'error', param: null, code: null },
  });
}
