import { createAudioModeManager } from '@/services/audio/audioMode';
import { createAudioService } from '@/services/audio/playback';

import { createAudioPlayer, createMockPlayer } from './expoAudioMock';
import { flushPromises, resetAppState } from './phone';

jest.mock('expo-audio', () => jest.requireActual('./expoAudioMock'));
// Jest gives every asset the same id, so each is replaced by its name.
jest.mock('@/services/audio/soundAssets', () => ({
  SOUND_ASSETS: { beep: 'beep', finish: 'finish' },
  SILENCE_ASSET: 'silence',
}));

/** JavaScript timers stay suspended, as they are on a locked Android phone. */
export function setUpAudioService() {
  jest.resetAllMocks();
  jest.useFakeTimers();
  resetAppState();
  createAudioPlayer.mockImplementation(createMockPlayer);
  return createAudioService(createAudioModeManager());
}

export function getLatestPlayer(source) {
  const players = createAudioPlayer.mock.results.map((result) => result.value);
  return players.findLast((player) => player.source === source);
}

export function createListeners() {
  return { onTick: jest.fn(), onPauseRequest: jest.fn(), onResumeRequest: jest.fn() };
}

export async function openLoopingSession(audio) {
  const listeners = createListeners();
  const session = audio.openSession(listeners);
  session.setLooping(true);
  session.setNowPlaying({ title: 'Burpees', subtitle: 'Tabata' });
  await flushPromises();

  const loopPlayer = getLatestPlayer('silence');
  loopPlayer.emitStatus();
  listeners.onTick.mockClear();
  return { session, listeners, loopPlayer };
}
