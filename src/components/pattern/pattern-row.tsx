import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { XStack, YStack } from 'tamagui';

import { space } from '@/constants/theme';
import type { RankItem } from '@/core/ranking/types';

import { MidiBadge } from './address-badge';
import { describeReasons } from './describe-reasons';
import { patternSegment } from './pattern-segment';
import { Copy } from '../ui/copy';
import { Touchable } from '../ui/touchable';

const PODIUM = 3;
const REASONS_IN_A_LINE = 5;

interface PatternRowProps {
  songId: string;
  rank: number;
  item: RankItem;
  /** Stands in for the local reason in the AI's ranking. */
  aiReason?: string;
}

export function PatternRow({ songId, rank, item, aiReason }: PatternRowProps) {
  const { t } = useTranslation();
  const { pattern, score, pedalBpm } = item;
  const byAi = aiReason !== undefined;
  const podiumTone = byAi ? 'amber' : 'accent';

  return (
    <Touchable
      testID={byAi ? 'ai-pattern-row' : 'pattern-row'}
      onPress={() =>
        router.navigate({
          pathname: '/song/[id]/[patternId]',
          params: { id: songId, patternId: patternSegment(pattern.id) },
        })
      }>
      <XStack gap={space.sm} paddingVertical={12}>
        <Copy
          testID="rank"
          kind="figure"
          tone={rank <= PODIUM ? podiumTone : 'quiet'}
          minWidth={22}
          textAlign="center">
          {rank}
        </Copy>
        <YStack flex={1} gap={space.xs}>
          <XStack gap={space.sm} alignItems="flex-start">
            <XStack flex={1} flexWrap="wrap" alignItems="baseline" columnGap={space.sm}>
              <Copy testID="pattern-name" kind="figure" flexShrink={1} numberOfLines={2}>
                {pattern.name}
              </Copy>
              <Copy testID="pattern-folder" kind="label" tone="quiet" flexShrink={1} numberOfLines={1}>
                {pattern.folder}
              </Copy>
            </XStack>
            <Copy testID="score" kind="figure">
              {t('ranking.score', { score })}
              <Copy kind="caption" tone="quiet">
                /100
              </Copy>
            </Copy>
          </XStack>
          <Copy kind="note" tone="quiet">
            {aiReason ?? describeReasons(item.reasons.slice(0, REASONS_IN_A_LINE), t, pattern)}
          </Copy>
          <XStack
            flexWrap="wrap"
            alignItems="center"
            justifyContent="space-between"
            gap={space.xs}
            paddingTop={2}>
            <MidiBadge address={pattern} />
            <Copy testID="pedal-tempo" kind="label">
              {t('ranking.pedalTempo', { bpm: pedalBpm })}
            </Copy>
          </XStack>
        </YStack>
      </XStack>
    </Touchable>
  );
}
