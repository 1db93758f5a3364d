import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/ui/dialog';
import { PillButton } from '@/components/ui/pill-button';
import type { Song } from '@/data/songs/song';
import { songStore } from '@/data/songs/song-store';
import { watchWrite } from '@/lib/failed-write';

interface DeleteSongButtonProps {
  song: Song;
  /** Says which sets hold the song, if any do. */
  describeSets: () => string | null;
}

export function DeleteSongButton({ song, describeSets }: DeleteSongButtonProps) {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);

  const confirm = async () => {
    setAsking(false);
    if (await watchWrite(songStore.discard(song.id))) router.dismissTo('/');
  };

  return (
    <>
      <PillButton
        look="plain"
        icon="trash-outline"
        label={t('result.delete')}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Dialog
          destructive
          title={t('result.deleteQuestion')}
          hint={`${t('result.deleteHint', { title: song.title })} ${describeSets() ?? ''}`.trim()}
          confirmLabel={t('common.delete')}
          onConfirm={() => void confirm()}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
