import { hasAnySets, hasCompleteSets, type Item, type ItemOf, type NamedItem } from './item';
import { WORKOUT_LIMITS } from '../../workout/limits';
import { createDetails, type Details, type NameKind, type Statement } from '../line/statement';
import { hasSets, isComplete, isLoneDuration } from '../terms/scheme';
import { isNestedUnder } from '../text/sourceLine';

type NamedLine = Extract<Statement, { kind: 'named' }>;

/** A nested line of this many words is a cue even if it has an exercise word, such as "press". */
const MIN_CUE_WORD_COUNT = 6;

const OWNER_KINDS: NameKind[] = ['exercise', 'unknown', 'muscle', 'topic'];

/** Attaches the lines of sets, fields and cues below a name to that name, and drops prose. */
export function attachDetails(statements: readonly Statement[]): Item[] {
  const items: Item[] = [];
  let owner: NamedItem | undefined;
  statements.forEach((statement, index) => {
    const details = owner && getOwnedDetails(statement, owner, statements[index + 1]);
    if (owner && details) {
      owner.parts.push({ details, lineNumber: statement.line.lineNumber });
    } else if (statement.kind === 'named') {
      if (isProse(statement) || (owner && isCue(statement, owner))) return;
      const part = { details: statement.details, lineNumber: statement.line.lineNumber };
      owner = Object.assign(statement, { parts: [part] });
      items.push(owner);
    } else if (!['prose', 'note', 'layout'].includes(statement.kind)) {
      items.push(statement.kind === 'details' ? convertRoundCount(statement) : statement);
      if (statement.kind !== 'rest') owner = undefined;
    }
  });
  return items;
}

function isProse({ name, isExplicit }: NamedLine): boolean {
  return name.kind === 'sentence' && !isExplicit;
}

function getOwnedDetails(
  statement: Statement,
  owner: NamedItem,
  next: Statement | undefined,
): Details | undefined {
  const { line } = statement;
  const isKnown = owner.name.kind === 'exercise' || owner.isExplicit === true;
  if (!isKnown && !OWNER_KINDS.includes(owner.name.kind)) return undefined;
  const awaitsSets = isKnown && !hasAnySets(owner);
  switch (statement.kind) {
    case 'details': {
      if (awaitsSets && !statement.isShared) return statement.details;
      const precedesNames =
        next?.kind === 'named' &&
        next.name.kind === 'exercise' &&
        !next.details.schemes.some(isComplete);
      const introducesList =
        line.text.endsWith(':') ||
        (!isKnown &&
          owner.name.kind !== 'unknown' &&
          precedesNames &&
          isNestedUnder(next.line, owner.line));
      const isRoundCount =
        isMultiplierLine(line.text) && owner.details.schemes.length > 0 && !hasCompleteSets(owner);
      return statement.isShared || introducesList || isRoundCount ? undefined : statement.details;
    }
    case 'group':
      return awaitsSets && statement.details.schemes[0]?.targets ? statement.details : undefined;
    case 'rest': {
      const isForGroup = statement.details.rests.some(({ scope }) => scope === 'rounds');
      const isNested =
        hasAnySets(owner) && !line.startsParagraph && isNestedUnder(line, owner.line);
      return (isNested || (awaitsSets && next?.kind !== 'named' && next !== undefined)) &&
        !isForGroup &&
        !statement.isGlobal
        ? statement.details
        : undefined;
    }
    case 'note':
      return line.startsParagraph ? undefined : createNote(statement.text);
    case 'named':
      if (isContinuation(statement, owner))
        return { ...statement.details, note: statement.name.label };
      return isCue(statement, owner) ? createNote(line.text) : undefined;
    default:
      return undefined;
  }
}

/** A remark on its own line is a note if it fits one, and is otherwise listed as ignored. */
function createNote(note: string): Details | undefined {
  return note !== '' && note.length <= WORKOUT_LIMITS.noteLength
    ? createDetails({ note })
    : undefined;
}

/** Detects further sets with a comment, such as "6@205 slow" or "Warm-up: 40 kg x 10". */
function isContinuation(
  { name, details, isNameLast, isExplicit, line }: NamedLine,
  owner: NamedItem,
): boolean {
  if (isExplicit || !details.schemes.some(hasSets)) return false;
  const hasSetLines =
    !owner.details.schemes.some(hasSets) && (owner.name.kind === 'exercise' || hasAnySets(owner));
  if (name.kind === 'section') {
    const isBelowExercise =
      hasSetLines || (hasCompleteSets(owner) && isNestedUnder(line, owner.line));
    return isBelowExercise && details.schemes.some(isComplete);
  }
  if (!hasSetLines || (line.startsParagraph && hasAnySets(owner))) return false;
  if (name.kind === 'exercise') return false;
  if (isNameLast) return true;
  // "bar x 10", or a field with an unknown name such as "Scheme: 3x10"
  const isField =
    !name.wordClass && line.text.startsWith(`${name.label}:`) && isNestedUnder(line, owner.line);
  const isOneWord = name.kind === 'unknown' && !name.label.includes(' ');
  return (
    owner.name.wordClass === 'exercise' && isOneWord && (isField || name.wordClass === 'equipment')
  );
}

/** Detects a remark nested under an exercise, such as "- elbows in". */
function isCue({ name, details, line, isExplicit }: NamedLine, owner: NamedItem): boolean {
  if (isExplicit || !isNestedUnder(line, owner.line) || details.schemes.some(isComplete))
    return false;
  if (!OWNER_KINDS.includes(owner.name.kind) || name.kind === 'numberedDay') return false;
  if (hasCompleteSets(owner)) {
    const isExercise =
      name.kind === 'exercise' &&
      details.schemes.some(
        (scheme) => hasSets(scheme) && (name.wordClass === 'hold' || !isLoneDuration(scheme)),
      );
    const isSharedScheme =
      owner.name.kind !== 'exercise' && owner.parts.length === 1 && name.kind === 'exercise';
    return !line.startsParagraph && !isExercise && !isSharedScheme;
  }
  const isWordy =
    line.text.split(' ').length >= MIN_CUE_WORD_COUNT && !details.schemes.some(hasSets);
  return owner.name.wordClass === 'exercise'
    ? (name.kind !== 'exercise' || isWordy) && !hasAnySets(owner)
    : owner.name.kind === 'exercise' &&
        !details.schemes.some(hasSets) &&
        (name.kind !== 'exercise' || isWordy);
}

function isMultiplierLine(text: string): boolean {
  return /^\(?(?:[x×] ?\d|\d ?[x×])\)?$/i.test(text);
}

/** Reads a line such as "x3" beside a list of exercises as the round count of that list. */
function convertRoundCount(statement: ItemOf<'details'>): Item {
  const { line, details } = statement;
  if (!isMultiplierLine(line.text)) return statement;
  const schemes = [{ setCount: details.schemes[0]?.targets?.[0]?.reps }];
  return {
    kind: 'group',
    line,
    details: createDetails({ schemes }),
    isSuperset: false,
    isRepeat: false,
  };
}
