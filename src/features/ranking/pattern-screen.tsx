import { useTranslation } from 'react-i18next';
import { YStack } from 'tamagui';

import { MissingScreen } from '@/components/missing-screen';
import { Card } from '@/components/ui/card';
import { Copy, Heading } from '@/components/ui/copy';
import { GroupHeading } from '@/components/ui/group';
import { Page, PageScroll } from '@/components/ui/page';
import { TopBar } from '@/components/ui/top-bar';
import type { Analysis } from '@/features/history/analysis-record';
import { CardLost } from '@/features/pedal/card-lost';
import { RockQuestion } from '@/features/pedal/rock-question';

import { describeReasons } from './describe-reasons';
import { OverlayPicture } from './overlay-picture';
import { PatternFacts } from './pattern-facts';
import { patternSegment } from './pattern-segment';
import { AddressCard, TempoCard } from './pedal-numbers';
import { useRanking } from './use-ranking';

export function PatternScreen({ song, segment }: { song: Analysis; segment: string }) {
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
        <AddressCard address={pattern} />
        <CardLost />
        <TempoCard pedalBpm={pedalBpm} songBpm={rhythm.bpm} />
        <RockQuestion />
        <GroupHeading>{t('pattern.why')}</GroupHeading>
        <Card>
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
          {pattern.role !== 'unread' && <OverlayPicture rhythm={rhythm} pattern={pattern} />}
        </Card>
        {pattern.role !== 'unread' && <PatternFacts pattern={pattern} />}
      </PageScroll>
    </Page>
  );
}
