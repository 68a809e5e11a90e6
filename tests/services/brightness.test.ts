import {
  getBrightnessAsync,
  restoreSystemBrightnessAsync,
  setBrightnessAsync,
} from 'expo-brightness';

import { createBrightnessService } from '@/services/brightness';

import {
  changeAppState,
  createDeferred,
  flushPromises,
  isAndroid,
  resetAppState,
} from './support/phone';

jest.mock('expo-brightness', () => ({
  getBrightnessAsync: jest.fn(),
  restoreSystemBrightnessAsync: jest.fn(),
  setBrightnessAsync: jest.fn(),
}));

const INITIAL_LEVEL = 0.8;
const DIMMED_LEVEL = isAndroid ? 0.03 : 0.3;
const RESTORED_LEVEL = isAndroid ? 'system' : INITIAL_LEVEL;

let brightness, appliedLevels;

beforeEach(() => {
  jest.resetAllMocks();
  resetAppState();
  appliedLevels = [];
  getBrightnessAsync.mockResolvedValue(INITIAL_LEVEL);
  setBrightnessAsync.mockImplementation(async (level) => appliedLevels.push(level));
  restoreSystemBrightnessAsync.mockImplementation(async () => appliedLevels.push('system'));
  brightness = createBrightnessService();
});

it('dims and restores once, however often each is called', async () => {
  brightness.dim();
  brightness.dim();
  brightness.restore();
  brightness.restore();
  await flushPromises();

  expect(appliedLevels).toEqual([DIMMED_LEVEL, RESTORED_LEVEL]);
});

it('leaves a screen alone that is darker than the dimmed level', async () => {
  getBrightnessAsync.mockResolvedValue(0.01);

  brightness.dim();
  brightness.restore();
  await flushPromises();

  expect(appliedLevels).toEqual([]);
});

it('ends restored when restore is called before the level has been read', async () => {
  const levelRead = createDeferred();
  getBrightnessAsync.mockReturnValue(levelRead.promise);
  brightness.dim();
  await flushPromises();

  brightness.restore();
  levelRead.resolve(INITIAL_LEVEL);
  await flushPromises();

  expect(appliedLevels.at(-1)).toBe(RESTORED_LEVEL);
});

it.each(['inactive', 'background'])('restores when the app state is %s', async (appState) => {
  brightness.dim();

  changeAppState(appState);
  await flushPromises();

  expect(appliedLevels).toEqual([DIMMED_LEVEL, RESTORED_LEVEL]);
});

it('dims on the next call after a failure', async () => {
  getBrightnessAsync.mockRejectedValueOnce(new Error('No current activity'));

  brightness.dim();
  brightness.dim();
  await flushPromises();

  expect(appliedLevels).toEqual([DIMMED_LEVEL]);
});
