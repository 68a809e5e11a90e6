import { MAX_DICTATION_SEC } from '@/core/api/transcription';
import { convertDbfsToLevel } from '@/services/audio/recorder';
import type { RecorderService } from '@/services/types';

import { useSimulatedDevice } from './simulatedDevice';

const PROGRESS_INTERVAL_MS = 100;

/** Records into a Blob, so there is no file to delete. */
export const browserRecorder: RecorderService = {
  async requestPermission() {
    if (useSimulatedDevice.getState().isMicrophoneDenied) return 'denied';
    try {
      stopStream(await navigator.mediaDevices.getUserMedia({ audio: true }));
      return 'granted';
    } catch {
      return 'denied';
    }
  },

  async startRecording(onProgress) {
    const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
    const audioContext = new AudioContext();
    // The window spans a whole progress interval, so that no short sound is missed.
    const analyser = new AnalyserNode(audioContext, { fftSize: 8192 });
    audioContext.createMediaStreamSource(stream).connect(analyser);

    const recorder = new MediaRecorder(stream, { audioBitsPerSecond: 64_000 });
    const stopRecorder = (): void => recorder.stop();
    recorder.start();

    const startedAtMs = Date.now();
    const limitTimeout = setTimeout(stopRecorder, MAX_DICTATION_SEC * 1000);
    const progressInterval = setInterval(() => {
      onProgress({ elapsedMs: Date.now() - startedAtMs, level: measureLevel(analyser) });
    }, PROGRESS_INTERVAL_MS);

    const result = new Promise<Blob>((resolve) => {
      // Without a timeslice, this event fires once, with the whole recording.
      recorder.addEventListener('dataavailable', ({ data }) => resolve(data));
    }).finally(() => {
      clearTimeout(limitTimeout);
      clearInterval(progressInterval);
      stopStream(stream);
      void audioContext.close();
    });

    return { result, stop: stopRecorder, discard: stopRecorder };
  },
};

function measureLevel(analyser: AnalyserNode): number {
  const samples = new Float32Array(analyser.fftSize);
  analyser.getFloatTimeDomainData(samples);
  const peakAmplitude = samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
  return convertDbfsToLevel(20 * Math.log10(peakAmplitude));
}

function stopStream(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop();
}
