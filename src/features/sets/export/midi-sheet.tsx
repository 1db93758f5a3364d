import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { XStack, YStack } from 'tamagui';

import { BottomSheet, SheetList } from '@/components/ui/bottom-sheet';
import { Copy } from '@/components/ui/copy';
import { Notice } from '@/components/ui/notice';
import { PillButton } from '@/components/ui/pill-button';
import { RoundButton } from '@/components/ui/round-button';
import { space } from '@/constants/theme';
import { midiCommandList, midiCommands, type Songbook } from '@/core/export/midi-commands';
import { describeAddressDoubt } from '@/core/export/song-cue';
import { catalogStore } from '@/data/pedal/catalog-store';
import type { SetSong } from '@/data/sets/set-songs';
import { settingsStore } from '@/data/settings/settings-store';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useStore } from '@/hooks/use-store';

import { cueOf, cuesOf } from '../cue-of';

interface MidiSheetProps {
  songbook: Songbook;
  setSongs: readonly SetSong[];
  onClose: () => void;
}

/** A songbook keeps commands song by song, so each can be copied alone. */
export function MidiSheet({ songbook, setSongs, onClose }: MidiSheetProps) {
  const { t } = useTranslation();
  const catalog = useStore(catalogStore);
  const { midiChannel } = useStore(settingsStore);
  const [copied, setCopied] = useState<number | 'all' | 'failed' | null>(null);
  useAnnouncement(copied === null || copied === 'failed' ? null : t('export.copied'));

  const copy = async (what: number | 'all', text: string) =>
    setCopied((await setStringAsync(text).catch(() => false)) ? what : 'failed');
  const copyAll = async () =>
    copy('all', midiCommandList(await cuesOf(setSongs, t), songbook, midiChannel, t));

  function renderSong({ item, index }: { item: SetSong; index: number }) {
    const cue = cueOf(item.song, catalog, t);
    const commands = midiCommands(cue, songbook, midiChannel);
    const doubt = describeAddressDoubt(cue, t);
    return (
      <XStack alignItems="center" gap={space.sm} paddingVertical={space.sm}>
        <YStack flex={1}>
          <Copy kind="strong" numberOfLines={1}>{`${index + 1}. ${cue.title}`}</Copy>
          {commands !== null && (
            <Copy testID="midi-commands" kind="note" tone="onWash" style={{ userSelect: 'text' }}>
              {commands}
            </Copy>
          )}
          {doubt !== null && (
            <Copy kind="note" tone="amber">
              {doubt}
            </Copy>
          )}
        </YStack>
        {commands !== null && (
          <RoundButton
            icon={copied === index ? 'checkmark' : 'copy-outline'}
            label={copied === index ? t('export.copied') : t('export.copy', { title: cue.title })}
            onPress={() => void copy(index, commands)}
          />
        )}
      </XStack>
    );
  }

  return (
    <BottomSheet
      tall
      title={t(`export.songbooks.${songbook}`)}
      hint={t('export.channel', { channel: midiChannel })}
      onClose={onClose}
      footer={
        <>
          {copied === 'failed' && <Notice look="error" title={t('export.problems.notCopied')} />}
          <PillButton
            look="primary"
            icon={copied === 'all' ? 'checkmark' : 'copy-outline'}
            label={t(copied === 'all' ? 'export.copied' : 'export.copyAll')}
            onPress={() => void copyAll()}
          />
        </>
      }>
      <SheetList
        data={setSongs}
        keyExtractor={({ entry }) => entry.id}
        renderItem={renderSong}
        ListHeaderComponent={<Copy tone="quiet">{t(`export.pasteInto.${songbook}`)}</Copy>}
      />
    </BottomSheet>
  );
}
