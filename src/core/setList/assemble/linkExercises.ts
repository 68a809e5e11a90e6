import { isExercise, type Item } from './item';

/** Links an exercise to the one above it after a "superset with" line or a leading plus sign. */
export function linkExercises(items: readonly Item[]): void {
  items.forEach((item, index) => {
    const previous = items[index - 1];
    if (!isExercise(item) || previous === undefined) return;
    // A plus sign on every line of a list is a bullet.
    const isAdded =
      item.line.marker === 'plus' &&
      previous.line !== item.line &&
      isExercise(previous) &&
      (previous.line.marker !== 'plus' || previous.link === 'previous');
    if (isAdded || previous.kind === 'link') item.link = 'previous';
  });
}
