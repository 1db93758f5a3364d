import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/ui/dialog';
import { RoundButton } from '@/components/ui/round-button';
import { deleteAnalysis } from '@/data/songs/deletion';
import type { Analysis } from '@/data/songs/song';
import { watchWrite } from '@/lib/failed-write';

export function DeleteSongButton({ song }: { song: Analysis }) {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);

  const confirm = async () => {
    setAsking(false);
    if (await watchWrite(deleteAnalysis(song.id))) router.dismissTo('/');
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
