import { hasAnySets, hasCompleteSets, type Item, type ItemOf, type NamedItem } from './item';
import { MULTIPLIER_LINE, resolveRoundCount } from './resolveRoundCount';
import { WORKOUT_LIMITS } from '../../workout/limits';
import { createDetails, type Details, type NameKind, type Statement } from '../line/statement';
import { hasSets, isComplete, isWorkoutLength } from '../terms/scheme';
import { BOLD_LEVEL, countWords, isNestedUnder } from '../text/sourceLine';

type NamedLine = Extract<Statement, { kind: 'named' }>;

/** The kinds of names that can be an exercise with its sets on the lines below. */
const OWNER_KINDS: NameKind[] = ['exercise', 'unknown', 'muscle', 'topic'];
/** A nested line of this many words is a cue even if it has an exercise word, such as "press". */
const MIN_CUE_WORD_COUNT = 6;

/** Attaches the lines of sets, fields and cues below a name to that name, and drops prose. */
export function attachDetails(statements: readonly Statement[]): Item[] {
  const items: Item[] = [];
  let owner: NamedItem | undefined;
  statements.forEach((statement, index) => {
    const { lineNumber } = statement.line;
    const details = owner && getOwnedDetails(statement, owner, statements[index + 1]);
    if (owner && details) {
      if (hasRowNumber(owner) && details.schemes.some(isComplete)) owner.details.schemes = [];
      owner.parts.push({ details, lineNumber });
      // No workout holds more, and the bound keeps the checks on an owner's parts linear.
      if (owner.parts.length > WORKOUT_LIMITS.segmentCount) owner = undefined;
    } else if (statement.kind === 'named') {
      const isProse = statement.name.kind === 'sentence' && !statement.isExplicit;
      if (isProse || (owner && isCue(statement, owner))) return;
      const parts: NamedItem['parts'] = [{ details: statement.details, lineNumber }];
      const item = Object.assign(statement, { parts });
      if (isAboveLoggedSet(item, statements[index + 1])) item.name.kind = 'unknown';
      owner = item.isExplicit || OWNER_KINDS.includes(item.name.kind) ? item : undefined;
      items.push(item);
    } else if (hasOwnMeaning(statement)) {
      items.push(resolveRoundCount(statement, statements[index + 1]));
      if (statement.kind !== 'rest') owner = undefined;
    }
  });
  return items;
}

/** A name with a heading word, such as "Block pull", is an exercise above "100 kg x 5". */
function isAboveLoggedSet({ name }: NamedItem, next: Statement | undefined): boolean {
  if (next?.kind !== 'details' || !['focusDay', 'section'].includes(name.kind)) return false;
  const isLogged = next.details.schemes.some(
    ({ targets, loads }) => targets && (loads ?? name.wordClass === 'cardio'),
  );
  return isLogged && !next.isShared;
}

/** A figure such as "Duration: 45 min" means nothing without an exercise to belong to. */
function hasOwnMeaning(statement: Statement): boolean {
  if (statement.kind !== 'details') return !['prose', 'note', 'layout'].includes(statement.kind);
  const { details, isShared, line } = statement;
  const isForList = isShared === true || line.text.endsWith(':') || MULTIPLIER_LINE.test(line.text);
  return isForList || details.schemes.some(isComplete) || details.rests.length > 0;
}

/** Returns what `statement` adds to `owner`, or undefined if it does not belong to `owner`. */
function getOwnedDetails(
  statement: Statement,
  owner: NamedItem,
  next: Statement | undefined,
): Details | undefined {
  switch (statement.kind) {
    case 'details':
      return ownsDetails(owner, statement, next) ? statement.details : undefined;
    case 'rest':
      return ownsRest(owner, statement, next) ? statement.details : undefined;
    case 'group':
      // "3 rounds of 30 s" below "Plank"
      return lacksSets(owner) && statement.details.schemes[0]?.targets
        ? statement.details
        : undefined;
    case 'note':
      return statement.line.startsParagraph ? undefined : createNote(statement.text);
    case 'named':
      if (isContinuation(statement, owner)) {
        return { ...statement.details, note: statement.name.label };
      }
      return isCue(statement, owner) ? createNote(statement.line.text) : undefined;
    default:
      return undefined;
  }
}

