import type { TFunction } from 'i18next';

import { pedalPosition, type PedalPosition } from '@/core/catalog/midi';
import type { MidiAddress, Pattern } from '@/core/catalog/types';

/** A chosen pattern that the catalog in use does not have, or has more than once. */
export interface LostPattern {
  readonly name: string;
  readonly folder: string;
  readonly lost: 'missing' | 'ambiguous';
}

/** What a player needs to know to start one song. */
export interface SongCue {
  readonly title: string;
  /** The song's own tempo and meter. */
  readonly bpm: number;
  readonly timeSig: string;
  readonly pattern: Pattern | LostPattern;
  /** By the player. Otherwise it is the app's suggestion. */
  readonly chosen: boolean;
  readonly pedalBpm: number | null;
  /** Which part to play when, in words. */
  readonly parts: string | null;
  readonly note: string;
}

export interface CueAddress extends MidiAddress, PedalPosition {
  readonly confirmed: boolean;
}

/** Null when any address could select another pattern. */
export function addressOf({ pattern }: SongCue): CueAddress | null {
  if ('lost' in pattern || pattern.addressCertainty === 'unknown') return null;
  const { msb, lsb, pc, addressCertainty } = pattern;
  return { msb, lsb, pc, ...pedalPosition(pattern), confirmed: addressCertainty === 'sure' };
}

/** Why the address is left out or in doubt. Null when it is sure. */
export function describeAddressDoubt({ pattern }: SongCue, t: TFunction): string | null {
  const doubt = 'lost' in pattern ? pattern.lost : pattern.addressCertainty;
  return doubt === 'sure' ? null : t(`cue.doubts.${doubt}`);
}
