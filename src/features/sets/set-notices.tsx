import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { PillButton } from '@/components/ui/pill-button';
import { setStore } from '@/data/sets/set-store';
import type { SongSet } from '@/data/sets/song-set';
import { songStore } from '@/data/songs/song-store';
import { useStore } from '@/hooks/use-store';

export function UnreadSetsNotice({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  const { unreadable, damagedIds } = useStore(setStore);
  if (unreadable) {
    return (
      <Notice look="error" title={t('sets.unreadable')} hint={t('songs.unreadableHint')}>
        <PillButton label={t('common.tryAgain')} onPress={onRetry} />
      </Notice>
    );
  }
  const count = damagedIds.size;
  return (
    count > 0 && <Notice look="caution" title={t('sets.damaged', { count })} hint={t('sets.damagedHint')} />
  );
}

/** Such a song would otherwise be left out of the gig without a word. */
export function DamagedSongsNotice({ set }: { set: SongSet }) {
  const { t } = useTranslation();
  const { damagedIds } = useStore(songStore);
  const count = set.entries.filter(({ songId }) => damagedIds.has(songId)).length;
  return (
    count > 0 && (
      <Notice look="caution" title={t('sets.damagedSongs', { count })} hint={t('sets.damagedHint')} />
    )
  );
}
