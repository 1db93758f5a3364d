import type { SongFile } from '@/core/audio/types';
import { discardCopy } from '@/lib/cached-copies';
import { createStore } from '@/lib/store';

import { fileToSong, isForWantOfSpace } from './file-to-song';
import { isPending, type EntryState, type QueueEntry } from './queue-entry';
import { readUnfinished, storeUnfinished } from './unfinished-queue';

export const queueStore = createStore<readonly QueueEntry[]>([]);

export const queueOpenStore = createStore(false);

let nextKey = 0;
let underWay: { readonly key: number; readonly controller: AbortController } | null = null;

const withState = (keys: readonly number[], state: EntryState) =>
  queueStore.get().map((entry) => (keys.includes(entry.key) ? { ...entry, state } : entry));

async function work({ key, file }: QueueEntry): Promise<void> {
  const controller = new AbortController();
  underWay = { key, controller };
  const outcome = await fileToSong(file, {
    signal: controller.signal,
    onStage: (stage) => queueStore.set(withState([key], { status: 'running', stage })),
  });
  if (!isForWantOfSpace(outcome)) discardCopy(file.uri);
  underWay = null;
  change(withState([key], outcome));
}

function change(entries: readonly QueueEntry[]): void {
  queueStore.set(entries);
  storeUnfinished(entries);
  const next = entries.find(({ state }) => state.status === 'waiting');
  if (next && !underWay) void work(next);
}

/** A file that gave no song the last time takes its old place, so that the order holds. */
export function addToQueue(files: readonly SongFile[]): void {
  if (files.length === 0) return;
  const entries = [...queueStore.get()];
  for (const file of files) {
    const place = entries.findIndex(
      (entry) => entry.file.name === file.name && !isPending(entry) && entry.state.status !== 'saved',
    );
    if (place >= 0) discardCopy(entries[place].file.uri);
    entries[place < 0 ? entries.length : place] = { key: nextKey++, file, state: { status: 'waiting' } };
  }
  change(entries);
  queueOpenStore.set(true);
}

export function cancelEntries(entries: readonly QueueEntry[]): void {
  const pending = queueStore
    .get()
    .filter((entry) => isPending(entry) && entries.some(({ key }) => key === entry.key));
  for (const { key, file } of pending) {
    if (key === underWay?.key) underWay.controller.abort();
    else discardCopy(file.uri);
  }
  change(
    withState(
      pending.map(({ key }) => key),
      { status: 'cancelled' },
    ),
  );
}

/** Queues again the files that failed for want of space. */
export function retryUnsaved(): void {
  const unsaved = queueStore.get().filter(({ state }) => isForWantOfSpace(state));
  change(
    withState(
      unsaved.map(({ key }) => key),
      { status: 'waiting' },
    ),
  );
}

/** A queue at work goes on behind the screen. A finished one has been seen, and is forgotten. */
export function closeQueue(): void {
  queueOpenStore.set(false);
  const entries = queueStore.get();
  if (entries.some(isPending)) return;
  entries.forEach(({ file }) => discardCopy(file.uri));
  change([]);
}

/** Shows the queue that was at work when the app was stopped. */
export async function loadUnfinishedQueue(): Promise<void> {
  const entries = (await readUnfinished()).map((entry) => ({ ...entry, key: nextKey++ }));
  queueStore.set(entries);
  queueOpenStore.set(entries.length > 0);
}
