import { fireEventAsync, screen } from '@testing-library/react-native';
import { Keyboard, Platform } from 'react-native';

import {
  advanceClock,
  enterText,
  press,
  runTimers,
  selectOption,
  triggerSystemBack,
} from './support/actions';
import { editWorkout } from './support/flows';
import { getAlert, getButton, getHeading } from './support/queries';
import { buildSetStep, buildWorkStep } from '../support/steps';

async function editStep(step = buildWorkStep()) {
  const app = await editWorkout({ steps: [step] });
  await press(step.label);
  return app;
}

it('dismisses the keyboard of the name field when it opens', async () => {
  await editWorkout();
  await press('Morning');
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

  await press('Step');

  expect(dismissKeyboard).toHaveBeenCalled();
});

describe('fields', () => {
  it('add a step with the defaults of the workout type', async () => {
    await editWorkout({ type: 'strength', steps: [buildSetStep()] });

    await press('Step');
    await enterText('Label', 'Dips');
    await press('Add');

    expect(getButton('Dips')).toHaveTextContent(/rest 1:30.*3 × 10/);
  });

  it('change the rounds, duration and rest of a timed step', async () => {
    await editStep();

    await press('Increase Rounds');
    await enterText('Duration', '1:30');
    await enterText('Rest between', '15');
    await press('Apply');

    expect(getButton('Burpees')).toHaveTextContent(/rest 0:15.*2 × 1:30/);
    expect(screen.getByText('3:15')).toBeOnTheScreen();
  });

  it('give a set a load, a rep range and two sides', async () => {
    await editStep(buildSetStep());

    await enterText('Load', '80 kg');
    await enterText('Up to', '12');
    await press('Each side', 'switch');
    await press('Apply');

    expect(getButton('Bench press')).toHaveTextContent(/80 kg · each side.*1 × 10–12/);
  });

  it.each([
    ['Max reps', /2 × max/],
    ['Time', /2 × 0:30/],
    ['Warm-up', /Warm-up.*2 × 0:30/],
  ])('change a set to "%s"', async (optionName, expectedText) => {
    await editStep(buildSetStep({ repeat: 2 }));

    await press(optionName, 'radio');
    await press('Apply');

    expect(getButton('Bench press')).toHaveTextContent(expectedText);
  });

  it('set the language that the step is spoken in', async () => {
    const { services } = await editStep();

    await selectOption('Spoken in', 'Polish');
    await press('Apply');
    await press('Start');
    await advanceClock(3);

    expect(services.speech.speak.mock.lastCall).toMatchObject([{ language: 'pl' }]);
  });
});

it('repeats a stepper button until it is released', async () => {
  await editStep();

  await fireEventAsync(getButton('Increase Rounds'), 'longPress');
  for (let stepCount = 0; stepCount < 3; stepCount++) await runTimers(0.1);
  await fireEventAsync(getButton('Increase Rounds'), 'pressOut');
  await runTimers(1);

  expect(screen.getByLabelText('Rounds')).toHaveDisplayValue('4');
});

describe('validation', () => {
  it('waits until the field loses the focus', async () => {
    await editStep();
    const field = screen.getByLabelText('Rounds');

    await fireEventAsync(field, 'focus');
    await fireEventAsync.changeText(field, '100');
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();

    await fireEventAsync(field, 'blur');
    expect(getAlert('Enter a whole number from 1 to 99.')).toBeOnTheScreen();
  });

  it.each([
    ['Duration', '0', /^Enter a time from 0:01 to 2:00:00/],
    ['Rest between', '10:01', /^Enter a time from 0:00 to 10:00/],
    ['Label', 'a'.repeat(41), 'Up to 40 characters. Remove 1.'],
  ])('keeps the sheet open for an invalid %s', async (label, text, message) => {
    await editStep();

    await enterText(label, text);
    await press('Apply');

    expect(getAlert(message)).toBeOnTheScreen();
    expect(getHeading('Edit step')).toBeOnTheScreen();
  });
});

describe('closing', () => {
  it('drops the changes on Cancel', async () => {
    await editStep();

    await enterText('Label', 'Jumps');
    await press('Cancel');

    expect(screen.queryByText('Edit step')).not.toBeOnTheScreen();
    expect(getButton('Burpees')).toBeOnTheScreen();
  });

  it('removes the step on Delete', async () => {
    await editStep();

    await press('Delete');

    expect(getHeading('No steps yet')).toBeOnTheScreen();
  });

  it('asks before a dismissal drops changes', async () => {
    await editStep();
    await enterText('Label', 'Jumps');

    await fireEventAsync(getHeading('Edit step'), 'accessibilityEscape');
    await press('Discard');

    expect(screen.queryByText('Edit step')).not.toBeOnTheScreen();
    expect(getButton('Burpees')).toBeOnTheScreen();
  });

  if (Platform.OS === 'android') {
    it('returns to the Editor on system Back', async () => {
      await editStep();

      await triggerSystemBack();

      expect(screen.queryByText('Edit step')).not.toBeOnTheScreen();
      expect(getHeading('Edit workout')).toBeOnTheScreen();
    });
  }
});
