import { chromium } from '@playwright/test';

import { chromiumPath } from './chromium-path';
import { accentGradient, colors } from '../src/constants/theme';

/** One bar of a backbeat on a drum head: kicks hang low on 1 and 3, snares stand high on 2 and 4. */
function mark(scale: number): string {
  const hits = [0, 1, 2, 3].map(
    (beat) =>
      `<rect x="${-31.5 + beat * 17.5}" y="${beat % 2 ? -27 : -8}" width="10.5" height="35" rx="5.25"/>`,
  );
  return `<g transform="scale(${scale})">
    <circle r="50" fill="url(#accent)"/><g fill="${colors.onAccent}">${hits.join('')}</g>
  </g>`;
}

const IMAGES = [
  { file: 'icon.png', pixels: 1024, scale: 0.76, opaque: true },
  // Android's launchers may crop all but the middle 61%.
  { file: 'adaptive-icon.png', pixels: 1024, scale: 0.52, opaque: false },
  { file: 'splash.png', pixels: 512, scale: 1, opaque: false },
  { file: 'favicon.png', pixels: 48, scale: 1, opaque: false },
];

async function main() {
  const browser = await chromium.launch({ executablePath: chromiumPath });
  for (const { file, pixels, scale, opaque } of IMAGES) {
    const page = await browser.newPage({ viewport: { width: pixels, height: pixels } });
    await page.setContent(`<body style="margin:0;background:${opaque ? colors.page : 'none'}">
      <svg viewBox="-50 -50 100 100" style="display:block">
        <linearGradient id="accent" x2="0" y2="1">
          <stop stop-color="${accentGradient[0]}"/><stop offset="1" stop-color="${accentGradient[1]}"/>
        </linearGradient>
        ${mark(scale)}
      </svg>`);
    await page.screenshot({ path: `assets/${file}`, omitBackground: !opaque });
  }
  await browser.close();
}

void main();
