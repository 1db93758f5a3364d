import type { WriteResult } from './write-result';

export type StoredEntry = [key: string, text: string];

export interface KeyValueStorage {
  /** Every entry whose key starts with `prefix`. Rejects when the storage cannot be read. */
  read(prefix: string): Promise<StoredEntry[]>;
  write(entries: StoredEntry[]): Promise<WriteResult>;
}
