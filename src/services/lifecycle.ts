import { AppState, type AppStateStatus } from 'react-native';

import type { LifecycleService, LifecycleStatus } from './types';

export const lifecycleService: LifecycleService = {
  getStatus: () => convertAppState(AppState.currentState),

  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (appState) =>
      listener(convertAppState(appState)),
    );
    return () => subscription.remove();
  },
};

/** iOS can report "unknown" while the app launches. */
function convertAppState(appState: AppStateStatus): LifecycleStatus {
  return appState === 'background' || appState === 'inactive' ? appState : 'active';
}
