import { defineStyles } from '@/theme/defineStyles';
import { RADIUS, SPACE } from '@/theme/tokens';

export const useStyles = defineStyles((palette) => ({
  modal: { justifyContent: 'flex-end', marginBottom: 0 },
  sheet: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    marginHorizontal: -1,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: 62,
    paddingTop: 4,
    paddingLeft: SPACE.screen,
    paddingRight: 8,
  },
  inputRow: { flexDirection: 'row', gap: 10 },
  rows: { marginTop: -6 },
  labelInput: { flex: 5 },
  loadInput: { flex: 2, minWidth: 104 },
  formError: { width: '100%', alignItems: 'center', marginVertical: -8 },
}));
