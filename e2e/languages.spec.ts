import { expect, openApp, openTab, radio, shown, shownText, songRow, test, TEXT } from './support/app';
import { anAiResult, aSong } from '../test/support/songs';

test('the chosen language applies at once, to numbers too, and is kept', async ({ page }) => {
  await openApp(page, [aSong({ title: 'Opener' })], '/settings');
  await radio(page, 'Deutsch').click();
  await expect(page.getByRole('heading', { name: 'Einstellungen' })).toBeVisible();
  await openTab(page, 'Songs');
  await songRow(page, 'Opener').click();
  await page.reload();
  await expect(shown(page, 'bpm')).toHaveText('120,0');
  await expect(shownText(page, /^Rock \d/).first()).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'de');
});

for (const [locale, heading] of [
  ['en-GB', 'Songs'],
  ['es-MX', 'Canciones'],
  ['fr-FR', 'Morceaux'],
  ['de-DE', 'Songs'],
  ['ja-JP', 'Songs'],
]) {
  test.describe(`a 320-wide device set to ${locale}`, () => {
    test.use({ locale, viewport: { width: 320, height: 568 } });

    test('gets its language or English, and no text leaves the screen', async ({ page }) => {
      const song = aSong({
        title: 'Donaudampfschifffahrtsgesellschaftskapitän'.repeat(2),
        groove: 'sixteenth',
        meterConfidence: 40,
        grooveConfidence: 40,
        aiResult: anAiResult(),
      });
      await openApp(page, [song]);
      await expect(page.getByRole('heading', { level: 1 })).toHaveText(heading);
      await expect(page.locator('html')).toHaveAttribute('lang', locale === 'ja-JP' ? 'en' : locale);

      for (const path of [
        '/',
        '/pedal',
        '/settings',
        '/about',
        '/sets',
        '/song/new',
        `/song/${song.id}`,
        `/song/${song.id}/rock--rock-1`,
      ]) {
        await openApp(page, [], path);
        const overflowing = () =>
          page
            .locator(`${TEXT}:visible`)
            .evaluateAll((texts) =>
              texts
                .filter(
                  (text) =>
                    !text.closest('[role=radiogroup]') && text.getBoundingClientRect().right > innerWidth,
                )
                .map(({ textContent }) => textContent),
            );
        await expect.poll(overflowing, { message: path }).toEqual([]);
      }
    });
  });
}
