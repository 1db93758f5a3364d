import type { Page } from '@playwright/test';

import { button, expect, radio } from './app';
import { openedSheet } from './sets';

export async function openCorrections(page: Page) {
  await button(page, 'Correct').click();
  return openedSheet(page, 'Correct the analysis');
}

export async function closeSheet(page: Page) {
  await button(page.getByRole('dialog'), 'Close').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

export async function pickStyle(page: Page, name: string) {
  await page.getByRole('button', { name: /^Style: / }).click();
  await openedSheet(page, 'Style');
  await radio(page, name).click();
  await expect(button(page, `Style: ${name}`)).toBeVisible();
}

/** The taps carry their own times, so a busy machine does not change the tempo. */
export async function tapTempo(page: Page, bpm: number, taps = 6) {
  await button(page, 'Tap tempo').hover();
  const { x, y } = (await button(page, 'Tap tempo').boundingBox())!;
  const browser = await page.context().newCDPSession(page);
  const start = Date.now() / 1000;
  for (let tap = 0; tap < taps; tap++) {
    for (const type of ['mousePressed', 'mouseReleased'] as const) {
      const place = { x: x + 20, y: y + 20, button: 'left', clickCount: tap + 1 } as const;
      await browser.send('Input.dispatchMouseEvent', { type, ...place, timestamp: start + (tap * 60) / bpm });
    }
  }
}
