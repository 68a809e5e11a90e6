import { classifyName } from './classifyName';
import { isNameWord } from './nameWords';
import { parseDirective } from './parseDirective';
import { formatTitle, parseExercises } from './parseExercises';
import { parseGroup } from './parseGroup';
import { createDetails, createHeading, isDayKind, type StatementValue } from './statement';
import { hasWordOf, isFullScheme, isWordOf, type Term } from '../terms/term';

/** Parses a directive, a heading, or one or more exercises. */
export function parseUnprefixed(terms: readonly Term[]): StatementValue[] {
  const directive = parseDirective(terms);
  if (directive?.kind === 'group') return [...parseGroupTitle(terms), directive];
  if (directive !== null) return [directive];
  return parseInlineGroup(terms) ?? extractSharedRest(parseExercises(terms));
}

/** "Day 2 - Supersets" and "Kettlebell circuit" can name a day, unlike "Circuit 1". */
function parseGroupTitle(terms: readonly Term[]): StatementValue[] {
  const kind = classifyName(terms);
  if (kind !== 'numberedDay' && hasWordOf(terms, ['superset', 'repeat', 'leadIn'])) return [];
  if (isDayKind(kind)) return [createHeading(formatTitle(terms), kind)];
  const hasOwnWord = terms.some(
    (term) => isNameWord(term) && term.token.key.length > 1 && !isWordOf(term, ['circuit']),
  );
  const isTitle =
    hasOwnWord &&
    kind !== 'sentence' &&
    kind !== 'section' &&
    hasWordOf(terms, ['circuit', 'session']);
  return isTitle ? [createHeading(formatTitle(terms), 'topic')] : [];
}

/** Parses "10 squats and 5 pull-ups, 3 rounds" or "Superset curls 3x12 and dips 3x10". */
function parseInlineGroup(terms: readonly Term[]): StatementValue[] | null {
  const isSuperset = isWordOf(terms[0], ['superset']) && !isWordOf(terms[1], ['with']);
  const groupTerm = isSuperset ? terms[0] : terms.find(({ kind }) => kind === 'rounds');
  const group = groupTerm && parseGroup([groupTerm]);
  if (!group || (groupTerm !== terms[0] && terms.some(isFullScheme))) return null;
  const members = parseExercises(
    terms.filter((term) => term !== groupTerm),
    isSuperset,
  );
  return members.length > 1 ? [group, ...members] : null;
}

/** Treats the rest of "squat 3x5, bench 3x5, rest 2 min" as if it had its own line. */
function extractSharedRest(statements: StatementValue[]): StatementValue[] {
  const last = statements.at(-1);
  const firstWithRest = statements.find(
    (each) => each.kind === 'named' && each.details.rests.length > 0,
  );
  if (statements.length < 2 || last?.kind !== 'named' || last.link || firstWithRest !== last) {
    return statements;
  }
  const details = createDetails({ rests: last.details.rests.splice(0) });
  return [...statements, { kind: 'rest', details, isGlobal: false }];
}
