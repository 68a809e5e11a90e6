import { createAudioPlayer, type AudioPlayer } from 'expo-audio';

import type { SoundName } from '@/core/cues/sounds';

import { runBestEffort } from '../bestEffort';
import type { AudioLease, AudioModeManager } from './audioMode';
import { SOUND_ASSETS } from './soundAssets';

const SOUND_NAMES = Object.keys(SOUND_ASSETS) as SoundName[];

interface LoadedSound {
  player: AudioPlayer;
  lease: AudioLease;
  isPlaying: boolean;
}

interface SoundPool {
  playSound: (name: SoundName) => void;
  /** Keeps every sound loaded, so that cues start on time, until the matching `releaseSounds`. */
  retainSounds: () => void;
  releaseSounds: () => void;
}

/** Idle players are unloaded because on Android each one owns a media session. */
export function createSoundPool(audioModeManager: AudioModeManager): SoundPool {
  const loadedSounds = new Map<SoundName, LoadedSound>();
  let retainCount = 0;

  function loadSound(name: SoundName): LoadedSound {
    const loadedSound = loadedSounds.get(name);
    if (loadedSound) return loadedSound;

    // By default iOS deactivates audio when a player finishes, which cuts off speech.
    const player = createAudioPlayer(SOUND_ASSETS[name], { keepAudioSessionActive: true });
    const sound = { player, lease: audioModeManager.acquireLease('playback'), isPlaying: false };
    player.addListener('playbackStatusUpdate', ({ didJustFinish }) => {
      if (didJustFinish) handlePlaybackEnd(sound);
    });
    loadedSounds.set(name, sound);
    return sound;
  }

  function unloadIdleSounds(): void {
    if (retainCount > 0) return;

    for (const [name, sound] of loadedSounds) {
      if (sound.isPlaying) continue;
      loadedSounds.delete(name);
      runBestEffort(() => sound.player.release());
      sound.lease.release();
    }
  }

  function handlePlaybackEnd(sound: LoadedSound): void {
    sound.isPlaying = false;
    unloadIdleSounds();
  }

  async function playFromStart(sound: LoadedSound): Promise<void> {
    sound.isPlaying = true;
    try {
      await sound.lease.ready;
      await sound.player.seekTo(0);
      sound.player.play();
    } catch {
      handlePlaybackEnd(sound);
    }
  }

  return {
    playSound(name) {
      runBestEffort(() => playFromStart(loadSound(name)));
    },

    retainSounds() {
      retainCount += 1;
      for (const name of SOUND_NAMES) runBestEffort(() => loadSound(name));
    },

    releaseSounds() {
      retainCount -= 1;
      unloadIdleSounds();
    },
  };
}
