import {
  AudioModule,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  type AudioRecorder,
} from 'expo-audio';
import { AppState, Platform } from 'react-native';

import { MAX_DICTATION_SEC } from '@/core/api/transcription';

import type { AudioUpload } from '../apiClient';
import type { RecorderService, Recording, RecordingProgress } from '../types';
import type { AudioLease, AudioModeManager } from './audioMode';
import { deleteRecording } from './recordingFiles';

const PROGRESS_INTERVAL_MS = 100;
const SILENCE_DBFS = -60;

export function createRecorderService(audioModeManager: AudioModeManager): RecorderService {
  return {
    async requestPermission() {
      const { granted } = await requestRecordingPermissionsAsync();
      return granted ? 'granted' : 'denied';
    },

    async startRecording(onProgress) {
      const lease = audioModeManager.acquireLease('recording');
      try {
        await lease.ready;
        return createRecording(await startRecorder(), lease, onProgress);
      } catch (error) {
        lease.release();
        throw error;
      }
    },
  };
}

/** Maps a loudness in dBFS to a meter level from 0 to 1. */
export function convertDbfsToLevel(dbfs: number): number {
  return Math.min(1, Math.max(0, 1 - dbfs / SILENCE_DBFS));
}

async function startRecorder(): Promise<AudioRecorder> {
  // LOW_QUALITY records AMR on Android, which the transcription provider does not accept.
  const preset = RecordingPresets.HIGH_QUALITY;
  const recorder = new AudioModule.AudioRecorder({
    ...preset,
    // Unlike useAudioRecorder, the constructor reads platform options from the top level.
    ...(Platform.OS === 'ios' ? preset.ios : preset.android),
    numberOfChannels: 1,
    bitRate: 64_000,
    isMeteringEnabled: true,
  });

  try {
    await recorder.prepareToRecordAsync();
    recorder.record({ forDuration: MAX_DICTATION_SEC });
    // iOS does not throw when the microphone is unavailable.
    if (!recorder.isRecording) throw new Error('AudioRecorder.isRecording is false after record()');
    return recorder;
  } catch (error) {
    if (recorder.uri) deleteRecording(recorder.uri);
    recorder.release();
    throw error;
  }
}

function createRecording(
  recorder: AudioRecorder,
  lease: AudioLease,
  onProgress: (progress: RecordingProgress) => void,
): Recording {
  const { uri } = recorder;
  let isStopped = false;
  let rejectResult: (error: unknown) => void;

  const progressInterval = setInterval(() => {
    const { isRecording, durationMillis, metering = SILENCE_DBFS } = recorder.getStatus();
    // A stopped recorder reports a duration of 0.
    if (isRecording) onProgress({ elapsedMs: durationMillis, level: convertDbfsToLevel(metering) });
  }, PROGRESS_INTERVAL_MS);

  // Otherwise expo-audio would resume recording, unasked, on return to the foreground.
  const appStateSubscription = AppState.addEventListener('change', (status) => {
    if (status === 'background') stopRecorder();
  });

  const result = new Promise<AudioUpload>((resolve, reject) => {
    rejectResult = reject;
    recorder.addListener('recordingStatusUpdate', ({ isFinished, hasError, error, url }) => {
      if (!isFinished) return;
      if (hasError || !url) reject(new Error(`Recording failed: ${error ?? 'no output file'}`));
      else resolve({ uri: url, name: 'dictation.m4a', type: 'audio/mp4' });
    });
  });
  const cleanup = result.then(releaseRecorder, releaseRecorder);

  function stopRecorder(): void {
    if (isStopped) return;
    isStopped = true;
    clearInterval(progressInterval);
    recorder.stop().catch(rejectResult);
  }

  function releaseRecorder(): void {
    isStopped = true;
    clearInterval(progressInterval);
    appStateSubscription.remove();
    recorder.release();
    lease.release();
  }

  return {
    result,
    stop: stopRecorder,
    discard() {
      stopRecorder();
      if (uri) void cleanup.then(() => deleteRecording(uri));
    },
  };
}
