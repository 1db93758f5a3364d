import type { FileSource, Song } from '@/data/songs/song';

export type FileFacts = Omit<FileSource, 'kind'>;

/** Versions of the app count a file's last frame differently. */
const SAME_FILE_SECONDS = 0.25;
/** Another rip or master of a recording differs by its gaps and its fade. */
const SAME_RECORDING_SECONDS = 10;

/** The song that was analyzed from this file, under any name. One stored without a fingerprint is known by name and length. */
export function findKnownSong(songs: readonly Song[], file: FileFacts): Song | undefined {
  const find = (matches: (source: FileSource) => boolean) =>
    songs.find(({ source }) => source.kind === 'file' && matches(source));
  return (
    find(({ fingerprint }) => fingerprint === file.fingerprint) ??
    find(
      ({ fingerprint, fileName, durationSec }) =>
        fingerprint === undefined &&
        fileName.normalize() === file.fileName.normalize() &&
        Math.abs(durationSec - file.durationSec) < SAME_FILE_SECONDS,
    )
  );
}

export const isOtherRecording = ({ source }: Song, file: FileFacts) =>
  source.kind === 'file' && Math.abs(source.durationSec - file.durationSec) > SAME_RECORDING_SECONDS;
