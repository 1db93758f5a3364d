import { snapshotOf, type ChosenPattern } from '@/core/catalog/chosen-pattern';
import { catalogStore } from '@/data/pedal/catalog-store';
import type { Song } from '@/data/songs/song';
import { songSetup } from '@/data/songs/song-setup';
import { songStore } from '@/data/songs/song-store';
import { createPacer } from '@/lib/pacer';

/** Makes each song's suggestion the player's choice, in one write. One with no pedal tempo stays a suggestion. */
export async function keepSuggestions(songs: readonly Song[]) {
  const pace = createPacer();
  const choices = new Map<string, ChosenPattern>();
  for (const song of songs) {
    const { match, pedalBpm } = songSetup(song, catalogStore.get());
    if (match && pedalBpm !== null) choices.set(song.id, snapshotOf(match.pattern, pedalBpm));
    await pace();
  }
  const stillOpen = [...choices].filter(([id]) => songStore.get().items.get(id)?.chosenPattern === null);
  return songStore.put(Object.fromEntries(stillOpen.map(([id, chosenPattern]) => [id, { chosenPattern }])));
}
