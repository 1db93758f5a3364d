import { storage } from '@/lib/storage';
import type { WriteResult } from '@/lib/write-result';

export type RecordText = [id: string, text: string];

/** Where one collection's records are kept. */
export interface RecordStorage {
  /** Rejects when the storage cannot be read. An id may come twice after a write that was cut short. */
  read(): Promise<RecordText[]>;
  write(texts: RecordText[]): Promise<WriteResult>;
}

/** One key a record, since a value on Android holds about 2 MB. */
export const keysWithPrefix = (prefix: string): RecordStorage => ({
  read: async () => (await storage.read(prefix)).map(([key, text]) => [key.slice(prefix.length), text]),
  write: (texts) => storage.write(texts.map(([id, text]) => [prefix + id, text])),
});
