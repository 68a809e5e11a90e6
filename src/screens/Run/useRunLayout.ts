import { useWindowDimensions } from 'react-native';

import type { StepContent } from '@/core/workout/step';
import { SPACE } from '@/theme/tokens';
import { useIsCompactWindow } from '@/theme/useIsCompactWindow';

const REGULAR_SIZES = {
  gap: 12,
  labelHeight: 68,
  loadHeight: 34,
  upNextHeight: 74,
  controlsHeight: 128,
};
const COMPACT_SIZES = {
  gap: 8,
  labelHeight: 54,
  loadHeight: 24,
  upNextHeight: 56,
  controlsHeight: 108,
};

const NOTE_HEIGHT = 32;

export interface RunLayout {
  gap: number;
  contentWidth: number;
  labelHeight: number;
  loadHeight: number;
  captionHeight: number;
  upNextHeight: number;
  controlsHeight: number;
}

/** Reserves the most space that any of `steps` needs, so the ring never moves between segments. */
export function useRunLayout(steps: StepContent[]): RunLayout {
  const { width } = useWindowDimensions();
  const sizes = useIsCompactWindow() ? COMPACT_SIZES : REGULAR_SIZES;
  const hasLoadLine = steps.some((step) => step.load !== undefined || step.isPerSide);
  const hasNote = steps.some((step) => step.note !== undefined);
  return {
    ...sizes,
    contentWidth: width - 2 * SPACE.screen,
    captionHeight:
      sizes.labelHeight +
      (hasLoadLine ? sizes.loadHeight : sizes.gap) +
      (hasNote ? NOTE_HEIGHT : 0),
  };
}
