import { locateChoice, type ChoiceOnPedal, type ChosenPattern } from '@/core/catalog/chosen-pattern';
import { pedalAddress, type PedalAddress } from '@/core/catalog/pedal-address';
import type { Catalog, Pattern } from '@/core/catalog/types';
import { speedOfPedalBpm } from '@/core/music/pedal-tempo';
import { ratePattern, suggestPattern } from '@/core/ranking/rank-patterns';
import type { RankItem, SongDescription } from '@/core/ranking/types';
import { memoize } from '@/lib/memoize';

import type { Song } from './song';
import { currentRhythm } from './song-rhythm';

/** What to set on the pedal for a song. */
export interface SongSetup {
  /** Anything but `suggested` is the player's own choice. */
  readonly status: 'suggested' | ChoiceOnPedal['status'];
  readonly name: string;
  readonly folder: string;
  /** Null when the choice is missing or ambiguous, or its folder's number is unknown. */
  readonly address: PedalAddress | null;
  /** Null only for a suggestion whose file on the card could not be read. */
  readonly pedalBpm: number | null;
  /** The pattern against the song, with its speed and part cues. Null when the choice is missing or ambiguous. */
  readonly match: RankItem | null;
}

const placeOf = (pattern: Pattern) => ({
  name: pattern.name,
  folder: pattern.folder,
  address: pedalAddress(pattern),
});

function chosenSetup(choice: ChosenPattern, rhythm: SongDescription, catalog: Catalog): SongSetup {
  const { name, folder, pedalBpm } = choice;
  const located = locateChoice(choice, catalog);
  if (!('pattern' in located))
    return { status: located.status, name, folder, address: null, pedalBpm, match: null };
  const { status, pattern } = located;
  const speed = pattern.role === 'unread' ? 'same' : speedOfPedalBpm(rhythm, pattern.timeSig, pedalBpm);
  return { status, ...placeOf(pattern), pedalBpm, match: ratePattern(rhythm, pattern, speed) };
}

function findSetup(song: Song, catalog: Catalog): SongSetup {
  const rhythm = currentRhythm(song);
  if (song.chosenPattern) return chosenSetup(song.chosenPattern, rhythm, catalog);
  const match = suggestPattern(rhythm, song.title, catalog);
  return { status: 'suggested', ...placeOf(match.pattern), pedalBpm: match.pedalBpm, match };
}

const setupsIn = memoize(
  (catalog: Catalog) => memoize((song: Song) => findSetup(song, catalog), new WeakMap()),
  new WeakMap(),
);

/** The chosen pattern at today's address, or else the suggestion. The same object until song or catalog change. */
export const songSetup = (song: Song, catalog: Catalog): SongSetup => setupsIn(catalog)(song);
