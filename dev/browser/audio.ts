import { Asset } from 'expo-asset';

import { SOUND_ASSETS } from '@/services/audio/soundAssets';
import { runBestEffort } from '@/services/bestEffort';
import type { AudioService } from '@/services/types';

const TICK_INTERVAL_MS = 100;

/** The web player of expo-audio leaves an unhandled rejection when autoplay is blocked. */
export const browserAudio: AudioService = {
  playSound(name) {
    runBestEffort(() => new Audio(Asset.fromModule(SOUND_ASSETS[name]).uri).play());
  },

  openSession({ onTick }) {
    let isLooping = false;
    const tickInterval = setInterval(() => {
      if (isLooping) onTick();
    }, TICK_INTERVAL_MS);

    return {
      setLooping(nextIsLooping) {
        isLooping = nextIsLooping;
      },
      setNowPlaying({ title, subtitle }) {
        navigator.mediaSession.metadata = new MediaMetadata({ title, artist: subtitle });
      },
      close: () => clearInterval(tickInterval),
    };
  },
};
