interface TaggedText {
  /** The tag as typed, with the punctuation and spaces after it; empty if there is none. */
  tag: string;
  /** Shared by the members of a group: "A" for A1 and A2. */
  groupKey?: string;
  text: string;
}

const GROUP_TAG_END = /(?:[.:)]+ ?| [-–—] |[-–—]? |$)/;

const TAGS = [
  // "A1", "1a" and "SS1". The capture is the group key.
  ...[/^\(?([a-h])\.?[1-9]\d?/, /^(\d\d?)\.?[a-e]/, /^(ss\d)/].map(
    ({ source }) => new RegExp(source + GROUP_TAG_END.source, 'i'),
  ),
  // A letter or a Roman numeral
  /^(?:[a-h]|[ivx]{1,4})[.)] /i,
  /^[A-F] (?=[A-Z][a-z])/,
  // A tier
  /^t[1-4][a-c]?(?:[.:)]| [-–—])? /i,
  // The number or type of a set in a log
  /^(?:[wdfs]\d?|\d\d?): (?=[\d+-])/i,
  /^[wdf1-9] (?=[\d.,+]+ ?(?:kg|lbs?) ?[x×])/i,
];

const STARTS_WITH_WORD = /^[a-hj-uwyz][a-z]{2}/i;

/** Splits the tag that numbers an exercise or a set from the start of `text`. */
export function splitTag(text: string): TaggedText {
  const pattern = STARTS_WITH_WORD.test(text) ? undefined : TAGS.find((tag) => tag.test(text));
  const match = pattern?.exec(text);
  if (!match) return { tag: '', text };
  return { tag: match[0], groupKey: match[1]?.toUpperCase(), text: text.slice(match[0].length) };
}
