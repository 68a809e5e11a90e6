/** Returns `word` in lower case without accents, the form in which words are compared. */
export function foldWord(word: string): string {
  const lowerCaseWord = word.toLowerCase();
  if (!/[^ -~]/.test(lowerCaseWord)) return lowerCaseWord;
  return lowerCaseWord
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replaceAll('ß', 'ss')
    .replaceAll('ł', 'l')
    .replaceAll('œ', 'oe');
}
