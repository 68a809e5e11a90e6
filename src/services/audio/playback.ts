import type { AudioService, AudioSession, AudioSessionListeners } from '../types';
import type { AudioModeManager } from './audioMode';
import { createSilentLoop, type SilentLoop } from './silentLoop';
import { createSoundPool } from './soundPool';

/**
 * How long the loop outlives `close`. Stopping it at once would let a locked phone suspend the
 * process in the middle of the finish sound and its announcement.
 */
const CLOSE_DELAY_MS = 4000;

export function createAudioService(audioModeManager: AudioModeManager): AudioService {
  const soundPool = createSoundPool(audioModeManager);
  let closingLoop: SilentLoop | null = null;

  function openSession(listeners: AudioSessionListeners): AudioSession {
    let closedAtMs: number | null = null;

    const loop = createSilentLoop(audioModeManager, {
      onTick() {
        if (closedAtMs === null) listeners.onTick();
        else if (Date.now() - closedAtMs >= CLOSE_DELAY_MS) loop.release();
      },
      onPauseRequest() {
        if (closedAtMs === null) listeners.onPauseRequest();
        else loop.release();
      },
      onResumeRequest: listeners.onResumeRequest,
    });
    soundPool.retainSounds();

    // Android has one media notification: releasing the previous loop later would remove ours.
    closingLoop?.release();

    return {
      setLooping(isLooping) {
        if (closedAtMs === null) loop.setPlaying(isLooping);
      },

      setNowPlaying({ title, subtitle }) {
        loop.setMetadata({ title, artist: subtitle });
      },

      close() {
        if (closedAtMs !== null) return;
        closedAtMs = Date.now();
        soundPool.releaseSounds();

        if (loop.wasPlaying()) {
          // A run that finishes calls setLooping(false) just before close.
          loop.setPlaying(true);
          closingLoop = loop;
        } else {
          loop.release();
        }
      },
    };
  }

  return { playSound: soundPool.playSound, openSession };
}
