import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { XStack, YStack } from 'tamagui';

import { PatternRow } from '@/components/pattern/pattern-row';
import { Copy, Heading } from '@/components/ui/copy';
import { RowDivider } from '@/components/ui/group';
import { space } from '@/constants/theme';
import type { RankItem } from '@/core/ranking/types';
import { AI_MODELS } from '@/data/settings/ai-models';
import type { Song } from '@/data/songs/song';

interface AiAdviceProps {
  songId: string;
  result: NonNullable<Song['aiResult']>;
  ranking: readonly RankItem[];
}

export function AiAdvice({ songId, result, ranking }: AiAdviceProps) {
  const { t } = useTranslation();
  // Looked up in today's ranking, for today's addresses. A pattern that the catalog in use lacks is left out.
  const choices = result.ranking.flatMap(({ patternId, reason }) => {
    const item = ranking.find(({ pattern }) => pattern.id === patternId);
    return item ? [{ item, reason }] : [];
  });

  return (
    <>
      <YStack>
        <Part title={t('ai.genre')} />
        <Copy testID="ai-genre" kind="heading">
          {result.genre}
        </Copy>
      </YStack>
      <YStack>
        <Part title={t('ai.ranking')} />
        {choices.map(({ item, reason }, index) => (
          <Fragment key={item.pattern.id}>
            {index > 0 && <RowDivider />}
            <PatternRow songId={songId} rank={index + 1} item={item} aiReason={reason} />
          </Fragment>
        ))}
        {choices.length === 0 && <Copy tone="quiet">{t('ai.otherCatalog')}</Copy>}
      </YStack>
      {result.tips.length > 0 && (
        <YStack gap={space.sm}>
          <Part title={t('ai.tips')} />
          {result.tips.map((tip, index) => (
            <XStack key={index} gap={space.sm}>
              <Copy aria-hidden tone="amber">
                •
              </Copy>
              <Copy testID="ai-tip" style={{ flex: 1 }}>
                {tip}
              </Copy>
            </XStack>
          ))}
        </YStack>
      )}
      <Copy kind="note" tone="quiet">
        {AI_MODELS.find(({ id }) => id === result.model)?.name ?? result.model} ·{' '}
        {t('common.dateTime', { date: new Date(result.at) })}
      </Copy>
    </>
  );
}

function Part({ title }: { title: string }) {
  return (
    <Heading level={3} kind="label" tone="amber">
      {title}
    </Heading>
  );
}
