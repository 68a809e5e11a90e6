export type NonEmptyArray<Item> = [Item, ...Item[]];

/** Splits `items` into runs of neighbors for which `isSameRun` holds. */
export function groupAdjacent<Item>(
  items: readonly Item[],
  isSameRun: (previous: Item, current: Item) => boolean,
): NonEmptyArray<Item>[] {
  const runs: NonEmptyArray<Item>[] = [];
  for (const item of items) {
    const lastRun = runs.at(-1);
    if (lastRun && isSameRun(getLast(lastRun), item)) lastRun.push(item);
    else runs.push([item]);
  }
  return runs;
}

export function getLast<Item>(items: NonEmptyArray<Item>): Item {
  return items.at(-1) ?? items[0];
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}
