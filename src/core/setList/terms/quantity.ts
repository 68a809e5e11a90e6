export type Unit =
  | 'none'
  | 'sets'
  | 'reps'
  | 'rounds'
  | 'times'
  | 'seconds'
  | 'distance'
  | 'amrap'
  | 'kg'
  | 'lb'
  | '%'
  | 'load'
  | 'other';

/** A number or range with its unit. Bodyweight is a load of 0. */
export interface Quantity {
  value: number;
  unit: Unit;
  /** Upper bound of a range. */
  max?: number;
  sign?: string;
  /** True for "5+". */
  isOpenEnded?: boolean;
  nextIndex: number;
}

export function isLoadUnit(unit: Unit): boolean {
  return unit === 'kg' || unit === 'lb' || unit === '%' || unit === 'load';
}
