import { fireEventAsync, screen } from '@testing-library/react-native';

import { press } from './support/actions';
import { launchApp, restartApp } from './support/app';
import { getButton, getHeading, listTexts, queryButton } from './support/queries';
import { buildSession } from '../support/records';

const OLDER_LINK = 'Older sessions are in Calendar';

async function openHistory(sessions) {
  const app = await launchApp({ sessions });
  await press('History');
  return app;
}

it('leads from the empty state to Home', async () => {
  await openHistory([]);
  expect(getHeading('No sessions yet')).toBeOnTheScreen();

  await press('Pick a workout');

  expect(getHeading('Presets')).toBeOnTheScreen();
});

it('lists sessions newest first under their weeks', async () => {
  await openHistory([
    buildSession('2027-03-02T08:00', { workoutName: 'Day A' }),
    buildSession('2027-03-14T08:00', { workoutName: 'Day B' }),
    buildSession('2027-03-15T08:00', { workoutName: 'Day C' }),
    buildSession('2027-03-17T08:00', { workoutName: 'Day D' }),
  ]);

  expect(listTexts(/^Day |^(This|Last) week$| Mar$/)).toEqual([
    'This week',
    'Day D',
    'Day C',
    'Last week',
    'Day B',
    '1 Mar – 7 Mar',
    'Day A',
  ]);
});

it('shows the date, duration and status of a session', async () => {
  await openHistory([buildSession('2027-03-15T08:05', { status: 'ended_early' })]);

  expect(getButton('Push day')).toHaveTextContent(/Mon.*15.*08:05 · Ended early.*5:00/);
});

it('totals the sessions, time and sets', async () => {
  await openHistory([buildSession('2027-03-15T08:00'), buildSession('2027-03-16T08:00')]);

  for (const label of ['Sessions: 2', 'Time: 10 min', 'Sets: 6', /^Sessions per week: .*0, 2$/]) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
  expect(queryButton(OLDER_LINK)).not.toBeOnTheScreen();
});

it('leaves sessions older than 90 days to Calendar', async () => {
  await openHistory([
    buildSession('2026-12-20T08:00', { workoutName: 'Recent day' }),
    buildSession('2026-12-15T08:00', { workoutName: 'Old day' }),
  ]);
  expect(listTexts(/ day$/)).toEqual(['Recent day']);

  await press(OLDER_LINK);

  expect(getHeading('March 2027')).toBeOnTheScreen();
});

it('deletes a swiped session with Undo', async () => {
  await openHistory([buildSession('2027-03-15T08:00')]);

  await fireEventAsync(getButton('Push day'), 'swipeableOpen', 'left');
  expect(queryButton('Push day')).not.toBeOnTheScreen();

  await press('Undo');
  expect(getButton('Push day')).toBeOnTheScreen();
});

it('deletes a session permanently through its screen-reader action', async () => {
  const app = await openHistory([buildSession('2027-03-15T08:00')]);
  const row = getButton('Push day');
  expect(row).toHaveProp('accessibilityActions', [{ name: 'delete', label: 'Delete' }]);

  await fireEventAsync(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
  await restartApp(app);
  await press('History');

  expect(getHeading('No sessions yet')).toBeOnTheScreen();
});
