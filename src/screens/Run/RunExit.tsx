import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useDeferredValue, useEffect, type ReactNode } from 'react';

import type { ScreenProps } from '@/navigation/routes';
import { useAppStore } from '@/state/AppModelContext';

interface RunExitProps {
  isLocked: boolean;
  /** Called for system Back and the back swipe, unless the screen is locked. */
  onExitAttempt: () => void;
}

/**
 * Keeps Run open until its result is stored, then leaves it. As a hook, this would render all of
 * Run again for each navigation change.
 */
export function RunExit({ isLocked, onExitAttempt }: RunExitProps): ReactNode {
  const navigation = useNavigation<ScreenProps<'Run'>['navigation']>();
  // Deferred, so that the End dialog closes before Summary renders.
  const result = useDeferredValue(useAppStore('run', (state) => state.result));

  usePreventRemove(result === null, () => {
    if (!isLocked) onExitAttempt();
  });

  useEffect(() => {
    if (!isLocked) return;
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation, isLocked]);

  useEffect(() => {
    if (result === null) return;
    // Compose and the Editor close with Run. Closing them at the start would delay its first frame.
    navigation.popToTop();
    const { sessionId } = result;
    if (sessionId !== null) navigation.navigate('Summary', { sessionId, isJustFinished: true });
  }, [navigation, result]);

  return null;
}
