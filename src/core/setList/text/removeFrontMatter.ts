const FENCE = '---';

/** Empties the lines of a YAML block that starts a Markdown document, keeping the line count. */
export function removeFrontMatter(lines: readonly string[]): readonly string[] {
  if (lines[0]?.trim() !== FENCE || !/^\w+:/.test(lines[1] ?? '')) return lines;
  const endIndex = lines.findIndex((line, index) => index > 0 && line.trim() === FENCE);
  // A list of sets between two horizontal rules looks alike.
  const hasScheme = lines.slice(0, endIndex).some((line) => /: \d+ ?[x×] ?\d/i.test(line));
  return hasScheme ? lines : lines.map((line, index) => (index < endIndex ? '' : line));
}
