/** The roles that a word or phrase can have. One word can have several. */
export const WORD_CLASSES = [
  // Names
  'exercise', // marks a strength exercise: "squat", "pull up"
  'hold', // an exercise that is timed: "plank"
  'cardio', // an exercise that alone makes no strength list: "run"
  'equipment', // equipment or a variation: "barbell", "seated"
  'muscle',
  'everyday', // an exercise word with a common other meaning: "row"
  'machine', // an exercise word that also names its machine: "pulldown"

  // Units and field names
  'set',
  'rep',
  'round',
  'times', // "3 times"
  'frequency', // follows a count that is not of sets: "a week"
  'second',
  'minute',
  'half', // follows the minutes: "and a half"

  'kilogram',
  'pound',
  'distance', // a target that the app cannot count: "metres", "calories"
  'otherUnit', // a unit that is never a target: "cm", "weeks"
  'load',
  'duration',
  'rest',
  'noRest',
  'pause', // a rest, or a stop within a rep when it lasts a few seconds
  'effort', // takes a number that belongs in the note: "RPE", "tempo"
  'movement', // the noun "exercise"
  // Modifiers of a scheme
  'amrap',
  'bodyweight',
  'each',
  'side', // follows an `each` word: "leg"
  'hand', // follows an `each` word and describes the load
  'perSide', // means "each side" by itself
  'setType', // "top set", "back-off"
  'last',
  'all',
  'between',
  'previous',
  'remark', // a comment that is never part of a name in brackets: "optional"
  // Connectors
  'of', // between sets and reps: "3 sets of 10"
  'to', // within a range: "8 to 10"
  'about', // precedes an approximate number
  'with',
  'and',
  'or',
  'leadIn', // precedes an exercise in a sentence: "then", "finish with"
  // Structure
  'superset',
  'circuit',
  'repeat',
  'interval', // marks an interval description: "EMOM"
  'day',
  'session', // "workout"
  'split', // a day's focus: "push", "upper"
  'section', // a part of a day: "warm-up"
  'topic', // a part of a day that can also be a whole day: "core"
  'program', // a title above or between the days: "week", "rest day"
  'note', // introduces advice: "tips"
  'metadata', // introduces a figure that is no exercise: "goal"
  'total',
  'date', // the noun
  'name', // the noun, as a column header
  'unit', // the noun, as a column header
  'index', // makes a column header a number or category: "set order"
  'weekday',
  'weekdayCode', // a weekday only at the start of a heading: "Mo"
  'month',
  'clock', // joins a date and a time of day, or ends an ordinal: "at", "th"
  'app',
  'prose', // occurs in sentences and never in an exercise name
  'condition', // makes a scheme in the same sentence advice: "if", "increase"
] as const;

export type WordClass = (typeof WORD_CLASSES)[number];

/**
 * The words and phrases of one language, in their native spelling. Matching ignores case, accents,
 * the hyphens in a phrase and the plural "s" of a name.
 */
export interface Vocabulary extends Record<`${WordClass}Words`, readonly string[]> {
  numberWords: Readonly<Record<string, number>>;
  /** Endings that make a compound word an exercise, such as "-drücken". */
  exerciseSuffixes?: readonly string[];
}

/** Splits a comma-separated list of words and phrases. */
export function splitList(list: string): string[] {
  return list.split(',').map((phrase) => phrase.trim());
}

/** Maps each word of a comma-separated list to its 1-based position times `step`. */
export function enumerateList(list: string, step = 1): Record<string, number> {
  return Object.fromEntries(splitList(list).map((word, index) => [word, (index + 1) * step]));
}
