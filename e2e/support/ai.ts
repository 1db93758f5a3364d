import type { Page } from '@playwright/test';

import { test as base, button, expect, openTab, shownText, songRow } from './app';
import { startAiStandIn, VALID_KEY } from '../../test/support/ai-stand-in';

/** With the provider's address routed to the stand-in on loopback, whether or not the test asks for `ai`. */
export const test = base.extend<{ ai: Awaited<ReturnType<typeof startAiStandIn>> }>({
  ai: [
    async ({ context }, provide) => {
      const ai = await startAiStandIn();
      await ai.serve(context);
      await provide(ai);
      await ai.close();
    },
    { auto: true },
  ],
});

export const keyField = (page: Page) => page.getByLabel('Anthropic API key');

/** From any tab, and back to Songs. A browser forgets the key when the page loads again. */
export async function saveKey(page: Page, key = VALID_KEY) {
  await openTab(page, 'Settings');
  await keyField(page).fill(key);
  await button(page, 'Save').click();
  await expect(shownText(page, 'Key saved')).toBeVisible();
  await openTab(page, 'Songs');
}

export async function openWithKey(page: Page, title: string, key = VALID_KEY) {
  await saveKey(page, key);
  await songRow(page, title).click();
}
