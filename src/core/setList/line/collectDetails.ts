import { mergeScheme } from './mergeScheme';
import { FILLER_CLASSES } from './nameWords';
import { resolveTerm, type TermContext } from './resolveTerm';
import { createDetails, type Details } from './statement';
import type { Rest } from '../terms/readRest';
import { copyScheme, hasSets, isLoneDuration, type Scheme } from '../terms/scheme';
import {
  givesSets,
  hasWordOf,
  isSeparator,
  isSymbol,
  isWordOf,
  joinTerms,
  splitTerms,
  trimTerms,
  type Term,
} from '../terms/term';

/** A time after the sets is their rest from this value on; a shorter one describes the rep. */
const MIN_IMPLICIT_REST_SEC = 15;
/** How many terms ahead the next value of a line is looked for. */
const LOOKAHEAD_LENGTH = 4;

/** Collects the sets, loads and rests in `terms`. The terms that remain become the note. */
export function collectDetails(terms: readonly Term[]): Details {
  const details = createDetails();
  const clauses = splitTerms(terms, (index) => startsClause(terms, index));
  let index = 0;
  let isInNoteField = false;
  for (const clause of clauses) {
    const hasTarget = details.schemes.at(-1)?.targets !== undefined;
    // A field such as "warm-up: 2x5" after the working sets cannot give sets in their order.
    isInNoteField ||=
      hasTarget &&
      isWordOf(clause.at(-1), ['section', 'note']) &&
      isSymbol(terms[index + clause.length], ':');
    const isComment = isInNoteField || (hasTarget && isCommentClause(clause));
    const startIndex = index;
    index += clause.length;
    const unusedTerms = clause.filter(
      (term, offset) =>
        term.kind === 'word' ||
        term.kind === 'symbol' ||
        (isComment && term.kind !== 'rest') ||
        !applyTerm(details, term, getContext(details, terms, startIndex + offset)),
    );
    if (unusedTerms.length > 0 && !applyAmrapRemark(details, unusedTerms)) {
      addComment(details, unusedTerms);
    }
  }
  if (details.schemes.length > 1) propagateLeadingLoad(details.schemes, terms);
  return details;
}

function startsClause(terms: readonly Term[], index: number): boolean {
  const term = terms[index];
  if (term?.kind !== 'symbol') return isWordOf(term, ['or']);
  return isSeparator(terms, index) || isSymbol(term, '()');
}

/** Detects advice ("+2.5 kg each session"), an alternative, or a restatement ("(10 per leg)"). */
function isCommentClause(clause: readonly Term[]): boolean {
  const isRestatement =
    isSymbol(clause[0], '(') &&
    clause.some(givesSets) &&
    clause.some(({ kind }) => kind === 'perSide');
  return isRestatement || hasWordOf(clause, ['or', 'condition', 'session', 'program']);
}

function getContext(details: Details, terms: readonly Term[], index: number): TermContext {
  const kind = terms[index]?.kind;
  const isUnitless = kind === 'number' || kind === 'multiplier';
  return {
    current: details.schemes.at(-1) ?? {},
    previous: index > 0 ? terms[index - 1] : undefined,
    next: terms[index + 1],
    nextValue: isUnitless
      ? terms.slice(index + 1, index + 1 + LOOKAHEAD_LENGTH).find(isContent)
      : undefined,
  };
}

function isContent(term: Term): boolean {
  return term.kind !== 'perSide' && isNoteContent(term);
}

/** Adds `term` to `details`. Returns false if no rule consumes it. */
function applyTerm(details: Details, term: Term, context: TermContext): boolean {
  if (term.kind === 'filler') return true;
  if (term.kind === 'rest') {
    if (details.rests.some(({ scope }) => scope === term.rest.scope)) return false;
    details.rests.push(term.rest);
    return true;
  }
  if (term.kind === 'perSide') {
    if (term.isImplicit && !isAfterTarget(context)) return false;
    details.isPerSide = true;
    return true;
  }
  const rest = details.rests.length === 0 ? readImplicitRest(term, context) : null;
  if (rest !== null) {
    details.rests.push(rest);
    return true;
  }
  const scheme = resolveTerm(term, context);
  if (scheme === null) return false;
  if (term.kind === 'scheme' && term.isPossibleHold) details.possibleHold = term;
  // A step has no field for a distance, so the note shows it.
  if (scheme.targets?.[0]?.isDistance) addNote(details, term.text.trim());
  if (term.token.key === '@' && endsWithBackOffSets(details.schemes)) {
    context.current.loads = scheme.loads;
  } else mergeScheme(details.schemes, copyScheme(scheme));
  return true;
}

