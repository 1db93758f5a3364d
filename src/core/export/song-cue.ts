import type { TFunction } from 'i18next';

import type { ChoiceOnPedal } from '@/core/catalog/chosen-pattern';
import type { PedalAddress } from '@/core/catalog/pedal-address';

/** What a player needs to know to start one song. */
export interface SongCue {
  readonly title: string;
  /** The song's own tempo and meter. */
  readonly bpm: number;
  readonly timeSig: string;
  /** Anything but `suggested` is the player's own choice. */
  readonly status: 'suggested' | ChoiceOnPedal['status'];
  /** The pattern's name and folder. */
  readonly name: string;
  readonly folder: string;
  readonly address: PedalAddress | null;
  readonly pedalBpm: number | null;
  /** Which part to play when, in words. */
  readonly parts: string | null;
  readonly note: string;
}

/** Why the address is left out or in doubt. Null when it is sure. */
export function describeAddressDoubt({ status, address }: SongCue, t: TFunction): string | null {
  if (address) return address.confirmed ? null : t('cue.unconfirmed');
  return t(`address.${status === 'missing' || status === 'ambiguous' ? status : 'unknown'}`);
}
