import { useSegments } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { DOCK_ROOM } from '@/components/ui/dock';
import { Floating } from '@/components/ui/floating';
import { NotSavedToast } from '@/components/ui/not-saved-toast';
import { Toast } from '@/components/ui/toast';
import { songStore } from '@/data/songs/song-store';
import { useStore } from '@/hooks/use-store';
import { watchWrite } from '@/lib/failed-write';

/** An undo for each song that is about to be purged, and word of a change that was not stored. */
export function Toasts() {
  const { t } = useTranslation();
  const { discarded } = useStore(songStore);
  const overTabs = useSegments()[0] === '(tabs)';

  return (
    <Floating above={overTabs ? DOCK_ROOM : 0}>
      {[...discarded.values()].map(({ id, title }) => (
        <Toast
          key={id}
          lines={1}
          message={t('songs.deleted', { title })}
          actionLabel={t('songs.undo')}
          onAction={() => void watchWrite(songStore.undoDiscard(id))}
        />
      ))}
      <NotSavedToast />
    </Floating>
  );
}
