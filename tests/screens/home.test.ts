import { act, fireEvent, screen } from '@testing-library/react-native';

import { openDrawerItem, press } from './support/actions';
import { launchApp } from './support/app';
import { composeText } from './support/flows';
import { COMPOSE_FIELD, getButton, getHeading, listTexts } from './support/queries';
import { buildWorkout } from '../support/records';

it.each([
  ['Tabata', '4:00'],
  ['Quick HIIT', '10:00'],
  ['Sprint Intervals', '26:00'],
  ['Boxing Rounds', '11:00'],
  ['Long Endurance', '45:00'],
])('opens the %s preset of %s in the Editor', async (name, total) => {
  await launchApp();
  expect(getButton(name)).toHaveTextContent(total, { exact: false });

  await press(name);

  expect(screen.getByHintText('Renames the workout')).toHaveAccessibleName(name);
});

it('stays empty after a preset is opened but not saved', async () => {
  await launchApp();

  await press('Tabata');
  await press('Back');

  expect(screen.getByText('No saved workouts yet')).toBeOnTheScreen();
});

it('lists saved workouts newest first', async () => {
  await launchApp({
    workouts: [
      buildWorkout({ name: 'Older' }, Date.now() - 1_000),
      buildWorkout({ name: 'Newer' }, Date.now()),
    ],
  });

  expect(listTexts(/^(Older|Newer)$/)).toEqual(['Newer', 'Older']);
  expect(screen.queryByText('No saved workouts yet')).not.toBeOnTheScreen();
});

it('starts a saved workout with one tap', async () => {
  await launchApp({ workouts: [buildWorkout()] });

  await press('Start Morning');

  expect(screen.getByText('Get ready')).toBeOnTheScreen();
});

it('reads the clipboard only on the tap, and says when it is empty', async () => {
  const { services } = await launchApp();
  expect(services.system.readClipboardText).not.toHaveBeenCalled();

  await press('Paste your sets');

  expect(screen.getByText(/^Your clipboard is empty/)).toBeOnTheScreen();
  expect(getHeading('Setcall')).toBeOnTheScreen();
});

it('offers Undo when a paste replaces typed text', async () => {
  const { services } = await composeText('Three easy rounds');
  services.system.readClipboardText.mockResolvedValue('Squat 5x5');
  await press('Back');

  await press('Paste your sets');
  expect(screen.getByLabelText(COMPOSE_FIELD)).toHaveDisplayValue('Squat 5x5');

  await press('Undo');
  expect(screen.getByLabelText(COMPOSE_FIELD)).toHaveDisplayValue('Three easy rounds');
});

it.each(['Timer', 'History', 'Calendar', 'Settings'])('links to %s', async (name) => {
  await launchApp();

  await press(name);

  expect(getHeading(name)).toBeOnTheScreen();
});

it('reaches each section through the drawer', async () => {
  await launchApp();

  for (const [itemName, title] of [
    ['Timer & Stopwatch', 'Timer'],
    ['History', 'History'],
    ['Calendar', 'Calendar'],
    ['Settings', 'Settings'],
    ['Home', 'Setcall'],
  ]) {
    await openDrawerItem(itemName);
    expect(getHeading(title)).toBeOnTheScreen();
  }
});

it('opens Run once for a double tap on a play button', async () => {
  await launchApp({ workouts: [buildWorkout()] });
  const button = getButton('Start Morning');

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(getButton('Pause')).toBeOnTheScreen();
  expect(screen.queryByText('End this workout?')).not.toBeOnTheScreen();
});
