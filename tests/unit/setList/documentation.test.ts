import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parseEntries, parseOutline, parseRows } from './outline';

const markdown = readFileSync(path.join(__dirname, '../../../docs/paste-formats.md'), 'utf8');

const rowExamples = markdown
  .split('\n\n')
  .filter((block) => block.startsWith('| Paste'))
  .flatMap((table) => table.trim().split('\n').slice(2))
  .map((row) => row.split('|').map((cell) => cell.trim().replaceAll('`', '')))
  .map(([, text, result, warningCode]) => ({ text, result, warningCode }));

const blockExamples = markdown
  .split('```paste\n')
  .slice(1)
  .map((block) => block.split('\n```'))
  .map(([text, , result]) => ({ text, outline: result.split('\n').slice(1) }));

it.each(rowExamples)('reads $text as $result', ({ text, result }) => {
  const schemes = parseRows(text).map((row) => row.split(' | ')[1]);

  expect(schemes.join(', ') || 'none').toBe(result);
});

it.each(rowExamples)('gives $text only its documented warning', ({ text, warningCode }) => {
  const codes = parseEntries(text).flatMap((entry) => entry.warnings.map(({ code }) => code));

  expect([...new Set(codes)].join()).toBe(warningCode);
});

it.each(blockExamples)('reads block example %#', ({ text, outline }) => {
  expect(parseOutline(text)).toEqual(outline);
});
