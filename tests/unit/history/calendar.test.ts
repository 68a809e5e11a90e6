/** @jest-environment ./tests/unit/support/timeZoneEnvironment.js */
import { buildMonthGrid } from '@/core/history/monthGrid';
import { getMonthRange, getRecentRange } from '@/core/history/ranges';
import { groupSessionsByWeek } from '@/core/history/weeks';

import { buildSession } from '../../support/records';
import { launchApp } from '../support/testApp';

const SUNDAY = 0;
const MONDAY = 1;

// `Date.parse` reads a date and time without an offset as local time.

beforeEach(() => setTimeZone('Europe/Berlin'));

/** Stores sessions, then returns the count on each marked day of `month` after a new launch. */
async function countSessionsByDay(month, startTimes) {
  const { sessions, storage } = await launchApp();
  for (const startTime of startTimes) await sessions.saveSession(buildSession(startTime));
  const app = await launchApp({ storage });
  const monthMs = Date.parse(`${month}-15T12:00`);
  await app.sessions.loadSessions(getMonthRange(monthMs));

  const days = buildMonthGrid(monthMs, app.sessions.sessions, MONDAY).flat();
  return Object.fromEntries(
    days.filter((day) => day?.sessions.length).map((day) => [day.dayOfMonth, day.sessions.length]),
  );
}

describe.each([
  ['Asia/Tokyo', '+09:00'],
  ['America/Los_Angeles', '-07:00'],
])('in %s', (timeZone, offset) => {
  beforeEach(() => setTimeZone(timeZone));

  it(`runs at UTC${offset}`, () => {
    expect(Date.parse('2027-06-01T00:55')).toBe(Date.parse(`2027-06-01T00:55${offset}`));
  });

  it('puts a session at 00:55 on its local day and in its local month', async () => {
    const startTimes = [`2027-06-01T00:55${offset}`, `2027-07-01T00:55${offset}`];

    expect(await countSessionsByDay('2027-06', startTimes)).toEqual({ 1: 1 });
  });

  it('puts a session that crosses midnight on the day on which it started', async () => {
    const startTimes = [`2027-06-30T23:50${offset}`];

    expect(await countSessionsByDay('2027-06', startTimes)).toEqual({ 30: 1 });
    expect(await countSessionsByDay('2027-07', startTimes)).toEqual({});
  });
});

describe('at a daylight-saving change', () => {
  it.each([
    ['23', '2027-03', ['28T00:10+01:00', '28T23:50+02:00', '29T00:10+02:00'], { 28: 2, 29: 1 }],
    ['25', '2027-10', ['31T02:30+02:00', '31T02:30+01:00', '31T23:50+01:00'], { 31: 3 }],
  ])('counts the sessions of a %s-hour day', async (_hourCount, month, times, expectedCounts) => {
    const startTimes = times.map((time) => `${month}-${time}`);

    expect(await countSessionsByDay(month, startTimes)).toEqual(expectedCounts);
  });

  it('bounds ranges at midnight when the given day starts at 01:00', () => {
    setTimeZone('America/Asuncion');
    const timeMs = Date.parse('2023-10-01T12:00-03:00');

    expect(getMonthRange(timeMs).toMs).toBe(Date.parse('2023-11-01T00:00-03:00'));
    expect(getRecentRange(timeMs).toMs).toBe(Date.parse('2023-10-02T00:00-03:00'));
    expect(buildMonthGrid(timeMs, [], SUNDAY)[0][1].startMs).toBe(
      Date.parse('2023-10-02T00:00-03:00'),
    );
  });
});

it.each([
  ['2028-02', MONDAY, 5, '- 1 2 3 4 5 6', '28 29 - - - - -'],
  ['2027-02', MONDAY, 4, '1 2 3 4 5 6 7', '22 23 24 25 26 27 28'],
  ['2027-02', SUNDAY, 5, '- 1 2 3 4 5 6', '28 - - - - - -'],
  ['2027-08', MONDAY, 6, '- - - - - - 1', '30 31 - - - - -'],
])('lays out %s from weekday %i in %i rows', (month, weekStartsOn, rowCount, firstRow, lastRow) => {
  const rows = buildMonthGrid(Date.parse(`${month}-15T12:00`), [], weekStartsOn).map((row) =>
    row.map((day) => day?.dayOfMonth ?? '-').join(' '),
  );

  expect([rows.length, rows[0], rows.at(-1)]).toEqual([rowCount, firstRow, lastRow]);
});

describe('recent history', () => {
  it('spans 90 local days, today included', () => {
    expect(getRecentRange(Date.parse('2027-03-31T00:55'))).toEqual({
      fromMs: Date.parse('2027-01-01T00:00+01:00'),
      toMs: Date.parse('2027-04-01T00:00+02:00'),
    });
  });

  it.each([
    [MONDAY, [1, 2, 0]],
    [SUNDAY, [2, 1, 0]],
  ])('is grouped into weeks from weekday %i, newest first', (weekStartsOn, expectedCounts) => {
    const sessions = ['29T00:10', '28T23:50', '27T23:50'].map((time) =>
      buildSession(`2027-03-${time}`),
    );
    const range = getRecentRange(Date.parse('2027-03-31T12:00'));

    const weeks = groupSessionsByWeek(sessions, range, weekStartsOn);

    expect(weeks.slice(0, 3).map((week) => week.sessions.length)).toEqual(expectedCounts);
  });
});
