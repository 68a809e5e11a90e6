import { useCallback, useState } from 'react';

export interface InvalidInputs {
  hasInvalidInput: boolean;
  /** Counts one input as invalid until the returned function is called. */
  registerInvalidInput: () => () => void;
}

/** Tells a form whether any of its steppers holds typed text that is not a valid value. */
export function useInvalidInputs(): InvalidInputs {
  const [invalidCount, setInvalidCount] = useState(0);
  const registerInvalidInput = useCallback(() => {
    setInvalidCount((count) => count + 1);
    return () => setInvalidCount((count) => count - 1);
  }, []);
  return { hasInvalidInput: invalidCount > 0, registerInvalidInput };
}
