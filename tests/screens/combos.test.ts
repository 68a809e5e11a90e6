import { screen } from '@testing-library/react-native';

import { enterText, press } from './support/actions';
import { launchApp, restartApp } from './support/app';
import { getAlert, getButton } from './support/queries';

async function addCombo(text) {
  const app = await launchApp();
  await press('Settings');
  await press('Boxing combos');
  await enterText('New combo', text);
  await press('Add');
  return app;
}

it('lists an added combo and clears the field', async () => {
  await addCombo('1-2-slip-3');

  expect(screen.getByText('1-2-slip-3')).toBeOnTheScreen();
  expect(screen.getByLabelText('New combo')).toHaveDisplayValue('');
});

it('counts an added combo in Settings after a restart', async () => {
  const app = await addCombo('1-2-slip-3');

  await restartApp(app);
  await press('Settings');

  expect(getButton('Boxing combos')).toHaveTextContent(/1 of your own/);
});

it('deletes a combo with Undo', async () => {
  await addCombo('1-2-slip-3');

  await press('Delete 1-2-slip-3');
  expect(screen.getByText('None of your own yet')).toBeOnTheScreen();

  await press('Undo');
  expect(screen.getByText('1-2-slip-3')).toBeOnTheScreen();
});

it('disables Add for blank text', async () => {
  await addCombo(' ');

  expect(getButton('Add')).toBeDisabled();
});

it.each([
  ['a built-in combo in another spelling', 'Jab, Cross', 'You already have this combo.'],
  ['31 characters', 'a'.repeat(31), 'Up to 30 characters. Remove 1.'],
])('refuses %s', async (_description, text, message) => {
  await addCombo(text);

  expect(getAlert(message)).toBeOnTheScreen();
  expect(screen.getByText('None of your own yet')).toBeOnTheScreen();
});
