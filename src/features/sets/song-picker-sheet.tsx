import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { XStack, YStack } from 'tamagui';

import { BottomSheet, SheetList } from '@/components/ui/bottom-sheet';
import { Copy } from '@/components/ui/copy';
import { PillButton } from '@/components/ui/pill-button';
import { SearchField } from '@/components/ui/search-field';
import { Touchable } from '@/components/ui/touchable';
import { UnsavedInput } from '@/components/ui/unsaved-input';
import { colors, corner, space } from '@/constants/theme';
import { addSongs } from '@/data/sets/set-store';
import type { SongSet } from '@/data/sets/song-set';
import type { Song } from '@/data/songs/song';
import { useBusy } from '@/hooks/use-busy';
import { watchWrite } from '@/lib/failed-write';

interface SongPickerSheetProps {
  set: SongSet;
  songs: readonly Song[];
  search: (songs: readonly Song[], query: string) => readonly Song[];
  onClose: () => void;
}

export function SongPickerSheet({ set, songs, search, onClose }: SongPickerSheetProps) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [picked, setPicked] = useState<readonly string[]>([]);
  const [, run] = useBusy();
  const matches = search(songs, query);
  const numbers = new Map(picked.map((id, index) => [id, index + 1]));
  const held = new Set(set.entries.map(({ songId }) => songId));
  // Selecting all does not double what the set holds. A tap on the song itself does.
  const unpicked = matches.flatMap(({ id }) => (numbers.has(id) || held.has(id) ? [] : id));

  const toggle = (id: string) =>
    setPicked((ids) => (ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id]));

  const add = async () => {
    if (await watchWrite(addSongs(set.id, picked))) onClose();
  };

  return (
    <BottomSheet
      tall
      title={t('sets.addSongs')}
      hint={t('sets.addSongsHint')}
      onClose={onClose}
      footer={
        <XStack flexWrap="wrap" gap={space.sm}>
          <PillButton
            look="plain"
            label={t(unpicked.length > 0 ? 'sets.selectAll' : 'sets.selectNone')}
            disabled={unpicked.length + picked.length === 0}
            onPress={() => setPicked(unpicked.length > 0 ? [...picked, ...unpicked] : [])}
          />
          <PillButton
            look="primary"
            label={t('sets.addCount', { count: picked.length })}
            disabled={picked.length === 0}
            onPress={() => run('add', add)}
            style={styles.add}
          />
        </XStack>
      }>
      <SearchField label={t('songs.search')} value={query} onChange={setQuery} />
      <SheetList
        data={matches}
        keyExtractor={({ id }) => id}
        renderItem={({ item: { id, title } }) => (
          <PickRow title={title} number={numbers.get(id)} held={held.has(id)} onPress={() => toggle(id)} />
        )}
        ListEmptyComponent={
          <Copy tone="quiet" style={{ textAlign: 'center', paddingVertical: space.lg }}>
            {t(songs.length > 0 ? 'songs.noMatch' : 'sets.nothingToAdd')}
          </Copy>
        }
      />
      {picked.length > 0 && <UnsavedInput />}
    </BottomSheet>
  );
}

interface PickRowProps {
  title: string;
  /** Its place among the picked songs. */
  number: number | undefined;
  held: boolean;
  onPress: () => void;
}

function PickRow({ title, number, held, onPress }: PickRowProps) {
  const { t } = useTranslation();
  const picked = number !== undefined;
  return (
    <Touchable role="checkbox" aria-checked={picked} onPress={onPress} style={styles.row}>
      <YStack flex={1}>
        <Copy kind="strong" numberOfLines={1}>
          {title}
        </Copy>
        {held && (
          <Copy kind="note" tone="quiet">
            {t('sets.alreadyIn')}
          </Copy>
        )}
      </YStack>
      <YStack
        aria-hidden
        minWidth={28}
        minHeight={28}
        alignItems="center"
        justifyContent="center"
        paddingHorizontal={space.xs}
        borderRadius={corner.pill}
        borderWidth={1.5}
        borderColor={picked ? colors.accent : colors.quiet}
        backgroundColor={picked ? colors.accent : 'transparent'}>
        <Copy kind="label" tone="onAccent">
          {number}
        </Copy>
      </YStack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: space.xs },
  add: { flexGrow: 1 },
});
