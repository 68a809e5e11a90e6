import type { Column, ColumnRole } from './matchColumns';
import { isUnitRow, refineColumns, SCHEME } from './refineColumns';
import { classifyName } from '../line/classifyName';
import { collectDetails } from '../line/collectDetails';
import { parseNamedFields } from '../line/parseExercises';
import { parseLine } from '../line/parseLine';
import { splitTag } from '../line/splitTag';
import { createHeading, type Statement, type StatementValue } from '../line/statement';
import { readTerms } from '../terms/readTerms';
import { hasWordOf, isWordOf } from '../terms/term';
import type { SourceLine } from '../text/sourceLine';
import { hasWord } from '../tokens/tokenize';
import { foldWord } from '../vocabulary';

export interface Row {
  line: SourceLine;
  cells: string[];
}

/** A non-empty cell with its column. */
type Cell = Column & { text: string };

/** What makes a load a pair of dumbbells: the start of "2x20" or the end of "20s". */
const PAIR_AFFIX = /^2 ?[x×] ?|(?<=\d)'?s$/i;

/** Parses a header, whose first cell can name the day, as in "Workout 1 | Sets | Reps". */
export function parseHeader(columns: readonly Column[], line: SourceLine): Statement[] {
  const title = columns[0]?.header ?? '';
  const terms = readTerms(title);
  const kind = classifyName(terms);
  const isTitle = kind === 'numberedDay' || hasWordOf(terms, ['split', 'muscle']);
  const layout: Statement = { kind: 'layout', line };
  return isTitle ? [{ ...createHeading(title, kind), line }, layout] : [layout];
}

/** Parses the rows below a header. Each row is rewritten as fields, which the line rules read. */
export function parseTable(headerColumns: readonly Column[], rows: readonly Row[]): Statement[] {
  const columns = refineColumns(
    headerColumns,
    rows.map((row) => row.cells),
  );
  const statements: Statement[] = [];
  let currentDate = '';
  let currentDay = '';
  for (const { line, cells: texts } of rows.filter((row) => !isUnitRow(row.cells))) {
    const cells = columns
      .map(({ role, header, unit }, index) => ({ role, header, unit, text: texts[index] ?? '' }))
      .filter(({ text }) => /[\p{L}\d]/u.test(text));
    const date = getText(cells, 'date').replace(/[ T]\d\d?:\d\d.*/, '') || currentDate;
    const day = getText(cells, 'day').replace(/[.:]$/, '') || currentDay;
    const isNextDay = date !== currentDate || foldWord(day) !== foldWord(currentDay);
    const values: StatementValue[] = [];
    if (date !== currentDate) values.push({ kind: 'date' });
    if (day !== '' && isNextDay) values.push(parseDay(day, columns));
    [currentDate, currentDay] = [date, day];
    values.push(...parseRow(cells, line));
    for (const value of values) statements.push(Object.assign(value, { line }));
  }
  return statements;
}

/** A cell that only numbers the day is named after its header, as in "Day 2". */
function parseDay(day: string, columns: readonly Column[]): StatementValue {
  const header = columns.find(({ role }) => role === 'day')?.header ?? '';
  return createHeading(/^\d+$/.test(day) ? `${header} ${day}`.trim() : day, 'numberedDay');
}

function parseRow(cells: readonly Cell[], line: SourceLine): StatementValue[] {
  const fields = formatFields(cells);
  const name = getText(cells, 'exercise');
  if (fields === '') return name === '' ? [] : parseLine({ ...line, text: name });

  const tag = splitTag(name);
  const nameTerms = readTerms(tag.text);
  if (isWordOf(nameTerms[0], ['total'])) return [];
  const fieldTerms = readTerms(fields);
  const statements: StatementValue[] =
    tag.text === ''
      ? [{ kind: 'details', details: collectDetails(fieldTerms) }]
      : parseNamedFields(nameTerms, fieldTerms);
  const group = getText(cells, 'group');
  // Of several weeks side by side, the first gives the sets and the others are noted.
  const laterWeeks = cells.filter(({ role }) => role === 'sets').slice(1);
  const notes = [
    ...cells.flatMap(formatNote),
    ...laterWeeks.map(({ header, text }) => `${header}: ${text}`),
  ];
  for (const statement of statements) {
    if ('details' in statement && notes.length > 0) {
      statement.details.note = [statement.details.note ?? [], notes].flat().join(', ');
    }
    if (statement.kind !== 'named') continue;
    statement.isExplicit = true;
    statement.groupKey = group === '' ? tag.groupKey : (splitTag(group).groupKey ?? group);
    if (hasWord(getText(cells, 'note'), ['superset'])) statement.link ??= 'either';
  }
  return statements;
}

function formatFields(cells: readonly Cell[]): string {
  const values = cells.filter(({ text, role }) => role === 'rest' || !/^[0.,:]+$/.test(text));
  const selectAll = (role: ColumnRole): Cell[] => values.filter((cell) => cell.role === role);
  const selectFirst = (role: ColumnRole): Cell[] => selectAll(role).slice(0, 1);
  // Of "Duration" and "Seconds" in one export, the later is the set's.
  const durations = selectAll('duration')
    .filter(({ text }) => !/\d{4}|\d ?h|\d\dm$/.test(text))
    .slice(-1);
  if (hasWord(getText(cells, 'setNumber'), ['rest'])) {
    return durations.map((cell) => `rest: ${addUnit(cell, 's')}`).join();
  }

  const unit = getText(cells, 'unit');
  const singleSets = selectAll('singleSet')
    .map(({ text }) => text)
    .join(', ');
  const targets = [
    singleSets === '' ? [] : [singleSets],
    selectAll('reps').map(({ text }) => text),
    durations.map((cell) => addUnit(cell, 's')),
    selectFirst('distance').map((cell) => addUnit(cell, /km/i.test(cell.header) ? 'km' : 'metres')),
  ];
  // "3 | 3 x 15" gives the set count twice.
  const isSetCountRepeated = SCHEME.exec(getText(cells, 'reps'))?.[1] === getText(cells, 'sets');
  return [
    ...(isSetCountRepeated ? [] : selectFirst('sets').map(formatSets)),
    ...(targets.find((texts) => texts.length > 0) ?? []),
    ...selectFirst('load').map(
      (cell) => `load: ${addUnit({ ...cell, text: cell.text.replace(PAIR_AFFIX, '') }, unit)}`,
    ),
    ...selectFirst('rest').map((cell) => `rest: ${addUnit(cell, '')}`),
  ].join(' | ');
}

/** Under "Sets × Reps", a count such as "12" or "6 per side" is one set of that many reps. */
function formatSets({ header, text }: Cell): string {
  const isCount = /^\d(?!$| ?[x×–-])/i.test(text);
  return isCount && hasWord(header, ['rep']) ? text : `sets: ${text}`;
}

function addUnit({ text, unit }: Cell, defaultUnit: string): string {
  const number = text.replace(/^(\d+),(\d\d?)$/, '$1.$2');
  const isUnitless = /^[\d\s.,/+~–-]+$/.test(text);
  return isUnitless ? number.replace(/(?=, )|$/g, ` ${unit || defaultUnit}`) : text;
}

function formatNote({ role, header, text }: Cell): string[] {
  if (role === 'effort') return [/^\d/.test(text) ? `${header} ${text}` : text];
  return role === 'note' ? [text] : [];
}

function getText(cells: readonly Cell[], role: ColumnRole): string {
  return cells.find((cell) => cell.role === role)?.text ?? '';
}
