import { resolvePluralLoads } from './dumbbellLoads';
import { parsePlainExercise, parsePlainSets } from './parsePlainExercise';
import { parseLeadingDay, parsePrefixed } from './parsePrefixed';
import { parseUnprefixed } from './parseUnprefixed';
import { markRunningText } from './prose';
import { removeDate } from './removeDate';
import { splitTag } from './splitTag';
import { createHeading, type StatementValue } from './statement';
import { readTerms } from '../terms/readTerms';
import { hasWordOf, isWordOf, joinTerms, type Term } from '../terms/term';
import { BOLD_LEVEL, isStyledAsHeading, type SourceLine } from '../text/sourceLine';
import { hasClass } from '../tokens/token';
import { tokenize } from '../tokens/tokenize';
import type { WordClass } from '../vocabulary/vocabulary';

const COLUMN_CLASSES: WordClass[] = [
  'movement',
  'set',
  'rep',
  'load',
  'rest',
  'pause',
  'duration',
  'effort',
  'note',
];

/** Parses a line that is not part of a table, without regard to the lines around it. */
export function parseLine(line: SourceLine): StatementValue[] {
  if (line.isComment) {
    return [{ kind: 'note', text: line.text.replace(/^(?:\/\/ *|"|@.*)|"$/g, '') }];
  }
  const { tag, groupKey, text } = splitTag(line.text);
  const tokens = tokenize(text);
  const undatedText = removeDate(text, tokens, line.startsParagraph || isStyledAsHeading(line));
  const isAppHeader = undatedText !== null && tokens.some((token) => hasClass(token, 'app'));
  if (undatedText === '' || isAppHeader) return [{ kind: 'date' }];

  const terms = undatedText === null ? readTerms(text, tokens) : readTerms(undatedText);
  resolvePluralLoads(terms);
  const statements = parseTerms(terms, line);
  markRunningText(statements, terms, line);
  const first = statements[0];
  if (first?.kind === 'named') {
    first.groupKey = groupKey;
    first.title = tag + first.title;
    if (first.name.kind === 'sentence' && line.level < BOLD_LEVEL) first.name.kind = 'unknown';
  }
  // A heading of keywords only, such as "Working sets", starts a section.
  if (first?.kind === 'note' && isStyledAsHeading(line) && !/:./.test(text)) {
    return [createHeading(text, 'section')];
  }
  if (undatedText === null) return statements;
  // "Training log" beside a date is not the name of that day.
  if (first?.kind === 'named' && first.name.kind === 'program') return [{ kind: 'date' }];
  // A date in a sentence starts no day.
  const isName = first?.kind === 'named' && first.name.kind !== 'sentence';
  return isName || first?.kind === 'details' ? [{ kind: 'date' }, ...statements] : statements;
}

function parseTerms(terms: readonly Term[], line: SourceLine): StatementValue[] {
  const plainStatement = parsePlainExercise(terms) ?? parsePlainSets(terms);
  if (plainStatement !== null) return [plainStatement];
  const first = terms[0];
  const second = terms[1];
  // "Total sets: 5"
  if (isWordOf(first, ['total']) && second?.kind !== 'word') return [{ kind: 'prose' }];
  // "or dumbbell press 3x8" is an alternative to the exercise above.
  if (isWordOf(first, ['or']) && !second?.token.isAttached) {
    return [{ kind: 'note', text: joinTerms(terms) }];
  }
  if (terms.length <= 2 && /^[a-d]:?$/i.test(joinTerms(terms))) {
    return [createHeading(joinTerms(terms.slice(0, 1)), 'focusDay')];
  }
  if (isColumnHeader(terms)) return [{ kind: 'layout' }];
  return (
    parsePrefixed(terms, ':') ??
    parsePrefixed(terms, '-→|') ??
    (isStyledAsHeading(line) ? null : parseLeadingDay(terms)) ??
    parseUnprefixed(terms)
  );
}

/** Detects "Exercise Sets Reps", the header of a table that lost its delimiters. */
function isColumnHeader(terms: readonly Term[]): boolean {
  const isColumnName = (term: Term): boolean =>
    term.kind === 'symbol' || term.isBracketed || isWordOf(term, COLUMN_CLASSES);
  return (
    terms.every(isColumnName) && hasWordOf(terms, ['movement']) && hasWordOf(terms, ['set', 'rep'])
  );
}
