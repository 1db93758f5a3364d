import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { XStack, YStack } from 'tamagui';

import { Copy } from '@/components/ui/copy';
import { SwipeToDelete } from '@/components/ui/swipe-to-delete';
import { colors, corner, size, space } from '@/constants/theme';
import { topPattern } from '@/core/ranking/rank-patterns';
import { catalogStore } from '@/data/pedal/catalog-store';
import type { Song } from '@/data/songs/song';
import { currentRhythm } from '@/data/songs/song-rhythm';
import { songStore } from '@/data/songs/song-store';
import { useStore } from '@/hooks/use-store';
import { watchWrite } from '@/lib/failed-write';

export function SongRow({ song }: { song: Song }) {
  const { t } = useTranslation();
  const catalog = useStore(catalogStore);
  const rhythm = currentRhythm(song);
  const pattern = topPattern(rhythm, catalog);

  return (
    <SwipeToDelete
      itemId={song.id}
      testID="song-row"
      deleteLabel={t('songs.delete', { title: song.title })}
      onPress={() => router.navigate({ pathname: '/song/[id]', params: { id: song.id } })}
      onDelete={() => watchWrite(songStore.discard(song.id))}>
      <XStack alignItems="center" gap={12} paddingVertical={10}>
        <YStack
          minWidth={size.row}
          minHeight={size.row}
          alignItems="center"
          justifyContent="center"
          paddingHorizontal={space.xs}
          borderRadius={corner.tile}
          backgroundColor={colors.accentWash}>
          <Copy kind="figure" lineHeight={20}>
            {Math.round(rhythm.bpm)}
          </Copy>
          <Copy kind="caption" tone="onWash">
            {t('rhythm.bpm')}
          </Copy>
        </YStack>
        <YStack flex={1} gap={2}>
          <Copy testID="song-title" kind="strong" numberOfLines={1}>
            {song.title}
          </Copy>
          <Copy kind="note" tone="quiet" numberOfLines={1}>
            {rhythm.timeSig} · {pattern.name}
          </Copy>
        </YStack>
        {song.aiResult && (
          <YStack
            paddingHorizontal={space.sm}
            paddingVertical={2}
            borderRadius={corner.pill}
            backgroundColor={colors.amberWash}>
            <Copy kind="caption" tone="amber">
              {t('ai.badge')}
            </Copy>
          </YStack>
        )}
      </XStack>
    </SwipeToDelete>
  );
}
