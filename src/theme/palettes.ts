export interface Palette {
  background: string;
  surface: string;
  surfaceRaised: string;
  outline: string;
  text: string;
  textMuted: string;
  accent: string;
  onAccent: string;
  work: string;
  rest: string;
  prepare: string;
  cooldown: string;
  onPhase: string;
  danger: string;
}

export const PALETTES = {
  dark: {
    background: '#000000',
    surface: '#141417',
    surfaceRaised: '#232328',
    outline: '#2A2A30',
    text: '#F7F7F8',
    textMuted: '#A5A5AF',
    accent: '#FF9457',
    onAccent: '#1A0A00',
    work: '#3DDC84',
    rest: '#62B2FF',
    prepare: '#FFC542',
    cooldown: '#B9A2FF',
    onPhase: '#000000',
    danger: '#FF7A7A',
  },
  light: {
    background: '#F6F5F2',
    surface: '#FFFFFF',
    surfaceRaised: '#ECEAE5',
    outline: '#E0DED8',
    text: '#17171A',
    textMuted: '#5F5F68',
    accent: '#B8400B',
    onAccent: '#FFFFFF',
    work: '#0B7540',
    rest: '#1661BE',
    prepare: '#8A5A00',
    cooldown: '#6544C9',
    onPhase: '#FFFFFF',
    danger: '#BE2626',
  },
  calm: {
    background: '#EDF2EC',
    surface: '#F9FBF7',
    surfaceRaised: '#DFE8DE',
    outline: '#D0DCCF',
    text: '#1D2B26',
    textMuted: '#50625A',
    accent: '#2C6A5B',
    onAccent: '#FFFFFF',
    work: '#2F6B3F',
    rest: '#386285',
    prepare: '#7F5A1C',
    cooldown: '#66558F',
    onPhase: '#FFFFFF',
    danger: '#A63A32',
  },
  volt: {
    background: '#0A0C14',
    surface: '#151927',
    surfaceRaised: '#222840',
    outline: '#2A3150',
    text: '#F4F7FF',
    textMuted: '#A3ACC9',
    accent: '#D4FF3A',
    onAccent: '#101400',
    work: '#D4FF3A',
    rest: '#45D9FF',
    prepare: '#FFB43A',
    cooldown: '#D59BFF',
    onPhase: '#0A0C14',
    danger: '#FF7B93',
  },
  highContrast: {
    background: '#000000',
    surface: '#000000',
    surfaceRaised: '#1C1C1C',
    outline: '#FFFFFF',
    text: '#FFFFFF',
    textMuted: '#FFFFFF',
    accent: '#FFE600',
    onAccent: '#000000',
    work: '#4DFF88',
    rest: '#66E0FF',
    prepare: '#FFE600',
    cooldown: '#E3C2FF',
    onPhase: '#000000',
    danger: '#FFA3A3',
  },
} satisfies Record<string, Palette>;

export type ColorName = keyof Palette;

/** Dims the screen behind a dialog, sheet or drawer in every palette. */
export const SCRIM_COLOR = '#000000A6';

export function isDarkPalette(palette: Palette): boolean {
  return palette !== PALETTES.light && palette !== PALETTES.calm;
}
