import { router } from 'expo-router';

import { analyzeSong } from '@/core/analysis/analyze-song';
import type { AnalysisProblem, AnalysisStage } from '@/core/analysis/types';
import { audioDecoder } from '@/core/audio/audio-decoder';
import type { SongFile } from '@/core/audio/types';
import { ENGINE_VERSION } from '@/core/music/rhythm';
import { songFromFile, type NewSong } from '@/data/songs/new-song';
import { saveSong } from '@/data/songs/song-store';
import { discardCopy } from '@/lib/cached-copies';
import { plainLine } from '@/lib/plain-text';
import { createStore } from '@/lib/store';

import { pickSong } from './pick-song';

export type AnalysisRun =
  | { readonly fileName: string; readonly stage: AnalysisStage }
  | { readonly fileName: string; readonly problem: Exclude<AnalysisProblem, 'cancelled'> }
  | { readonly fileName: string; readonly problem: 'notSaved'; readonly unsaved: NewSong };

/** What the Analyze screen shows. */
export const runStore = createStore<AnalysisRun | null>(null);

export const pickingStore = createStore(false);

let controller = new AbortController();

export async function saveAndOpen(song: NewSong, fileName: string): Promise<void> {
  const { signal } = controller;
  runStore.set({ fileName, stage: 'matching' });
  const saved = await saveSong(song);
  if (signal.aborted) return;
  if (!saved.ok) runStore.set({ fileName, problem: saved.problem, unsaved: song });
  else router.replace({ pathname: '/song/[id]', params: { id: song.id } });
}

async function analyze(file: SongFile): Promise<void> {
  const { signal } = controller;
  const fileName = plainLine(file.name);
  const outcome = await analyzeSong(audioDecoder, file, {
    signal,
    onStage: (stage) => runStore.set({ fileName, stage }),
  }).catch(() => ({ ok: false, problem: 'unreadable' }) as const);
  discardCopy(file.uri);
  if (signal.aborted) return;
  if (outcome.ok) {
    const { durationSec, fingerprint } = outcome.audio;
    await saveAndOpen(
      songFromFile(
        { fileName, durationSec, fingerprint },
        { engineVersion: ENGINE_VERSION, rhythm: outcome.rhythm },
      ),
      fileName,
    );
  } else if (outcome.problem !== 'cancelled') runStore.set({ fileName, problem: outcome.problem });
}

/** From the picker to the saved song's Result. Closing the picker changes nothing. */
export async function pickAndAnalyze(): Promise<void> {
  const run = runStore.get();
  if (pickingStore.get() || (run && 'stage' in run)) return;
  pickingStore.set(true);
  const file = await pickSong().catch(() => 'unreadable' as const);
  pickingStore.set(false);
  if (file === null) return;

  controller = new AbortController();
  runStore.set(
    file === 'unreadable'
      ? { fileName: '', problem: file }
      : { fileName: plainLine(file.name), stage: 'decoding' },
  );
  router.navigate('/analyze');
  if (file !== 'unreadable') await analyze(file);
}

export function stopRun(): void {
  controller.abort();
}
