import { BOLD_LEVEL, PLAIN_LEVEL, type SourceLine } from './sourceLine';

type Layout = Omit<SourceLine, 'lineNumber' | 'startsParagraph'>;

const TAB_WIDTH = 4;

/** A line that starts with a word and has no character that markup or a link needs. */
const PLAIN_LINE = /^[a-z][a-z\d](?: ?(?:[a-z\d@%,()+]|[-./:](?=[\d ])))*$/i;

/** The timestamp and sender that messengers put before a copied message. */
const CHAT_PREFIXES = [
  /^\[[^\]]{0,14}\d:\d\d[^\]]{0,20}\] ?(?:[^:]{1,30}:(?: |$))?/,
  /^[\d./]{6,10},? \d\d?:\d\d[ apm.]{0,6}- [^:]{1,30}: /i,
];

const NOISE_PATTERNS = [
  /(?:https?:\/\/|www\.)\S+/gi,
  /\[(?:cite[^\]]{0,30}|\^?\d{1,2})\]|【[^】]{0,40}】/gi,
  /<\/?[a-z][^<>]{0,80}>|&(?:nb|em|en|thin)sp;/gi,
  // An emoji shortcode
  /(?<!\S):[a-z_]{2,30}:/gi,
];

const LINK = /!?\[([^[\]]*)\]\([^()]*\)/g;
const KEYCAP = /\d\uFE0F?\u20E3|🔟|[①-⑳]/gu;
const EMOJI = /[\p{Extended_Pictographic}\u{1F1E6}-\u{1F1FF}\u{1F3FB}-\u{1F3FF}✓✗☐]/gu;
const EMOJI_JOINER = /\uFE0F|\u200D/g;
const HASHTAG = /(?:^|\s)#\d*\p{L}[\p{L}\d_]*/gu;
const BULLETS = [
  /^(?:[•·◦▪▸►●○■□‣⁃→➤➜]|[-=]>|o(?=\s+\p{Lu}))\s*/u,
  /^(?:[-–—+]|\*(?!\S.*\*))(?=[\s\p{L}[])\s*/u,
  // A dash before a number is a bullet in "-3x10" and a sign in "-20kg".
  /^-(?=\d+ ?[x×\s])/,
];
const NUMBERINGS = [
  /^(?:\d\d?(?:\.(?!\d)-?|\))|\(\d\d?\)|#\d\d?\b[.:]?)\s*/,
  /^\d\d?(?: ?[-–:]|\/|\.[1-4]) (?=[\p{L}*])/u,
];
const CHECKBOX = /^\[[ x]?\]\s*/i;
const DECORATION = /^[=~#-]{2,}|[=~#-]{2,40}$/g;

/** Splits a normalized line into its text and its layout. */
export function stripMarkup(rawLine: string): Layout {
  if (PLAIN_LINE.test(rawLine)) {
    return { text: rawLine, indent: 0, marker: 'none', level: PLAIN_LEVEL, isComment: false };
  }

  const indentation = rawLine.slice(0, rawLine.length - rawLine.trimStart().length);
  let text = removeNoise(rawLine.trim()).replace(/^[>\s]+/, '');

  const headingMarks = /^#{1,6}(?=\s)|^#{2,6}/.exec(text)?.[0] ?? '';
  text = text.slice(headingMarks.length);
  text = (text.includes('#') ? text.replace(HASHTAG, '') : text).trim();
  const [outerMarker, itemText] = splitMarker(text);
  const isBold = /^(?:\*\*[^*]+\*\*|__[^_]+__|==.+==)(?: ?\(.*\))?:?$/.test(itemText);
  const [innerMarker, plainText] = splitMarker(removeEmphasis(itemText));

  return {
    text: plainText.replace(/^\[([^[\]]+)\]$/, '$1'),
    indent: indentation.replaceAll('\t', ' '.repeat(TAB_WIDTH)).length,
    marker: outerMarker === 'none' ? innerMarker : outerMarker,
    level: headingMarks.length || (isBold ? BOLD_LEVEL : PLAIN_LEVEL),
    isItalic: /^[*_][^*_]+[*_]$/.test(itemText),
    isComment: /^\/\/|^"[^"]*"$|^@[a-z][\w.]*$/i.test(plainText),
  };
}

/** Returns the text of a table cell without Markdown, emoji and links. */
export function stripCellMarkup(cell: string): string {
  return removeEmphasis(removeNoise(cell));
}

function removeNoise(text: string): string {
  let result = text;
  if (/[[<【]|&\w|:[\w/]|www/.test(text)) {
    result = result.replace(LINK, '$1');
    for (const prefix of CHAT_PREFIXES) result = result.replace(prefix, '');
    for (const pattern of NOISE_PATTERNS) result = result.replace(pattern, ' ');
  }
  if (!/[©®\u203C-\uFFFF]/.test(result)) return result;
  return result
    .replaceAll('✖', '×')
    .replace(KEYCAP, (_, offset) => (offset < 8 ? '1. ' : ''))
    .replace(EMOJI_JOINER, '')
    .replace(EMOJI, ' ');
}

function removeEmphasis(text: string): string {
  if (!/[*`\\~[\]_&=#\t]|--|  /.test(text)) return text.trim();
  return text
    .replace(/(\d|kg|lbs?)( ?)\\?\*\2(?=\d|max)/gi, '$1$2×$2')
    .replace(/[*`\\]|~~|\[\[|\]\]|\b_+|_{1,3}\b/g, '')
    .replaceAll('&amp;', '&')
    .replace(DECORATION, '')
    .replace(/\s{2,}|\t/g, ' ')
    .trim();
}

function splitMarker(text: string): [SourceLine['marker'], string] {
  if (/^[a-z]{2}/i.test(text)) return ['none', text];
  const bullet = findPrefix(text, BULLETS);
  const itemText = text.slice(bullet.length).replace(CHECKBOX, '');
  const numbering = findPrefix(itemText, NUMBERINGS);
  if (numbering !== '') return ['number', itemText.slice(numbering.length)];
  if (bullet.startsWith('+')) return ['plus', itemText];
  return [itemText === text ? 'none' : 'bullet', itemText];
}

function findPrefix(text: string, patterns: readonly RegExp[]): string {
  return patterns.find((pattern) => pattern.test(text))?.exec(text)?.[0] ?? '';
}
