import { startOfDay } from 'date-fns/startOfDay';
import { useEffect, useReducer, useState } from 'react';

import { useServices } from './AppModelContext';

/** Returns true while the app is in the foreground and receives input. */
export function useIsAppActive(): boolean {
  const { lifecycle } = useServices();
  const [status, setStatus] = useState(() => lifecycle.getStatus());
  useEffect(() => lifecycle.subscribe(setStatus), [lifecycle]);
  return status === 'active';
}

/** Keeps the screen on while `isNeeded`. */
export function useScreenAwake(tag: string, isNeeded: boolean): void {
  const { keepAwake } = useServices();
  useEffect(() => {
    if (!isNeeded) return;
    keepAwake.activate(tag);
    return () => keepAwake.deactivate(tag);
  }, [keepAwake, tag, isNeeded]);
}

/**
 * Returns a value derived from the current time, and renders again only when it changes.
 * `pollIntervalMs` of null stops polling.
 */
export function useClockValue(
  selectValue: (nowMs: number) => number,
  pollIntervalMs: number | null = 50,
): number {
  // React Compiler would cache the result of getNowMs.
  'use no memo';
  const { getNowMs } = useServices().system;
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  const value = selectValue(getNowMs());
  useEffect(() => {
    if (pollIntervalMs === null) return;
    const intervalId = setInterval(() => {
      if (selectValue(getNowMs()) !== value) requestRender();
    }, pollIntervalMs);
    return () => clearInterval(intervalId);
  }, [selectValue, getNowMs, value, pollIntervalMs]);
  return value;
}

/** Returns the start of the local day, and renders again when the day changes. */
export function useTodayMs(): number {
  return useClockValue((nowMs) => startOfDay(nowMs).getTime(), 1_000);
}
