import { useCallback, useState } from 'react';

/** Adds a registration and returns the function that removes it, so it suits an effect. */
export type Register = () => () => void;

/** Returns whether any descendant is registered, such as an invalid input or an open dialog. */
export function useRegistrations(): [hasAny: boolean, register: Register] {
  const [registrationCount, setRegistrationCount] = useState(0);
  const register = useCallback(() => {
    setRegistrationCount((count) => count + 1);
    return () => setRegistrationCount((count) => count - 1);
  }, []);
  return [registrationCount > 0, register];
}
