import { useCallback, useEffect, useRef } from 'react';

import type { RunState } from '@/core/run/runState';
import { useServices, useSetting } from '@/state/AppModelContext';
import { useIsAppActive } from '@/state/deviceHooks';

const DIM_DELAY_MS = 10_000;

/** Dims the screen after 10 s without a touch or a change of `runState`. Call the result on a touch. */
export function useAutoDim(runState: RunState): () => void {
  const { brightness } = useServices();
  const isAppActive = useIsAppActive();
  const isEnabled = useSetting('autoDim') && isAppActive;
  const timeoutRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  const restartDelay = useCallback(() => {
    clearTimeout(timeoutRef.current);
    brightness.restore();
    if (isEnabled) timeoutRef.current = setTimeout(() => brightness.dim(), DIM_DELAY_MS);
  }, [brightness, isEnabled]);

  useEffect(() => {
    restartDelay();
    return () => {
      clearTimeout(timeoutRef.current);
      brightness.restore();
    };
  }, [brightness, restartDelay, runState]);

  return restartDelay;
}
