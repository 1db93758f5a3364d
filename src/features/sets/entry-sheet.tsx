import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/ui/bottom-sheet';
import { ActionRow, Group } from '@/components/ui/group';
import { removeEntry } from '@/data/sets/entry-removal';
import type { SetSong } from '@/data/sets/set-songs';
import { moveEntry } from '@/data/sets/set-store';
import { useAnnouncement } from '@/hooks/use-announcement';
import { watchWrite } from '@/lib/failed-write';

interface EntrySheetProps {
  setId: string;
  setSongs: readonly SetSong[];
  index: number;
  onClose: () => void;
}

/** Moves a song without dragging. It stays open, so that the song can go up or down several places. */
export function EntrySheet({ setId, setSongs, index, onClose }: EntrySheetProps) {
  const { t } = useTranslation();
  const { entry, song } = setSongs[index];
  const last = setSongs.length - 1;
  const place = t('sets.place', { number: index + 1, total: setSongs.length });
  useAnnouncement(place);

  const moves = [
    { name: 'first', icon: 'push-outline', to: 0 },
    { name: 'up', icon: 'arrow-up', to: Math.max(0, index - 1) },
    { name: 'down', icon: 'arrow-down', to: Math.min(last, index + 1) },
    { name: 'last', icon: 'download-outline', to: last },
  ] as const;

  const moveTo = (to: number) => {
    const before = setSongs.at(to > index ? to + 1 : to);
    void watchWrite(moveEntry(setId, entry.id, before?.entry.id ?? null));
  };

  const remove = async () => {
    if (await watchWrite(removeEntry(setId, { entry, song }))) onClose();
  };

  return (
    <BottomSheet title={song.title} hint={place} onClose={onClose}>
      <Group>
        {moves.map(({ name, icon, to }) => (
          <ActionRow
            key={name}
            icon={icon}
            label={t(`sets.moves.${name}`)}
            repeatable
            disabled={to === index}
            onPress={() => moveTo(to)}>
            {false}
          </ActionRow>
        ))}
      </Group>
      <Group>
        <ActionRow icon="remove-circle-outline" label={t('sets.remove')} onPress={() => void remove()}>
          {false}
        </ActionRow>
      </Group>
    </BottomSheet>
  );
}
