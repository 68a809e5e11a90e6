import { pickCombo, planComboOffsetsMs, type Combo } from '@/core/cues/combos';
import { resolveCueLanguage } from '@/core/cues/cueLanguage';
import { planCues, type Cue, type Phrase } from '@/core/cues/planCues';
import { VOICES } from '@/core/cues/voices';
import type { RunState } from '@/core/run/runState';
import { getCurrentSegment, getSegmentDurationMs, getSegmentElapsedMs } from '@/core/run/selectors';
import { formatPhrase } from '@/i18n/formatPhrase';
import type { Utterance } from '@/services/types';

import type { StoreDependencies } from '../storeDependencies';

/** A cue that is later than this, as after a suspension, is dropped. */
const MAX_CUE_DELAY_MS = 900;

/** Only a new segment may cut speech off. */
const WHEN_BUSY: Record<Phrase['type'], Utterance['whenBusy']> = {
  getReady: 'interrupt',
  segmentStart: 'interrupt',
  switchSides: 'interrupt',
  complete: 'interrupt',
  upNext: 'queue',
  halfway: 'skip',
  combo: 'skip',
};

export interface ComboOptions {
  combos: Combo[];
  onComboCall: (combo: Combo) => void;
}

/** Returns a function that plays each cue of one run once, when a call finds it due. */
export function createCuePlayer(
  { services, getSettings }: StoreDependencies,
  { combos, onComboCall }: ComboOptions,
): (runState: RunState, nowMs: number) => void {
  let entryCount: number | undefined;
  let playedUntilMs = -1;
  let comboOffsetsMs: number[] = [];
  let lastCombo: Combo | undefined;

  function callCombo(runState: RunState): void {
    lastCombo = pickCombo(combos, lastCombo, Math.random);
    if (!lastCombo) return;
    onComboCall(lastCombo);
    playCue({ phrase: { type: 'combo', combo: lastCombo } }, runState);
  }

  function playCue({ sound, phrase }: Omit<Cue, 'offsetMs'>, runState: RunState): void {
    const settings = getSettings();
    if (sound && settings.beepsOn) services.audio.playSound(sound);
    if (sound && settings.haptics !== 'off') services.haptics.pulse(settings.haptics);
    if (!phrase || !settings.voiceOn) return;

    const language = resolveCueLanguage(
      runState.segments,
      runState.segmentIndex + (phrase.type === 'upNext' ? 1 : 0),
      settings.cueLanguage,
      services.system.getLanguageCode(),
    );
    services.speech.speak({
      ...VOICES[settings.voiceCharacter],
      text: formatPhrase(phrase, language),
      language,
      whenBusy: WHEN_BUSY[phrase.type],
    });
  }

  return (runState, nowMs) => {
    const { outcome } = runState;
    const isRound = getCurrentSegment(runState)?.kind === 'round';
    if (outcome?.status === 'completed' && nowMs - outcome.endedAtMs <= MAX_CUE_DELAY_MS) {
      playCue({ sound: isRound ? 'bell' : 'finish', phrase: { type: 'complete' } }, runState);
    }
    if (outcome !== null || runState.pausedAtMs !== null) return;

    if (runState.entryCount !== entryCount) {
      entryCount = runState.entryCount;
      playedUntilMs = -1;
      comboOffsetsMs =
        isRound && runState.plan.combosEnabled
          ? planComboOffsetsMs(getSegmentDurationMs(runState) ?? 0, Math.random)
          : [];
    }
    const elapsedMs = getSegmentElapsedMs(runState, nowMs);
    const dueAfterMs = Math.max(playedUntilMs, elapsedMs - MAX_CUE_DELAY_MS);
    const isDue = (offsetMs: number): boolean => offsetMs > dueAfterMs && offsetMs <= elapsedMs;
    playedUntilMs = elapsedMs;
    for (const cue of planCues(runState)) {
      if (isDue(cue.offsetMs)) playCue(cue, runState);
    }
    if (comboOffsetsMs.some(isDue)) callCombo(runState);
  };
}
