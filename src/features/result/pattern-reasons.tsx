import { useTranslation } from 'react-i18next';

import { describeReasons, describeStrength } from '@/components/pattern/describe-reasons';
import { Copy } from '@/components/ui/copy';
import { GroupHeading } from '@/components/ui/group';
import { Panel } from '@/components/ui/panel';
import { cardVersions } from '@/core/ranking/card-versions';
import { adviceStrength } from '@/core/ranking/rank-patterns';
import type { RankItem } from '@/core/ranking/types';
import type { Song } from '@/data/songs/song';

import { useRanking } from './use-ranking';

export function PatternReasons({ song, item }: { song: Song; item: RankItem }) {
  const { t } = useTranslation();
  const { rhythm, ranking, catalog } = useRanking(song);
  const { pattern, score } = item;
  const rank = ranking.indexOf(item) + 1;
  const aiReason = song.aiResult?.ranking.find((choice) => choice.patternId === pattern.id)?.reason;

  return (
    <>
      <GroupHeading>{t('pattern.why')}</GroupHeading>
      <Panel>
        {cardVersions(song.title, catalog).includes(pattern) ? (
          <Copy>{t('pattern.cardVersion')}</Copy>
        ) : (
          <>
            <Copy kind="label" tone="accent">
              {t('pattern.standing', { rank, total: ranking.length, score })}
            </Copy>
            <Copy>{describeReasons(item.reasons, t, pattern)}</Copy>
          </>
        )}
        {rank === 1 && (
          <Copy kind="note" tone="quiet">
            {describeStrength(adviceStrength(rhythm, item), t).hint}
          </Copy>
        )}
        {!!aiReason && (
          <Copy>
            <Copy kind="strong" tone="amber">
              {t('ai.badge')}
            </Copy>{' '}
            {aiReason}
          </Copy>
        )}
      </Panel>
    </>
  );
}
