export type StoredEntry = [key: string, text: string];

export interface KeyValueStorage {
  /** Every entry whose key starts with `prefix`. Rejects when the storage cannot be read. */
  read(prefix: string): Promise<StoredEntry[]>;
  /** False when the entries could not be stored, as on a full device. */
  write(entries: StoredEntry[]): Promise<boolean>;
}
