import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import {
  enterText,
  press,
  selectMenuItem,
  selectOption,
  triggerSystemBack,
} from './support/actions';
import { launchApp, restartApp } from './support/app';
import { composeText, editWorkout } from './support/flows';
import { getAlert, getButton, getHeading, listTexts, queryButton } from './support/queries';
import { buildSetStep, buildWorkStep } from '../support/steps';

const STRENGTH_WORKOUT = {
  type: 'strength',
  steps: [buildSetStep({ repeat: 3, restAfterSec: 90, load: '80 kg' })],
};

async function renameWorkout(name) {
  const app = await editWorkout();
  await press('Morning');
  await enterText('Name', name);
  return app;
}

describe('saving', () => {
  it('stores a new name and returns to Home', async () => {
    const app = await renameWorkout(' Evening ');

    await press('Save');
    expect(getHeading('Saved workouts')).toBeOnTheScreen();

    await restartApp(app);
    expect(listTexts(/Morning|Evening/)).toEqual(['Evening']);
  });

  it('also happens on Start', async () => {
    await renameWorkout('Evening');

    await press('Start');
    await press('End');
    await press('End workout');

    expect(getButton('Start Evening')).toBeOnTheScreen();
  });
});

describe('validation', () => {
  it.each([
    ['a blank name', ' ', 'Give this workout a name.'],
    ['a name of 61 characters', 'a'.repeat(61), 'Up to 60 characters. Remove 1.'],
  ])('refuses %s', async (_description, name, message) => {
    await renameWorkout(name);

    expect(getAlert(message)).toBeOnTheScreen();
    expect(getButton('Save')).toBeDisabled();
    expect(getButton('Start')).toBeDisabled();
  });

  it('refuses a workout without steps', async () => {
    await editWorkout();

    await selectMenuItem('Options for Burpees', 'Delete');

    expect(getHeading('No steps yet')).toBeOnTheScreen();
    expect(getButton('Start')).toBeDisabled();
  });

  it('refuses more than 200 segments', async () => {
    await composeText('Row 60 sets of 5\nCurl 60 sets of 5');

    await press('Use these sets');

    expect(getAlert('This workout is too long')).toBeOnTheScreen();
    expect(getButton('Start')).toBeDisabled();
  });
});

describe('type', () => {
  it.each([
    ['Tabata', '8 × 0:20'],
    ['HIIT', '5 × 0:40'],
    ['EMOM', '10 × 1:00'],
    ['Boxing', '3 × 3:00'],
    ['Strength', '3 × 10'],
  ])('%s gives the blank step %s', async (typeName, scheme) => {
    await launchApp();
    await press('Build your own');

    await selectOption('Workout type', typeName);

    expect(getButton(scheme)).toBeOnTheScreen();
  });

  it('offers combos for boxing only', async () => {
    await editWorkout();
    expect(screen.queryByRole('switch', { name: 'Call combos' })).not.toBeOnTheScreen();

    await selectOption('Workout type', 'Boxing');

    expect(screen.getByRole('switch', { name: 'Call combos' })).not.toBeChecked();
  });
});

describe('leaving with changes', () => {
  it('keeps the draft on "Keep editing"', async () => {
    await renameWorkout('Evening');

    await press('Back');
    await press('Keep editing');

    expect(screen.getByHintText('Renames the workout')).toHaveAccessibleName('Evening');
    expect(screen.queryByText('Discard changes?')).not.toBeOnTheScreen();
  });

  it('asks on system Back, and drops the draft on Discard', async () => {
    await renameWorkout('Evening');

    await triggerSystemBack();
    await press('Discard');

    expect(getButton('Start Morning')).toBeOnTheScreen();
  });
});

describe('workout menu', () => {
  it('is absent for an unsaved preset', async () => {
    await launchApp();

    await press('Tabata');

    expect(queryButton('Workout options')).not.toBeOnTheScreen();
  });

  it('duplicates the workout under a numbered name', async () => {
    const app = await editWorkout();

    await selectMenuItem('Workout options', 'Duplicate workout');
    await restartApp(app);

    expect(listTexts(/^Morning/).sort()).toEqual(['Morning', 'Morning 2']);
  });

  it('does not ask about changes when an unedited duplicate is left', async () => {
    await editWorkout();

    await selectMenuItem('Workout options', 'Duplicate workout');
    await press('Back');

    expect(screen.queryByText('Discard changes?')).not.toBeOnTheScreen();
  });

  it('keeps the workout when its deletion is cancelled', async () => {
    await editWorkout();

    await selectMenuItem('Workout options', 'Delete workout');
    await press('Cancel');
    await press('Back');

    expect(getButton('Start Morning')).toBeOnTheScreen();
  });

  it('shares text that pastes back to the same sets', async () => {
    const { services } = await editWorkout(STRENGTH_WORKOUT);

    await selectMenuItem('Workout options', 'Share as text');
    const [sharedText] = services.system.shareText.mock.lastCall;
    services.system.readClipboardText.mockResolvedValue(sharedText);
    await press('Back');
    await press('Paste your sets');

    expect(getButton('Bench press')).toHaveTextContent(/80 kg · rest 1:30.*3 × 10/);
  });

  it('says that shared text leaves out steps that are not sets', async () => {
    await editWorkout({ steps: [buildWorkStep(), buildSetStep()] });

    await selectMenuItem('Workout options', 'Share as text');

    expect(screen.getByText('Only the sets are shared, not the other steps.')).toBeOnTheScreen();
  });

  it('says when the share sheet fails', async () => {
    const { services } = await editWorkout(STRENGTH_WORKOUT);
    services.system.shareText.mockRejectedValue(new Error('No activity found'));

    await selectMenuItem('Workout options', 'Share as text');

    expect(screen.getByText(/^Couldn't open the share sheet/)).toBeOnTheScreen();
  });

  if (Platform.OS === 'android') {
    it('closes on system Back without leaving the Editor', async () => {
      await editWorkout();
      await press('Workout options');

      await triggerSystemBack();

      expect(screen.queryByText('Delete workout')).not.toBeOnTheScreen();
      expect(getHeading('Edit workout')).toBeOnTheScreen();
    });
  }
});
