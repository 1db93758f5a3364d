import { snapshotOf, type ChosenPattern } from '@/core/catalog/chosen-pattern';
import type { Pattern } from '@/core/catalog/types';
import { pedalBpm, speedOfPedalBpm } from '@/core/music/pedal-tempo';
import type { SongDescription } from '@/core/ranking/types';
import { plainLine } from '@/lib/plain-text';

import type { Song } from './song';
import { currentRhythm } from './song-rhythm';
import { songStore } from './song-store';

/** What still fits on the stage view. */
export const MAX_NOTE_LENGTH = 300;

/** A card's song that could not be read has no tempo of its own, and starts from the song's. */
export const choosePattern = (songId: string, pattern: Pattern, bpm: number | null) =>
  songStore.edit(songId, (song) => {
    const rhythm = currentRhythm(song);
    return { chosenPattern: snapshotOf(pattern, bpm ?? pedalBpm(rhythm, rhythm.timeSig)) };
  });

export const forgetChoice = (songId: string) => songStore.edit(songId, () => ({ chosenPattern: null }));

export const setPedalBpm = (songId: string, bpm: number) =>
  songStore.edit(songId, ({ chosenPattern }) => ({
    chosenPattern: chosenPattern ? { ...chosenPattern, pedalBpm: bpm } : undefined,
  }));

export const saveNote = (songId: string, text: string) =>
  songStore.edit(songId, () => ({ notes: plainLine(text) }));

/**
 * The choice after the song's rhythm changed, or undefined when it stays. A pedal tempo that was merely the
 * song's follows it, unless it is still in time at half or double speed. One that the player set is left alone.
 */
export function retimedChoice(before: Song, after: Song): ChosenPattern | undefined {
  const choice = before.chosenPattern;
  if (!choice) return undefined;
  const [old, now] = [before, after].map(currentRhythm);
  const timeSig = choice.beat?.timeSig ?? old.timeSig;
  const speedIn = (rhythm: SongDescription) => speedOfPedalBpm(rhythm, timeSig, choice.pedalBpm);
  const isTempoOf = (rhythm: SongDescription) =>
    pedalBpm(rhythm, timeSig, speedIn(rhythm)) === choice.pedalBpm;
  return isTempoOf(old) && !isTempoOf(now)
    ? { ...choice, pedalBpm: pedalBpm(now, timeSig, speedIn(old)) }
    : undefined;
}
