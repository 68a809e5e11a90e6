import { getCardSurface } from '@/components/Card';
import { defineStyles } from '@/theme/defineStyles';
import { RADIUS, SPACE, TEXT_VARIANTS } from '@/theme/tokens';

export const METER_HEIGHT = 80;

export const useStyles = defineStyles((palette) => ({
  input: {
    ...getCardSurface(palette),
    ...TEXT_VARIANTS.body,
    minHeight: 162,
    maxHeight: 206,
    padding: SPACE.card,
    paddingTop: SPACE.card,
    color: palette.text,
    textAlignVertical: 'top',
  },
  filledInput: { paddingRight: 56 },
  compactInput: { minHeight: 118, maxHeight: 118 },
  hidden: { display: 'none' },
  focusedInput: { borderColor: palette.accent },
  clearButton: { position: 'absolute', top: 4, right: 8 },
  dictateButton: { position: 'absolute', bottom: 8, right: 8 },
  footnote: { width: '100%', marginTop: -4, fontSize: 12 },

  dictationPanel: {
    minHeight: 300,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.gap,
    paddingVertical: 10,
  },
  meter: {
    alignSelf: 'stretch',
    height: METER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginHorizontal: SPACE.gap,
  },
  meterBar: { width: 4.5, borderRadius: RADIUS.full, backgroundColor: palette.accent },
  elapsedRow: { flexDirection: 'row', alignItems: 'baseline', gap: 6 },
  elapsed: { fontSize: 44 },
  transcribingSpinner: { height: METER_HEIGHT },

  overlay: { flex: 1, justifyContent: 'center', padding: 24 },
  overlayCard: { ...getCardSurface(palette), gap: 8, padding: 24, borderRadius: RADIUS.sheet },
  overlaySpinner: { marginVertical: 10 },
  overlayCancel: { marginTop: SPACE.gap },
}));
