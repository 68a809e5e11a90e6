import { ApiError } from '@/core/api/apiError';
import { dictateText } from '@/state/dictateText';

import { createFakeServices } from '../../support/fakeServices';
import { advanceTime, installFakeClock } from '../support/testApp';

installFakeClock();

function prepareDictation() {
  const { services, device } = createFakeServices();
  const controller = new AbortController();
  const recording = { discard: jest.fn() };
  recording.result = new Promise((resolve, reject) => {
    recording.stop = () => resolve({ uri: 'file:///dictation.m4a' });
    recording.fail = () => reject(new Error('Recording failed'));
  });
  services.recorder.startRecording.mockResolvedValue(recording);
  const listeners = { onRecordingStart: jest.fn(), onTranscriptionStart: jest.fn() };
  return {
    services,
    device,
    controller,
    recording,
    startDictation: () => dictateText(services, controller.signal, listeners),
    pressStop: () => listeners.onRecordingStart.mock.lastCall[0](),
  };
}

it.each([
  [{ text: 'Squat 5x5' }, () => ' Squat 5x5 '],
  [{ failure: 'silent' }, () => ' '],
  [{ failure: 'timeout' }, () => Promise.reject(new ApiError('timeout'))],
])(
  'deletes the recording only after an upload that ends with %j',
  async (expected, getTranscript) => {
    const { services, recording, startDictation, pressStop } = prepareDictation();
    services.api.transcribeAudio.mockReturnValue(
      new Promise((resolve) => setTimeout(() => resolve(getTranscript()), 5_000)),
    );
    const result = startDictation();
    await advanceTime();

    pressStop();
    await advanceTime(1);
    expect(recording.discard).not.toHaveBeenCalled();

    await advanceTime(4);
    expect(await result).toEqual(expected);
    expect(recording.discard).toHaveBeenCalled();
  },
);

it.each([
  ['cancelled', ({ controller }) => controller.abort()],
  ['interrupted', ({ device }) => device.setLifecycleStatus('background')],
  ['recorder', ({ recording }) => recording.fail()],
])('deletes the recording without an upload on failure "%s"', async (failure, causeFailure) => {
  const dictation = prepareDictation();
  const result = dictation.startDictation();
  await advanceTime();

  causeFailure(dictation);

  expect(await result).toEqual({ failure });
  expect(dictation.recording.discard).toHaveBeenCalled();
  expect(dictation.services.api.transcribeAudio).not.toHaveBeenCalled();
});

it('deletes a recording that was cancelled while the recorder started', async () => {
  const { services, controller, recording, startDictation } = prepareDictation();
  services.recorder.startRecording.mockImplementation(async () => {
    controller.abort();
    return recording;
  });

  expect(await startDictation()).toEqual({ failure: 'cancelled' });
  expect(recording.discard).toHaveBeenCalled();
});

it('records nothing without the permission', async () => {
  const { services, startDictation } = prepareDictation();
  services.recorder.requestPermission.mockResolvedValue('denied');

  expect(await startDictation()).toEqual({ failure: 'permissionDenied' });
  expect(services.recorder.startRecording).not.toHaveBeenCalled();
});
