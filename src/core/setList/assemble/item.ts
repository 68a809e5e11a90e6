import type { NonEmptyArray } from '../../collections';
import type { Details, NamedStatement, Statement } from '../line/statement';
import { hasSets, isComplete, isLoneDuration, type Scheme } from '../terms/scheme';
import type { SourceLine } from '../text/sourceLine';

/** What one line adds to an exercise. */
export interface Part {
  details: Details;
  lineNumber: number;
}

export type Role = 'exercise' | 'heading' | 'unparsed' | 'ignored';

/** A name with the lines that belong to it. The assembly passes fill in the optional fields. */
export interface NamedItem extends NamedStatement {
  line: SourceLine;
  /** The first part is the name's own line. */
  parts: NonEmptyArray<Part>;
  role?: Role;
  groupNumber?: number;
  /** True for each member of a group but the last. */
  isInnerMember?: boolean;
  /** The set count and target of a heading, for what the exercise leaves out. */
  sharedScheme?: Scheme;
}

export type Item = NamedItem | Exclude<Statement, { kind: 'named' }>;

export type ItemOf<Kind extends Item['kind']> = Extract<Item, { kind: Kind }>;

export function isExercise(item: Item | undefined): item is NamedItem & { role: 'exercise' } {
  return item?.kind === 'named' && item.role === 'exercise';
}

export function isHeading(item: Item | undefined): item is NamedItem & { role: 'heading' } {
  return item?.kind === 'named' && item.role === 'heading';
}

export function hasAnySets(item: NamedItem): boolean {
  return item.parts.some((part) => part.details.schemes.some(hasSets));
}

export function hasCompleteSets(item: NamedItem): boolean {
  return item.parts.some((part) => part.details.schemes.some(isComplete));
}

export function hasSetCount(item: NamedItem): boolean {
  return item.parts.some((part) => part.details.schemes.some(({ setCount }) => setCount));
}

/** Returns true for a name with nothing but a time, such as "Warm-up 5 min". */
export function isTimedLine(item: NamedItem): boolean {
  const schemes = item.parts.flatMap((part) => part.details.schemes);
  return schemes.length > 0 && schemes.every(isLoneDuration);
}

export function hasRest(item: NamedItem): boolean {
  return item.parts.some((part) => part.details.rests.length > 0);
}
