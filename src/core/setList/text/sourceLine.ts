/** A non-empty line, split into its text and the layout that surrounded it. */
export interface SourceLine {
  lineNumber: number;
  /** The line without Markdown, list markers, emoji, links and chat prefixes. */
  text: string;
  indent: number;
  marker: 'none' | 'bullet' | 'plus' | 'number';
  /** 1–6 for a Markdown heading, then `BOLD_LEVEL` and `PLAIN_LEVEL`. */
  level: number;
  isItalic?: boolean;
  /** True for a line that is all quoted or a code comment. */
  isComment: boolean;
  /** True for the first line and after an empty line or a horizontal rule. */
  startsParagraph: boolean;
}

export const BOLD_LEVEL = 7;
export const PLAIN_LEVEL = 8;

/** Returns true when `line` is laid out as part of `parent`, such as a bullet under a heading. */
export function isNestedUnder(line: SourceLine, parent: SourceLine): boolean {
  if (line.indent !== parent.indent) return line.indent > parent.indent;
  if (parent.marker !== 'none' && line.marker === parent.marker) {
    return parent.level < BOLD_LEVEL && line.level > parent.level;
  }
  if (line.level !== parent.level) return line.level > parent.level;
  return parent.marker === 'none' ? line.marker !== 'none' : line.marker === 'bullet';
}

/** Returns true when two lines are laid out as items of one list. */
export function isSibling(line: SourceLine, other: SourceLine): boolean {
  return line.marker === other.marker && Math.abs(line.indent - other.indent) < 2;
}

export function isStyledAsHeading(line: SourceLine): boolean {
  if (line.level < BOLD_LEVEL || line.text.endsWith(':')) return true;
  return line.level === BOLD_LEVEL && line.marker === 'none';
}

export function countWords(text: string): number {
  return text.split(' ').filter((word) => word.length > 1).length;
}
