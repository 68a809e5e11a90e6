import path from 'node:path';

import { chromium } from '@playwright/test';
import which from 'which';

import { PALETTES } from '@/theme/palettes';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/icons');
const RING_RADIUS = 42;
const RING_SWEEP_RADIANS = (285 * Math.PI) / 180;

interface Icon {
  sizePx: number;
  /** Width of the mark as a fraction of the image. */
  markScale: number;
  color: string;
  /** Transparent when omitted. `cornerRadius` is a percentage of the width. */
  background?: { color: string; cornerRadius: number };
}

const { dark, light } = PALETTES;

const ICONS: Record<string, Icon> = {
  app: {
    sizePx: 1024,
    markScale: 0.72,
    color: dark.accent,
    background: { color: dark.background, cornerRadius: 0 },
  },
  // Android launchers show only the central two thirds of these two layers.
  adaptive: { sizePx: 1024, markScale: 0.5, color: dark.accent },
  monochrome: { sizePx: 1024, markScale: 0.5, color: 'white' },
  notification: { sizePx: 96, markScale: 0.94, color: 'white' },
  'splash-light': { sizePx: 512, markScale: 1, color: light.accent },
  'splash-dark': { sizePx: 512, markScale: 1, color: dark.accent },
  favicon: {
    sizePx: 96,
    markScale: 0.8,
    color: dark.accent,
    background: { color: dark.background, cornerRadius: 22 },
  },
};

function buildSvg({ markScale, color, background }: Icon): string {
  const ringEndX = 50 + RING_RADIUS * Math.sin(RING_SWEEP_RADIANS);
  const ringEndY = 50 - RING_RADIUS * Math.cos(RING_SWEEP_RADIANS);

  return `
    <svg viewBox="0 0 100 100" style="position: fixed; inset: 0">
      <rect width="100" height="100" rx="${background?.cornerRadius ?? 0}"
        fill="${background?.color ?? 'none'}" />
      <g transform="translate(50 50) scale(${markScale}) translate(-50 -50)"
        fill="none" stroke="${color}" stroke-linecap="round">
        <path stroke-width="11"
          d="M50 ${50 - RING_RADIUS} A${RING_RADIUS} ${RING_RADIUS} 0 1 1 ${ringEndX} ${ringEndY}" />
        <path stroke-width="8.5" d="M32 35H68 M32 50H68 M32 65H53" />
      </g>
    </svg>`;
}

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: await which('chromium') });
  const page = await browser.newPage();

  for (const [name, icon] of Object.entries(ICONS)) {
    await page.setViewportSize({ width: icon.sizePx, height: icon.sizePx });
    await page.setContent(buildSvg(icon));
    const outputPath = path.join(OUTPUT_DIRECTORY, `${name}.png`);
    await page.screenshot({ path: outputPath, omitBackground: true });
  }

  await browser.close();
}

void generateIcons();
