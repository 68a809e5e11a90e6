import { LINE_BREAK } from '@/core/setList/text/normalizeText';

export interface SourceLine {
  lineNumber: number;
  text: string;
}

/** Returns the trimmed lines of `text` at the 1-based `lineNumbers`. */
export function listSourceLines(text: string, lineNumbers: number[]): SourceLine[] {
  const lines = text.split(LINE_BREAK);
  return lineNumbers.map((lineNumber) => ({
    lineNumber,
    text: lines[lineNumber - 1]?.trim() ?? '',
  }));
}

export function getLineEndOffset(text: string, lineNumber: number): number {
  return [...text.matchAll(new RegExp(LINE_BREAK, 'g'))][lineNumber - 1]?.index ?? text.length;
}
