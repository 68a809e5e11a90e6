import { Accelerometer } from 'expo-sensors';

import { motionService } from '@/services/motion';

jest.mock('expo-sensors', () => ({
  Accelerometer: { addListener: jest.fn(), setUpdateInterval: jest.fn() },
}));

it('samples the accelerometer at 50 Hz', () => {
  const listener = jest.fn();

  motionService.subscribe(listener);

  expect(Accelerometer.setUpdateInterval).toHaveBeenCalledWith(20);
  expect(Accelerometer.addListener).toHaveBeenCalledWith(listener);
});

it('stops sampling when unsubscribed', () => {
  const subscription = { remove: jest.fn() };
  Accelerometer.addListener.mockReturnValue(subscription);
  const unsubscribe = motionService.subscribe(jest.fn());

  unsubscribe();

  expect(subscription.remove).toHaveBeenCalledTimes(1);
});
