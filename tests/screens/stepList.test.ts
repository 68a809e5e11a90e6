import { fireEventAsync, screen } from '@testing-library/react-native';

import { enterText, press, selectMenuItem } from './support/actions';
import { editWorkout } from './support/flows';
import { getButton, getHeading, listTexts } from './support/queries';
import { buildSetStep } from '../support/steps';

function listLabels() {
  return listTexts(/^(Squat|Row|Curl)( \d)?$/);
}

beforeEach(() =>
  editWorkout({
    type: 'strength',
    steps: [
      buildSetStep({ label: 'Squat', reps: 5, repeat: 3, restBeforeNextSec: 120 }),
      buildSetStep({ label: 'Row', repeat: 3, restAfterSec: 60 }),
      buildSetStep({ label: 'Curl', repeat: 2 }),
    ],
  }),
);

it('shows the total with "+ reps" and the rest between exercises', () => {
  expect(screen.getByText('4:00 + reps')).toBeOnTheScreen();
  expect(screen.getByText('3 exercises · 8 sets')).toBeOnTheScreen();
  expect(screen.getByText('Rest 2:00')).toBeOnTheScreen();
});

it.each([
  ['Move up', ['Row', 'Squat', 'Curl']],
  ['Move down', ['Squat', 'Curl', 'Row']],
  ['Duplicate', ['Squat', 'Row', 'Row 2', 'Curl']],
])('applies "%s" to a step', async (itemName, expectedLabels) => {
  await selectMenuItem('Options for Row', itemName);

  expect(listLabels()).toEqual(expectedLabels);
});

it('does not offer to move the first step up', async () => {
  await press('Options for Squat');

  expect(listTexts(/^Move /)).toEqual(['Move down']);
});

it('drops the rest after a step that is dragged to the end', async () => {
  await fireEventAsync(getButton('Squat'), 'reorder', { from: 0, to: 2 });

  expect(listLabels()).toEqual(['Row', 'Curl', 'Squat']);
  expect(screen.getByText('2:00 + reps')).toBeOnTheScreen();
});

it('deletes a step with Undo', async () => {
  await selectMenuItem('Options for Row', 'Delete');
  expect(listLabels()).toEqual(['Squat', 'Curl']);

  await press('Undo');
  expect(listLabels()).toEqual(['Squat', 'Row', 'Curl']);
});

it('groups and ungroups a superset', async () => {
  await selectMenuItem('Options for Row', 'Superset with next');
  expect(getHeading('Superset · 3 rounds')).toBeOnTheScreen();

  await selectMenuItem('Options for Curl', 'Ungroup');
  expect(screen.queryByText(/^Superset/)).not.toBeOnTheScreen();
});

it('adds a different set to the card of its exercise', async () => {
  await selectMenuItem('Options for Squat', 'Add a different set');
  await press('1 × 5');
  await enterText('Reps', '3');
  await press('Apply');

  expect(getButton('Squat')).toHaveTextContent(/4 sets/);
  expect(getButton('3 × 5')).toBeOnTheScreen();
  expect(getButton('1 × 3')).toBeOnTheScreen();
});
