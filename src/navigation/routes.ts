import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Workout } from '@/core/workout/workout';

export type DrawerRouteName = 'Home' | 'Timer' | 'History' | 'Calendar' | 'Settings';

export type DrawerRoutes = Record<DrawerRouteName, undefined>;

export type StackRoutes = {
  Main: NavigatorScreenParams<DrawerRoutes> | undefined;
  Compose: { input: 'keyboard' | 'microphone' } | undefined;
  /** `workout` is a saved workout or a new, unsaved one. */
  Editor: { workout: Workout };
  Run: undefined;
  Summary: { sessionId: string; isJustFinished?: boolean };
  Combos: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging.
    interface RootParamList extends StackRoutes {}
  }
}
