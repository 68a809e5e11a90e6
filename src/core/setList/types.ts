/** A reading of a notation that lifters use in more than one way. */
export type Assumption =
  /** `15x3`: a first factor of 13–20 was read as sets, not as a load. */
  | { code: 'setCountAssumed'; setCount: number }
  /** `10x40, 8x50, 8x55` was read as reps × load. */
  | { code: 'repsByLoadAssumed' }
  /** `135x5x3` was read as load × reps × sets. */
  | { code: 'factorOrderAssumed'; reps: number; setCount: number }
  /** `3x15/12` was read as a range. */
  | { code: 'rangeAssumed'; reps: number; repsMax: number }
  /** `Plank 3x60` was read as seconds. */
  | { code: 'secondsAssumed'; durationSec: number };

/** Text over its limit. The entry holds all of it; the step holds the first `max` characters. */
export interface TextTooLongWarning {
  code: 'textTooLong';
  field: 'name' | 'label' | 'load' | 'note';
  max: number;
}

/** A number over its limit. The entry holds `value`; the step holds `max`. */
export interface ValueTooLargeWarning {
  code: 'valueTooLarge';
  field: 'setCount' | 'reps' | 'durationSec' | 'restSec';
  value: number;
  max: number;
}

export type SetListWarning =
  | Assumption
  | TextTooLongWarning
  | ValueTooLargeWarning
  /** A number on the entry's line that no rule consumed. `text` is the number as typed. */
  | { code: 'unusedNumber'; text: string };

/** `setCount` consecutive identical sets. Optional keys that do not apply are omitted. */
export interface SetListEntry {
  label: string;
  setCount: number;
  reps?: number;
  repsMax?: number;
  durationSec?: number;
  isAmrap?: boolean;
  isPerSide?: boolean;
  load?: string;
  /** Omitted when the text names no rest, so that the default rest applies. */
  restSec?: number;
  /** Rest after the last set, when the text names one that is separate from `restSec`. */
  restBeforeNextSec?: number;
  /** Shared by the members of a superset or circuit. Counts from 1 in text order. */
  groupNumber?: number;
  note?: string;
  /** 1-based line of the text that gave the sets. */
  lineNumber: number;
  warnings: SetListWarning[];
}

export interface SetListDay {
  name: string | null;
  /** Never empty. */
  entries: SetListEntry[];
  /** Warnings about the day itself: a name over its limit. */
  warnings: SetListWarning[];
}

export interface SetList {
  /** Empty when the text holds no sets. */
  days: SetListDay[];
  /** 1-based lines that look like an exercise but gave no sets. */
  unparsedLineNumbers: number[];
  /** 1-based non-empty lines that were neither used nor flagged. */
  ignoredLineNumbers: number[];
  /** True when the text exceeds `MAX_SET_LIST_LENGTH`. All lists are then empty. */
  isTooLong: boolean;
}
