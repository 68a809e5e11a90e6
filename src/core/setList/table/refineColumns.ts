import { findColumn, type Column, type ColumnRole } from './matchColumns';
import { classifyName } from '../line/classifyName';
import { isDayKind } from '../line/statement';
import { readTerms } from '../terms/readTerms';
import { hasExerciseWord } from '../terms/term';
import { hasWord } from '../tokens/tokenize';

type Rows = readonly (readonly string[])[];

export const SCHEME = /^(\d\d?)(?: ?[x×]| sets? )/i;
const SET_COUNT = /^(?:[1-9]|10)(?: ?[-–] ?\d)?$/;
const UNIT = /^[([]?(kg|lbs?|s|sec|min|%)[)\]]?$/i;
const GROUP_TAG = /^(?:[a-h][1-9]|\d[a-e])[.)]?$/i;

/** Settles the roles that a header leaves open by looking at the cells below it. */
export function refineColumns(headerColumns: readonly Column[], rows: Rows): Column[] {
  const columns = headerColumns.map((column) => ({ ...column }));
  const hasUnitRow = isUnitRow(rows[0] ?? []);
  columns.forEach((column, index) => {
    const cells = rows.map((row) => row[index] ?? '');
    if (hasUnitRow) column.unit ||= UNIT.exec(cells[0] ?? '')?.[1] ?? '';
    column.role = refineRole(column, cells, columns);
  });
  const setsColumn = findColumn(columns, 'sets');
  if (setsColumn && hasSetNumbers(columns, rows)) setsColumn.role = 'setNumber';
  return columns;
}

/** Returns the columns of a row such as "Bench, 4, 8" that has no header, or null. */
export function inferColumns(cells: readonly string[]): Column[] | null {
  const setsIndex = cells.findIndex(
    (cell, index) => index > 0 && /^\d/.test(cell) && !/\p{L}{4}/u.test(cell),
  );
  const [name = '', sets = '', reps = '', next = ''] = cells.slice(Math.max(0, setsIndex - 1));
  if (setsIndex < 1 || setsIndex > 2) return null;
  if (!SET_COUNT.test(sets) || reps === '' || /\d$|:/.test(name)) return null;
  const isRepList = Number(sets) >= Number(reps) && next !== '' && Number(reps) >= Number(next);
  if (isRepList) return null;
  const roles: ColumnRole[] = ['exercise', 'sets'];
  if (setsIndex === 2) roles.unshift(/^.?\d\d?.?$/.test(cells[0] ?? '') ? 'other' : 'day');
  return cells.map((_, index) => ({ role: roles[index] ?? 'reps', header: '', unit: '' }));
}

/** Detects a row below the header that only gives the units of the columns. */
export function isUnitRow(cells: readonly string[]): boolean {
  return !cells.some((cell) => /\d/.test(cell)) && cells.some((cell) => UNIT.test(cell));
}

function refineRole(
  { role, header }: Column,
  cells: readonly string[],
  columns: readonly Column[],
): ColumnRole {
  const hasCell = (pattern: RegExp): boolean => cells.some((cell) => pattern.test(cell));
  // The German word for a unit also means a session.
  if (role === 'unit') {
    return hasCell(UNIT) || !hasWord(header, ['session']) ? 'unit' : 'day';
  }
  if (role === 'effort') return hasCell(/%/) ? 'load' : 'effort';
  if (role === 'date' && !findColumn(columns, 'day') && !hasCell(/\d/)) return 'day';
  if (role === 'week') return hasDayName(cells) ? 'day' : 'sets';
  if (role !== 'other' && role !== 'day') return role;
  if (!findColumn(columns, 'exercise') && hasMostlyExercises(cells)) return 'exercise';
  if (!findColumn(columns, 'sets') && hasCell(SCHEME)) return 'sets';
  if (role === 'other' && hasCell(GROUP_TAG)) return 'group';
  return header === '' && hasDayName(cells) ? 'day' : role;
}

function hasDayName(cells: readonly string[]): boolean {
  return cells.some((cell) => isDayKind(classifyName(readTerms(cell))));
}

function hasMostlyExercises(cells: readonly string[]): boolean {
  return cells.filter((cell) => hasExerciseWord(readTerms(cell))).length * 3 > cells.length;
}

/** Tells a "Set" column that counts 1, 2, 3 within each exercise from one that holds set counts. */
function hasSetNumbers(columns: readonly Column[], rows: Rows): boolean {
  const setsIndex = columns.findIndex(({ role }) => role === 'sets');
  const nameIndex = columns.findIndex(({ role }) => role === 'exercise');
  let hasSecondSet = false;
  const isNumbered = rows.every((row, index) => {
    const previous = rows[index - 1];
    const value = Number(row[setsIndex]);
    if (!(value > 1)) return true;
    hasSecondSet = true;
    const isSameExercise = !row[nameIndex] || row[nameIndex] === previous?.[nameIndex];
    return isSameExercise && Number(previous?.[setsIndex]) === value - 1;
  });
  return isNumbered && hasSecondSet;
}
