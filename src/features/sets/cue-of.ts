import type { TFunction } from 'i18next';

import { describeParts } from '@/components/pattern/describe-reasons';
import type { Catalog } from '@/core/catalog/types';
import type { SongCue } from '@/core/export/song-cue';
import { catalogStore } from '@/data/pedal/catalog-store';
import type { SetSong } from '@/data/sets/set-songs';
import type { Song } from '@/data/songs/song';
import { currentRhythm } from '@/data/songs/song-rhythm';
import { songSetup } from '@/data/songs/song-setup';
import { createPacer } from '@/lib/pacer';

export function cueOf(song: Song, catalog: Catalog, t: TFunction): SongCue {
  const { match, ...setup } = songSetup(song, catalog);
  const { bpm, timeSig } = currentRhythm(song);
  const parts = match && describeParts(match.partCues, t);
  return { ...setup, title: song.title, bpm, timeSig, parts, note: song.notes.trim() };
}

/** Each suggestion takes a ranking, so the screen gets its turns in a long set. */
export async function cuesOf(setSongs: readonly SetSong[], t: TFunction): Promise<SongCue[]> {
  const pace = createPacer();
  const cues: SongCue[] = [];
  for (const { song } of setSongs) {
    cues.push(cueOf(song, catalogStore.get(), t));
    await pace();
  }
  return cues;
}
