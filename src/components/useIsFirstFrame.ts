import { useDeferredValue } from 'react';

/** Returns true for the first render only, so that costly content can wait until after a paint. */
export function useIsFirstFrame(): boolean {
  return useDeferredValue(false, true);
}
