import { pedalPosition, type PedalPosition } from './midi';
import type { MidiAddress, Pattern } from './types';

/** Both ways to select a pattern: by hand and over MIDI. */
export interface PedalAddress extends MidiAddress, PedalPosition {
  /** False until a card or the player has confirmed the folder's number. */
  readonly confirmed: boolean;
}

/** The address that may be shown or sent. Null while another folder has this one's number. */
export function pedalAddress(pattern: Pattern): PedalAddress | null {
  const { msb, lsb, pc, addressCertainty } = pattern;
  if (addressCertainty === 'unknown') return null;
  return { msb, lsb, pc, ...pedalPosition(pattern), confirmed: addressCertainty === 'sure' };
}
