import { useEffect } from 'react';

import { createShakeDetector } from '@/core/cues/shakeDetector';
import type { RunState } from '@/core/run/runState';
import { useAppStore, useServices, useSetting } from '@/state/AppModelContext';
import { useIsAppActive } from '@/state/deviceHooks';

export function useShakeToPause(runState: RunState): void {
  const { motion, system } = useServices();
  const dispatch = useAppStore('run', (state) => state.dispatch);
  const isAppActive = useIsAppActive();
  const isEnabled = useSetting('shakeToPause') && isAppActive && runState.pausedAtMs === null;

  useEffect(() => {
    if (!isEnabled) return;
    const detectShake = createShakeDetector();
    return motion.subscribe((acceleration) => {
      if (detectShake(acceleration, system.getNowMs())) dispatch({ type: 'pause' });
    });
  }, [motion, system, dispatch, isEnabled]);
}
