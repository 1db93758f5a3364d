import { useSegments } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { DOCK_ROOM } from '@/components/ui/dock';
import { Floating } from '@/components/ui/floating';
import { NotSavedToast } from '@/components/ui/not-saved-toast';
import { Toast } from '@/components/ui/toast';
import { removalsStore, undoRemoval } from '@/data/sets/entry-removal';
import { setStore } from '@/data/sets/set-store';
import { songStore } from '@/data/songs/song-store';
import { KnownFileToast } from '@/features/analyze/known-file-toast';
import { usePlayerRoom } from '@/features/listen/use-listening';
import { describeHolders } from '@/features/sets/describe-set';
import { STAGE_BUTTONS_ROOM } from '@/features/sets/stage-buttons';
import { useStore } from '@/hooks/use-store';
import { watchWrite } from '@/lib/failed-write';
import type { WriteResult } from '@/lib/write-result';

const ROOM_UNDER: Partial<Record<string, number>> = { '(tabs)': DOCK_ROOM, set: STAGE_BUTTONS_ROOM };

/** An undo for each deletion that is about to be final, and word of a change that was not stored. */
export function Toasts() {
  const { t } = useTranslation();
  const songs = useStore(songStore);
  const sets = useStore(setStore);
  const removals = useStore(removalsStore);
  const playerRoom = usePlayerRoom();
  const screen: string = useSegments()[0];
  // There they would lie over Next.
  if (screen === 'stage') return null;

  const undoProps = (undo: () => Promise<WriteResult>) => ({
    lines: 1,
    actionLabel: t('songs.undo'),
    onAction: () => void watchWrite(undo()),
  });

  return (
    <Floating above={ROOM_UNDER[screen] ?? playerRoom}>
      {[...songs.discarded.values()].map(({ id, title }) => (
        <Toast
          key={id}
          message={t('songs.deleted', { title })}
          detail={describeHolders(id, 'heldBy', t)}
          {...undoProps(() => songStore.undoDiscard(id))}
        />
      ))}
      {[...sets.discarded.values()].map(({ id, name }) => (
        <Toast
          key={id}
          message={t('sets.deleted', { name })}
          {...undoProps(() => setStore.undoDiscard(id))}
        />
      ))}
      {removals.map((removal) => (
        <Toast
          key={removal.entry.id}
          message={t('sets.removed', { title: removal.song.title })}
          {...undoProps(() => undoRemoval(removal))}
        />
      ))}
      <KnownFileToast />
      <NotSavedToast />
    </Floating>
  );
}
