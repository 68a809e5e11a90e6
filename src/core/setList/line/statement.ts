import type { Rest } from '../terms/readRest';
import type { Scheme } from '../terms/scheme';
import type { SchemeTerm } from '../terms/term';
import type { SourceLine } from '../text/sourceLine';
import type { SetListWarning } from '../types';

/** Everything that a line says about an exercise, apart from its name. */
export interface Details {
  schemes: Scheme[];
  rests: Rest[];
  isPerSide?: boolean;
  note?: string;
  /** A load such as "10s" that could also be the hold of a rep. */
  possibleHold?: SchemeTerm;
  warnings: SetListWarning[];
}

/** What the words of a name or heading suggest, before its position is considered. */
export type NameKind =
  /** "Monday", "Day 2", "Workout A" */
  | 'numberedDay'
  /** "Push", "Leg day" */
  | 'focusDay'
  /** "Chest & triceps": a day, a part of one, or an exercise */
  | 'muscle'
  /** "Evening workout" */
  | 'session'
  /** "Core", "Conditioning": a part of a day, unless nothing else names the day */
  | 'topic'
  /** "Warm-up" */
  | 'section'
  /** "Week 1" */
  | 'program'
  /** "Tips" */
  | 'advice'
  | 'exercise'
  | 'sentence'
  | 'unknown';

export interface Name {
  label: string;
  kind: NameKind;
  /** The class of the most telling word. */
  wordClass?: 'hold' | 'exercise' | 'cardio' | 'equipment' | 'muscle';
  /** True when the words can only mean an exercise: "Squat" or "Cable row", unlike "Row". */
  isCertain?: boolean;
}

/** A name with or without sets: an exercise, a heading, or a line of a missing exercise. */
export interface NamedStatement {
  kind: 'named';
  name: Name;
  /** The whole text, for use as the name of a day. */
  title: string;
  details: Details;
  /** True when the sets precede the name, as in "3x10 rows". */
  isNameLast?: boolean;
  /** True when the only target is a number without a unit, as in "Rows 10". */
  isBareNumber?: boolean;
  /** Adjacent exercises with the same key are a group, such as "A" for A1 and A2. */
  groupKey?: string;
  /** The neighbor that the exercise is supersetted with. */
  link?: 'previous' | 'next' | 'either';
  /** True for a table row or a quoted name, which are exercises whatever their words. */
  isExplicit?: boolean;
  /** True when the sets must not be merged with identical ones on other lines. */
  isVerbatim?: boolean;
}

export type StatementValue =
  | NamedStatement
  /** Sets or fields without a name. `isShared` is true for wording such as "all 3x10". */
  | { kind: 'details'; details: Details; isShared?: boolean }
  | { kind: 'rest'; details: Details; isGlobal: boolean }
  /** "Superset 1", "4 rounds". Its details hold the round count as a set count. */
  | { kind: 'group'; details: Details; isSuperset: boolean; isRepeat: boolean }
  /** "superset with" between two exercises. */
  | { kind: 'link' }
  | { kind: 'date' }
  | { kind: 'note'; text: string }
  /** An interval description such as "EMOM 12 min". */
  | { kind: 'interval' }
  /** A table header: used, but without content. */
  | { kind: 'layout' }
  | { kind: 'prose' };

export type Statement = StatementValue & { line: SourceLine };

export function createDetails(fields: Partial<Details> = {}): Details {
  const { schemes = [], rests = [], isPerSide, note, warnings = [] } = fields;
  return { schemes, rests, isPerSide, note, warnings };
}

export function createHeading(title: string, kind: NameKind): NamedStatement {
  return { kind: 'named', name: { label: title, kind }, title, details: createDetails() };
}

export function isDayKind(kind: NameKind): boolean {
  return kind === 'numberedDay' || kind === 'focusDay';
}
