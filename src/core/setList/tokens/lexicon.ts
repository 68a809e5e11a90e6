import { foldWord, VOCABULARIES } from '../vocabulary';
import { scanText } from './scanText';
import { isAttachedKey, type Match, type Token } from './token';
import { WORD_CLASSES, type WordClass } from '../vocabulary/vocabulary';

/** A trie node. The path from the root spells a phrase, one token key per edge. */
interface PhraseNode {
  classes: Set<WordClass>;
  children: Map<string, PhraseNode>;
}

const PLURALIZED_CLASSES: WordClass[] = ['exercise', 'hold', 'cardio', 'equipment', 'muscle'];

const vocabularies = Object.values(VOCABULARIES);
const rootNode = buildTrie();
const exerciseSuffixes = vocabularies.flatMap(({ exerciseSuffixes = [] }) => exerciseSuffixes);
const compoundPattern = new RegExp(`..(?:${exerciseSuffixes.map(foldWord).join('|')})$`);
const compoundClasses: ReadonlySet<WordClass> = new Set(['exercise']);
const valueByNumberWord = new Map(
  vocabularies
    .flatMap(({ numberWords }) => Object.entries(numberWords))
    .map(([word, value]) => [foldWord(word), value]),
);

/** Returns the classes of the longest phrase of any language that starts at `startIndex`. */
export function matchPhrase(
  tokens: readonly Token[],
  startIndex: number,
): Match<ReadonlySet<WordClass>> | null {
  let match: Match<ReadonlySet<WordClass>> | null = null;
  let index = startIndex;
  const firstKey = tokens[index]?.key ?? '';
  let node = rootNode.children.get(firstKey);
  while (node !== undefined) {
    index++;
    if (node.classes.size > 0) match = { value: node.classes, nextIndex: index };
    if (isAttachedKey(tokens[index], '-')) index++;
    node = node.children.get(tokens[index]?.key ?? '');
  }
  if (match !== null || !compoundPattern.test(firstKey)) return match;
  return { value: compoundClasses, nextIndex: startIndex + 1 };
}

export function getNumberWordValue(key: string): number | undefined {
  return valueByNumberWord.get(key);
}

function buildTrie(): PhraseNode {
  const root = createNode();
  for (const wordClass of WORD_CLASSES) {
    const isPluralized = PLURALIZED_CLASSES.includes(wordClass);
    for (const phrase of vocabularies.flatMap((vocabulary) => vocabulary[`${wordClass}Words`])) {
      addPhrase(root, phrase, wordClass);
      if (isPluralized) addPhrase(root, `${phrase}s`, wordClass);
    }
  }
  return root;
}

function addPhrase(root: PhraseNode, phrase: string, wordClass: WordClass): void {
  let node = root;
  for (const { key } of scanText(phrase)) {
    const child = node.children.get(key) ?? createNode();
    node.children.set(key, child);
    node = child;
  }
  node.classes.add(wordClass);
}

function createNode(): PhraseNode {
  return { classes: new Set(), children: new Map() };
}
