import { createName } from './classifyName';
import { cleanName } from './cleanName';
import { collectDetails } from './collectDetails';
import { convertLeadingPair } from './dumbbellLoads';
import { parsePlainExercise } from './parsePlainExercise';
import { removeIntroduction, getKindInLine, isListInSentence } from './prose';
import { splitExercises, splitMembers } from './splitExercises';
import { splitName, type NameSplit } from './splitName';
import type { Details, NamedStatement, StatementValue } from './statement';
import { hasSets, isBlockLength, MAX_USUAL_REPS } from '../terms/scheme';
import {
  givesSets,
  hasExerciseWord,
  hasWordOf,
  isCompleteScheme,
  isSymbol,
  isWordOf,
  joinTerms,
  trimTerms,
  type Term,
} from '../terms/term';

/** Parses the names and sets in `terms`. `isSuperset` is true after a prefix such as "Superset:". */
export function parseExercises(terms: readonly Term[], isSuperset = false): StatementValue[] {
  const segments = splitExercises(terms);
  const isCountList = segments.length > 1 && !terms.some(isCompleteScheme);
  if (isCountList && isListInSentence(terms)) return [{ kind: 'prose' }];
  return segments.flatMap((segment) => {
    const exercise = isSymbol(segment[0], ',;/+') ? parsePlainExercise(segment.slice(1)) : null;
    if (exercise !== null) return Object.assign(exercise, { link: getLink(segment, []) });
    const schemeIndex = segment.findIndex(isCountList ? givesSets : isCompleteScheme);
    const ownTerms = removeIntroduction(segment, schemeIndex);
    return parseExercise(ownTerms, splitName(ownTerms), isSuperset);
  });
}

/** Parses an exercise whose name and fields are apart already, as in a table row. */
export function parseNamedFields(
  cellTerms: readonly Term[],
  fieldTerms: readonly Term[],
): StatementValue[] {
  const nameTerms = cleanName(cellTerms);
  const nameSet = new Set(nameTerms);
  const otherTerms = [...fieldTerms, ...cellTerms.filter((term) => !nameSet.has(term))];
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
  if (hasValues && isSharedScheme(terms) && !details.schemes.some(isBlockLength)) {
    return [{ kind: 'details', details: { ...details, isPerSide: undefined }, isShared: true }];
  }
  if (nameTerms.length === 0) {
    return [hasValues ? { kind: 'details', details } : { kind: 'note', text: details.note ?? '' }];
  }

  const hasOwnSets = details.schemes.some(hasSets);
  const isBareNumber =
    hasOwnSets && otherTerms.every(({ kind }) => ['number', 'symbol', 'word'].includes(kind));
  if (isBareNumber && !isNameLast) resolveBareLoad(details, nameTerms);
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

/** Changes the number of "Bench 80" or "Squat 275", unlike that of "Push-ups 150", to a load. */
function resolveBareLoad({ schemes }: Details, nameTerms: readonly Term[]): void {
  const { setCount, targets, loads } = schemes[0] ?? {};
  if (schemes.length > 1 || setCount || loads || targets?.length !== 1) return;
  const value = targets[0]?.unitlessValue ?? 0;
  const word = nameTerms.findLast((term) => hasExerciseWord([term]));
  const isLift = isWordOf(word, ['exercise']) && !isWordOf(word, ['everyday']);
  const isLoad = isWordOf(word, ['machine']) || (isLift && value > 100 && value % 50 !== 0);
  if (isLoad && value > MAX_USUAL_REPS) schemes[0] = { loads: [String(value)] };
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
  const selectForMember = <Item>(items: Item[] | undefined): Item[] | undefined =>
    items?.length === memberCount ? items.slice(index, index + 1) : items;
  const schemes = (selectForMember(details.schemes) ?? []).map((scheme) => ({
    ...scheme,
    targets: selectForMember(scheme.targets),
    loads: selectForMember(scheme.loads),
  }));
  const rests = index === memberCount - 1 ? details.rests : [];
  return { ...details, schemes, rests, warnings: [...details.warnings] };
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
