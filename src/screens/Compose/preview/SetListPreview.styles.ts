import { defineStyles } from '@/theme/defineStyles';
import { FONTS, MIN_TOUCH_SIZE, SPACE } from '@/theme/tokens';

export const useStyles = defineStyles((palette) => ({
  shrinkingText: { flexShrink: 1 },
  names: { paddingVertical: SPACE.gap },
  onDeviceNote: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },

  flaggedCard: { borderColor: palette.prepare },
  flaggedRow: { flexDirection: 'row', alignItems: 'center', marginRight: -10 },
  flaggedText: { flex: 1, gap: 2, paddingVertical: SPACE.gap, paddingRight: 8 },
  schemeButton: { marginTop: 4, marginBottom: SPACE.card },

  dayScroll: { flexGrow: 0, marginHorizontal: -SPACE.screen },
  dayScrollContent: { paddingHorizontal: SPACE.screen },

  groupTag: { fontSize: 19 },
  warning: { flexDirection: 'row', gap: 6, paddingBottom: SPACE.gap },
  warningTitle: { fontFamily: FONTS.bold },

  ignoredRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.gap,
    minHeight: MIN_TOUCH_SIZE,
  },
  ignoredToggle: { justifyContent: 'center', gap: 4 },
  lineNumber: { minWidth: 22, fontSize: 17 },
}));
