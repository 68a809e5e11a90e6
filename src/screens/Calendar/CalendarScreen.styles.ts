import { defineStyles } from '@/theme/defineStyles';
import { MIN_TOUCH_SIZE, RADIUS } from '@/theme/tokens';

export const useStyles = defineStyles((palette) => ({
  monthHeader: { flexDirection: 'row', alignItems: 'center' },
  monthTitle: { flex: 1 },
  monthName: { fontSize: 24 },
  grid: { gap: 6, marginHorizontal: -6 },
  row: { flexDirection: 'row' },
  cell: { flex: 1, paddingHorizontal: 2.5 },
  day: {
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
  },
  markedDay: { backgroundColor: palette.surfaceRaised },
  today: { borderWidth: 2, borderColor: palette.accent },
  selectedDay: { backgroundColor: palette.accent },
  badge: {
    position: 'absolute',
    top: -4,
    right: -1,
    minWidth: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 3,
    borderRadius: RADIUS.full,
    backgroundColor: palette.text,
  },
  badgeText: { fontSize: 11 },
}));
