import { hasCompleteSets, isExercise, type Item, type NamedItem } from './item';
import type { Statement } from '../line/statement';

/** Ignores the unknown names below a message's closing sentence, such as a sender and an address. */
export function ignoreSignature(items: readonly Item[], statements: readonly Statement[]): void {
  const lastIndex = items.findLastIndex((item) => item.kind === 'named' && !canBeSignature(item));
  const lastItem = items[lastIndex];
  if (!isExercise(lastItem)) return;
  const closing = statements.find(
    (statement) =>
      statement.line.lineNumber > lastItem.line.lineNumber &&
      statement.kind === 'named' &&
      statement.name.kind === 'sentence' &&
      statement.line.marker === 'none',
  );
  if (closing === undefined) return;
  for (const item of items.slice(lastIndex + 1)) {
    const isBelowClosing = item.line.lineNumber > closing.line.lineNumber;
    if (isBelowClosing && item.kind === 'named' && item.role !== 'heading') item.role = 'ignored';
  }
}

function canBeSignature(item: NamedItem): boolean {
  const { name, line, isExplicit, isBareNumber } = item;
  if (name.wordClass || isExplicit || line.marker !== 'none') return false;
  const endsWithNumber = isBareNumber === true && !item.isNameLast && !hasCompleteSets(item);
  return item.role !== 'exercise' || endsWithNumber;
}
