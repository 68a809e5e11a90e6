/** Formats whole seconds as m:ss, or as h:mm:ss from one hour. */
export function formatDuration(totalSec: number): string {
  const hours = Math.floor(totalSec / 3_600);
  const minutes = Math.floor(totalSec / 60) % 60;
  const seconds = String(totalSec % 60).padStart(2, '0');
  if (hours === 0) return `${minutes}:${seconds}`;
  return `${hours}:${String(minutes).padStart(2, '0')}:${seconds}`;
}

/**
 * Parses a typed duration: seconds ("90"), m:ss or h:mm:ss. A period or comma may stand for the
 * colon, which numeric keypads lack. Returns null for any other text.
 */
export function parseDuration(text: string): number | null {
  const trimmedText = text.trim();
  if (!/^\d+([:.,][0-5]\d){0,2}$/.test(trimmedText)) return null;
  return trimmedText.split(/[:.,]/).reduce((totalSec, part) => totalSec * 60 + Number(part), 0);
}
