import type { Page } from '@playwright/test';

import { button, expect, shown } from './app';

export interface RankingRow {
  rank: number;
  name: string;
  folder: string;
  score: number;
  badge: string;
  pedalTempo: string;
}

/** The rows that the list holds at this moment, which are those near the screen. */
export async function drawnRows(page: Page): Promise<RankingRow[]> {
  const rows = await shown(page, 'pattern-row').evaluateAll((elements) =>
    elements.map((row) => {
      const text = (id: string) => row.querySelector(`[data-testid=${id}]`)!.textContent;
      return {
        rank: Number(text('rank')),
        name: text('pattern-name'),
        folder: text('pattern-folder'),
        score: parseFloat(text('score')),
        badge: text('midi-badge'),
        pedalTempo: text('pedal-tempo'),
      };
    }),
  );
  return rows.sort((a, b) => a.rank - b.rank);
}

export const topRow = async (page: Page): Promise<RankingRow | undefined> =>
  (await drawnRows(page)).find(({ rank }) => rank === 1);

/** Scrolls the Result from its top to its end, and returns every row that came by. */
export async function wholeRanking(page: Page): Promise<RankingRow[]> {
  const list = shown(page, 'ranking');
  const rows = new Map<number, RankingRow>();
  const scrollTo = (top: number) =>
    list.evaluate(async (frame, offset) => {
      const scroller = [frame, ...frame.querySelectorAll('*')].find(
        (element) => getComputedStyle(element).overflowY === 'auto',
      )!;
      scroller.scrollTop = offset;
      await new Promise((resolve) => setTimeout(resolve, 120));
      return scroller.scrollHeight > offset;
    }, top);

  await expect(shown(page, 'pattern-row').first()).toBeVisible();
  const step = page.viewportSize()!.height * 0.8;
  for (let top = 0, more = true; more; top += step) {
    more = await scrollTo(top);
    for (const row of await drawnRows(page)) rows.set(row.rank, row);
  }
  return [...rows.values()].sort((a, b) => a.rank - b.rank);
}

/** Opens the full list, which must hold `total` rows by falling score, each at an address of its own. */
export async function expectWholeCatalog(page: Page, total: number) {
  await button(page, `Show all ${total}`).click();
  const rows = await wholeRanking(page);
  expect(rows.map(({ rank }) => rank)).toEqual(Array.from({ length: total }, (_, index) => index + 1));
  expect(new Set(rows.map(({ badge }) => badge)).size).toBe(total);
  const scores = rows.map(({ score }) => score);
  expect(scores).toEqual([...scores].sort((a, b) => b - a));
}
