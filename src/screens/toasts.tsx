import { useSegments } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { DOCK_ROOM } from '@/components/ui/dock';
import { Floating } from '@/components/ui/floating';
import { Toast } from '@/components/ui/toast';
import { undoDelete } from '@/data/songs/deletion';
import { historyStore } from '@/data/songs/song-store';
import { useStore } from '@/hooks/use-store';
import { failedWriteStore, watchWrite } from '@/lib/failed-write';

/** An undo for each song that is about to be purged, and word of a change that was not stored. */
export function Toasts() {
  const { t } = useTranslation();
  const { analyses } = useStore(historyStore);
  const writeFailed = useStore(failedWriteStore);
  const overTabs = useSegments()[0] === '(tabs)';

  return (
    <Floating above={overTabs ? DOCK_ROOM : 0}>
      {[...analyses.values()]
        .filter(({ deleted }) => deleted)
        .map(({ id, title }) => (
          <Toast
            key={id}
            lines={1}
            message={t('songs.deleted', { title })}
            actionLabel={t('songs.undo')}
            onAction={() => void watchWrite(undoDelete(id))}
          />
        ))}
      {writeFailed && (
        <Toast
          icon="warning-outline"
          message={t('common.notSaved')}
          actionLabel={t('common.ok')}
          onAction={() => failedWriteStore.set(false)}
        />
      )}
    </Floating>
  );
}
