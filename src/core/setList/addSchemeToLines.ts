/** Returns `text` with a scheme such as "3x10" added to each of the 1-based `lineNumbers`. */
export function addSchemeToLines(
  text: string,
  lineNumbers: readonly number[],
  { setCount, reps }: { setCount: number; reps: number },
): string {
  return text
    .split('\n')
    .map((line, index) =>
      lineNumbers.includes(index + 1) ? `${line.trimEnd()} ${setCount}x${reps}` : line,
    )
    .join('\n');
}
