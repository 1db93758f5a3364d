import type { ListedFolder } from '../build-catalog';

export interface CardDirectory {
  readonly list: () => Promise<readonly CardEntry[]>;
}

export interface CardFile {
  /** A Blob will do: a browser's File, expo-file-system's File, or Node's `openAsBlob`. */
  readonly open: () => Promise<{ readonly size: number; arrayBuffer(): Promise<ArrayBuffer> }>;
}

export type CardEntry = { readonly name: string } & (CardDirectory | CardFile);

export const FAULT_CAUSES = [
  'absentFolder',
  'noIndex',
  'damagedIndex',
  'unlistedFolder',
  'unlistedSongs',
  'unreadSong',
] as const;

/** Something wrong with a card that leaves the addresses of its other songs as they are. */
export interface CardFault {
  readonly cause: (typeof FAULT_CAUSES)[number];
  /** An unlisted folder has only the name that it is stored under. */
  readonly folder: string;
  readonly song?: string;
}

export interface Card {
  readonly folders: readonly ListedFolder[];
  readonly faults: readonly CardFault[];
  /** Songs whose file could not be read. They keep their name and address. */
  readonly unreadCount: number;
  /** Songs past the 128th of their folder. No Program Change reaches them, so they are left out. */
  readonly unaddressableCount: number;
}

export type CardProblem =
  'notACard' | 'damagedIndex' | 'foldersUnusable' | 'noSongs' | 'tooManySongs' | 'unreadable' | 'cancelled';

export interface CardFailure {
  readonly ok: false;
  readonly problem: CardProblem;
}

export interface CardProgress {
  readonly done: number;
  readonly total: number;
}

export interface CardReadOptions {
  readonly signal?: AbortSignal;
  readonly onProgress?: (progress: CardProgress) => void;
}
