import { hasAnyClass, type Token } from '../tokens/token';
import { tokenize } from '../tokens/tokenize';
import type { WordClass } from '../vocabulary/vocabulary';

export type ColumnRole =
  | 'exercise'
  /** "Name" or "Title": the exercise, unless another column is. */
  | 'name'
  | 'sets'
  /** Numbers the rows of a log with one row per set. */
  | 'setNumber'
  /** "Set 1", "Set 2": one column per set. */
  | 'singleSet'
  | 'reps'
  | 'duration'
  | 'distance'
  | 'load'
  | 'unit'
  | 'rest'
  | 'effort'
  | 'note'
  | 'day'
  /** A date or week, whose change starts a day without naming it. */
  | 'date'
  /** "Week 1": the schemes of that week, or the names of its days. */
  | 'week'
  | 'group'
  | 'other';

export interface Column {
  role: ColumnRole;
  header: string;
  /** The unit in the header, which applies to the cells that have none. */
  unit: string;
}

const MAX_HEADER_LENGTH = 40;
const COUNT = /^\d+(?:$| ?[x×])/i;

/** The first role whose classes occur in a header wins. */
const ROLE_BY_CLASSES: [WordClass[], ColumnRole][] = [
  [['rest', 'pause'], 'rest'],
  [['note'], 'note'],
  [['superset', 'circuit'], 'group'],
  [['set', 'round'], 'sets'],
  [['rep'], 'reps'],
  [['date'], 'date'],
  [['distance'], 'distance'],
  [['unit'], 'unit'],
  [['load', 'kilogram', 'pound'], 'load'],
  [['effort'], 'effort'],
  [['duration', 'second', 'minute'], 'duration'],
  [['index'], 'other'],
  [['movement'], 'exercise'],
  [['day', 'session'], 'day'],
  [['name'], 'name'],
  [['program'], 'date'],
];

const UNIT_BY_CLASS: [WordClass, string][] = [
  ['kilogram', 'kg'],
  ['pound', 'lb'],
  ['second', 's'],
  ['minute', 'min'],
];

const VALUE_ROLES: ColumnRole[] = ['sets', 'week', 'singleSet', 'reps', 'duration', 'load', 'rest'];

/** Matches each cell to a role by its words. Returns null when the cells are not a header. */
export function matchColumns(cells: readonly string[]): Column[] | null {
  const isValue = (cell: string): boolean => cell.length > MAX_HEADER_LENGTH || COUNT.test(cell);
  if (cells.length < 2 || cells.some(isValue)) return null;
  const columns = cells.map(matchColumn);
  const nameColumn = findColumn(columns, 'name');
  if (nameColumn) nameColumn.role = findColumn(columns, 'exercise') ? 'day' : 'exercise';

  const valueCount = columns.filter(({ role }) => VALUE_ROLES.includes(role)).length;
  const hasKey = columns.some(({ role }) => role === 'exercise' || role === 'setNumber');
  // Without a key or sets, the row may only give the units of the header above it.
  const hasSets = columns.some(({ role }) => ['sets', 'reps', 'singleSet'].includes(role));
  return (hasKey ? valueCount >= 1 : hasSets && valueCount >= 2) ? columns : null;
}

export function findColumn(columns: readonly Column[], role: ColumnRole): Column | undefined {
  return columns.find((column) => column.role === role);
}

export function matchColumn(header: string): Column {
  const tokens = tokenize(header.replaceAll('_', ' ').replace(/([a-z])([A-Z][a-z])/g, '$1 $2'));
  const unit = UNIT_BY_CLASS.find(([wordClass]) => hasToken(tokens, [wordClass]))?.[1] ?? '';
  if (header.includes('%')) return { role: 'load', header, unit: unit || '%' };
  return { role: getRole(tokens), header, unit };
}

function getRole(tokens: readonly Token[]): ColumnRole {
  const role = ROLE_BY_CLASSES.find(([classes]) => hasToken(tokens, classes))?.[1] ?? 'other';
  const hasNumber = tokens.some((token) => token.kind === 'number');
  const isIndex = hasToken(tokens, ['index']) || tokens.at(-1)?.key === '#';
  if (hasNumber && hasToken(tokens, ['program'])) return 'week';
  if (hasNumber) {
    // "Set 1", "S1" or "1. Satz"
    const namesSet = (role === 'sets' || tokens[0]?.key === 's') && tokens.length <= 3;
    const isOrdinal = tokens[0]?.kind === 'word' || tokens[1]?.key === '.';
    return namesSet && isOrdinal && !tokens.some(({ key }) => key === ':') ? 'singleSet' : 'other';
  }
  // Warm-up sets, totals and the notes or duration of the whole workout are not the exercise's.
  const isUnrelated =
    hasToken(tokens, role === 'sets' ? ['section'] : ['session']) &&
    !['day', 'exercise', 'unit'].includes(role);
  if (isUnrelated || (role === 'day' && isIndex)) return 'other';
  return role === 'sets' && isIndex && hasAnyClass(tokens[0], ['set']) ? 'setNumber' : role;
}

function hasToken(tokens: readonly Token[], classes: readonly WordClass[]): boolean {
  return tokens.some((token) => hasAnyClass(token, classes));
}
