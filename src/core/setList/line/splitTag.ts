/** "A1" or "1a": the capture is shared by the members of a group. */
const GROUP_TAGS = [
  /^\(?([a-h])\.?[1-9]\d?(?:[.:)]+ ?| [-–—] |[-–—]? |$)/i,
  /^(\d\d?)\.?[a-e](?:[.:)]+ ?| [-–—] | |$)/i,
];
/** A letter that numbers an exercise, a tier such as "T1", or a set number such as "W1:". */
const OTHER_TAG = /^(?:[a-h][.)] |t[1-4][a-c]?(?:[.:)]| [-–—])? |(?:[wdfs]\d?|\d\d?): (?=[\d+-]))/i;

/** Splits the tag that numbers an exercise or a set from the start of `text`. */
export function splitTag(text: string): { groupKey?: string; text: string } {
  for (const pattern of GROUP_TAGS) {
    const match = pattern.exec(text);
    if (match) return { groupKey: match[1]?.toUpperCase(), text: text.slice(match[0].length) };
  }
  return { text: text.replace(OTHER_TAG, '') };
}
