import Papa from 'papaparse';

import { stripCellMarkup } from '../text/stripMarkup';

/** In order of precedence. Two spaces stand for any run of spaces that aligns columns. */
export const DELIMITERS = ['|', '\t', ';', ',', '  '] as const;

export type Delimiter = (typeof DELIMITERS)[number];

export const OUTER_PIPE = /^\s*\|/;

/** Splits a row into cells without markup. */
export function splitCells(row: string, delimiter: Delimiter): string[] {
  return splitRawCells(row, delimiter).map((cell) =>
    stripCellMarkup(cell.replace(/<br ?\/?>/gi, '; ')),
  );
}

/** Returns true when `row` ends inside a quoted cell, which then continues on the next line. */
export function hasOpenQuote(row: string, delimiter: Delimiter): boolean {
  if (delimiter === '|' || delimiter === '  ' || row.split('"').length % 2 === 1) return false;
  return Papa.parse(row, { delimiter }).errors.some((error) => error.code === 'MissingQuotes');
}

export function splitRawCells(row: string, delimiter: Delimiter): string[] {
  if (delimiter === '|') {
    return row
      .trim()
      .replace(/^\||\|$/g, '')
      .split('|');
  }
  if (delimiter === '  ') return row.trim().split(/ {2,}/);
  if (!row.includes('"')) return row.split(delimiter);
  return Papa.parse<string[]>(row, { delimiter, newline: '\n' }).data[0] ?? [];
}
