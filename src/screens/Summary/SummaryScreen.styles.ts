import { getCardSurface } from '@/components/Card';
import { defineStyles } from '@/theme/defineStyles';
import { RADIUS, SPACE, TEXT_VARIANTS } from '@/theme/tokens';

export const useStyles = defineStyles((palette) => ({
  hero: { alignItems: 'center', paddingTop: SPACE.gap },
  statusCircle: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: palette.work,
  },
  endedEarlyCircle: { backgroundColor: palette.prepare },
  headline: { marginTop: 4, fontSize: 32 },
  total: { marginBottom: -8, fontSize: 88 },
  longTotal: { fontSize: 76 },
  action: { flexBasis: 0 },

  splitBar: { flexDirection: 'row', gap: 3, height: 10 },
  workShare: { minWidth: 10, borderRadius: RADIUS.full, backgroundColor: palette.work },
  restShare: { minWidth: 10, borderRadius: RADIUS.full, backgroundColor: palette.rest },

  noteInput: {
    ...getCardSurface(palette),
    ...TEXT_VARIANTS.body,
    padding: SPACE.card,
    paddingTop: SPACE.card,
    paddingLeft: 46,
    color: palette.text,
    textAlignVertical: 'top',
  },
  noteIcon: { position: 'absolute', top: 15, left: 15, pointerEvents: 'none' },
  pyramid: { marginLeft: 34 },
}));
