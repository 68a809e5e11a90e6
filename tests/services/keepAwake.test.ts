import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { keepAwakeService } from '@/services/keepAwake';

import { throwNativeError } from './support/phone';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

describe.each([
  ['activate', activateKeepAwakeAsync],
  ['deactivate', deactivateKeepAwake],
])('%s', (methodName, nativeFunction) => {
  it('passes the tag', () => {
    keepAwakeService[methodName]('run');

    expect(nativeFunction).toHaveBeenCalledWith('run');
  });

  it('does not throw when the native call fails', () => {
    nativeFunction.mockImplementationOnce(throwNativeError);

    expect(() => keepAwakeService[methodName]('timer')).not.toThrow();
  });
});
