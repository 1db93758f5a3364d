import { useTranslation } from 'react-i18next';
import { XStack, YStack } from 'tamagui';

import { Copy } from '@/components/ui/copy';
import { Icon } from '@/components/ui/icon';
import { SwipeToDelete } from '@/components/ui/swipe-to-delete';
import { colors, corner, size } from '@/constants/theme';
import { songsOfSet } from '@/data/sets/set-songs';
import { setStore } from '@/data/sets/set-store';
import type { SongSet } from '@/data/sets/song-set';
import { songStore } from '@/data/songs/song-store';
import { useStore } from '@/hooks/use-store';
import { watchWrite } from '@/lib/failed-write';

import { describeSet } from './describe-set';
import { openSet } from './open-set';

export function SetRow({ set }: { set: SongSet }) {
  const { t } = useTranslation();
  const setSongs = songsOfSet(set, useStore(songStore).items);
  return (
    <SwipeToDelete
      itemId={set.id}
      testID="set-row"
      deleteLabel={t('sets.delete', { name: set.name })}
      onPress={() => openSet(set.id)}
      onDelete={() => watchWrite(setStore.discard(set.id))}>
      <XStack alignItems="center" gap={12} paddingVertical={10}>
        <YStack
          width={size.row}
          height={size.row}
          alignItems="center"
          justifyContent="center"
          borderRadius={corner.tile}
          backgroundColor={colors.accentWash}>
          <Icon name="list" size={24} tone="onWash" />
        </YStack>
        <YStack flex={1} gap={2}>
          <Copy testID="set-name" kind="strong" numberOfLines={1}>
            {set.name}
          </Copy>
          <Copy kind="note" tone="quiet">
            {describeSet(setSongs, t)}
          </Copy>
        </YStack>
        <Icon name="chevron-forward" size={18} tone="quiet" />
      </XStack>
    </SwipeToDelete>
  );
}
