import { formatDuration, parseDuration } from '@/core/duration';

describe('formatDuration', () => {
  it.each([
    [0, '0:00'],
    [345, '5:45'],
    [3_600, '1:00:00'],
    [7_265, '2:01:05'],
  ])('formats %i s as %s', (totalSec, expected) => {
    expect(formatDuration(totalSec)).toBe(expected);
  });
});

describe('parseDuration', () => {
  it.each([
    ['90', 90],
    [' 1:30 ', 90],
    ['1.30', 90],
    ['1,30', 90],
    ['1:00:05', 3_605],
  ])('parses "%s" as %i s', (text, expected) => {
    expect(parseDuration(text)).toBe(expected);
  });

  it.each(['', 'abc', '-5', '1:75', '1.5'])('returns null for "%s"', (text) => {
    expect(parseDuration(text)).toBeNull();
  });
});
