import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Heading } from '@/components/ui/copy';
import { ActionRow, Group } from '@/components/ui/group';
import { Icon } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { PillButton } from '@/components/ui/pill-button';
import { songsOfSet } from '@/data/sets/set-songs';
import { addSongs, newestFirst, setStore } from '@/data/sets/set-store';
import type { SongSet } from '@/data/sets/song-set';
import { songStore } from '@/data/songs/song-store';
import { useBusy } from '@/hooks/use-busy';
import { useStore } from '@/hooks/use-store';
import { watchWrite } from '@/lib/failed-write';

import { describeSet } from './describe-set';
import { NewSetForm } from './new-set-form';
import { openSet } from './open-set';

interface AddToSetSheetProps {
  /** In playing order. */
  songIds: readonly string[];
  onClose: () => void;
  /** When given, the set opens at once, and this is called in place of `onClose`. */
  onOpenSet?: () => void;
}

export function AddToSetSheet({ songIds, onClose, onOpenSet }: AddToSetSheetProps) {
  const { t } = useTranslation();
  const sets = useStore(setStore).items;
  const songs = useStore(songStore).items;
  const [addedToId, setAddedToId] = useState('');
  const [, run] = useBusy();
  const addedTo = sets.get(addedToId);

  const open = (setId: string) => {
    (onOpenSet ?? onClose)();
    openSet(setId);
  };
  const added = onOpenSet ? open : setAddedToId;
  const addTo = ({ id }: SongSet) =>
    run('add', async () => {
      if (await watchWrite(addSongs(id, songIds))) added(id);
    });
  const holdsAll = ({ entries }: SongSet) =>
    songIds.every((id) => entries.some(({ songId }) => songId === id));

  return (
    <BottomSheet title={t('sets.addTo')} hint={t('sets.songs', { count: songIds.length })} onClose={onClose}>
      {addedTo ? (
        <Notice look="done" title={t('sets.addedTo', { name: addedTo.name })}>
          <PillButton look="primary" label={t('common.ok')} onPress={onClose} />
          <PillButton label={t('sets.open')} onPress={() => open(addedTo.id)} />
        </Notice>
      ) : (
        <>
          <NewSetForm songIds={songIds} onCreated={added} />
          {sets.size > 0 && (
            <>
              <Heading level={3} kind="strong">
                {t('sets.orExisting')}
              </Heading>
              <Group>
                {newestFirst(sets.values()).map((set) => (
                  <ActionRow
                    key={set.id}
                    label={set.name}
                    hint={holdsAll(set) ? t('sets.alreadyIn') : describeSet(songsOfSet(set, songs), t)}
                    onPress={() => addTo(set)}>
                    <Icon name="add-circle-outline" size={22} tone="accent" />
                  </ActionRow>
                ))}
              </Group>
            </>
          )}
        </>
      )}
    </BottomSheet>
  );
}
