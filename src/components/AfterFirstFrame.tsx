import {
  startTransition,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';

/** Mounts `children` in a background render, so that the views around them appear at once. */
export function AfterFirstFrame({ children }: PropsWithChildren): ReactNode {
  return useIsFirstFrame() ? null : children;
}

/** Returns true for the first render only. */
export function useIsFirstFrame(): boolean {
  // The initial value of useDeferredValue is skipped inside a render that is already deferred.
  const [isFirstFrame, setIsFirstFrame] = useState(true);
  useEffect(() => startTransition(() => setIsFirstFrame(false)), []);
  return isFirstFrame;
}
