import { screen } from '@testing-library/react-native';

import { enterText, press, setOffline } from './support/actions';
import { restartApp } from './support/app';
import { composeText } from './support/flows';
import {
  COMPOSE_FIELD,
  getAlert,
  getButton,
  getHeading,
  listTexts,
  queryButton,
} from './support/queries';

function getField() {
  return screen.getByLabelText(COMPOSE_FIELD);
}

describe('field', () => {
  it('fills from an example', async () => {
    await composeText('');

    await press('Squat 5x5 100kg, rest 3 min');

    expect(getButton('Squat')).toHaveTextContent(/100 kg · rest 3:00.*5 × 5/);
  });

  it('clears with Undo', async () => {
    await composeText('Squat 5x5');

    await press('Clear text');
    expect(getField()).toHaveDisplayValue('');

    await press('Undo');
    expect(getField()).toHaveDisplayValue('Squat 5x5');
  });

  it('keeps its text after a return from the Editor', async () => {
    await composeText('Squat 5x5');

    await press('Use these sets');
    await press('Back');

    expect(getField()).toHaveDisplayValue('Squat 5x5');
  });

  it('is empty after its workout is saved', async () => {
    await composeText('Squat 5x5');

    await press('Use these sets');
    await press('Save');
    await press('Describe a workout…');

    expect(getField()).toHaveDisplayValue('');
  });
});

describe('rows', () => {
  it('update while typing', async () => {
    await composeText('Squat 5x5');
    expect(getHeading('1 exercise · 5 sets')).toBeOnTheScreen();

    await enterText(COMPOSE_FIELD, 'Squat 5x5\nLunge 3x8-10 each side');

    expect(getHeading('2 exercises · 8 sets')).toBeOnTheScreen();
    expect(getButton('Lunge')).toHaveTextContent(/each side.*3 × 8–10/);
  });

  it('do not appear for an interval description', async () => {
    await composeText('8 rounds of 30 seconds work and 15 seconds rest');

    expect(queryButton('Use these sets')).not.toBeOnTheScreen();
    expect(getButton('Generate')).toBeEnabled();
  });

  it('appear offline, without the Offline banner', async () => {
    const { device } = await composeText('Squat 5x5');

    await setOffline(device, true);

    expect(getButton('Use these sets')).toBeEnabled();
    expect(screen.queryByText('Offline')).not.toBeOnTheScreen();
  });

  it('mark a superset, with the default rest after its round only', async () => {
    await composeText('A1 Curl 3x10\nA2 Dips 3x12');

    expect(getButton('Curl')).toHaveTextContent(/A1.*Superset · straight into A2/);
    expect(getButton('Dips')).toHaveTextContent(/A2.*Superset · rest 1:30 \(default\)/);
  });

  it('show a pyramid as one exercise with each set', async () => {
    await composeText('Squat\n60kg x 10\n80kg x 8\n100kg x 5');

    expect(getButton('Squat')).toHaveTextContent(/3 sets.*60 kg.*80 kg.*100 kg/);
  });

  it('move the cursor to the end of their line', async () => {
    await composeText('Squat 5x5\nRow 4x10\nCurl 3x12');

    await press('Row');

    const expectedOffset = 'Squat 5x5\nRow 4x10'.length;
    expect(getField()).toHaveProp('selection', { start: expectedOffset, end: expectedOffset });
  });
});

it('applies a changed default rest and remembers it', async () => {
  const app = await composeText('Squat 5x5');

  await press('Increase Default rest');
  expect(getButton('Squat')).toHaveTextContent(/rest 1:45 \(default\)/);

  await restartApp(app);
  await press('Settings');
  expect(screen.getByLabelText('Default rest')).toHaveDisplayValue('1:45');
});

describe('lines without sets', () => {
  const LIST = 'Squat 5x5\nFace pulls\nRow 4x10';

  it('take sets through "Add sets"', async () => {
    await composeText(LIST);
    expect(screen.getByText('No sets or reps on line 2')).toBeOnTheScreen();

    await press('Add sets');
    await enterText('Reps', '15');
    await press('Add 3 × 15');

    expect(getButton('Face pulls')).toHaveTextContent(/3 × 15/);
    expect(screen.queryByText('No sets or reps on line 2')).not.toBeOnTheScreen();
  });

  it('count as ignored once dismissed', async () => {
    await composeText(LIST);

    await press('Dismiss line 2');

    expect(screen.queryByText('No sets or reps on line 2')).not.toBeOnTheScreen();
    expect(getButton('1 line ignored')).toBeOnTheScreen();
  });

  it('are listed when the ignored lines are expanded', async () => {
    await composeText('Squat 5x5\nRow 4x10\nLet me know how it goes!');
    expect(queryButton('Let me know how it goes!')).not.toBeOnTheScreen();

    await press('1 line ignored');

    expect(getButton('Let me know how it goes!')).toBeOnTheScreen();
  });

  it('take one scheme for all when the list has names alone', async () => {
    await composeText('Squat\nBench press\nDeadlift');
    expect(getHeading('3 exercises without sets')).toBeOnTheScreen();

    await press('Increase Sets');
    await press('Use 4 × 10 for all');

    expect(getHeading('3 exercises · 12 sets')).toBeOnTheScreen();
  });
});

describe('several days', () => {
  const PLAN = 'Push Day\nBench 4x8\n\nPull Day\nRow 4x10\nCurl 3x12';

  it('open the selected day in the Editor under its title', async () => {
    await composeText(PLAN);

    await press('Pull Day', 'radio');
    await press('Use these sets');

    expect(screen.getByHintText('Renames the workout')).toHaveAccessibleName('Pull Day');
    expect(listTexts(/^(Bench|Row|Curl)$/)).toEqual(['Row', 'Curl']);
  });

  it('are saved as separate workouts in plan order', async () => {
    await composeText(PLAN);

    await press('Save all 2 days');

    expect(getHeading('Saved workouts')).toBeOnTheScreen();
    expect(listTexts(/ Day$/)).toEqual(['Push Day', 'Pull Day']);
  });

  it('are not saved when one of them is too long', async () => {
    await composeText('Push Day\nBench 4x8\n\nPull Day\nRow 60 sets of 5\nCurl 60 sets of 5');

    await press('Save all 2 days');
    expect(screen.getByText('“Pull Day” is too long, so nothing was saved.')).toBeOnTheScreen();

    await press('Back');
    expect(screen.getByText('No saved workouts yet')).toBeOnTheScreen();
  });
});

describe('limits', () => {
  it.each([
    ['Squat 5x5 rest 15 min', /A rest can last up to 10:00, not 15:00/],
    ['Squat 120 sets of 5', /up to 99 sets, not 120/],
    ['Seated single arm incline dumbbell overhead press 3x8', /shortened to 40 characters/],
  ])('are explained on the row of "%s"', async (line, explanation) => {
    await composeText(line);

    expect(getButton('Check this')).toHaveTextContent(explanation);
  });

  it('are explained for a day of more than 200 segments', async () => {
    await composeText('Row 60 sets of 5\nCurl 60 sets of 5');

    expect(getAlert('This workout is too long')).toHaveTextContent(/239 intervals.*up to 200/);
  });

  it('are explained for more than 20,000 characters, and nothing is cut', async () => {
    const text = 'Squat 5x5\n'.repeat(2_001);

    await composeText(text);

    expect(getAlert('This text is too long')).toHaveTextContent(/20,000.*20,010/);
    expect(getField()).toHaveProp('value', text);
  });
});
