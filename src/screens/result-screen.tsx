import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { YStack } from 'tamagui';

import { RowContext, type RowContextValue } from '@/components/pattern/row-context';
import { Page } from '@/components/ui/page';
import { PillButton } from '@/components/ui/pill-button';
import { TopBar } from '@/components/ui/top-bar';
import { space } from '@/constants/theme';
import type { Song } from '@/data/songs/song';
import { useSetup } from '@/data/songs/use-setup';
import { AiSection } from '@/features/ai/ai-section';
import { pickFileFor } from '@/features/analyze/pick-and-analyze';
import { ClickButton } from '@/features/listen/click-button';
import { FloatingPlayer } from '@/features/listen/floating-player';
import { PlayButton } from '@/features/listen/play-button';
import { Playhead } from '@/features/listen/playhead';
import { usePlayerRoom, usePlayingPatternId } from '@/features/listen/use-listening';
import { CardLost } from '@/features/pedal/card-lost';
import { FolderQuestion } from '@/features/pedal/folder-question';
import { CardVersionRows } from '@/features/result/card-version-rows';
import { ChoiceCard } from '@/features/result/choice-card';
import { ChoiceSheet } from '@/features/result/choice-sheet';
import { CorrectionsSheet } from '@/features/result/corrections-sheet';
import { DeleteSongButton } from '@/features/result/delete-song-button';
import { RankingList } from '@/features/result/ranking-list';
import { RhythmPanel } from '@/features/result/rhythm-panel';
import { SongSource } from '@/features/result/song-source';
import { TitleField } from '@/features/result/title-field';
import { useRanking } from '@/features/result/use-ranking';
import { AddToSetSheet } from '@/features/sets/add-to-set-sheet';
import { describeHolders } from '@/features/sets/describe-set';

export function ResultScreen({ song }: { song: Song }) {
  const { t } = useTranslation();
  const { id } = song;
  const { ranking } = useRanking(song);
  const setup = useSetup(song);
  const playingId = usePlayingPatternId(id);
  const playerRoom = usePlayerRoom();
  const [sheet, setSheet] = useState<'corrections' | 'choice' | 'sets' | null>(null);
  const closeSheet = () => setSheet(null);
  const pickFile = () => void pickFileFor(id);

  const patternId = song.chosenPattern && setup.match?.pattern.id;
  const pedalBpm = song.chosenPattern?.pedalBpm;
  const speed = setup.match?.speed;
  const shared = useMemo<RowContextValue>(
    () => ({
      choice: patternId && pedalBpm && speed ? { patternId, pedalBpm, speed } : null,
      playingId,
      renderPlay: (pattern, ownBpm) => <PlayButton songId={id} pattern={pattern} pedalBpm={ownBpm} />,
      editChoice: () => setSheet('choice'),
    }),
    [id, patternId, pedalBpm, speed, playingId],
  );

  return (
    <Page glow>
      <TopBar>
        <TitleField song={song} />
        <PillButton
          icon="add"
          label={t('result.set')}
          aria-label={t('result.addToSet')}
          onPress={() => setSheet('sets')}
        />
      </TopBar>
      <RowContext value={shared}>
        <RankingList
          song={song}
          room={playerRoom}
          question={<FolderQuestion />}
          above={
            <>
              <RhythmPanel song={song} onCorrect={() => setSheet('corrections')} />
              <CardLost />
              <ChoiceCard song={song} setup={setup} onPress={shared.editChoice} />
              <CardVersionRows song={song} />
            </>
          }
          below={
            <YStack gap={space.md}>
              <AiSection song={song} ranking={ranking} />
              <SongSource song={song} onPickFile={pickFile} />
              <DeleteSongButton song={song} describeSets={() => describeHolders(id, 'willLeave', t)} />
            </YStack>
          }
        />
      </RowContext>
      {sheet === 'corrections' && (
        <CorrectionsSheet
          song={song}
          click={<ClickButton songId={id} />}
          renderPlayhead={(beats) => <Playhead songId={id} beats={beats} />}
          onClose={closeSheet}
        />
      )}
      {sheet === 'choice' && <ChoiceSheet song={song} onClose={closeSheet} />}
      {sheet === 'sets' && <AddToSetSheet songIds={[id]} onClose={closeSheet} />}
      <FloatingPlayer songId={id} onPickFile={pickFile} />
    </Page>
  );
}
