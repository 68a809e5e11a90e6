import { lifecycleService } from '@/services/lifecycle';

import { changeAppState, resetAppState } from './support/phone';

beforeEach(resetAppState);

it.each([
  ['active', 'active'],
  ['inactive', 'inactive'],
  ['background', 'background'],
  ['unknown', 'active'],
])('reports the app state "%s" as "%s"', (appState, expectedStatus) => {
  changeAppState(appState);

  expect(lifecycleService.getStatus()).toBe(expectedStatus);
});

it('reports changes until unsubscribed', () => {
  const listener = jest.fn();
  const unsubscribe = lifecycleService.subscribe(listener);

  changeAppState('background');
  unsubscribe();
  changeAppState('active');

  expect(listener.mock.calls).toEqual([['background']]);
});
