import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { XStack, YStack } from 'tamagui';

import { describeSpeed } from '@/components/pattern/describe-reasons';
import { patternSegment } from '@/components/pattern/pattern-segment';
import { Copy, Heading } from '@/components/ui/copy';
import { GroupHeading } from '@/components/ui/group';
import { Page, PageScroll } from '@/components/ui/page';
import { PillButton } from '@/components/ui/pill-button';
import { TopBar } from '@/components/ui/top-bar';
import { space } from '@/constants/theme';
import { pedalAddress } from '@/core/catalog/pedal-address';
import type { RankItem } from '@/core/ranking/types';
import { choosePattern } from '@/data/songs/choose-pattern';
import type { Song } from '@/data/songs/song';
import { useSetup } from '@/data/songs/use-setup';
import { pickFileFor } from '@/features/analyze/pick-and-analyze';
import { FloatingPlayer } from '@/features/listen/floating-player';
import { PlayButton } from '@/features/listen/play-button';
import { changeWish } from '@/features/listen/player';
import { Playhead } from '@/features/listen/playhead';
import { usePlayerRoom, usePlayingPart, usePlayingSection } from '@/features/listen/use-listening';
import { CardLost } from '@/features/pedal/card-lost';
import { FolderQuestion } from '@/features/pedal/folder-question';
import { ChoiceSheet } from '@/features/result/choice-sheet';
import { PartsOverSong, type Place } from '@/features/result/parts-over-song';
import { PatternFacts } from '@/features/result/pattern-facts';
import { PatternReasons } from '@/features/result/pattern-reasons';
import { ByHandPanel, MidiPanel } from '@/features/result/pedal-numbers';
import { useRanking } from '@/features/result/use-ranking';
import { watchWrite } from '@/lib/failed-write';

import { MissingScreen } from './missing-screen';

export function PatternScreen({ song, segment }: { song: Song; segment: string }) {
  const { ranking } = useRanking(song);
  const item = ranking.find(({ pattern }) => patternSegment(pattern.id) === segment);
  return item ? <FoundPattern song={song} item={item} /> : <MissingScreen what="pattern" />;
}

function FoundPattern({ song, item }: { song: Song; item: RankItem }) {
  const { t } = useTranslation();
  const { rhythm } = useRanking(song);
  const setup = useSetup(song);
  const [editing, setEditing] = useState(false);
  const [picked, setPicked] = useState<Place>({});
  const { pattern } = item;
  const section = usePlayingSection(song.id) ?? undefined;
  const part = usePlayingPart(song.id, pattern.id);

  const chosen = setup.match?.pattern.id === pattern.id ? song.chosenPattern : null;
  const match = (chosen && setup.match) ?? item;
  const pedalBpm = chosen?.pedalBpm ?? item.pedalBpm;
  const address = pedalAddress(pattern);
  const speed = describeSpeed(match.speed, t);
  const tempoRemark =
    pedalBpm !== match.pedalBpm
      ? match.pedalBpm && t('choice.ownTempo', { bpm: match.pedalBpm })
      : pedalBpm &&
        pedalBpm !== Math.round(rhythm.bpm) &&
        t('pattern.otherCount', { songBpm: rhythm.bpm, pedalBpm });

  return (
    <Page glow>
      <TopBar>
        <Copy kind="strong" tone="quiet" style={{ flex: 1 }} numberOfLines={1}>
          {song.title}
        </Copy>
      </TopBar>
      <PageScroll room={usePlayerRoom()}>
        <YStack>
          <Heading level={1}>{pattern.name}</Heading>
          <Copy kind="strong" tone="accent">
            {chosen ? `${pattern.folder} · ${t('choice.title')}` : pattern.folder}
          </Copy>
        </YStack>
        <ByHandPanel
          address={address}
          pedalBpm={pedalBpm}
          remarks={[speed, tempoRemark, chosen && song.notes]}
        />
        <XStack flexWrap="wrap" gap={space.sm}>
          <PlayButton wide songId={song.id} pattern={pattern} pedalBpm={chosen?.pedalBpm} from={picked} />
          <PillButton
            look={chosen ? 'soft' : 'primary'}
            icon={chosen ? 'create-outline' : 'checkmark'}
            label={t(chosen ? 'choice.edit' : 'choice.use')}
            onPress={() =>
              chosen ? setEditing(true) : void watchWrite(choosePattern(song.id, pattern, pedalBpm))
            }
            style={{ flexGrow: 1 }}
          />
        </XStack>
        <CardLost />
        {address && <MidiPanel address={address} pedalBpm={pedalBpm} />}
        {!address?.confirmed && <FolderQuestion />}
        {pattern.role !== 'unread' && (
          <>
            <GroupHeading>{t('pattern.howToPlay')}</GroupHeading>
            <PartsOverSong
              rhythm={rhythm}
              pattern={pattern}
              match={match}
              place={part === null ? picked : { section: section ?? picked.section, part }}
              onMove={(place) => {
                setPicked(place);
                if (part !== null) changeWish(place);
              }}
              renderPlayhead={(beats) => <Playhead songId={song.id} patternId={pattern.id} beats={beats} />}
            />
          </>
        )}
        <PatternReasons song={song} item={item} />
        {pattern.role !== 'unread' && <PatternFacts pattern={pattern} />}
      </PageScroll>
      {editing && <ChoiceSheet song={song} onClose={() => setEditing(false)} />}
      <FloatingPlayer songId={song.id} onPickFile={() => void pickFileFor(song.id)} />
    </Page>
  );
}
