import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { XStack } from 'tamagui';

import { SetupSummary } from '@/components/pattern/setup-summary';
import { Copy } from '@/components/ui/copy';
import { SwipeToDelete } from '@/components/ui/swipe-to-delete';
import { space } from '@/constants/theme';
import { removeEntry } from '@/data/sets/entry-removal';
import type { SetSong } from '@/data/sets/set-songs';
import type { Song } from '@/data/songs/song';
import { useSetup } from '@/data/songs/use-setup';
import { watchWrite } from '@/lib/failed-write';

/** A song with its number in the set, and what to set on the pedal for it. */
function NumberedSong({ song, number }: { song: Song; number: number }) {
  return (
    <XStack paddingVertical={space.sm}>
      <SetupSummary
        setup={useSetup(song)}
        heading={
          <Copy testID="entry-title" kind="strong" numberOfLines={1}>
            {`${number}. ${song.title}`}
          </Copy>
        }
      />
    </XStack>
  );
}

interface EntryRowProps extends SetSong {
  setId: string;
  number: number;
}

export function EntryRow({ setId, entry, song, number }: EntryRowProps) {
  const { t } = useTranslation();
  return (
    <SwipeToDelete
      itemId={entry.id}
      testID="entry-row"
      deleteLabel={t('sets.removeSong', { title: song.title })}
      onPress={() => router.navigate({ pathname: '/song/[id]', params: { id: song.id } })}
      onDelete={() => watchWrite(removeEntry(setId, { entry, song }))}>
      <NumberedSong song={song} number={number} />
    </SwipeToDelete>
  );
}
