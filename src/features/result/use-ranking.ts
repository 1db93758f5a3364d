import type { Catalog } from '@/core/catalog/types';
import { rankPatterns } from '@/core/ranking/rank-patterns';
import type { RankItem, SongDescription } from '@/core/ranking/types';
import { catalogStore } from '@/data/pedal/catalog-store';
import type { Song } from '@/data/songs/song';
import { currentRhythm } from '@/data/songs/song-rhythm';
import { useStore } from '@/hooks/use-store';

interface Ranked {
  readonly rhythm: SongDescription;
  readonly catalog: Catalog;
  readonly ranking: readonly RankItem[];
}

// The latest alone: a song's Result and Pattern screens share it, and one for every song would fill the memory.
let latest: Ranked | undefined;

function rank(rhythm: SongDescription, catalog: Catalog): Ranked {
  if (latest?.rhythm !== rhythm || latest.catalog !== catalog)
    latest = { rhythm, catalog, ranking: rankPatterns(rhythm, catalog) };
  return latest;
}

/** The song as corrected, and the catalog in use ranked for it at today's addresses. */
export const useRanking = (song: Song) => rank(currentRhythm(song), useStore(catalogStore));
