import { expect, openApp, shownText, test } from './support/app';
import { expectAccessible } from './support/axe';

test('About leads to the full text of FFmpeg’s licence', async ({ page }) => {
  await openApp(page, [], '/about');
  await page.getByRole('link', { name: 'Read the licences' }).click();
  await page.getByRole('button', { name: /^FFmpeg/ }).click();
  await expect(shownText(page, 'Version 2.1, February 1999')).toBeVisible();
  await expect(shownText(page, 'END OF TERMS AND CONDITIONS')).toHaveCount(1);
  await expectAccessible(page, 'a licence');
});
