import { useEffect, useRef, useState } from 'react';

import type { AnalyticsEvent } from '@/core/api/analyticsEvent';
import { useAppModel } from '@/state/AppModelContext';
import { dictateText, type DictationFailure, type DictationResult } from '@/state/dictateText';

import type { RequestFailure } from './useGeneration';

export const LEVEL_COUNT = 34;

export type DictationState =
  | { status: 'idle' | 'transcribing' }
  | { status: 'recording'; elapsedMs: number; levels: number[]; stopRecording: () => void }
  | { status: 'failed'; failure: DictationFailure | RequestFailure };

interface Dictation {
  state: DictationState;
  startDictation: () => Promise<void>;
  /** Abandons the recording or its upload, if any, and clears the failure. */
  cancelDictation: () => void;
}

const IDLE_STATE: DictationState = { status: 'idle' };

export function useDictation(isOffline: boolean, onTranscript: (text: string) => void): Dictation {
  const { services, telemetry } = useAppModel();
  const [state, setState] = useState(IDLE_STATE);
  const attemptRef = useRef<AbortController | null>(null);
  useEffect(() => () => attemptRef.current?.abort(), []);
  if (state.status === 'failed' && state.failure === 'offline' && !isOffline) setState(IDLE_STATE);

  async function startDictation(): Promise<void> {
    if (attemptRef.current !== null) return;
    if (isOffline) {
      setState({ status: 'failed', failure: 'offline' });
      return;
    }
    const attempt = new AbortController();
    attemptRef.current = attempt;
    const result = await dictateText(services, attempt.signal, {
      onRecordingStart: (stopRecording) => {
        if (attempt.signal.aborted) return;
        setState({ status: 'recording', elapsedMs: 0, levels: [], stopRecording });
      },
      onProgress: ({ elapsedMs, level }) =>
        setState((current) =>
          current.status === 'recording'
            ? { ...current, elapsedMs, levels: [...current.levels, level].slice(-LEVEL_COUNT) }
            : current,
        ),
      onTranscriptionStart: () => setState({ status: 'transcribing' }),
    });
    telemetry.trackEvent(createFinishEvent(result));
    if (attempt.signal.aborted) return;

    attemptRef.current = null;
    if ('text' in result) onTranscript(result.text);
    if ('text' in result || result.failure === 'cancelled') setState(IDLE_STATE);
    else setState({ status: 'failed', failure: result.failure });
  }

  return {
    state,
    startDictation,
    cancelDictation: () => {
      attemptRef.current?.abort();
      attemptRef.current = null;
      setState(IDLE_STATE);
    },
  };
}

function createFinishEvent(result: DictationResult): AnalyticsEvent {
  if ('text' in result) return { name: 'dictation_finished', outcome: 'transcribed' };
  const { failure } = result;
  const hasOwnOutcome =
    failure === 'silent' || failure === 'cancelled' || failure === 'permissionDenied';
  return { name: 'dictation_finished', outcome: hasOwnOutcome ? failure : 'failed' };
}
