import { classifyName, createName, isSentence } from './classifyName';
import { collectDetails } from './collectDetails';
import { isDumbbellPair } from './resolveTerm';
import { splitExercises, splitMembers } from './splitExercises';
import { cleanName, isNameWord, splitName, type NameSplit } from './splitName';
import {
  isDayKind,
  type Details,
  type NamedStatement,
  type NameKind,
  type StatementValue,
} from './statement';
import { hasSets, isComplete } from '../terms/scheme';
import {
  givesSets,
  hasExerciseWord,
  hasWordOf,
  isSeparator,
  isSymbol,
  isWordOf,
  joinTerms,
  trimTerms,
  type Term,
} from '../terms/term';
import { countWords } from '../text/sourceLine';

/** Parses the names and sets in `terms`. `isSuperset` is true after a prefix such as "Superset:". */
export function parseExercises(terms: readonly Term[], isSuperset = false): StatementValue[] {
  return splitExercises(terms)
    .map(dropIntroduction)
    .flatMap((segment) => parseExercise(segment, splitName(segment), isSuperset));
}

/** Parses an exercise whose name and fields are apart already, as in a table row. */
export function parseNamedFields(
  cellTerms: readonly Term[],
  fieldTerms: readonly Term[],
): StatementValue[] {
  const nameTerms = cleanName(cellTerms);
  const otherTerms = [...fieldTerms, ...cellTerms.filter((term) => !nameTerms.includes(term))];
  return parseExercise(cellTerms, { nameTerms, otherTerms, isNameLast: false }, false);
}

/** Returns a heading as typed, without the punctuation around it. */
export function formatTitle(terms: readonly Term[]): string {
  return joinTerms(trimTerms(terms, (term) => isSymbol(term, ':;,.!?-|•/=')));
}

function parseExercise(
  terms: readonly Term[],
  { nameTerms, otherTerms, isNameLast }: NameSplit,
  isSuperset: boolean,
): StatementValue[] {
  const details = collectDetails(convertLeadingPair(otherTerms));
  const hasValues = details.schemes.length > 0 || details.rests.length > 0 || details.isPerSide;
  if (hasValues && isSharedScheme(terms)) {
    return [{ kind: 'details', details: { ...details, isPerSide: undefined }, isShared: true }];
  }
  if (nameTerms.length === 0) {
    return [hasValues ? { kind: 'details', details } : { kind: 'note', text: details.note ?? '' }];
  }

  const hasOwnSets = details.schemes.some(hasSets);
  const isBareNumber =
    hasOwnSets && otherTerms.every(({ kind }) => ['number', 'symbol', 'word'].includes(kind));
  const members = hasOwnSets
    ? splitMembers(nameTerms, isSuperset || hasWordOf(terms, ['superset']))
    : [nameTerms];
  const title = formatTitle(terms);
  if (members.length === 1) {
    const name = createName(nameTerms);
    const statement: NamedStatement = {
      kind: 'named',
      name,
      title,
      details,
      isNameLast,
      isBareNumber,
      link: getLink(terms, nameTerms),
    };
    name.kind = getKindInLine(statement, terms);
    return [statement];
  }
  return members.map((memberTerms, index) => ({
    kind: 'named',
    name: createName(memberTerms),
    title,
    details: getMemberDetails(details, index, members.length),
    link: index > 0 ? 'previous' : undefined,
  }));
}

/** Corrects the kind of a name by the words around it. */
function getKindInLine(
  { name, details, isNameLast, isBareNumber }: NamedStatement,
  terms: readonly Term[],
): NameKind {
  const { schemes, note } = details;
  if (schemes.some(isComplete)) {
    // Two words before a scheme are a name even if they are also a greeting.
    const isShortName =
      !isNameLast && !note && countWords(name.label) === 2 && !hasWordOf(terms, ['condition']);
    return name.kind === 'sentence' && isShortName ? 'unknown' : name.kind;
  }
  if (name.kind !== 'exercise' && (isBareNumber || !schemes.some(hasSets)))
    return classifyName(terms);
  const isSettled =
    isDayKind(name.kind) || (name.isCertain && !isNameLast && schemes.some(hasSets));
  return !isSettled && isAdvice(terms) ? 'sentence' : name.kind;
}

