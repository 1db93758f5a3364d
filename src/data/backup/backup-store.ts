export interface BackupPlace {
  readonly kind: 'icloud' | 'androidBackup' | 'folder';
  readonly folderName: string | null;
}

/** A place that holds backup files. Any call may reject. */
export interface BackupStore {
  readonly place: BackupPlace;
  /** A new phone's first listings may lack what the place holds. */
  readonly listsLate?: boolean;
  isAvailable(): Promise<boolean>;
  /** The names of its files, those not downloaded yet included. */
  list(): Promise<string[]>;
  read(name: string): Promise<string>;
  /** Always of a new file. */
  write(name: string, json: string): Promise<void>;
  remove(name: string): Promise<void>;
  /** Asks the player to grant the place again. It must be called from a tap. */
  requestAccess?(): Promise<unknown>;
}

/** What a platform offers for backups. */
export interface Drives {
  /** The platform's own place, and the folder that was picked earlier. */
  open(): Promise<BackupStore[]>;
  /** Has the player pick a folder, and remembers it. False when cancelled. */
  readonly pickFolder: (() => Promise<boolean>) | null;
}
