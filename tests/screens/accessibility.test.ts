import {
  isHiddenFromAccessibility,
  fireEventAsync,
  screen,
  within,
} from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { advanceClock, press } from './support/actions';
import { launchApp } from './support/app';
import { startWorkout } from './support/flows';
import { queryButton } from './support/queries';
import { buildSession, buildWorkout } from '../support/records';
import { buildSetStep, buildWorkStep } from '../support/steps';

const PLAN = 'Push Day\nBench 4x8\nFace pulls\nDips 3x10\n\nPull Day\nRow 4x10\nHave fun!';

function isPressable({ type, props }) {
  return typeof type === 'string' && props.onClick !== undefined && props.accessible !== false;
}

/** Lists the role and name of each pressable that a screen reader reaches. Icons are no name. */
function listPressables() {
  return screen.UNSAFE_root.findAll(isPressable)
    .filter((element) => !isHiddenFromAccessibility(element))
    .map((element) => ({
      role: element.props.role ?? element.props.accessibilityRole,
      name:
        element.props.accessibilityLabel ?? within(element).queryAllByText(/\w/)[0]?.props.children,
    }));
}

it.each([
  ['Home', []],
  ['an empty Compose', ['Describe a workout…']],
  ['the set-list preview', ['Paste your sets', 'Add sets', '1 line ignored']],
  ['the Editor and its step menu', ['Morning', 'Options for Bench press']],
  ['the step sheet', ['Morning', 'Bench press']],
  ['Run in a rep set', ['Start Morning', 'Skip']],
  ['Run in a rest, with its End dialog', ['Start Morning', 'Skip', 'Skip', 'End']],
  ['Summary', ['History', 'Push day']],
  ['History', ['History']],
  ['Calendar', ['Calendar']],
  ['Timer', ['Timer']],
  ['a running Timer', ['Timer', 'Start']],
  ['Stopwatch', ['Timer', 'Stopwatch']],
  ['Settings', ['Settings']],
  ['Combos', ['Settings', 'Boxing combos']],
])('gives every pressable on %s a role and a name', async (_description, controlNames) => {
  await launchApp({
    workouts: [buildWorkout({ steps: [buildSetStep({ repeat: 3, restAfterSec: 90 })] })],
    sessions: [buildSession('2027-03-17T08:00')],
    configureServices: ({ system }) => system.readClipboardText.mockResolvedValue(PLAN),
  });

  for (const name of controlNames) await press(name, /^(button|tab)$/);

  const pressables = listPressables();
  expect(pressables.length).toBeGreaterThan(1);
  expect(pressables.filter(({ role, name }) => !role || !name)).toEqual([]);
});

it('selects an option of a picker through an accessibility action', async () => {
  await launchApp();
  await press('Settings');
  const picker = screen.getByRole('combobox', { name: 'Cue language' });
  const action = picker.props.accessibilityActions.find(({ label }) => label === 'Polish');

  await fireEventAsync(picker, 'accessibilityAction', { nativeEvent: { actionName: action.name } });

  expect(picker).toHaveAccessibilityValue({ text: 'Polish' });
});

it('hides the screen behind a dialog from screen readers', async () => {
  await startWorkout([buildWorkStep()]);

  await press('End');

  expect(queryButton('Skip')).not.toBeOnTheScreen();
});

it('announces each step change, but not each second, while the voice is off', async () => {
  await startWorkout([buildWorkStep({ durationSec: 5, repeat: 2, restAfterSec: 5 })], {
    settings: { voiceOn: false },
  });

  for (let secondCount = 0; secondCount < 7; secondCount++) await advanceClock(1);

  const announcements = AccessibilityInfo.announceForAccessibility.mock.calls.flat();
  expect(announcements).toEqual(['Get ready', 'Burpees', 'Rest']);
});
