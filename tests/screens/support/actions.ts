import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

const TICK_MS = 50;

export async function press(name, role = 'button') {
  await fireEventAsync.press(screen.getByRole(role, { name }));
}

/** Replaces the text of a field and leaves the field. */
export async function enterText(label, text) {
  const field = screen.getByLabelText(label);
  await fireEventAsync(field, 'focus');
  await fireEventAsync.changeText(field, text);
  await fireEventAsync(field, 'blur');
}

export async function selectOption(pickerName, optionName) {
  await press(pickerName, 'combobox');
  await press(optionName, 'radio');
}

export async function selectMenuItem(menuName, itemName) {
  await press(menuName);
  await press(itemName, 'menuitem');
}

export async function openDrawerItem(name) {
  await press('Open menu');
  // The drawer exposes its items through an animated prop, which the test renderer never sees.
  const items = screen.getAllByRole('menuitem', { includeHiddenElements: true });
  await fireEventAsync.press(items.find((item) => item.props.accessibilityLabel === name));
}

/** Presses Back on Android. On iOS, swipes back as the native stack reports it. */
export async function triggerSystemBack() {
  if (Platform.OS === 'android') {
    await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
    return;
  }
  const { props } = screen.UNSAFE_root.findAll(
    (node) => typeof node.type === 'string' && node.props.onNativeDismissCancelled,
  ).at(-1);
  if (props.gestureEnabled === false) return;
  const handleSwipe = props.preventNativeDismiss
    ? props.onNativeDismissCancelled
    : props.onDismissed;
  await act(async () => handleSwipe({ nativeEvent: { dismissCount: 1 } }));
}

/** Moves the wall clock forward by `seconds`, but runs timers for the last tick only. */
export async function advanceClock(seconds) {
  jest.setSystemTime(Date.now() + seconds * 1_000 - TICK_MS);
  await runTimers(TICK_MS / 1_000);
}

/** Runs every timer and animation frame of the next `seconds`. */
export async function runTimers(seconds) {
  await act(async () => jest.advanceTimersByTime(seconds * 1_000));
}

export async function setLifecycleStatus(device, status) {
  await act(async () => device.setLifecycleStatus(status));
}

export async function setOffline(device, isOffline) {
  await act(async () => device.setOffline(isOffline));
}

/** Alternates strong accelerations for half a second. */
export async function shakeDevice(device) {
  for (const x of [3, -3, 3, -3, 3]) {
    await runTimers(0.1);
    await act(async () => device.emitAcceleration({ x, y: 0, z: 0 }));
  }
}

export async function doubleTapLockOverlay() {
  await act(async () => fireGestureHandler(getByGestureTestId('unlock')));
}

/** Presses Done on Run and waits half a second, so that the next press is not a double tap. */
export async function completeSet() {
  await press('Done');
  await runTimers(0.5);
}
