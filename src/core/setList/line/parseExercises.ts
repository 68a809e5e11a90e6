import { classifyName, createName, isSentence } from './classifyName';
import { collectDetails } from './collectDetails';
import { isDumbbellPair } from './resolveTerm';
import { splitExercises, splitMembers } from './splitExercises';
import { cleanName, isNameWord, splitName, type NameSplit } from './splitName';
import { isDayKind, type Details, type NamedStatement, type StatementValue } from './statement';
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
  if (hasValues && isSharedScheme(terms))
    return [{ kind: 'details', details: { ...details, isPerSide: undefined }, isShared: true }];
  if (nameTerms.length === 0) {
    if (hasValues) return [{ kind: 'details', details }];
    return [details.note === undefined ? { kind: 'prose' } : { kind: 'note', text: details.note }];
  }

  const hasOwnSets = details.schemes.some(hasSets);
  const members = hasOwnSets
    ? splitMembers(nameTerms, isSuperset || hasWordOf(terms, ['superset']))
    : [nameTerms];
  const isBareNumber =
    hasOwnSets && otherTerms.every(({ kind }) => ['number', 'symbol', 'word'].includes(kind));
  const link = members.length > 1 ? undefined : getLink(terms, nameTerms);
  return members.map((memberTerms, index): NamedStatement => {
    const name = createName(memberTerms);
    if ((!hasOwnSets || isBareNumber) && name.kind !== 'exercise') name.kind = classifyName(terms);
    else if (!details.schemes.some(isComplete) && !isDayKind(name.kind) && isAdvice(terms))
      name.kind = 'sentence';

    return {
      kind: 'named',
      name,
      title: formatTitle(terms),
      details: members.length > 1 ? getMemberDetails(details, index, members.length) : details,
      isNameLast,
      isBareNumber,
      link: index > 0 ? 'previous' : link,
    };
  });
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
