import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { expect } from './app';

export async function expectAccessible(page: Page, state: string) {
  // Something that is fading in, or back from a press, does not have its colours yet.
  await page.waitForFunction(
    () =>
      document.getAnimations().every(({ effect }) => effect.getTiming().iterations === Infinity) &&
      !document.querySelector('[role][style*="scale(0."]'),
  );
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const found = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html.slice(0, 200)}`),
  );
  expect.soft(found, state).toEqual([]);
}
