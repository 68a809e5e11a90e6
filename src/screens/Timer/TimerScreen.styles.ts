import { useWindowDimensions } from 'react-native';

import { defineStyles } from '@/theme/defineStyles';
import { SPACE } from '@/theme/tokens';

export const useStyles = defineStyles(() => ({
  tabs: { paddingHorizontal: SPACE.screen, paddingBottom: SPACE.screen },
  dialArea: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  lapList: { flex: 1, marginTop: SPACE.screen },
  lapListContent: { paddingHorizontal: SPACE.screen },
  lapResult: { flexDirection: 'row', alignItems: 'center', gap: SPACE.gap, marginLeft: 'auto' },
  lapRow: { paddingHorizontal: SPACE.card },
}));

/** Returns a ring size of up to `heightFraction` of the window that also fits its width. */
export function useDialSize(heightFraction: number): number {
  const { width, height } = useWindowDimensions();
  return Math.min(width - 64, height * heightFraction);
}
