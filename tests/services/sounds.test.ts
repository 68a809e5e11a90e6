import { createAudioPlayer, setAudioModeAsync } from './support/expoAudioMock';
import { createDeferred, flushPromises, throwNativeError } from './support/phone';
import { createListeners, getLatestPlayer, setUpAudioService } from './support/playback';

let audio;

beforeEach(() => {
  audio = setUpAudioService();
});

it('plays a sound without a session', async () => {
  audio.playSound('beep');
  await flushPromises();

  expect(createAudioPlayer).toHaveBeenCalledWith('beep', { keepAudioSessionActive: true });
  expect(getLatestPlayer('beep').playing).toBe(true);
});

it('plays nothing until the audio mode is set', async () => {
  setAudioModeAsync.mockReturnValue(createDeferred().promise);

  audio.playSound('beep');
  await flushPromises();

  expect(getLatestPlayer('beep').playing).toBe(false);
});

it('releases a player that finishes outside a session', async () => {
  audio.playSound('beep');
  await flushPromises();

  getLatestPlayer('beep').emitStatus({ didJustFinish: true });

  expect(getLatestPlayer('beep').release).toHaveBeenCalledTimes(1);
});

it('rewinds one preloaded player for each cue of a session', async () => {
  audio.openSession(createListeners());
  const preloadedPlayer = getLatestPlayer('beep');

  for (let cueIndex = 0; cueIndex < 2; cueIndex += 1) {
    audio.playSound('beep');
    await flushPromises();
    preloadedPlayer.emitStatus({ didJustFinish: true });
  }

  expect(preloadedPlayer.seekTo.mock.calls).toEqual([[0], [0]]);
  expect(preloadedPlayer.play).toHaveBeenCalledTimes(2);
});

it('releases idle players when the session closes', () => {
  audio.openSession(createListeners()).close();

  expect(getLatestPlayer('beep').release).toHaveBeenCalledTimes(1);
});

it('plays a sound that starts in the same tick as close', async () => {
  const session = audio.openSession(createListeners());

  audio.playSound('finish');
  session.close();
  await flushPromises();

  expect(getLatestPlayer('finish').playing).toBe(true);
  expect(getLatestPlayer('finish').release).not.toHaveBeenCalled();
});

it('plays the next cue after play() has thrown', async () => {
  audio.openSession(createListeners());
  getLatestPlayer('beep').play.mockImplementationOnce(throwNativeError);

  audio.playSound('beep');
  await flushPromises();
  audio.playSound('beep');
  await flushPromises();

  expect(getLatestPlayer('beep').playing).toBe(true);
});

it('does not throw when no player can be created', async () => {
  createAudioPlayer.mockImplementation(throwNativeError);

  const session = audio.openSession(createListeners());
  await flushPromises();

  expect(() => {
    session.setLooping(true);
    audio.playSound('beep');
    session.close();
  }).not.toThrow();
});
