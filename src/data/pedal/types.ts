/** Where the one imported card is kept. Each call rejects when the storage fails. */
export interface CardStorage {
  /** The stored texts, newest first. There is more than one only after a write that was cut short. */
  read(): Promise<string[]>;
  write(text: string): Promise<void>;
}
