import { formatDay, formatTimeOfDay, formatTotalTime } from '@/i18n/formatTime';

it.each([
  ['2027-01-03T00:05', 'Today'],
  ['2027-01-02T23:55', 'Yesterday'],
  ['2027-01-01T23:55', 'Fri 1 Jan'],
  ['2026-12-31T12:00', 'Thu 31 Dec 2026'],
])('shortly after midnight on 3 January, %s is "%s"', (localTime, expected) => {
  expect(formatDay(Date.parse(localTime), Date.parse('2027-01-03T00:10'))).toBe(expected);
});

it('formats the local time of day', () => {
  expect(formatTimeOfDay(Date.parse('2027-01-03T00:55'), true)).toBe('00:55');
});

it('formats a time of day on a 12-hour clock', () => {
  expect(formatTimeOfDay(Date.parse('2027-01-03T00:55'), false)).toBe('12:55 AM');
});

it.each([
  [0, '0 min'],
  [59, '59 s'],
  [3_569, '59 min'],
  [3_570, '1 h 00'],
  [51_600, '14 h 20'],
])('formats a total of %i s as "%s"', (totalSec, expected) => {
  expect(formatTotalTime(totalSec)).toBe(expected);
});