/** Detects a sentence around a number, such as "Running 10 min late". A comment clause is allowed. */
function isAdvice(terms: readonly Term[]): boolean {
  const valueIndex = Math.max(0, terms.findIndex(givesSets));
  const endIndex = terms.findIndex((_, index) => index > valueIndex && isSeparator(terms, index));
  const clause = endIndex < 0 ? terms : terms.slice(0, endIndex);
  const separatorIndex = clause.findIndex((_, index) => isSeparator(clause, index));
  if (separatorIndex >= 0)
    return (
      !hasExerciseWord(clause.slice(0, separatorIndex)) &&
      clause.some(givesSets) &&
      isSentence(clause)
    );
  return (
    isSentence(clause) || isWordOf(clause[0], ['prose', 'condition']) || isSymbol(terms.at(-1), '?')
  );
}

/** Drops the start of "Hey Sam, today we do squats 4x8", which is not part of the name. */
function dropIntroduction(terms: readonly Term[]): readonly Term[] {
  const schemeIndex = terms.findIndex((term) => term.kind === 'scheme' && isComplete(term.scheme));
  const before = terms.slice(0, Math.max(0, schemeIndex));
  const words = before.filter((term) => !term.isBracketed);
  if (!hasWordOf(words, ['prose', 'leadIn']) || hasWordOf(words, ['condition'])) return terms;

  const exerciseIndex = terms.findIndex((term) => isNameWord(term) && hasExerciseWord([term]));
  const lastIndex = before.findLastIndex(
    (term, index) =>
      index < exerciseIndex && (isWordOf(term, ['prose', 'leadIn']) || isSeparator(terms, index)),
  );
  const introduction = terms.slice(0, lastIndex + 1);
  const isPartOfName =
    !isSentence(before) && !hasWordOf(introduction, ['leadIn']) && !isWordOf(terms[0], ['prose']);
  return isPartOfName ? terms : terms.slice(lastIndex + 1);
}

/** Reads the "2x24kg" of "2x24kg 3x10" as a load. */
function convertLeadingPair(terms: readonly Term[]): readonly Term[] {
  const [first, second] = terms.filter((term) => term.kind === 'scheme');
  if (!first || !isDumbbellPair(first.scheme, first) || second?.scheme.setCount === undefined)
    return terms;
  return terms.map((term) =>
    term === first ? { ...first, scheme: { loads: first.scheme.loads } } : term,
  );
}

function getLink(terms: readonly Term[], nameTerms: readonly Term[]): NamedStatement['link'] {
  if (isSymbol(terms[0], '+→')) return 'previous';
  if (isSymbol(terms.at(-1), '+')) return 'next';
  const wordIndex = terms.findIndex((term) => isWordOf(term, ['superset']));
  if (wordIndex < 0) return undefined;
  const isBeforeName = wordIndex < terms.findIndex((term) => term === nameTerms[0]);
  if (isBeforeName || hasWordOf(terms, ['previous'])) return 'previous';
  return terms.slice(wordIndex).some((term) => isWordOf(term, ['leadIn'])) ? 'next' : 'either';
}

/** Shares one scheme among the members. "3x10+12" has a target for each; the rest ends the round. */
function getMemberDetails(details: Details, index: number, memberCount: number): Details {
  const pickOwn = <Item>(items: Item[] | undefined): Item[] | undefined =>
    items?.length === memberCount ? items.slice(index, index + 1) : items;
  const schemes = (pickOwn(details.schemes) ?? []).map((scheme) => ({
    ...scheme,
    targets: pickOwn(scheme.targets),
    loads: pickOwn(scheme.loads),
  }));
  return { ...details, schemes, rests: index === memberCount - 1 ? details.rests : [] };
}

/** Detects "Do 3 sets of 10 for each exercise" and "all 3x12". */
function isSharedScheme(terms: readonly Term[]): boolean {
  const words = terms.filter((term) => !term.isBracketed);
  const isForAll = words.some(
    (term, index) =>
      isWordOf(term, ['all']) ||
      (isWordOf(term, ['each']) && isWordOf(words[index + 1], ['movement'])),
  );
  if (!isForAll || hasExerciseWord(terms) || hasWordOf(terms, ['condition'])) return false;
  return !hasWordOf(words, ['day', 'weekday', 'split', 'muscle']);
}
