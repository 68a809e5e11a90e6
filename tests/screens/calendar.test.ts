import { screen } from '@testing-library/react-native';

import { advanceClock, press, runTimers } from './support/actions';
import { launchApp } from './support/app';
import { getButton, getHeading, listTexts } from './support/queries';
import { buildSession } from '../support/records';

const SESSIONS = [
  buildSession('2027-03-17T08:00', { workoutName: 'Day A' }),
  buildSession('2027-03-05T08:00', { workoutName: 'Day B' }),
  buildSession('2027-03-05T18:00', { workoutName: 'Day C' }),
  buildSession('2026-11-20T08:00', { workoutName: 'Day D' }),
];

async function openCalendar(launchOptions = {}) {
  await launchApp({ sessions: SESSIONS, ...launchOptions });
  await press('Calendar');
}

it("opens on today's sessions and the month's totals", async () => {
  await openCalendar();

  expect(getButton('Today, Wednesday 17 March, 1 session')).toBeSelected();
  expect(listTexts(/^Day /)).toEqual(['Day A']);
  expect(screen.getByText('3 sessions · 15 min')).toBeOnTheScreen();
});

it('lists the sessions of a tapped day', async () => {
  await openCalendar();

  await press('Friday 5 March, 2 sessions');

  expect(listTexts(/^Day /)).toEqual(['Day C', 'Day B']);
});

it('says when a day has no sessions', async () => {
  await openCalendar();

  await press('Saturday 6 March, 0 sessions');

  expect(screen.getByText('No sessions on this day')).toBeOnTheScreen();
});

it('reaches the Summary of a session older than 90 days', async () => {
  await openCalendar();

  for (let monthCount = 0; monthCount < 4; monthCount++) await press('Previous month');
  await press('Day D');

  expect(screen.getByText('Day D · Fri 20 Nov 2026, 08:00')).toBeOnTheScreen();
});

it('returns from another month to today', async () => {
  await openCalendar();

  await press('Next month');
  expect(getHeading('April 2027')).toBeOnTheScreen();

  await press('Go to today');
  expect(getHeading('March 2027')).toBeOnTheScreen();
});

it('moves the today mark at midnight', async () => {
  await openCalendar();

  await advanceClock(14 * 3_600);
  await runTimers(1);

  expect(getButton('Today, Thursday 18 March, 0 sessions')).toBeOnTheScreen();
});

it.each([
  [0, 'SMTWTFS'],
  [1, 'MTWTFSS'],
])('orders the columns for first weekday %i as %s', async (firstWeekday, expectedInitials) => {
  await openCalendar({
    configureServices: ({ system }) => system.getFirstWeekday.mockReturnValue(firstWeekday),
  });

  const initials = screen.getAllByText(/^[MTWFS]$/, { includeHiddenElements: true });
  expect(initials.map((initial) => initial.props.children).join('')).toBe(expectedInitials);
});
