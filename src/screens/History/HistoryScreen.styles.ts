import { defineStyles } from '@/theme/defineStyles';
import { SPACE } from '@/theme/tokens';

export const CHART_HEIGHT = 54;

export const useStyles = defineStyles((palette) => ({
  weekTitle: { paddingVertical: SPACE.gap },
  olderButton: { marginTop: SPACE.screen },
  chart: {
    height: CHART_HEIGHT,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 5,
    marginBottom: 10,
  },
  bar: { flex: 1, minHeight: 4, borderRadius: 5, backgroundColor: palette.accent },
  earlierBar: { opacity: 0.45 },
  emptyBar: { opacity: 1, backgroundColor: palette.surfaceRaised },
}));
