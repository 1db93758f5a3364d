import { router } from 'expo-router';

import type { SongFile } from '@/core/audio/types';
import { discardCopy } from '@/lib/cached-copies';
import { goBack } from '@/lib/navigation';
import { createStore } from '@/lib/store';

import { fileToSong, takeBack, type FileState, type Target } from './file-to-song';

export interface AnalysisRun {
  readonly file: SongFile;
  readonly target?: Target;
  readonly state: FileState;
}

/** The one file that the Analyze screen shows. */
export const runStore = createStore<AnalysisRun | null>(null);

/** The title of a song that a picked file turned out to be. */
export const knownTitleStore = createStore<string | null>(null);

let controller = new AbortController();

/** From one file to its song's Result. */
export async function runFile(file: SongFile, target?: Target): Promise<void> {
  const { signal } = (controller = new AbortController());
  const show = (state: FileState) => runStore.set({ file, target, state });
  show({ status: 'running', stage: 'decoding' });
  const outcome = await fileToSong(file, {
    signal,
    target,
    onStage: (stage) => show({ status: 'running', stage }),
  });
  if (signal.aborted) return;
  show(outcome);
  if (outcome.status !== 'saved') return;
  discardCopy(file.uri);
  if (outcome.songId === target?.songId) return goBack();
  knownTitleStore.set(outcome.before?.title ?? null);
  router.replace({ pathname: '/song/[id]', params: { id: outcome.songId } });
}

export function retryRun(): void {
  const run = runStore.get();
  if (run?.state.status !== 'failed') return;
  const confirmed = run.target?.confirmed || run.state.problem === 'otherRecording';
  void runFile(run.file, run.target && { ...run.target, confirmed });
}

/** Stops a run that is under way, and lets go of its file. */
export function endRun(): void {
  controller.abort();
  const run = runStore.get();
  if (run) discardCopy(run.file.uri);
  runStore.set(null);
}

/** The button stays in reach while the Result slides in, and then still means that nothing is kept. */
export function cancelRun(): void {
  controller.abort();
  const run = runStore.get();
  if (run) void takeBack(run.state);
  if (run?.state.status !== 'saved' || !run.target) goBack();
}
