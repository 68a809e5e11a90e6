import { ApiError, type ApiErrorReason } from '@/core/api/apiError';
import type { Recording, RecordingProgress, Services } from '@/services/types';

export type DictationFailure = 'permissionDenied' | 'silent' | 'recorder' | 'interrupted';

export type DictationResult = { text: string } | { failure: DictationFailure | ApiErrorReason };

interface DictationListeners {
  onRecordingStart: (stopRecording: () => void) => void;
  onProgress: (progress: RecordingProgress) => void;
  onTranscriptionStart: () => void;
}

/** Records and transcribes one dictation. The recording is deleted on every path. */
export async function dictateText(
  { api, lifecycle, recorder }: Services,
  signal: AbortSignal,
  { onRecordingStart, onProgress, onTranscriptionStart }: DictationListeners,
): Promise<DictationResult> {
  let recording: Recording | undefined;
  let unsubscribeFromLifecycle: (() => void) | undefined;
  const cancellation = new Promise<'cancelled'>((resolve) => {
    signal.addEventListener('abort', () => resolve('cancelled'));
  });

  try {
    const permission = await Promise.race([cancellation, recorder.requestPermission()]);
    if (permission === 'cancelled') return { failure: 'cancelled' };
    if (permission !== 'granted') return { failure: 'permissionDenied' };

    recording = await recorder.startRecording(onProgress);
    onRecordingStart(() => recording?.stop());
    const interruption = new Promise<'interrupted'>((resolve) => {
      unsubscribeFromLifecycle = lifecycle.subscribe((status) => {
        if (status === 'background') resolve('interrupted');
      });
    });
    const audio = await Promise.race([cancellation, interruption, recording.result]);
    if (typeof audio === 'string') return { failure: audio };

    onTranscriptionStart();
    const text = (await api.transcribeAudio(audio, signal)).trim();
    return text === '' ? { failure: 'silent' } : { text };
  } catch (error) {
    return { failure: error instanceof ApiError ? error.reason : 'recorder' };
  } finally {
    unsubscribeFromLifecycle?.();
    recording?.discard();
  }
}
