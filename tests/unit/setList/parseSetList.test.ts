import { MAX_SET_LIST_LENGTH, parseSetList } from '@/core/setList/parseSetList';

import { readNotationCases, readPasteCases } from './fixtures';
import { parseEntries, parseOutline } from './outline';

const notationCases = readNotationCases();
const pasteCases = readPasteCases();

function removePreviewFields({ days, unparsedLineNumbers }) {
  const removeFromEntry = ({ lineNumber, note, warnings, ...entry }) => entry;
  return {
    days: days.map(({ name, entries }) => ({ name, entries: entries.map(removeFromEntry) })),
    unparsedLineNumbers,
  };
}

it.each(notationCases)('reads the notation $id', ({ text, expected }) => {
  expect(removePreviewFields(parseSetList(text))).toStrictEqual(expected);
});

it.each(pasteCases)('reads the paste $id', ({ text, outline }) => {
  expect(parseOutline(text)).toEqual(outline);
});

it.each([
  ['CRLF', (text) => text.replace(/\r?\n/g, '\r\n')],
  ['a byte order mark', (text) => `\uFEFF${text}`],
  ['non-breaking spaces', (text) => text.replaceAll(' ', '\u00A0')],
  ['smart quotes', (text) => text.replaceAll("'", '’').replaceAll('"', '”')],
  ['decomposed accents', (text) => text.normalize('NFD')],
  ['upper case', (text) => text.replace(/[^ß]+/g, (letters) => letters.toUpperCase())],
  ['lower case', (text) => text.toLowerCase()],
  ['trailing spaces', (text) => text.replace(/\r?\n|$/g, '  \n')],
])('reads every fixture alike with %s', (_, transform) => {
  const parseFolded = (text) => parseOutline(text).join('\n').toLowerCase();

  const changedCases = [...notationCases, ...pasteCases].filter(
    ({ text }) => parseFolded(transform(text)) !== parseFolded(text),
  );

  expect(changedCases.map(({ id }) => id)).toEqual([]);
});

it('gives each entry the line of its sets', () => {
  const entries = parseEntries('Squat\n100kg x 5\n110kg x 3\n\nDips 3x8');

  expect(entries.map((entry) => entry.lineNumber)).toEqual([2, 3, 5]);
});

it('reads a text of the maximum length', () => {
  expect(parseEntries('Squat 3x5'.padEnd(MAX_SET_LIST_LENGTH, '\n'))).toHaveLength(1);
});

it('refuses a longer text', () => {
  const setList = parseSetList('Squat 3x5'.padEnd(MAX_SET_LIST_LENGTH + 1, '\n'));

  expect(setList).toMatchObject({ days: [], isTooLong: true });
});
