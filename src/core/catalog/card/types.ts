import type { ListedFolder } from '../build-catalog';

export interface CardDirectory {
  readonly list: () => Promise<readonly CardEntry[]>;
}

export interface CardFile {
  /** A Blob will do: a browser's File, expo-file-system's File, or Node's `openAsBlob`. */
  readonly open: () => Promise<{ readonly size: number; arrayBuffer(): Promise<ArrayBuffer> }>;
}

export type CardEntry = { readonly name: string } & (CardDirectory | CardFile);

export interface Card {
  readonly folders: readonly ListedFolder[];
  /** Songs whose file could not be read. They keep their name and address. */
  readonly unreadCount: number;
  /** Songs past the 128th of their folder. No Program Change reaches them, so they are left out. */
  readonly unaddressableCount: number;
}

export type CardProblem =
  'notACard' | 'damagedIndex' | 'noSongs' | 'tooManySongs' | 'unreadable' | 'cancelled';

export interface CardFailure {
  readonly ok: false;
  readonly problem: CardProblem;
  /** The folder whose index is damaged; absent when it is the card's own. */
  readonly folder?: string;
}

export interface CardProgress {
  readonly done: number;
  readonly total: number;
}

export interface CardReadOptions {
  readonly signal?: AbortSignal;
  readonly onProgress?: (progress: CardProgress) => void;
}
