import type { Bar } from '@/core/music/bar';
import type { Feel, Groove } from '@/core/music/rhythm';

/** CC0, CC32 and Program Change, each counted from 0. */
export interface MidiAddress {
  readonly msb: number;
  readonly lsb: number;
  readonly pc: number;
}

/** A loop for any song, a fixed arrangement of one song, or a sound check. */
export const ROLES = ['groove', 'song', 'utility'] as const;

export interface PatternFacts extends Bar {
  readonly role: (typeof ROLES)[number];
  readonly groove: Groove;
  readonly feel: Feel;
  /** Tempos are in quarter notes, whatever the time signature. */
  readonly bpmMin: number;
  readonly bpmMax: number;
  readonly defaultBpm: number;
  /** How many songs of a public list are played with this pattern. */
  readonly listedSongs: number;
  readonly hatsPerQuarter: number | null;
  readonly kit: string | null;
  readonly parts: number | null;
  readonly hasIntro: boolean | null;
  readonly hasOutro: boolean | null;
  /** Every part's main loop, packed. Read it through `patternParts`. Null when only the accents are known. */
  readonly loops: string | null;
}

/**
 * Sure: read from a card, or confirmed by the player. Unconfirmed: the likeliest address, to be shown with a mark.
 * Unknown: another folder has this one's number, so no address may be shown or sent.
 */
export type AddressCertainty = 'sure' | 'unconfirmed' | 'unknown';

export interface PatternPlace extends MidiAddress {
  readonly addressCertainty: AddressCertainty;
  /** Follows from the folder and name alone, so it holds across catalogs. */
  readonly id: string;
  readonly name: string;
  readonly folder: string;
  readonly folderId: string;
}

export type KnownPattern = PatternPlace & PatternFacts;

/** A card's song whose file could not be read. */
export interface UnreadPattern extends PatternPlace {
  readonly role: 'unread';
}

export type Pattern = KnownPattern | UnreadPattern;

export interface CatalogFolder {
  readonly id: string;
  readonly name: string;
  /** As the pedal's screen counts, from 1. */
  readonly number: number;
  readonly addressCertainty: AddressCertainty;
  readonly songCount: number;
}

export interface Catalog {
  readonly source: 'bundled' | 'card';
  /** In the order of the card they came from, which renumbering leaves alone. */
  readonly folders: readonly CatalogFolder[];
  readonly patterns: readonly Pattern[];
}