/** In "1x1, 4x5 @ 70%" the load is for the last scheme only, but in "2x5, 1x5+ @ 70%" for both. */
function endsWithBackOffSets(schemes: readonly Scheme[]): boolean {
  const last = schemes.at(-1);
  if (last?.setCount === undefined || last.loads !== undefined) return false;
  return schemes[0]?.targets?.[0]?.reps !== last.targets?.[0]?.reps;
}

/** A bare "each" means each side in "2x6 each", but not in "20 kg each" or "3 sets, 6 reps each". */
function isAfterTarget({ previous, current }: TermContext): boolean {
  if (previous?.kind !== 'scheme') return true;
  const endsWithLoad = previous.scheme.loads !== undefined && !/\d$/.test(previous.text);
  return !endsWithLoad && previous.scheme.setCount === current.setCount;
}

/** Reads the last term of "4x8 90s" as a rest. */
function readImplicitRest(term: Term, { current, previous, next }: TermContext): Rest | null {
  if (term.kind !== 'scheme' || !isLoneDuration(term.scheme)) return null;
  const restSec = term.scheme.targets?.[0]?.durationSec ?? 0;
  const isAfterSets = current.setCount !== undefined && current.targets !== undefined;
  const isAlone =
    previous?.kind !== 'word' &&
    !isSymbol(previous, '@') &&
    next?.kind !== 'word' &&
    next?.kind !== 'perSide';
  const isRest = isAfterSets && isAlone && restSec >= MIN_IMPLICIT_REST_SEC;
  return isRest ? { restSec, bareTerm: term } : null;
}

/** Applies "last set AMRAP" or "all sets AMRAP" to the sets before it. */
function applyAmrapRemark(details: Details, terms: readonly Term[]): boolean {
  const scheme = details.schemes.at(-1);
  const hasAmrap = terms.some(
    (term) => term.kind === 'scheme' && term.token.classes.includes('amrap'),
  );
  if (!hasAmrap || scheme?.targets?.length !== 1) return false;
  const isLastOnly = hasWordOf(terms, ['last']);
  if (!isLastOnly && !hasWordOf(terms, ['all'])) return false;
  scheme.targets = [{ ...scheme.targets[0], [isLastOnly ? 'isOpenEnded' : 'isAmrap']: true }];
  return true;
}

/** Gives the load of "100 kg 2x5, 1x5+" to every scheme. */
function propagateLeadingLoad(schemes: Scheme[], terms: readonly Term[]): void {
  const firstTerm = terms.find((term) => term.kind === 'scheme');
  if (firstTerm === undefined || hasSets(firstTerm.scheme)) return;
  schemes.forEach((scheme, index) => {
    scheme.loads ??= schemes[index - 1]?.loads;
  });
}

function isUnusedNumber(term: Term): boolean {
  return term.kind !== 'remark' && term.kind !== 'symbol' && /\d/.test(term.text);
}

function isNoteContent(term: Term): boolean {
  return term.kind !== 'symbol' && !isWordOf(term, FILLER_CLASSES);
}

export function addComment(details: Details, terms: readonly Term[]): void {
  for (const term of terms.filter(isUnusedNumber)) {
    details.warnings.push({ code: 'unusedNumber', text: term.text.trim() });
  }
  if (terms.some(isNoteContent)) {
    addNote(details, joinTerms(trimTerms(terms, ({ kind }) => kind === 'symbol')));
  }
}

function addNote(details: Details, text: string): void {
  details.note = details.note === undefined ? text : `${details.note}, ${text}`;
}
