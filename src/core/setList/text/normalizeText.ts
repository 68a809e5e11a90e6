/** Removes the differences that editors and operating systems add. */
export function normalizeText(text: string): string {
  if (!/[^\t -~]/.test(text)) return text;
  return text
    .normalize('NFC')
    .replace(/[\uFEFF\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060]/g, '')
    .replace(/[\u00A0\u2000-\u200A\u202F\u3000]/g, ' ')
    .replace(/[‘’‚′´]/g, "'")
    .replace(/[“”„″]/g, '"')
    .replace(/[\u2010\u2011]/g, '-');
}

export const LINE_BREAK = /\r\n|[\n\r\u2028\u2029]/;
