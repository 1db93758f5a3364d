import type { TFunction } from 'i18next';

import type { SongSetup } from '@/data/songs/song-setup';

/** Why a setup has no address: a few words for a row, and what to do about it. */
export function describeNoAddress({ status }: Pick<SongSetup, 'status'>, t: TFunction) {
  const cause = status === 'missing' || status === 'ambiguous' ? status : 'unknown';
  return { label: t(`address.${cause}`), hint: t(`address.${cause}Hint`) };
}
