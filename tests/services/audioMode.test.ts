import { createAudioModeManager } from '@/services/audio/audioMode';

import { setAudioModeAsync, setIsAudioActiveAsync } from './support/expoAudioMock';
import { createDeferred, flushPromises, isAndroid } from './support/phone';

jest.mock('expo-audio', () => jest.requireActual('./support/expoAudioMock'));

let manager;

beforeEach(() => {
  jest.resetAllMocks();
  manager = createAudioModeManager();
});

async function acquireAndRelease(usage) {
  const lease = manager.acquireLease(usage);
  await lease.ready;
  lease.release();
  await flushPromises();
}

it('mixes playback over music, in silent mode and in the background', async () => {
  await manager.acquireLease('playback').ready;

  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'mixWithOthers',
    shouldRouteThroughEarpiece: false,
    allowsRecording: false,
    allowsBackgroundRecording: false,
  });
});

it('keeps recording allowed when a sound plays during dictation', async () => {
  await manager.acquireLease('recording').ready;

  await acquireAndRelease('playback');

  expect(setAudioModeAsync.mock.calls.map(([mode]) => mode.allowsRecording)).toEqual([true]);
});

it('keeps audio active while another lease is held', async () => {
  manager.acquireLease('playback');

  await acquireAndRelease('playback');

  expect(setIsAudioActiveAsync).not.toHaveBeenCalled();
});

it('deactivates audio after the last lease on iOS only', async () => {
  await acquireAndRelease('playback');

  expect(setIsAudioActiveAsync.mock.calls).toEqual(isAndroid ? [] : [[false]]);
});

it('sets the mode again after a failure', async () => {
  setAudioModeAsync.mockRejectedValueOnce(new Error('Session is busy'));
  await expect(manager.acquireLease('playback').ready).rejects.toThrow('Session is busy');

  await manager.acquireLease('playback').ready;

  expect(setAudioModeAsync).toHaveBeenCalledTimes(2);
});

if (!isAndroid) {
  it('holds a new lease until a pending deactivation has finished', async () => {
    const deactivation = createDeferred();
    setIsAudioActiveAsync.mockReturnValue(deactivation.promise);
    await acquireAndRelease('playback');
    const onReady = jest.fn();

    manager.acquireLease('playback').ready.then(onReady);
    await flushPromises();
    expect(onReady).not.toHaveBeenCalled();

    deactivation.resolve();
    await flushPromises();
    expect(onReady).toHaveBeenCalled();
  });
}
