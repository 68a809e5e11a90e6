import { createAudioPlayer, setIsAudioActiveAsync } from './support/expoAudioMock';
import { changeAppState, flushPromises, isAndroid, throwNativeError } from './support/phone';
import {
  createListeners,
  getLatestPlayer,
  openLoopingSession,
  setUpAudioService,
} from './support/playback';

let audio, session, listeners, loopPlayer;

beforeEach(async () => {
  audio = setUpAudioService();
  ({ session, listeners, loopPlayer } = await openLoopingSession(audio));
});

async function emitTickAfter(delayMs) {
  jest.setSystemTime(Date.now() + delayMs);
  loopPlayer.emitStatus();
  await flushPromises();
}

describe('the silent loop', () => {
  it('loops with a status event every 100 ms', () => {
    const expectedOptions = { updateInterval: 100, keepAudioSessionActive: true };

    expect(createAudioPlayer).toHaveBeenCalledWith('silence', expectedOptions);
    expect(loopPlayer).toMatchObject({ loop: true, playing: true });
  });

  it('ticks from status events, without a JavaScript timer', () => {
    loopPlayer.emitStatus();
    loopPlayer.emitStatus();

    expect(listeners.onTick).toHaveBeenCalledTimes(2);
    expect(jest.getTimerCount()).toBe(0);
  });

  it('ignores a repeated setLooping', () => {
    session.setLooping(true);

    expect(loopPlayer.play).toHaveBeenCalledTimes(1);
  });

  it('starts the foreground service once, on Android only', () => {
    session.setLooping(false);
    session.setLooping(true);

    const expectedCall = [true, { title: 'Burpees', artist: 'Tabata' }, { isLiveStream: true }];
    expect(loopPlayer.setActiveForLockScreen.mock.calls).toEqual(isAndroid ? [expectedCall] : []);
  });

  it('updates the Android media notification when its text changes', () => {
    session.setNowPlaying({ title: 'Rest', subtitle: 'Tabata' });
    session.setNowPlaying({ title: 'Rest', subtitle: 'Tabata' });

    const expectedCall = [{ title: 'Rest', artist: 'Tabata' }];
    expect(loopPlayer.updateLockScreenMetadata.mock.calls).toEqual(isAndroid ? [expectedCall] : []);
  });

  it('shows no media notification for a session that never loops', async () => {
    audio.openSession(createListeners()).setNowPlaying({ title: 'Squat', subtitle: 'Legs' });
    await flushPromises();

    expect(getLatestPlayer('silence').setActiveForLockScreen).not.toHaveBeenCalled();
  });

  it('does not mistake late events of its own pause and play for requests', () => {
    session.setLooping(false);
    session.setLooping(true);

    loopPlayer.emitStatus({ playing: false });
    loopPlayer.emitStatus({ playing: true });

    expect(listeners.onPauseRequest).not.toHaveBeenCalled();
    expect(listeners.onResumeRequest).not.toHaveBeenCalled();
  });
});

if (isAndroid) {
  describe('the media notification', () => {
    it('reports its pause button', () => {
      listeners.onPauseRequest.mockImplementation(() => session.setLooping(false));

      loopPlayer.setPlayingNatively(false);

      expect(listeners.onPauseRequest).toHaveBeenCalledTimes(1);
      expect(loopPlayer.playing).toBe(false);
    });

    it('reports its play button', () => {
      listeners.onResumeRequest.mockImplementation(() => session.setLooping(true));
      session.setLooping(false);
      loopPlayer.emitStatus();

      loopPlayer.setPlayingNatively(true);

      expect(listeners.onResumeRequest).toHaveBeenCalledTimes(1);
      expect(loopPlayer.playing).toBe(true);
    });

    it('pauses the loop again when the run ignores the play button', () => {
      session.setLooping(false);
      loopPlayer.emitStatus();

      loopPlayer.setPlayingNatively(true);

      expect(loopPlayer.playing).toBe(false);
    });

    it('does not report a player failure as a pause request', () => {
      loopPlayer.playing = false;

      loopPlayer.emitStatus({ isLoaded: false, error: 'Decoder failed' });

      expect(listeners.onPauseRequest).not.toHaveBeenCalled();
    });
  });
} else {
  describe('an interruption', () => {
    it('restarts the loop instead of pausing the run', () => {
      loopPlayer.setPlayingNatively(false);

      expect(loopPlayer.playing).toBe(true);
      expect(listeners.onPauseRequest).not.toHaveBeenCalled();
    });

    it('retries a failed restart when the app becomes active', () => {
      loopPlayer.play.mockImplementationOnce(throwNativeError);
      loopPlayer.setPlayingNatively(false);
      expect(loopPlayer.playing).toBe(false);

      changeAppState('active');

      expect(loopPlayer.playing).toBe(true);
    });
  });
}

describe('close', () => {
  it('keeps audio running while the finish cue plays', async () => {
    session.close();

    await emitTickAfter(3000);

    expect(loopPlayer.playing).toBe(true);
    expect(setIsAudioActiveAsync).not.toHaveBeenCalled();
  });

  it('keeps audio running when looping was turned off in the same tick', async () => {
    session.setLooping(false);
    session.close();
    loopPlayer.emitStatus({ playing: false });

    await emitTickAfter(3000);

    expect(loopPlayer.playing).toBe(true);
  });

  it('stops ticking at once', async () => {
    session.close();

    await emitTickAfter(100);

    expect(listeners.onTick).not.toHaveBeenCalled();
  });

  it('releases the loop and the native session after 4 s', async () => {
    session.close();

    await emitTickAfter(4000);

    expect(loopPlayer.release).toHaveBeenCalledTimes(1);
    expect(loopPlayer.clearLockScreenControls).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
    expect(setIsAudioActiveAsync).toHaveBeenCalledTimes(isAndroid ? 0 : 1);
  });

  it('releases a paused loop at once', () => {
    session.setLooping(false);
    loopPlayer.emitStatus();

    session.close();

    expect(loopPlayer.release).toHaveBeenCalledTimes(1);
  });

  it('releases a closing loop when the next session opens', async () => {
    session.close();

    const { loopPlayer: nextLoopPlayer } = await openLoopingSession(audio);

    expect(loopPlayer.release).toHaveBeenCalledTimes(1);
    expect(nextLoopPlayer.playing).toBe(true);
    expect(setIsAudioActiveAsync).not.toHaveBeenCalled();
  });

  it('creates no loop for a session that closes before its player has loaded', async () => {
    audio.openSession(createListeners()).close();
    await flushPromises();

    expect(getLatestPlayer('silence')).toBe(loopPlayer);
  });
});
