interface TaggedText {
  /** The tag as typed, with the punctuation and spaces after it; empty if there is none. */
  tag: string;
  /** Shared by the members of a group: "A" for A1 and A2. */
  groupKey?: string;
  text: string;
}

/** "A1", "1a" and "SS1". The capture is the group key. */
const GROUP_TAGS = [/^\(?([a-h])\.?[1-9]\d?/i, /^(\d\d?)\.?[a-e]/i, /^(ss\d)/i];
const TAG_END = /^(?:[.:)]+ ?| [-–—] |[-–—]? |$)/;

const OTHER_TAGS = [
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
  if (STARTS_WITH_WORD.test(text)) return { tag: '', text };
  for (const pattern of GROUP_TAGS) {
    const match = pattern.exec(text);
    const ending = match && TAG_END.exec(text.slice(match[0].length));
    if (match && ending) {
      return splitAt(text, match[0].length + ending[0].length, match[1]?.toUpperCase());
    }
  }
  for (const pattern of OTHER_TAGS) {
    const match = pattern.exec(text);
    if (match) return splitAt(text, match[0].length);
  }
  return { tag: '', text };
}

function splitAt(text: string, tagLength: number, groupKey?: string): TaggedText {
  return { tag: text.slice(0, tagLength), groupKey, text: text.slice(tagLength) };
}
