import { fireEventAsync, screen } from '@testing-library/react-native';

import {
  advanceClock,
  press,
  runTimers,
  setLifecycleStatus,
  shakeDevice,
  triggerSystemBack,
} from './support/actions';
import { startWorkout } from './support/flows';
import { getButton, getDigits } from './support/queries';
import { buildWorkStep } from '../support/steps';

const STEPS = [buildWorkStep({ durationSec: 30, repeat: 2 })];

describe('lock', () => {
  beforeEach(async () => {
    await startWorkout(STEPS);
    await press('Lock screen');
  });

  it('ignores a tap on End', async () => {
    await fireEventAsync.press(screen.getByLabelText('End', { includeHiddenElements: true }));

    expect(screen.queryByText('End this workout?')).not.toBeOnTheScreen();
  });

  it('ignores system Back', async () => {
    await triggerSystemBack();

    expect(screen.queryByText('End this workout?')).not.toBeOnTheScreen();
    expect(getButton(/^Locked/)).toBeOnTheScreen();
  });

  it('is released by a screen reader', async () => {
    await fireEventAsync(getButton(/^Locked/), 'accessibilityAction', {
      nativeEvent: { actionName: 'activate' },
    });

    expect(getButton('Pause')).toBeOnTheScreen();
  });
});

describe('auto-dim', () => {
  it('starts after 10 s without a touch', async () => {
    const { device } = await startWorkout(STEPS);

    await runTimers(9.9);
    expect(device.isDimmed).toBe(false);

    await runTimers(0.1);
    expect(device.isDimmed).toBe(true);
  });

  it.each([
    ['a touch', () => fireEventAsync(getDigits(), 'touchStart')],
    ['a step change', () => advanceClock(20)],
    ['the end of the run', () => advanceClock(50)],
    ['leaving the app', (device) => setLifecycleStatus(device, 'inactive')],
  ])('ends on %s', async (_description, triggerEvent) => {
    const { device } = await startWorkout(STEPS);
    await runTimers(10);

    await triggerEvent(device);

    expect(device.isDimmed).toBe(false);
  });

  it('obeys its setting', async () => {
    const { device } = await startWorkout(STEPS, { settings: { autoDim: false } });

    await runTimers(10);

    expect(device.isDimmed).toBe(false);
  });
});

describe('keep-awake', () => {
  it('lasts until the run ends', async () => {
    const { device } = await startWorkout(STEPS);
    expect(device.keepAwakeTags.size).toBe(1);

    await advanceClock(60);
    expect(device.keepAwakeTags.size).toBe(0);
  });

  it('obeys its setting', async () => {
    const { device } = await startWorkout(STEPS, { settings: { keepAwake: false } });

    expect(device.keepAwakeTags.size).toBe(0);
  });
});

it('ignores a shake by default', async () => {
  const { device } = await startWorkout(STEPS);

  await shakeDevice(device);

  expect(getButton('Pause')).toBeOnTheScreen();
});
