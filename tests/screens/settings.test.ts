import { screen } from '@testing-library/react-native';

import { VOICES } from '@/core/cues/voices';
import { PALETTES } from '@/theme/palettes';

import { openDrawerItem, press, selectOption, setLifecycleStatus } from './support/actions';
import { launchApp, restartApp } from './support/app';
import { getAlert, getButton, getHeading } from './support/queries';
import { buildSession, buildWorkout } from '../support/records';

const SWITCH_DEFAULTS = {
  Voice: true,
  '3-2-1 beeps': true,
  'Keep screen awake': true,
  'Auto-dim': true,
  'Shake to pause': false,
  'Cues while locked': true,
  'Anonymous analytics': true,
  'Crash reports': true,
};

async function openSettings(launchOptions = {}) {
  const app = await launchApp(launchOptions);
  await press('Settings');
  return app;
}

it('stores each switch', async () => {
  const app = await openSettings();

  for (const name of Object.keys(SWITCH_DEFAULTS)) await press(name, 'switch');
  await restartApp(app);
  await press('Settings');

  for (const [name, isOnByDefault] of Object.entries(SWITCH_DEFAULTS)) {
    expect(screen.getByRole('switch', { name, checked: !isOnByDefault })).toBeOnTheScreen();
  }
});

it.each([
  ['Voice character', 'Robot', VOICES.robot],
  ['Cue language', 'German', { language: 'de' }],
])('speaks a sample when %s changes to %s', async (name, optionName, expectedUtterance) => {
  const { services } = await openSettings();

  await selectOption(name, optionName);

  expect(screen.getByRole('combobox', { name })).toHaveAccessibilityValue({ text: optionName });
  expect(services.speech.speak.mock.calls).toMatchObject([[expectedUtterance]]);
});

it('pulses at a newly chosen haptic strength', async () => {
  const { services } = await openSettings();

  await press('Strong', 'radio');

  expect(screen.getByRole('radio', { name: 'Strong' })).toBeChecked();
  expect(services.haptics.pulse).toHaveBeenCalledWith('strong');
});

it('applies a theme at once', async () => {
  await openSettings();

  await press('High contrast', 'radio');

  expect(screen.getByRole('radio', { name: 'High contrast' })).toBeChecked();
  expect(getHeading('Settings')).toHaveStyle({ color: PALETTES.highContrast.text });
});

it('shows the app version', async () => {
  await openSettings();

  expect(screen.getByText('Setcall 1.0.0')).toBeOnTheScreen();
});

it('names the cue languages that have no installed voice', async () => {
  await openSettings({
    configureServices: ({ speech }) => speech.getMissingLanguages.mockResolvedValue(['it', 'pl']),
  });

  expect(getAlert('No voice installed for Italian, Polish')).toBeOnTheScreen();
});

describe('denied notifications', () => {
  const configureServices = ({ notifications }) =>
    notifications.getPermission.mockResolvedValue('denied');

  it('show a warning that leads to the system settings', async () => {
    const { services } = await openSettings({ configureServices });
    expect(getAlert('Notifications are off')).toBeOnTheScreen();

    await press('Open settings');

    expect(services.system.openSettings).toHaveBeenCalled();
  });

  it('lose their warning on return with the permission granted', async () => {
    const { services, device } = await openSettings({ configureServices });

    await setLifecycleStatus(device, 'background');
    services.notifications.getPermission.mockResolvedValue('granted');
    await setLifecycleStatus(device, 'active');

    expect(screen.queryByText('Notifications are off')).not.toBeOnTheScreen();
  });
});

describe('Delete all data', () => {
  const storedData = {
    workouts: [buildWorkout()],
    sessions: [buildSession('2027-03-15T08:00')],
    settings: { voiceOn: false },
  };

  it('resets Settings, Home and History after a confirmation', async () => {
    await openSettings(storedData);

    await press('Delete all data');
    await press('Delete everything');

    expect(screen.getByRole('switch', { name: 'Voice' })).toBeChecked();
    await openDrawerItem('Home');
    expect(screen.getByText('No saved workouts yet')).toBeOnTheScreen();
    await press('History');
    expect(getHeading('No sessions yet')).toBeOnTheScreen();
  });

  it('deletes nothing on Cancel', async () => {
    const app = await openSettings(storedData);

    await press('Delete all data');
    await press('Cancel');
    await restartApp(app);

    expect(getButton('Start Morning')).toBeOnTheScreen();
  });

  it('says when the deletion fails', async () => {
    const { services } = await openSettings(storedData);
    services.keyValueStore.multiRemove.mockRejectedValue(new Error('Database is locked'));

    await press('Delete all data');
    await press('Delete everything');

    expect(screen.getByText(/^Couldn't delete your data/)).toBeOnTheScreen();
  });
});
