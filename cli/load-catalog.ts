import { openAsBlob } from 'node:fs';
import { readdir, stat } from 'node:fs/promises';
import { join } from 'node:path';

import { buildCatalog } from '@/core/catalog/build-catalog';
import { MAX_CARD_SONGS, readCard } from '@/core/catalog/card/read-card';
import type { CardDirectory, CardEntry, CardProblem } from '@/core/catalog/card/types';
import { bundledCatalog } from '@/core/catalog/catalog';
import type { Catalog } from '@/core/catalog/types';

const CARD_PROBLEMS: Record<CardProblem, string> = {
  notACard: 'This is not a BeatBuddy card or its SONGS folder',
  damagedIndex: "The card's index is damaged",
  noSongs: 'The card has no songs',
  tooManySongs: `The card has more than ${MAX_CARD_SONGS} songs`,
  unreadable: 'The card could not be read',
  cancelled: 'Cancelled',
};

async function cardEntry(folder: string, name: string): Promise<CardEntry> {
  const path = join(folder, name);
  const isFolder = (await stat(path).catch(() => null))?.isDirectory();
  return isFolder ? { name, ...cardDirectory(path) } : { name, open: () => openAsBlob(path) };
}

const cardDirectory = (path: string): CardDirectory => ({
  list: async () => Promise.all((await readdir(path)).map((name) => cardEntry(path, name))),
});

export async function loadCatalog(cardPath: string | null): Promise<Catalog> {
  if (cardPath === null) return bundledCatalog;
  const outcome = await readCard(cardDirectory(cardPath));
  if (!outcome.ok) {
    const where = outcome.folder === undefined ? '' : ` in the folder ${outcome.folder}`;
    throw new Error(`${cardPath}: ${CARD_PROBLEMS[outcome.problem]}${where}`);
  }
  const { folders, unreadCount, unaddressableCount } = outcome.card;
  if (unreadCount > 0) console.error(`Song files that could not be read: ${unreadCount}`);
  if (unaddressableCount > 0) console.error(`Songs left out, past a folder's 128th: ${unaddressableCount}`);
  return buildCatalog('card', folders);
}
