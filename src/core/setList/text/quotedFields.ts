/** Values that a line gives verbatim, such as `load "red band"`. */
export interface QuotedFields {
  workout?: string;
  exercise?: string;
  load?: string;
  note?: string;
}

const QUOTED_FIELD = /\b(workout|exercise|load|note) ("(?:[^"\\]|\\.){0,200}")/gi;

/** Formats `value` so that `extractQuotedFields` returns it unchanged. */
export function quoteValue(value: string): string {
  return JSON.stringify(value).replaceAll('\u2028', '\\u2028').replaceAll('\u2029', '\\u2029');
}

/** Splits a line into its quoted fields and the text that remains to be parsed. */
export function extractQuotedFields(line: string): { fields: QuotedFields; remainder: string } {
  const fields: Record<string, string> = {};
  if (!line.includes('"')) return { fields, remainder: line };
  const remainder = line.replace(QUOTED_FIELD, (match, name: string, literal: string) => {
    try {
      fields[name.toLowerCase()] = String(JSON.parse(literal));
      // The first word of a line stays, so that the line does not become empty.
      return /^(?:workout|exercise)$/i.test(name) ? name : '';
    } catch {
      // An invalid escape means that a person typed the quotes, so they stay ordinary text.
      return match;
    }
  });
  return { fields, remainder };
}
