import { useEffect, useState } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

const DOUBLE_TAP_MS = 400;

interface DoubleTapGuard {
  /** Makes a view ignore touches while the guard is on. */
  guardStyle: StyleProp<ViewStyle>;
  startGuard: () => void;
}

/** Keeps the second tap of a double tap off a control that replaced the tapped one. */
export function useDoubleTapGuard(isInitiallyGuarded: boolean): DoubleTapGuard {
  const [isGuarded, setIsGuarded] = useState(isInitiallyGuarded);
  useEffect(() => {
    if (!isGuarded) return;
    const timeoutId = setTimeout(() => setIsGuarded(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timeoutId);
  }, [isGuarded]);
  return { guardStyle: isGuarded && styles.inert, startGuard: () => setIsGuarded(true) };
}

const styles = StyleSheet.create({ inert: { pointerEvents: 'none' } });
