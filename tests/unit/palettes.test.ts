import { PALETTES } from '@/theme/palettes';

const PHASE_COLORS = ['work', 'rest', 'prepare', 'cooldown'];
const TEXT_COLORS = ['text', 'textMuted', 'accent', 'danger', ...PHASE_COLORS];
const SURFACE_COLORS = ['background', 'surface', 'surfaceRaised'];

const COLOR_PAIRS = [
  ...TEXT_COLORS.flatMap((text) => SURFACE_COLORS.map((surface) => [text, surface])),
  ...PHASE_COLORS.map((phase) => ['onPhase', phase]),
  ['onAccent', 'accent'],
];

/** Returns the WCAG 2 relative luminance of a "#RRGGBB" color. */
function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hexDigits) => {
    const channel = parseInt(hexDigits, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it.each(Object.entries(PALETTES))('%s has enough contrast for text', (name, palette) => {
  const minRatio = name === 'highContrast' ? 7 : 4.5;

  const failingPairs = COLOR_PAIRS.filter(
    (pair) => getContrastRatio(pair.map((colorName) => palette[colorName])) < minRatio,
  );

  expect(failingPairs).toEqual([]);
});
