import { defineStyles } from '@/theme/defineStyles';
import { RADIUS } from '@/theme/tokens';

export const useStyles = defineStyles((palette) => ({
  hapticsRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
    paddingVertical: 10,
  },
  hapticsChoices: { minWidth: 180 },
  swatches: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  swatch: {
    flexGrow: 1,
    flexBasis: '30%',
    justifyContent: 'space-between',
    gap: 8,
    minHeight: 78,
    padding: 10,
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderColor: palette.outline,
  },
  selectedSwatch: { borderColor: palette.accent },
  swatchIcons: { flexDirection: 'row', justifyContent: 'space-between' },
  swatchName: { fontSize: 14 },
  deleteRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: 56,
  },
}));
