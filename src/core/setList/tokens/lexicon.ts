import { foldWord, VOCABULARIES } from '../vocabulary';
import { scanText } from './scanText';
import { EXERCISE_CLASSES, isAttachedKey, type Match, type Token } from './token';
import { WORD_CLASSES, type WordClass } from '../vocabulary/vocabulary';

/** A trie node. The path from the root spells a phrase, one token key per edge. */
interface PhraseNode {
  classes: WordClass[];
  children: Map<string, PhraseNode>;
}

const PLURALIZED_CLASSES = EXERCISE_CLASSES.concat('equipment', 'muscle', 'machine');

const MIN_COMPOUND_LENGTH = 8;

const vocabularies = Object.values(VOCABULARIES);
const rootNode = buildTrie();
const exerciseSuffixes = vocabularies.flatMap(({ exerciseSuffixes = [] }) => exerciseSuffixes);
/** The lookbehind tries the suffixes once, instead of at every letter. */
const compoundPattern = new RegExp(`$(?<=..(?:${exerciseSuffixes.map(foldWord).join('|')}))`);
const compoundClasses: readonly WordClass[] = ['exercise'];
const valueByNumberWord = new Map(
  vocabularies
    .flatMap(({ numberWords }) => Object.entries(numberWords))
    .map(([word, value]) => [foldWord(word), value]),
);

/** Returns the classes of the longest phrase of any language that starts at `startIndex`. */
export function matchPhrase(
  tokens: readonly Token[],
  startIndex: number,
): Match<readonly WordClass[]> | null {
  let match: Match<readonly WordClass[]> | null = null;
  let index = startIndex;
  const firstKey = tokens[index]?.key ?? '';
  let node = rootNode.children.get(firstKey);
  while (node !== undefined) {
    index++;
    if (node.classes.length > 0) match = { value: node.classes, nextIndex: index };
    if (isAttachedKey(tokens[index], '-')) index++;
    node = node.children.get(tokens[index]?.key ?? '');
  }
  if (match !== null || firstKey.length < MIN_COMPOUND_LENGTH || !compoundPattern.test(firstKey)) {
    return match;
  }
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
  if (!node.classes.includes(wordClass)) node.classes.push(wordClass);
}

function createNode(): PhraseNode {
  return { classes: [], children: new Map() };
}
