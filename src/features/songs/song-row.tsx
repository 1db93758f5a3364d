import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SetupSummary } from '@/components/pattern/setup-summary';
import { Copy } from '@/components/ui/copy';
import { SwipeToDelete } from '@/components/ui/swipe-to-delete';
import { colors, corner, space } from '@/constants/theme';
import type { Song } from '@/data/songs/song';
import { currentRhythm } from '@/data/songs/song-rhythm';
import { songStore } from '@/data/songs/song-store';
import { useSetup } from '@/data/songs/use-setup';
import { watchWrite } from '@/lib/failed-write';

export const SongRow = memo(function SongRow({ song }: { song: Song }) {
  const { t } = useTranslation();
  const { bpm, timeSig } = currentRhythm(song);

  const heading = (
    <View style={styles.heading}>
      <Copy testID="song-title" kind="strong" style={{ flex: 1 }} numberOfLines={1}>
        {song.title}
      </Copy>
      {song.aiResult && (
        <Copy kind="caption" tone="amber" style={styles.badge}>
          {t('ai.badge')}
        </Copy>
      )}
    </View>
  );

  return (
    <SwipeToDelete
      itemId={song.id}
      testID="song-row"
      deleteLabel={t('songs.delete', { title: song.title })}
      onPress={() => router.navigate({ pathname: '/song/[id]', params: { id: song.id } })}
      onDelete={() => watchWrite(songStore.discard(song.id))}>
      <View style={styles.row}>
        <SetupSummary
          heading={heading}
          setup={useSetup(song)}
          detail={`${timeSig} · ${Math.round(bpm)} ${t('rhythm.bpm')}`}
        />
      </View>
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingVertical: 10 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  badge: {
    overflow: 'hidden',
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: corner.tile,
    backgroundColor: colors.amberWash,
  },
});
