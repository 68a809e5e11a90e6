import { createAudioModeManager } from '@/services/audio/audioMode';
import { createRecorderService } from '@/services/audio/recorder';
import { deleteRecording } from '@/services/audio/recordingFiles';

import {
  AudioModule,
  createMockRecorder,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
} from './support/expoAudioMock';
import { changeAppState, flushPromises, isAndroid, resetAppState } from './support/phone';

jest.mock('expo-audio', () => ({
  ...jest.requireActual('expo-audio/build/RecordingConstants'),
  ...jest.requireActual('./support/expoAudioMock'),
}));
jest.mock('@/services/audio/recordingFiles', () => ({ deleteRecording: jest.fn() }));

const RECORDING_URI = 'file:///cache/recording.m4a';
const EXPECTED_UPLOAD = { uri: RECORDING_URI, name: 'dictation.m4a', type: 'audio/mp4' };

const onProgress = jest.fn();
let service, recorder;

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers();
  resetAppState();
  recorder = createMockRecorder(RECORDING_URI);
  AudioModule.AudioRecorder.mockImplementation(() => recorder);
  service = createRecorderService(createAudioModeManager());
});

function getAllowsRecordingHistory() {
  return setAudioModeAsync.mock.calls.map(([mode]) => mode.allowsRecording);
}

it.each([
  [true, 'granted'],
  [false, 'denied'],
])('maps granted: %s to "%s"', async (granted, expectedStatus) => {
  requestRecordingPermissionsAsync.mockResolvedValue({ granted });

  await expect(service.requestPermission()).resolves.toBe(expectedStatus);
});

describe('a failed start', () => {
  it('releases the recorder and restores the playback mode', async () => {
    recorder.prepareToRecordAsync.mockRejectedValue(new Error('Microphone is busy'));

    await expect(service.startRecording(onProgress)).rejects.toThrow('Microphone is busy');
    await flushPromises();

    expect(recorder.release).toHaveBeenCalledTimes(1);
    expect(getAllowsRecordingHistory()).toEqual([true, false]);
  });

  it('is detected when record() has no effect', async () => {
    recorder.record.mockImplementation(() => {});

    await expect(service.startRecording(onProgress)).rejects.toThrow('isRecording is false');
  });
});

describe('a recording', () => {
  let recording;

  beforeEach(async () => {
    recording = await service.startRecording(onProgress);
  });

  it('is metered mono AAC at 64 kbit/s', () => {
    expect(AudioModule.AudioRecorder.mock.calls[0][0]).toMatchObject({
      extension: '.m4a',
      numberOfChannels: 1,
      bitRate: 64_000,
      isMeteringEnabled: true,
      ...(isAndroid ? { outputFormat: 'mpeg4', audioEncoder: 'aac' } : { outputFormat: 'aac ' }),
    });
  });

  it.each([
    [0, 1],
    [-30, 0.5],
    [-160, 0],
    [undefined, 0],
  ])('reports a metering of %s dBFS as level %s', (metering, level) => {
    recorder.getStatus.mockReturnValue({ isRecording: true, durationMillis: 100, metering });

    jest.advanceTimersByTime(100);

    expect(onProgress.mock.calls).toEqual([[{ elapsedMs: 100, level }]]);
  });

  it('resolves to its file after stop', async () => {
    recording.stop();
    recorder.emitFinish();

    await expect(recording.result).resolves.toEqual(EXPECTED_UPLOAD);
    expect(recorder.stop).toHaveBeenCalledTimes(1);
  });

  it('resolves to its file at the native time limit', async () => {
    recorder.emitFinish();

    expect(recorder.record).toHaveBeenCalledWith({ forDuration: 120 });
    await expect(recording.result).resolves.toEqual(EXPECTED_UPLOAD);
  });

  it('rejects on a recorder error', async () => {
    recorder.emitFinish({ hasError: true, error: 'Encoder failed', url: null });

    await expect(recording.result).rejects.toThrow('Encoder failed');
  });

  it('rejects when the recorder cannot be stopped', async () => {
    recorder.stop.mockRejectedValue(new Error('Permission revoked'));

    recording.stop();

    await expect(recording.result).rejects.toThrow('Permission revoked');
  });

  it('stops when the app enters the background', () => {
    changeAppState('background');

    expect(recorder.stop).toHaveBeenCalledTimes(1);
  });

  it('releases the recorder once and restores the playback mode', async () => {
    recorder.emitFinish();
    recorder.emitFinish();
    await flushPromises();

    expect(recorder.release).toHaveBeenCalledTimes(1);
    expect(getAllowsRecordingHistory()).toEqual([true, false]);
    expect(jest.getTimerCount()).toBe(0);
  });

  it('keeps its file until discard', async () => {
    recorder.emitFinish();
    await flushPromises();
    expect(deleteRecording).not.toHaveBeenCalled();

    recording.discard();
    await flushPromises();

    expect(deleteRecording).toHaveBeenCalledWith(RECORDING_URI);
    expect(recorder.stop).not.toHaveBeenCalled();
  });

  it('deletes its file when discarded before any audio was captured', async () => {
    recording.discard();
    recording.discard();
    recorder.emitFinish({ hasError: true, error: 'stop failed', url: null });
    await flushPromises();

    expect(recorder.stop).toHaveBeenCalledTimes(1);
    expect(deleteRecording).toHaveBeenCalledWith(RECORDING_URI);
  });
});
