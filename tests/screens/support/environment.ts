import { View } from 'react-native';

/** Wednesday 17 March 2027, 10:00 local time. */
const START_TIME_MS = new Date(2027, 2, 17, 10).getTime();

// Menus and dropdowns open only after they have measured their anchor.
View.prototype.measureInWindow = (callback) => callback(20, 100, 200, 44);

beforeEach(() => {
  jest.useFakeTimers({ now: START_TIME_MS });
  jest.clearAllMocks();
  jest.spyOn(console, 'error');
  jest.spyOn(console, 'warn');
});

afterEach(() => {
  jest.clearAllTimers();
  expect(console.error).not.toHaveBeenCalled();
  expect(console.warn).not.toHaveBeenCalled();
});
