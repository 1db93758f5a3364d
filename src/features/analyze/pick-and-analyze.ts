import { router } from 'expo-router';

import type { SongFile } from '@/core/audio/types';
import { createStore } from '@/lib/store';

import { endRun, runFile, runStore } from './analysis-run';
import { addToQueue } from './file-queue';
import type { Target } from './file-to-song';
import { pickSongs } from './pick-songs';

export const pickingStore = createStore(false);

/** Stands for a pick that the system could not hand over, and fails as any unreadable file does. */
const LOST_FILE: SongFile = { uri: '', name: '' };

async function pick(multiple: boolean): Promise<SongFile[]> {
  if (pickingStore.get() || runStore.get()?.state.status === 'running') return [];
  pickingStore.set(true);
  const files = await pickSongs(multiple).catch(() => [LOST_FILE]);
  pickingStore.set(false);
  return files;
}

function analyzeOne(file: SongFile, target?: Target): void {
  endRun();
  void runFile(file, target);
  router.navigate('/analyze');
}

/** One file goes to the Analyze screen, and several to the queue. Closing the picker changes nothing. */
export async function pickAndAnalyze(): Promise<void> {
  const files = await pick(true);
  if (files.length === 1) analyzeOne(files[0]);
  if (files.length < 2) return;
  addToQueue(files);
  if (router.canDismiss()) router.dismissAll();
}

export const pickMoreForQueue = async () => addToQueue(await pick(true));

/** Gives a tapped, restored or older song its analysis and its sound, and returns to the screen that asked. */
export async function pickFileFor(songId: string): Promise<void> {
  const [file] = await pick(false);
  if (file) analyzeOne(file, { songId });
}
