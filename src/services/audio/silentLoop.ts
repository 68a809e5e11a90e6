import { createAudioPlayer, type AudioMetadata, type AudioPlayer } from 'expo-audio';
import { AppState, Platform } from 'react-native';

import { runBestEffort } from '../bestEffort';
import type { AudioSessionListeners } from '../types';
import type { AudioModeManager } from './audioMode';
import { SILENCE_ASSET } from './soundAssets';

const TICK_INTERVAL_MS = 100;

export interface SilentLoop {
  setPlaying(shouldPlay: boolean): void;
  /** As of the last status event, so a `setPlaying` in the current tick does not count yet. */
  wasPlaying(): boolean;
  /** Sets the text of the Android media notification. */
  setMetadata(metadata: AudioMetadata): void;
  /** Idempotent. */
  release(): void;
}

/**
 * Looping a silent file keeps the process running while the phone is locked. The player's status
 * events come from native code, so they serve as ticks while JavaScript timers are suspended.
 */
export function createSilentLoop(
  audioModeManager: AudioModeManager,
  listeners: AudioSessionListeners,
): SilentLoop {
  const lease = audioModeManager.acquireLease('playback');
  let player: AudioPlayer | null = null;
  let metadata: AudioMetadata = {};
  let shouldPlay = false;
  let wasPlaying = false;
  let hasMediaNotification = false;
  let isReleased = false;

  async function loadPlayer(): Promise<void> {
    await lease.ready;
    if (isReleased) return;

    player = createAudioPlayer(SILENCE_ASSET, {
      updateInterval: TICK_INTERVAL_MS,
      keepAudioSessionActive: true,
    });
    player.loop = true;
    player.addListener('playbackStatusUpdate', ({ playing, isLoaded }) => {
      if (isReleased) return;
      const hasChanged = playing !== wasPlaying;
      wasPlaying = playing;
      if (hasChanged && isLoaded) handlePlayingChange(playing);
      if (playing && shouldPlay) listeners.onTick();
    });
    if (shouldPlay) syncPlayer();
  }

  function syncPlayer(): void {
    runBestEffort(() => (shouldPlay ? startPlayer() : player?.pause()));
  }

  function startPlayer(): void {
    if (!player) return;

    // This starts the foreground service without which Android stops background playback.
    if (Platform.OS === 'android' && !hasMediaNotification) {
      player.setActiveForLockScreen(true, metadata, { isLiveStream: true });
      hasMediaNotification = true;
    }
    player.play();
  }

  function handlePlayingChange(isPlaying: boolean): void {
    if (isPlaying === shouldPlay) return;
    // A late event for an earlier play() or pause() no longer matches the player.
    if (isPlaying !== player?.playing) return;

    // On Android the cause is a media button; on iOS it is a call or unplugged headphones.
    if (Platform.OS === 'android') {
      if (isPlaying) listeners.onResumeRequest();
      else listeners.onPauseRequest();
    }
    if (isPlaying !== shouldPlay) syncPlayer();
  }

  // iOS rejects play() during a call and does not always resume the player afterwards.
  const appStateSubscription = AppState.addEventListener('change', (status) => {
    if (status === 'active' && shouldPlay && !wasPlaying) syncPlayer();
  });

  runBestEffort(loadPlayer);

  return {
    setPlaying(nextShouldPlay) {
      if (nextShouldPlay === shouldPlay) return;
      shouldPlay = nextShouldPlay;
      syncPlayer();
    },

    wasPlaying: () => wasPlaying,

    setMetadata(nextMetadata) {
      if (nextMetadata.title === metadata.title && nextMetadata.artist === metadata.artist) return;
      metadata = nextMetadata;
      if (hasMediaNotification) runBestEffort(() => player?.updateLockScreenMetadata(metadata));
    },

    release() {
      if (isReleased) return;
      isReleased = true;
      appStateSubscription.remove();
      runBestEffort(() => {
        player?.pause();
        if (hasMediaNotification) player?.clearLockScreenControls();
        player?.release();
      });
      player = null;
      lease.release();
    },
  };
}
