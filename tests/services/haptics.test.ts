import { impactAsync } from 'expo-haptics';
import { Vibration } from 'react-native';

import { hapticsService } from '@/services/haptics';

import { isAndroid, throwNativeError } from './support/phone';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

it('plays a light pulse as an impact', () => {
  hapticsService.pulse('light');

  expect(impactAsync).toHaveBeenCalledWith(isAndroid ? 'heavy' : 'light');
});

it('plays a strong pulse as a vibration on Android and as an impact on iOS', () => {
  hapticsService.pulse('strong');

  expect(Vibration.vibrate.mock.calls).toEqual(isAndroid ? [[200]] : []);
  expect(impactAsync.mock.calls).toEqual(isAndroid ? [] : [['heavy']]);
});

it('does not throw when haptics fail', () => {
  impactAsync.mockImplementationOnce(throwNativeError);

  expect(() => hapticsService.pulse('light')).not.toThrow();
});
