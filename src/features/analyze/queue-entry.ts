import type { SongFile } from '@/core/audio/types';
import type { Song } from '@/data/songs/song';
import { titleFromFileName } from '@/data/songs/title';

import type { FileState } from './file-to-song';

/** A `stopped` file was not finished when the app was last closed, and has to be picked again. */
export type EntryState = FileState | { readonly status: 'waiting' | 'stopped' };

export interface QueueEntry {
  readonly key: number;
  readonly file: SongFile;
  readonly state: EntryState;
}

export const isPending = ({ state }: QueueEntry) => state.status === 'waiting' || state.status === 'running';

export const hasNoBeat = ({ state }: QueueEntry) => state.status === 'failed' && state.problem === 'noPulse';

/** For a file with no beat, it is the song that the player then tapped in under its title. */
export function songOfEntry(entry: QueueEntry, songs: ReadonlyMap<string, Song>): Song | undefined {
  if (entry.state.status === 'saved') return songs.get(entry.state.songId);
  if (!hasNoBeat(entry)) return undefined;
  const fileTitle = titleFromFileName(entry.file.name);
  return [...songs.values()].find(({ source, title }) => source.kind === 'tapped' && title === fileTitle);
}

/** In the order of the files, each song once. */
export const songIdsOf = (entries: readonly QueueEntry[], songs: ReadonlyMap<string, Song>): string[] => [
  ...new Set(entries.flatMap((entry) => songOfEntry(entry, songs)?.id ?? [])),
];

export function countEntries(entries: readonly QueueEntry[], songs: ReadonlyMap<string, Song>) {
  const total = entries.length;
  const pending = entries.filter(isPending).length;
  const ready = entries.filter((entry) => entry.state.status === 'saved' || songOfEntry(entry, songs)).length;
  return { total, pending, ready, finished: total - pending, missed: total - pending - ready };
}
