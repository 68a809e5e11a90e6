import { getCardSurface } from '@/components/Card';
import { defineStyles } from '@/theme/defineStyles';
import { RADIUS, SPACE } from '@/theme/tokens';

export const useStyles = defineStyles((palette) => ({
  stack: { gap: SPACE.gap },

  tile: {
    gap: SPACE.gap,
    padding: SPACE.screen,
    borderRadius: RADIUS.tile,
    backgroundColor: palette.accent,
  },
  question: { marginVertical: -3 },
  promptField: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: 5,
    borderRadius: RADIUS.full,
    backgroundColor: palette.surface,
  },
  promptText: {
    flex: 1,
    justifyContent: 'center',
    minHeight: 54,
    paddingLeft: 18,
    paddingRight: 8,
  },

  presetScroll: { marginHorizontal: -SPACE.screen },
  presetRow: { gap: 10, paddingHorizontal: SPACE.screen },
  presetCard: { ...getCardSurface(palette), minWidth: 152, padding: SPACE.card, paddingBottom: 10 },
  presetName: { marginTop: 8 },
  presetTotal: { marginTop: 2, fontSize: 28 },

  shortcutRow: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  shortcut: {
    ...getCardSurface(palette),
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    minHeight: 50,
    paddingHorizontal: 4,
  },

  savedCard: {
    ...getCardSurface(palette),
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACE.card,
  },
  savedCardBody: { flex: 1, paddingHorizontal: SPACE.card, paddingVertical: 6 },
}));
