import { getCardSurface } from '@/components/Card';
import { defineStyles } from '@/theme/defineStyles';
import { RADIUS, SPACE } from '@/theme/tokens';

export const useStyles = defineStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.background },
  content: { flex: 1, paddingHorizontal: SPACE.screen },
  inert: { pointerEvents: 'none' },
  fill: { flex: 1 },

  header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.gap },
  progressRow: { flexDirection: 'row', height: 6, overflow: 'hidden', borderRadius: RADIUS.full },
  progressUnit: { backgroundColor: palette.surfaceRaised },
  doneUnit: { opacity: 0.42 },

  dialArea: { flex: 1, justifyContent: 'center', marginTop: 6 },
  caption: { alignItems: 'center', justifyContent: 'center' },
  restRow: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  restButton: { flexGrow: 0, paddingHorizontal: 18 },
  restLabel: { flexShrink: 1, paddingHorizontal: 6 },

  upNext: {
    ...getCardSurface(palette),
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.gap,
    paddingHorizontal: SPACE.card,
  },

  upNextAmount: { maxWidth: '45%' },

  controls: { flex: 1, justifyContent: 'flex-end', gap: 8 },
  doneButton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    borderRadius: RADIUS.full,
    backgroundColor: palette.work,
  },
  doneLabel: { fontSize: 34 },
  setButtonRow: { flexDirection: 'row', gap: 8 },
  setButton: { flex: 1, paddingHorizontal: 0 },
  lockedHint: {
    ...getCardSurface(palette),
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACE.card,
    borderStyle: 'dashed',
  },
}));
