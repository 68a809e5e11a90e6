import * as Speech from 'expo-speech';
import { AppState, Platform } from 'react-native';

import { LANGUAGES, type Language } from '@/core/language';

import { createTaskQueue } from './taskQueue';
import type { SpeechService, Utterance } from './types';

/** An engine can report that it is idle for this long after it has accepted an utterance. */
const START_LATENCY_MS = 500;

const IOS_LANGUAGE_TAGS: Record<Language, string> = {
  en: 'en-US',
  de: 'de-DE',
  es: 'es-ES',
  fr: 'fr-FR',
  it: 'it-IT',
  pl: 'pl-PL',
};

export function createSpeechService(): SpeechService {
  const queue = createTaskQueue();
  let lastSpokenAtMs = -Infinity;

  async function isBusy(): Promise<boolean> {
    return Date.now() - lastSpokenAtMs < START_LATENCY_MS || Speech.isSpeakingAsync();
  }

  async function speakUtterance(utterance: Utterance): Promise<void> {
    if (utterance.whenBusy === 'skip' && (await isBusy())) return;
    if (utterance.whenBusy === 'interrupt') await Speech.stop();

    Speech.speak(utterance.text, getSpeechOptions(utterance));
    lastSpokenAtMs = Date.now();
  }

  return {
    speak: (utterance) => void queue.enqueue(() => speakUtterance(utterance)),
    stop: () => void queue.enqueue(Speech.stop),
    getMissingLanguages,
  };
}

/** The engines keep the previous value of an omitted option, so every call sets them all. */
function getSpeechOptions({ language, pitch, rate }: Utterance): Speech.SpeechOptions {
  return {
    // Android does not parse a tag with a region.
    language: Platform.OS === 'ios' ? IOS_LANGUAGE_TAGS[language] : language,
    pitch: clampMultiplier(pitch),
    rate: clampMultiplier(rate),
    // On iOS the system's speech session ducks music, but only ours is set up for the background.
    useApplicationAudioSession: AppState.currentState !== 'active',
  };
}

function clampMultiplier(multiplier: number): number {
  return Math.min(2, Math.max(0.5, multiplier));
}

async function getMissingLanguages(): Promise<Language[]> {
  const voices = await Speech.getAvailableVoicesAsync().catch(() => []);
  if (voices.length === 0) return [];

  const availableLanguages = new Set(voices.map((voice) => voice.language.split('-')[0]));
  return LANGUAGES.filter((language) => !availableLanguages.has(language));
}
