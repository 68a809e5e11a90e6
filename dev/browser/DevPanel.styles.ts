import { StyleSheet } from 'react-native';

import { PALETTES } from '@/theme/palettes';

const palette = PALETTES.dark;

/** Narrower than the screen margin, so that the handle covers no control. */
const HANDLE_WIDTH = 10;

export const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  handle: { width: HANDLE_WIDTH, height: 56, alignItems: 'flex-end', justifyContent: 'center' },
  handleBar: {
    width: 3,
    height: 36,
    borderTopLeftRadius: 3,
    borderBottomLeftRadius: 3,
    backgroundColor: palette.textMuted,
    opacity: 0.4,
  },
  panel: {
    width: 270,
    maxHeight: '60%',
    borderRadius: 16,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
  },
  panelContent: { padding: 14, gap: 12 },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  list: { gap: 6 },
  heading: { color: palette.text, fontSize: 14, fontWeight: '700' },
  text: { color: palette.text, fontSize: 13 },
  detail: { color: palette.textMuted, fontSize: 12 },
  button: { padding: 10, borderRadius: 20, alignItems: 'center', backgroundColor: palette.accent },
  buttonPressed: { opacity: 0.7 },
  buttonLabel: { color: palette.onAccent, fontSize: 13, fontWeight: '700' },
});
