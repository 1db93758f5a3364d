import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { PillButton } from '@/components/ui/pill-button';
import { songStore } from '@/data/songs/song-store';
import { useStore } from '@/hooks/use-store';

export function StorageNotices({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  const { unreadable, damagedIds } = useStore(songStore);
  return (
    <>
      {unreadable && (
        <Notice look="error" title={t('songs.unreadable')} hint={t('songs.unreadableHint')}>
          <PillButton label={t('common.tryAgain')} onPress={onRetry} />
        </Notice>
      )}
      {damagedIds.size > 0 && (
        <Notice
          look="caution"
          title={t('songs.damaged', { count: damagedIds.size })}
          hint={t('songs.damagedHint')}
        />
      )}
    </>
  );
}
