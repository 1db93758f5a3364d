import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/ui/dialog';
import { RoundButton } from '@/components/ui/round-button';
import type { Song } from '@/data/songs/song';
import { songStore } from '@/data/songs/song-store';
import { watchWrite } from '@/lib/failed-write';

export function DeleteSongButton({ song }: { song: Song }) {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);

  const confirm = async () => {
    setAsking(false);
    if (await watchWrite(songStore.discard(song.id))) router.dismissTo('/');
  };

  return (
    <>
      <RoundButton icon="trash-outline" label={t('result.delete')} onPress={() => setAsking(true)} />
      {asking && (
        <Dialog
          destructive
          title={t('result.deleteQuestion')}
          hint={t('result.deleteHint', { title: song.title })}
          confirmLabel={t('common.delete')}
          onConfirm={() => void confirm()}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
