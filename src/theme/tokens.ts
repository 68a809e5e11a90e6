import type { TextStyle } from 'react-native';

import type { StepKind } from '@/core/workout/step';

import type { ColorName } from './palettes';

export const SPACE = { screen: 16, card: 14, gap: 12 } as const;
export const RADIUS = { field: 14, card: 16, tile: 20, sheet: 28, full: 999 } as const;
export const MIN_TOUCH_SIZE = 44;
export const MOTION_MS = 200;

/** Each weight is its own family: Android ignores a custom font that also has a `fontWeight`. */
export const FONTS = {
  regular: 'Barlow_400Regular',
  semibold: 'Barlow_600SemiBold',
  bold: 'Barlow_700Bold',
  condensed: 'BarlowCondensed_700Bold',
} as const;

export const TEXT_VARIANTS = {
  title: { fontFamily: FONTS.condensed, fontSize: 28 },
  numeral: { fontFamily: FONTS.condensed, fontSize: 24, fontVariant: ['tabular-nums'] },
  rowTitle: { fontFamily: FONTS.semibold, fontSize: 17 },
  button: { fontFamily: FONTS.bold, fontSize: 17 },
  label: { fontFamily: FONTS.bold, fontSize: 15 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  detail: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 18 },
  caption: { fontFamily: FONTS.regular, fontSize: 13 },
  overline: {
    fontFamily: FONTS.bold,
    fontSize: 12,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export const KIND_COLORS: Record<StepKind, ColorName> = {
  work: 'work',
  set: 'work',
  round: 'work',
  rest: 'rest',
  corner: 'rest',
  warmup: 'prepare',
  cooldown: 'cooldown',
};
