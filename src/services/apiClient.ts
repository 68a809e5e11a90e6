import axios, { AxiosError, isAxiosError, isCancel, type AxiosRequestConfig } from 'axios';

import type { AnalyticsEvent } from '@/core/api/analyticsEvent';
import { ApiError, type ApiErrorReason } from '@/core/api/apiError';
import type { CrashReport } from '@/core/api/crashReport';
import { API_ROUTES } from '@/core/api/routes';
import { AUDIO_FIELD_NAME, transcribeResponseSchema } from '@/core/api/transcription';
import { workoutContentSchema, type WorkoutContent } from '@/core/workout/workout';

const GENERATE_TIMEOUT_MS = 30_000;
const TRANSCRIBE_TIMEOUT_MS = 60_000;
const REPORT_TIMEOUT_MS = 10_000;

const REASON_BY_STATUS: Partial<Record<number, ApiErrorReason>> = {
  413: 'tooLarge',
  422: 'notUnderstood',
  429: 'rateLimited',
  504: 'timeout',
};

/** A file that React Native's FormData reads from `uri`, or its content. */
export type AudioUpload = { uri: string; name: string; type: string } | Blob;

/** Every method rejects with an `ApiError`. */
export interface ApiClient {
  generateWorkout: (prompt: string, signal: AbortSignal) => Promise<WorkoutContent>;
  /** Resolves with an empty string when `audio` has no speech. */
  transcribeAudio: (audio: AudioUpload, signal: AbortSignal) => Promise<string>;
  sendAnalyticsEvent: (event: AnalyticsEvent) => Promise<void>;
  sendCrashReport: (report: CrashReport) => Promise<void>;
}

export function createApiClient(baseUrl: string): ApiClient {
  // Without clarifyTimeoutError, a timeout and a dropped request have the same error code.
  const httpClient = axios.create({
    baseURL: baseUrl,
    transitional: { clarifyTimeoutError: true },
  });

  async function postRequest(
    route: string,
    body: unknown,
    config: AxiosRequestConfig,
  ): Promise<unknown> {
    try {
      const response = await httpClient.post<unknown>(route, body, config);
      return response.data;
    } catch (error) {
      throw new ApiError(getErrorReason(error));
    }
  }

  return {
    async generateWorkout(prompt, signal) {
      const config = { signal, timeout: GENERATE_TIMEOUT_MS };
      const responseBody = await postRequest(API_ROUTES.generate, { prompt }, config);
      const result = workoutContentSchema.safeParse(responseBody);
      if (!result.success) throw new ApiError('notUnderstood');
      return result.data;
    },

    async transcribeAudio(audio, signal) {
      const form = new FormData();
      // The DOM type of FormData lacks React Native's file part.
      form.append(AUDIO_FIELD_NAME, audio as Blob);
      const config = { signal, timeout: TRANSCRIBE_TIMEOUT_MS };
      const responseBody = await postRequest(API_ROUTES.transcribe, form, config);
      const result = transcribeResponseSchema.safeParse(responseBody);
      if (!result.success) throw new ApiError('server');
      return result.data.text;
    },

    async sendAnalyticsEvent(event) {
      await postRequest(API_ROUTES.analytics, event, { timeout: REPORT_TIMEOUT_MS });
    },

    async sendCrashReport(report) {
      await postRequest(API_ROUTES.crash, report, { timeout: REPORT_TIMEOUT_MS });
    },
  };
}

function getErrorReason(error: unknown): ApiErrorReason {
  if (isCancel(error)) return 'cancelled';
  if (!isAxiosError(error)) return 'network';
  if (error.code === AxiosError.ETIMEDOUT) return 'timeout';
  // A connection that drops during the body fails with the success status already received.
  if (error.response === undefined || error.response.status < 400) return 'network';
  return REASON_BY_STATUS[error.response.status] ?? 'server';
}
