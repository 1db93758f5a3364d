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

test('packages under one licence share a short row, which opens to name them all', async ({ page }) => {
  await openApp(page, [], '/licences');
  const row = page.getByRole('button', { name: /^@expo\/\S+ and \d+ more/ }).first();
  await expect(row).toBeVisible();
  await expect(shownText(page, 'expo-secure-store')).toHaveCount(0);
  await row.click();
  await expect(shownText(page, 'expo-secure-store')).toBeVisible();
});
