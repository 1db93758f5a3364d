import { analyzeSong } from '@/core/analysis/analyze-song';
import type { AnalysisProblem, AnalysisStage, HeardSong } from '@/core/analysis/types';
import { audioDecoder } from '@/core/audio/audio-decoder';
import type { SongFile } from '@/core/audio/types';
import { ENGINE_VERSION } from '@/core/music/rhythm';
import { saveFreshAnalysis } from '@/data/songs/fresh-analysis';
import { songFromFile } from '@/data/songs/new-song';
import type { Song } from '@/data/songs/song';
import { saveSong, songStore } from '@/data/songs/song-store';
import { watchWrite } from '@/lib/failed-write';
import { createQueue } from '@/lib/promises';

import { findKnownSong, isOtherRecording } from './known-song';

export type FileProblem = Exclude<AnalysisProblem, 'cancelled'> | 'notSaved' | 'otherRecording';

export type FileOutcome =
  /** `before` is the song as it was, where the file refreshed one. */
  | { readonly status: 'saved'; readonly songId: string; readonly before?: Song }
  | { readonly status: 'failed'; readonly problem: FileProblem }
  | { readonly status: 'cancelled' };

export type FileState = FileOutcome | { readonly status: 'running'; readonly stage: AnalysisStage };

/** The song that the player picked a file for. */
export interface Target {
  readonly songId: string;
  /** The player has confirmed a file of another length. */
  readonly confirmed?: boolean;
}

interface Options {
  readonly signal: AbortSignal;
  readonly onStage: (stage: AnalysisStage) => void;
  readonly target?: Target;
}

type SavedListener = (songId: string, heard: HeardSong) => Promise<void>;

let onSaved: SavedListener | undefined;

/** The audio is dropped once the listener is done. */
export function whenSongSaved(listener: SavedListener): void {
  onSaved = listener;
}

/** Trying the same file again can help, so its copy is kept. */
export const isForWantOfSpace = (state: { status: string; problem?: FileProblem }) =>
  state.problem === 'notSaved' || state.problem === 'noSpace';

const failure = (problem: FileProblem): FileOutcome => ({ status: 'failed', problem });

async function save(fileName: string, { audio, rhythm }: HeardSong, target?: Target): Promise<FileOutcome> {
  const file = { fileName, durationSec: audio.durationSec, fingerprint: audio.fingerprint };
  const analysis = { engineVersion: ENGINE_VERSION, rhythm };
  const { items } = songStore.get();
  const targeted = target && items.get(target.songId);
  if (targeted && !target.confirmed && isOtherRecording(targeted, file)) return failure('otherRecording');

  const before = targeted ?? findKnownSong([...items.values()], file);
  const song = songFromFile(file, analysis);
  const { ok } = await (before ? saveFreshAnalysis(before.id, file, analysis) : saveSong(song));
  return ok ? { status: 'saved', songId: (before ?? song).id, before } : failure('notSaved');
}

/** For a Cancel that came after the write had begun. */
export async function takeBack(state: FileState): Promise<void> {
  if (state.status !== 'saved') return;
  if (!state.before) return void (await watchWrite(songStore.erase(state.songId)));
  const { source, analysis, correction } = state.before;
  await watchWrite(
    songStore.edit(state.songId, (now) => ({
      source,
      analysis,
      ...((correction ?? now.correction) && { correction }),
    })),
  );
}

async function run(file: SongFile, options: Options): Promise<FileOutcome> {
  const heard = await analyzeSong(audioDecoder, file, options);
  if (!heard.ok) return heard.problem === 'cancelled' ? { status: 'cancelled' } : failure(heard.problem);
  const outcome = await save(file.name, heard, options.target);
  if (outcome.status === 'saved' && !options.signal.aborted) await onSaved?.(outcome.songId, heard);
  if (!options.signal.aborted) return outcome;
  await takeBack(outcome);
  return { status: 'cancelled' };
}

const inTurn = createQueue();

/** Analyzes a file, and saves it as a new song or into the one that it is. Files take turns, so that memory holds one. */
export const fileToSong = (file: SongFile, options: Options): Promise<FileOutcome> =>
  inTurn(() => run(file, options)).catch(() => failure('unreadable'));
