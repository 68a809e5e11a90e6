import type { Combo } from '@/core/cues/combos';
import type { Phrase } from '@/core/cues/planCues';
import type { Language } from '@/core/language';
import type { Segment } from '@/core/workout/expandWorkout';
import type { StepContent } from '@/core/workout/step';

import { getCueTranslator } from '.';

/** Returns the text that the voice speaks for `phrase`. */
export function formatPhrase(phrase: Phrase, language: Language): string {
  const translate = getCueTranslator(language);
  switch (phrase.type) {
    case 'segmentStart':
      return formatSegmentStart(phrase.segment, language);
    case 'upNext':
      return joinClauses([
        translate('upNext', { label: phrase.segment.label }),
        phrase.segment.step.load,
      ]);
    case 'combo':
      return joinClauses(listComboMoves(phrase.combo, language));
    default:
      return translate(phrase.type);
  }
}

function listComboMoves(combo: Combo, language: Language): string[] {
  // Split at dashes, or a voice reads "1-2-3" as a date or a subtraction.
  if ('text' in combo) return combo.text.split(/\s*[-–—]\s*/);
  return combo.moves.map((move) => getCueTranslator(language)(`move.${move}`));
}

/** Returns a combo as the screen shows it. */
export function formatCombo(combo: Combo): string {
  if ('text' in combo) return combo.text;
  const text = listComboMoves(combo, 'en').join(' – ');
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function formatSegmentStart(segment: Segment, language: Language): string {
  const translate = getCueTranslator(language);
  const { kind, label, step, roundIndex } = segment;
  if (kind === 'set') {
    const target = formatSpokenTarget(step, language);
    return joinClauses([
      label,
      translate('set', { number: segment.repetitionIndex + 1, total: segment.repetitionCount }),
      target && step.isPerSide ? translate('perSide', { target }) : target,
      step.load,
    ]);
  }
  if (label) return label;
  if (kind === 'round' && roundIndex !== null)
    return translate('round', { number: roundIndex + 1 });
  return translate(`kind.${kind}`);
}

function formatSpokenTarget(step: StepContent, language: Language): string | undefined {
  const translate = getCueTranslator(language);
  if (step.durationSec !== null) return translate('seconds', { count: step.durationSec });
  if (step.reps === null) return step.isAmrap ? translate('maxReps') : undefined;
  const reps =
    step.repsMax === undefined
      ? translate('reps', { count: step.reps })
      : translate('repRange', { min: step.reps, max: step.repsMax });
  return step.isAmrap ? translate('atLeast', { reps }) : reps;
}

/** Joins with commas: after a number, a period marks an ordinal in German and Polish. */
function joinClauses(clauses: (string | undefined)[]): string {
  return clauses.filter(Boolean).join(', ');
}
