import type { Song } from '@/data/songs/song';

import type { SetEntry, SongSet } from './song-set';

export interface SetSong {
  readonly entry: SetEntry;
  readonly song: Song;
}

/** In playing order, without the songs that were deleted. */
export const songsOfSet = ({ entries }: SongSet, songs: ReadonlyMap<string, Song>): SetSong[] =>
  entries.flatMap((entry) => {
    const song = songs.get(entry.songId);
    return song ? { entry, song } : [];
  });

/** A song without a file has no known length, so it is counted apart. */
export function runningTime(setSongs: readonly SetSong[]): { seconds: number; untimed: number } {
  const lengths = setSongs.flatMap(({ song: { source } }) =>
    source.kind === 'file' ? source.durationSec : [],
  );
  return {
    seconds: lengths.reduce((sum, length) => sum + length, 0),
    untimed: setSongs.length - lengths.length,
  };
}
