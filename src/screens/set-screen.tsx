import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { XStack, YStack } from 'tamagui';

import { Copy, Heading } from '@/components/ui/copy';
import { Page, PageScroll } from '@/components/ui/page';
import { PillButton } from '@/components/ui/pill-button';
import { ReorderList } from '@/components/ui/reorder-list';
import { RoundButton } from '@/components/ui/round-button';
import { StateMessage } from '@/components/ui/state-message';
import { TopBar } from '@/components/ui/top-bar';
import { space } from '@/constants/theme';
import type { SetSong } from '@/data/sets/set-songs';
import { moveEntry } from '@/data/sets/set-store';
import type { SongSet } from '@/data/sets/song-set';
import { useLanguage } from '@/data/settings/use-language';
import { songStore } from '@/data/songs/song-store';
import { FolderQuestion } from '@/features/pedal/folder-question';
import { describeSet } from '@/features/sets/describe-set';
import { EntryRow } from '@/features/sets/entry-row';
import { EntrySheet } from '@/features/sets/entry-sheet';
import { ExportSheet } from '@/features/sets/export/export-sheet';
import { KeepSuggestionsButton } from '@/features/sets/keep-suggestions-button';
import { SetActionsSheet } from '@/features/sets/set-actions-sheet';
import { DamagedSongsNotice } from '@/features/sets/set-notices';
import { SongPickerSheet } from '@/features/sets/song-picker-sheet';
import { STAGE_BUTTONS_ROOM, StageButtons } from '@/features/sets/stage-buttons';
import { filterByTitle, sortSongs } from '@/features/songs/song-list';
import { useStore } from '@/hooks/use-store';
import { watchWrite } from '@/lib/failed-write';

export function SetScreen({ set, setSongs }: { set: SongSet; setSongs: readonly SetSong[] }) {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<'songs' | 'export' | 'actions' | { entryId: string } | null>(null);
  const close = () => setSheet(null);
  const entryIndex = setSongs.findIndex(
    ({ entry }) => typeof sheet === 'object' && entry.id === sheet?.entryId,
  );
  const addProps = { icon: 'add', label: t('sets.addSongs'), onPress: () => setSheet('songs') } as const;

  return (
    <Page glow>
      <TopBar>
        <Heading level={1} kind="heading" style={{ flex: 1 }} numberOfLines={2}>
          {set.name}
        </Heading>
        <RoundButton icon="ellipsis-horizontal" label={t('sets.more')} onPress={() => setSheet('actions')} />
      </TopBar>
      {setSongs.length > 0 ? (
        <>
          <ReorderList
            items={setSongs}
            room={STAGE_BUTTONS_ROOM}
            keyOf={({ entry }) => entry.id}
            renderRow={(setSong, index) => <EntryRow setId={set.id} {...setSong} number={index + 1} />}
            handleLabel={({ song }) => t('sets.moveOrRemove', { title: song.title })}
            onHandlePress={({ entry }) => setSheet({ entryId: entry.id })}
            onMove={({ entry }, before) => watchWrite(moveEntry(set.id, entry.id, before?.entry.id ?? null))}
            header={
              <YStack gap={12} paddingVertical={space.sm}>
                <Copy testID="set-summary" kind="strong">
                  {describeSet(setSongs, t)}
                </Copy>
                <XStack flexWrap="wrap" gap={space.sm}>
                  <PillButton {...addProps} label={t('sets.add')} look="plain" style={{ flexGrow: 1 }} />
                  <PillButton
                    look="plain"
                    icon="print-outline"
                    label={t('export.title')}
                    onPress={() => setSheet('export')}
                    style={{ flexGrow: 1 }}
                  />
                </XStack>
                <DamagedSongsNotice set={set} />
                <FolderQuestion />
                <KeepSuggestionsButton setSongs={setSongs} />
              </YStack>
            }
            footer={
              <Copy kind="note" tone="quiet" style={{ textAlign: 'center', paddingTop: space.md }}>
                {t('sets.dragHint')}
              </Copy>
            }
          />
          <StageButtons setId={set.id} setSongs={setSongs} />
        </>
      ) : (
        <PageScroll>
          <DamagedSongsNotice set={set} />
          <StateMessage icon="musical-notes-outline" title={t('sets.noSongs')} hint={t('sets.noSongsHint')}>
            <PillButton {...addProps} look="primary" />
          </StateMessage>
        </PageScroll>
      )}
      {sheet === 'songs' && <SongPicker set={set} onClose={close} />}
      {sheet === 'export' && <ExportSheet name={set.name} setSongs={setSongs} onClose={close} />}
      {sheet === 'actions' && <SetActionsSheet set={set} onClose={close} />}
      {entryIndex >= 0 && (
        <EntrySheet setId={set.id} setSongs={setSongs} index={entryIndex} onClose={close} />
      )}
    </Page>
  );
}

function SongPicker(props: { set: SongSet; onClose: () => void }) {
  const { language } = useLanguage();
  const songs = sortSongs(useStore(songStore).items.values(), 'name', language);
  return <SongPickerSheet songs={songs} search={filterByTitle} {...props} />;
}
