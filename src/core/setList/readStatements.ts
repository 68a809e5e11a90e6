import { collectDetails } from './line/collectDetails';
import { parseLine } from './line/parseLine';
import { splitTag } from './line/splitTag';
import { createHeading, type Statement, type StatementValue } from './line/statement';
import { findTables, type Block } from './table/findTables';
import { parseHeader, parseTable } from './table/parseTable';
import { readTerms } from './terms/readTerms';
import { normalizeText } from './text/normalizeText';
import { extractQuotedFields, type QuotedFields } from './text/quotedFields';
import { removeFrontMatter } from './text/removeFrontMatter';
import type { SourceLine } from './text/sourceLine';
import { stripMarkup } from './text/stripMarkup';

/** Parses each line or table row by itself. */
export function readStatements(rawLines: readonly string[]): Statement[] {
  // Quoted fields are verbatim, so they are taken out before normalization.
  const lines = rawLines.map(extractQuotedFields);
  const texts = lines.map(({ remainder }) => normalizeText(remainder));
  const fieldsByLine = lines.map(({ fields }) => fields);
  return parseBlocks(findTables(removeFrontMatter(texts)), fieldsByLine);
}

function parseBlocks(blocks: readonly Block[], fieldsByLine: readonly QuotedFields[]): Statement[] {
  return blocks.flatMap((block): Statement[] => {
    if (block.kind === 'text') {
      const line = Object.assign(block.line, stripMarkup(block.text));
      return parseTextLine(line, fieldsByLine[line.lineNumber - 1] ?? {});
    }
    if (block.kind === 'header') return parseHeader(block.columns, block.line);
    if (block.kind === 'table') return parseTable(block.columns, block.rows);
    return block.days.flatMap(({ title, lines }) => [
      { ...createHeading(title, 'numberedDay'), line: block.line },
      ...parseBlocks(findTables(lines, block.line.lineNumber + 1), []),
    ]);
  });
}

function parseTextLine(line: SourceLine, fields: QuotedFields): Statement[] {
  const hasQuotedDetails = fields.load !== undefined || fields.note !== undefined;
  return parseValues(line, fields).map((value) => {
    if (hasQuotedDetails && 'details' in value) {
      const { details } = value;
      const { load, note = details.note } = fields;
      details.note = note;
      if (load !== undefined) {
        details.schemes = details.schemes.map((scheme) => ({ ...scheme, loads: [load] }));
      }
    }
    return Object.assign(value, { line });
  });
}

function parseValues(line: SourceLine, { workout, exercise }: QuotedFields): StatementValue[] {
  if (workout !== undefined) return [createHeading(workout, 'numberedDay')];
  if (exercise === undefined) return parseLine(line);
  const { groupKey, text } = splitTag(line.text);
  const details = collectDetails(readTerms(text.replace(/^exercise/i, '')));
  const heading = createHeading(exercise, 'exercise');
  return [{ ...heading, details, groupKey, isExplicit: true, isVerbatim: true }];
}
