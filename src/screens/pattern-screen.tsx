import { useTranslation } from 'react-i18next';
import { YStack } from 'tamagui';

import { describeReasons } from '@/components/pattern/describe-reasons';
import { patternSegment } from '@/components/pattern/pattern-segment';
import { AddressPanel, TempoPanel } from '@/components/pattern/pedal-numbers';
import { Copy, Heading } from '@/components/ui/copy';
import { GroupHeading } from '@/components/ui/group';
import { Page, PageScroll } from '@/components/ui/page';
import { Panel } from '@/components/ui/panel';
import { TopBar } from '@/components/ui/top-bar';
import { applyCorrection } from '@/core/music/apply-correction';
import type { Song } from '@/data/songs/song';
import { CardLost } from '@/features/pedal/card-lost';
import { FolderQuestion } from '@/features/pedal/folder-question';
import { OverlayPicture } from '@/features/result/overlay-picture';
import { PatternFacts } from '@/features/result/pattern-facts';
import { useRanking } from '@/features/result/use-ranking';

import { MissingScreen } from './missing-screen';

export function PatternScreen({ song, segment }: { song: Song; segment: string }) {
  const { t } = useTranslation();
  const { rhythm, ranking } = useRanking(song);
  const index = ranking.findIndex(({ pattern }) => patternSegment(pattern.id) === segment);
  if (index < 0) return <MissingScreen what="pattern" />;
  const { pattern, score, reasons, pedalBpm } = ranking[index];
  const aiReason = song.aiResult?.ranking.find((choice) => choice.patternId === pattern.id)?.reason;

  return (
    <Page glow>
      <TopBar>
        <Copy kind="strong" tone="quiet" flex={1} numberOfLines={1}>
          {song.title}
        </Copy>
      </TopBar>
      <PageScroll>
        <YStack>
          <Heading level={1}>{pattern.name}</Heading>
          <Copy kind="strong" tone="accent">
            {pattern.folder}
          </Copy>
        </YStack>
        <AddressPanel address={pattern} />
        <CardLost />
        {pedalBpm !== null && <TempoPanel pedalBpm={pedalBpm} songBpm={rhythm.bpm} />}
        <FolderQuestion />
        <GroupHeading>{t('pattern.why')}</GroupHeading>
        <Panel>
          <Copy kind="label" tone="accent">
            {t('pattern.standing', { rank: index + 1, total: ranking.length, score })}
          </Copy>
          <Copy>{describeReasons(reasons, t, pattern)}</Copy>
          {!!aiReason && (
            <Copy>
              <Copy kind="strong" tone="amber">
                {t('ai.badge')}
              </Copy>{' '}
              {aiReason}
            </Copy>
          )}
          {pattern.role !== 'unread' && song.analysis && (
            <OverlayPicture
              rhythm={applyCorrection(song.analysis.rhythm, song.correction)}
              pattern={pattern}
            />
          )}
        </Panel>
        {pattern.role !== 'unread' && <PatternFacts pattern={pattern} />}
      </PageScroll>
    </Page>
  );
}
