import { useEffect, useRef, useState } from 'react';

import { ApiError, type ApiErrorReason } from '@/core/api/apiError';
import type { WorkoutTemplate } from '@/core/workout/draft';
import { useAppModel } from '@/state/AppModelContext';

export type RequestFailure = Exclude<ApiErrorReason, 'cancelled'> | 'offline';

interface Generation {
  isGenerating: boolean;
  failure: RequestFailure | null;
  generateWorkout: (prompt: string) => Promise<void>;
  /** Abandons the request. It does nothing once the request has ended. */
  cancelGeneration: () => void;
  clearFailure: () => void;
}

export function useGeneration(
  isOffline: boolean,
  onGenerated: (template: WorkoutTemplate) => void,
): Generation {
  const { services, telemetry } = useAppModel();
  const [status, setStatus] = useState<'idle' | 'generating' | RequestFailure>('idle');
  const requestRef = useRef<AbortController | null>(null);
  useEffect(() => () => requestRef.current?.abort(), []);
  if (status === 'offline' && !isOffline) setStatus('idle');

  async function generateWorkout(prompt: string): Promise<void> {
    if (requestRef.current !== null) return;
    if (isOffline) {
      setStatus('offline');
      return;
    }
    const request = new AbortController();
    requestRef.current = request;
    setStatus('generating');
    const result = await services.api
      .generateWorkout(prompt, request.signal)
      .catch(getRequestFailure);
    if (request.signal.aborted) return;

    requestRef.current = null;
    if (typeof result === 'string') {
      setStatus(result);
      telemetry.trackEvent({ name: 'generation_failed', reason: result });
    } else {
      setStatus('idle');
      onGenerated({ ...result, source: 'prompt', prompt });
    }
  }

  return {
    isGenerating: status === 'generating',
    failure: status === 'idle' || status === 'generating' ? null : status,
    generateWorkout,
    cancelGeneration: () => {
      if (requestRef.current === null) return;
      requestRef.current.abort();
      requestRef.current = null;
      setStatus('idle');
    },
    clearFailure: () => setStatus('idle'),
  };
}

function getRequestFailure(error: unknown): Exclude<RequestFailure, 'offline'> {
  return error instanceof ApiError && error.reason !== 'cancelled' ? error.reason : 'network';
}
