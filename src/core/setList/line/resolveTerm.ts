import { isDumbbellPair } from './dumbbellLoads';
import { isNameWord } from './nameWords';
import { WORKOUT_LIMITS } from '../../workout/limits';
import { MAX_UNITLESS_SET_COUNT, MAX_USUAL_SET_COUNT, type Factor } from '../terms/readFactors';
import {
  convertToLoads,
  convertToTargets,
  hasSets,
  isComplete,
  type Scheme,
} from '../terms/scheme';
import {
  givesSetCount,
  isFullScheme,
  isSymbol,
  isWordOf,
  type SchemeTerm,
  type Term,
} from '../terms/term';

/** What surrounds a term in its line. */
export interface TermContext {
  /** The sets that were read last; empty at first. */
  current: Scheme;
  previous: Term | undefined;
  next: Term | undefined;
  /** After a unitless number, the next term that is not punctuation or a connector. */
  nextValue: Term | undefined;
}

/** The largest unitless number that is read as a set count before a target, as in "Row 4 12". */
const MAX_BARE_SET_COUNT = 6;

/** Returns what `term` adds to the sets of its line, or null if it is part of a comment. */
export function resolveTerm(term: Term, context: TermContext): Scheme | null {
  switch (term.kind) {
    case 'scheme':
      return resolveScheme(term, context);
    case 'number':
      return resolveNumber(term.factor, term.isBracketed, context);
    case 'multiplier':
      return resolveMultiplier(term.factor, context);
    case 'rounds':
      return context.current.setCount === undefined ? { setCount: term.count } : null;
    default:
      return null;
  }
}

function resolveScheme(term: SchemeTerm, { current, next }: TermContext): Scheme | null {
  const { scheme } = term;
  if (!hasSets(scheme)) return term.isBracketed && current.loads ? null : scheme;
  if (current.targets === undefined) return scheme;
  if (current.setCount !== undefined && isDumbbellPair(term)) {
    return { loads: scheme.loads };
  }
  if (scheme.targets === undefined && current.setCount === undefined) return scheme;
  if (term.isBracketed) return null;
  if (scheme.targets === undefined) return next?.kind === 'scheme' ? scheme : null;
  if (isComplete(scheme)) return scheme;
  const isSameMeasure =
    !scheme.targets[0]?.isDistance &&
    'reps' in (scheme.targets[0] ?? {}) === 'reps' in (current.targets[0] ?? {});
  return current.setCount === undefined && isSameMeasure && next?.kind !== 'word' ? scheme : null;
}

function resolveNumber(factor: Factor, isBracketed: boolean, context: TermContext): Scheme | null {
  const { current, previous, next, nextValue } = context;
  const { value } = factor[0];
  if (value > WORKOUT_LIMITS.reps) return null;
  if (isLoadOfPair(factor, context)) return { loads: convertToLoads(factor) };
  const isInComment = previous?.kind === 'word' && !isWordOf(previous, ['with', 'and', 'leadIn']);
  if (current.targets === undefined) {
    const isInRemark = isBetweenWords(context) || (isBracketed && isInComment);
    if (!hasSets(current) && factor.length === 1 && isInRemark) return null;
    if (current.setCount !== undefined || !givesTarget(nextValue)) {
      return Number.isInteger(value)
        ? { targets: convertToTargets(factor) }
        : { loads: convertToLoads(factor) };
    }
    if (next?.kind !== 'word' && !current.loads && isBareSetCount(factor, nextValue))
      return { setCount: value };
    const isFirstOfList = nextValue?.kind === 'number' && value <= nextValue.factor[0].value * 2;
    if (isFirstOfList) return { targets: convertToTargets(factor) };
    // A number that starts a line numbers the row.
    return previous === undefined && value <= MAX_USUAL_SET_COUNT
      ? null
      : { loads: convertToLoads(factor) };
  }
  if (isInComment || (next?.kind === 'word' && value <= MAX_UNITLESS_SET_COUNT)) return null;
  if (current.setCount === undefined && value <= (current.targets.at(-1)?.reps ?? 0) * 2) {
    // The 8 of "100 kg x 5 (8)" is not another set.
    if (isBracketed) return null;
    const hasOwnLoad =
      next?.kind === 'scheme' ||
      (isSymbol(next, '(') && ['scheme', 'number'].includes(nextValue?.kind ?? ''));
    return { targets: convertToTargets(factor), loads: hasOwnLoad ? undefined : current.loads };
  }
  const isLoggedReps = factor.length > 1 && value <= MAX_UNITLESS_SET_COUNT;
  // The 135 of "95x8, 135 3x5" is the load of the sets after it.
  const lacksLoad = current.loads === undefined || isFullScheme(next);
  const isLoad = lacksLoad && !isLoggedReps && (value > 10 || !Number.isInteger(value));
  return isLoad ? { loads: convertToLoads(factor) } : null;
}

/** Detects the first number of "135-10", "135/10" or "135(10)". */
function isLoadOfPair(factor: Factor, { current, next, nextValue }: TermContext): boolean {
  if (factor.length > 1 || nextValue?.kind !== 'number' || current.setCount !== undefined)
    return false;
  const isJoined = isSymbol(next, '-/(') && next?.token.isAttached === true;
  return (
    isJoined && factor[0].value > Math.max(MAX_UNITLESS_SET_COUNT, nextValue.factor[0].value * 2)
  );
}

/** Detects a number within a remark, as in "Squat - keep 2 fingers on the bar". */
function isBetweenWords({ previous, next }: TermContext): boolean {
  return previous !== undefined && next !== undefined && isNameWord(previous) && isNameWord(next);
}

function isBareSetCount(factor: Factor, nextValue: Term | undefined): boolean {
  const { value } = factor[0];
  if (factor.length > 1 || !isSetCount(value) || value > MAX_BARE_SET_COUNT) return false;
  if (nextValue?.kind === 'scheme') return nextValue.scheme.setCount === undefined;
  return nextValue?.kind !== 'number' || nextValue.factor[0].value >= value;
}

function resolveMultiplier(
  factor: Factor,
  { current, previous, next, nextValue }: TermContext,
): Scheme | null {
  const { value } = factor[0];
  if (current.setCount !== undefined && current.targets !== undefined) return null;
  if (!current.targets && givesSetCount(nextValue) && isFullScheme(nextValue)) return null;
  // The multipliers of "60x8, x6" and "bar x10, 95x8" are the reps of one set in a list.
  const isListed = hasSets(current)
    ? isSymbol(previous, ',') && current.targets?.[0]?.unitlessValue !== undefined
    : isSymbol(next, ',') && isFullScheme(nextValue);
  const hasTarget =
    current.targets !== undefined || (givesTarget(nextValue) && nextValue?.kind !== 'multiplier');
  const isSets = current.setCount === undefined && hasTarget && !isListed && factor.length === 1;
  if (isSets && isSetCount(value)) return { setCount: value };
  return { targets: convertToTargets(factor), loads: isListed ? current.loads : undefined };
}

function isSetCount(value: number): boolean {
  return Number.isInteger(value) && value >= 1;
}

function givesTarget(term: Term | undefined): boolean {
  if (term?.kind === 'scheme') return term.scheme.targets !== undefined && !term.isBracketed;
  return term?.kind === 'number' && !term.isBracketed;
}
