import type { Href } from 'expo-router';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { XStack, YStack } from 'tamagui';

import { Copy } from '@/components/ui/copy';
import { Icon, type IconName } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { colors, corner, space, type Tone } from '@/constants/theme';
import type { Catalog } from '@/core/catalog/types';
import { catalogStore } from '@/data/pedal/catalog-store';
import type { Song } from '@/data/songs/song';
import { songSetup } from '@/data/songs/song-setup';
import { useStore } from '@/hooks/use-store';

import { describeProblem } from './describe-problem';
import { cancelEntries } from './file-queue';
import { hasNoBeat, isPending, type EntryState, type QueueEntry } from './queue-entry';
import { tapInRoute } from './tap-in';

const LOOKS: Record<EntryState['status'], { icon: IconName; tone: Tone }> = {
  waiting: { icon: 'ellipse-outline', tone: 'quiet' },
  running: { icon: 'pulse', tone: 'onWash' },
  saved: { icon: 'checkmark-circle', tone: 'accent' },
  failed: { icon: 'alert-circle', tone: 'danger' },
  cancelled: { icon: 'remove-circle-outline', tone: 'quiet' },
  stopped: { icon: 'alert-circle', tone: 'amber' },
};

function describeState(state: EntryState, t: TFunction): string {
  if (state.status === 'running') return t(`analyze.stages.${state.stage}`);
  if (state.status === 'failed') return describeProblem(state.problem, t).title;
  return t(`queue.states.${state.status === 'saved' ? 'deleted' : state.status}`);
}

function describeSong(song: Song, state: EntryState, catalog: Catalog, t: TFunction): string {
  if (state.status === 'saved' && state.before) return t('analyze.known', { title: song.title });
  const { name, pedalBpm } = songSetup(song, catalog);
  return pedalBpm === null ? name : t('queue.setup', { name, pedalBpm });
}

interface QueueRowProps {
  entry: QueueEntry;
  song?: Song;
  onOpen: (route: Href) => void;
}

export function QueueRow({ entry, song, onOpen }: QueueRowProps) {
  const { t } = useTranslation();
  const catalog = useStore(catalogStore);
  const { file, state } = entry;
  const { icon, tone } = LOOKS[song ? 'saved' : state.status];
  const route = song
    ? ({ pathname: '/song/[id]', params: { id: song.id } } as const)
    : hasNoBeat(entry) && tapInRoute(file);
  const content = (
    <>
      <Icon name={icon} size={20} tone={tone} />
      <YStack flex={1}>
        <Copy testID="queue-name" kind="strong" numberOfLines={1}>
          {file.name}
        </Copy>
        <Copy testID="queue-state" kind="note" tone={song ? 'quiet' : tone}>
          {song ? describeSong(song, state, catalog, t) : describeState(state, t)}
        </Copy>
        {!song && hasNoBeat(entry) && (
          <Copy kind="label" tone="accent">
            {t('analyze.tapIn')}
          </Copy>
        )}
      </YStack>
    </>
  );

  return (
    <XStack
      testID="queue-row"
      alignItems="center"
      borderRadius={corner.row}
      backgroundColor={state.status === 'running' ? colors.accentWash : 'transparent'}>
      {route ? (
        <Touchable onPress={() => onOpen(route)} style={styles.row}>
          {content}
          <Icon name="chevron-forward" size={16} tone="quiet" />
        </Touchable>
      ) : (
        <View accessible style={styles.row}>
          {content}
        </View>
      )}
      {isPending(entry) && (
        <Touchable
          aria-label={t('queue.skip', { name: file.name })}
          onPress={() => cancelEntries([entry])}
          style={styles.skip}>
          <Icon name="close" size={18} tone="quiet" />
        </Touchable>
      )}
    </XStack>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 58, padding: space.sm },
  skip: { alignItems: 'center' },
});