function ownsDetails(
  owner: NamedItem,
  { details, isShared, line }: ItemOf<'details'>,
  next: Statement | undefined,
): boolean {
  if (isShared) return false;
  if (lacksSets(owner)) return true;
  const precedesNames =
    next?.kind === 'named' && next.name.kind === 'exercise' && isNestedUnder(next.line, owner.line);
  if (line.text.endsWith(':') || (!hasAnySets(owner) && precedesNames)) return false;
  if (details.schemes.some(isComplete) || !details.schemes.some(hasSets)) return true;
  if (details.schemes.some(isWorkoutLength) && owner.name.kind === 'muscle') return false;
  // A lone count or time continues a log of sets, but adds nothing to "Row 3x10".
  const ownSchemes = owner.details.schemes.filter(hasSets);
  if (ownSchemes.length > 0 && MULTIPLIER_LINE.test(line.text)) return false;
  return !ownSchemes.some(({ setCount, targets }) => setCount && targets);
}

function ownsRest(
  owner: NamedItem,
  { details, isGlobal, line }: ItemOf<'rest'>,
  next: Statement | undefined,
): boolean {
  if (isGlobal || details.rests.some(({ scope }) => scope === 'rounds')) return false;
  if (lacksSets(owner)) return next !== undefined && next.kind !== 'named';
  // "Rest: 90 s" after "Sets: 3" and "Reps: 8" is one more field.
  const isField = owner.parts
    .slice(1, 4)
    .some((part) => part.details.schemes.some(({ setCount, targets }) => setCount && !targets));
  return hasAnySets(owner) && !line.startsParagraph && (isField || isNestedUnder(line, owner.line));
}

/** Detects further sets with a comment, such as "6@205 slow" or "Warm-up: 40 kg x 10". */
function isContinuation(statement: NamedLine, owner: NamedItem): boolean {
  const { name, details, line } = statement;
  if (statement.isExplicit || name.kind === 'exercise' || !details.schemes.some(hasSets)) {
    return false;
  }
  const isNested = isNestedUnder(line, owner.line);
  const isListedName = isNested && owner.line.marker === 'number' && owner.name.kind === 'unknown';
  const hasSetLines =
    !owner.details.schemes.some(hasSets) && (lacksSets(owner) || hasAnySets(owner) || isListedName);
  if (name.kind === 'section') {
    return (
      (hasSetLines || (hasCompleteSets(owner) && isNested)) && details.schemes.some(isComplete)
    );
  }
  if (!hasSetLines || (line.startsParagraph && hasAnySets(owner))) return false;
  if (statement.isNameLast) return name.kind !== 'topic';
  // "bar x 10", or a field with an unknown name such as "Scheme: 3x10"
  const isField = !name.wordClass && isNested && line.text.startsWith(`${name.label}:`);
  const isOneWord = name.kind === 'unknown' && !name.label.includes(' ');
  const isEquipment = name.wordClass === 'equipment' && !details.schemes.some(isComplete);
  return owner.name.wordClass === 'exercise' && isOneWord && (isField || isEquipment);
}

/** Detects a remark nested under an exercise, such as "- elbows in". */
function isCue({ name, details, line, isExplicit }: NamedLine, owner: NamedItem): boolean {
  if (isExplicit || name.kind === 'numberedDay' || details.schemes.some(isComplete)) return false;
  if (!isNestedUnder(line, owner.line)) return false;
  const hasCount = details.schemes.some(hasSets);
  const isKnownName =
    name.kind === 'exercise' && (hasCount || countWords(line.text) < MIN_CUE_WORD_COUNT);
  if (!hasCompleteSets(owner)) {
    // "Stretches" lists timed exercises, but a time under "Squat" describes the rep.
    return (
      owner.name.kind === 'exercise' &&
      !isKnownName &&
      (!hasCount || (lacksSets(owner) && owner.name.wordClass === 'exercise'))
    );
  }
  if (line.startsParagraph) {
    return owner.line.level < BOLD_LEVEL && name.kind === 'unknown' && !hasCount;
  }
  if (!isKnownName) return true;
  const sharesScheme = owner.name.kind !== 'exercise' && owner.parts.length === 1;
  return !sharesScheme && !(hasCount && name.isCertain);
}

/** The number of "1 Deadlift" is a row number if the sets follow on the next line. */
function hasRowNumber({ isBareNumber, isNameLast }: NamedItem): boolean {
  return isBareNumber === true && isNameLast === true;
}

function lacksSets(owner: NamedItem): boolean {
  return (owner.name.kind === 'exercise' || owner.isExplicit === true) && !hasAnySets(owner);
}

/** A remark on its own line is a note if it fits one, and is otherwise listed as ignored. */
function createNote(note: string): Details | undefined {
  const isWithinLimit = note !== '' && note.length <= WORKOUT_LIMITS.noteLength;
  return isWithinLimit ? createDetails({ note }) : undefined;
}
