/** The mean advance width of Barlow Condensed Bold with a margin for wide letters, in em. */
const CHARACTER_WIDTH = 0.46;
const MIN_FONT_SIZE = 15;

export const LINE_HEIGHT = 1.2;

/** Returns the largest size at which `text` fits the box on one line or, if that is larger, on two. */
export function fitFontSize(text: string, width: number, height: number): number {
  const fullWidthSize = width / (text.length * CHARACTER_WIDTH);
  const oneLineSize = Math.min(fullWidthSize, height * 0.75);
  // Wrapping at words leaves part of the first line empty.
  const twoLineSize = Math.min(fullWidthSize * 1.7, height / (2 * LINE_HEIGHT));
  return Math.max(oneLineSize, twoLineSize, MIN_FONT_SIZE);
}
