// What names the rest after the app is stopped. It describes this device, so no backup holds it.
import { z } from 'zod';

import { storage } from '@/lib/storage';
import { parseJson } from '@/lib/stored-data';

import { isPending, type QueueEntry } from './queue-entry';

const KEY = 'unfinished-queue';

const filesSchema = z.array(z.object({ name: z.string(), songId: z.string().optional() }));

/** A failed write is let pass: the songs are saved apart from this, and say so themselves when they are not. */
export function storeUnfinished(entries: readonly QueueEntry[]): void {
  const isUnfinished = entries.some((entry) => isPending(entry) || entry.state.status === 'stopped');
  const files = (isUnfinished ? entries : []).map(({ file, state }) => ({
    name: file.name,
    songId: state.status === 'saved' ? state.songId : undefined,
  }));
  void storage.write([[KEY, JSON.stringify(files)]]);
}

export async function readUnfinished(): Promise<Omit<QueueEntry, 'key'>[]> {
  const [entry] = await storage.read(KEY).catch(() => []);
  const files = filesSchema.safeParse(entry && parseJson(entry[1])).data ?? [];
  return files.map(({ name, songId }) => ({
    file: { uri: '', name },
    state: songId === undefined ? { status: 'stopped' } : { status: 'saved', songId },
  }));
}
