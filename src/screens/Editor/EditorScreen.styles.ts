import { defineStyles } from '@/theme/defineStyles';
import { MIN_TOUCH_SIZE, SPACE } from '@/theme/tokens';

export const useStyles = defineStyles(() => ({
  startButton: { flexGrow: 3 },

  overview: { gap: SPACE.gap, marginBottom: SPACE.gap },
  fullWidth: { minWidth: '100%' },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'flex-start',
    gap: 8,
  },
  nameButton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: MIN_TOUCH_SIZE,
  },
  name: { flexShrink: 1, fontSize: 30 },
  longName: { fontSize: 22 },
  nameInput: { flex: 1 },
  totalsRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 6,
    marginVertical: -4,
  },
  total: { fontSize: 32 },
  volume: { marginLeft: 'auto' },

  exerciseRow: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    marginLeft: -SPACE.card,
    marginRight: -SPACE.card,
  },
  rowControl: { width: MIN_TOUCH_SIZE, height: 66, alignItems: 'center', justifyContent: 'center' },
  exerciseBody: { flex: 1, marginHorizontal: -4, paddingVertical: 3 },
  blockGap: {
    minHeight: SPACE.gap,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
  },
  restText: { paddingVertical: 7 },
}));
