import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { XStack } from 'tamagui';

import { Copy, Heading } from '@/components/ui/copy';
import { Icon } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { Panel } from '@/components/ui/panel';
import { PillButton } from '@/components/ui/pill-button';
import { space } from '@/constants/theme';
import type { RankItem } from '@/core/ranking/rank-patterns';
import { useLanguage } from '@/data/settings/use-language';
import type { Analysis } from '@/data/songs/song';
import { useStore } from '@/hooks/use-store';

import { AiAdvice } from './ai-advice';
import { hasAiKeyStore } from './ai-key';
import type { AiProblem } from './ai-problem';
import { aiStatusOf, pendingAiStore, runAi } from './ai-run';

const openSettings = () => router.dismissTo('/settings');

export function AiSection({ song, ranking }: { song: Analysis; ranking: readonly RankItem[] }) {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const hasKey = useStore(hasAiKeyStore);
  const status = aiStatusOf(song, useStore(pendingAiStore));
  const [problem, setProblem] = useState<AiProblem | null>(null);
  const pending = status === 'pending';

  const ask = async () => {
    setProblem(null);
    setProblem(await runAi(song.id, language));
  };

  return (
    <Panel testID={`ai-${status}`} gap={12}>
      <XStack alignItems="center" gap={space.sm}>
        <Icon name="sparkles" tone="amber" />
        <Heading flex={1}>{t('ai.title')}</Heading>
      </XStack>
      {!song.aiResult && (
        <Copy kind="note" tone="quiet">
          {t('ai.hint')}
        </Copy>
      )}
      <PillButton
        look="amber"
        role={hasKey ? 'button' : 'link'}
        busy={pending}
        label={t(pending ? 'ai.pending' : song.aiResult ? 'ai.again' : 'ai.start')}
        onPress={hasKey ? () => void ask() : openSettings}
      />
      {!hasKey && (
        <Copy kind="note" tone="quiet" textAlign="center">
          {t('ai.needsKey')}
        </Copy>
      )}
      {!pending && (problem || status === 'failed') && (
        <Notice look="error" title={problem ? t(`ai.problems.${problem}`) : t('ai.failed')}>
          {(problem === 'keyRejected' || problem === 'unknownModel') && (
            <PillButton look="plain" role="link" label={t('ai.openSettings')} onPress={openSettings} />
          )}
        </Notice>
      )}
      {song.aiResult && <AiAdvice songId={song.id} result={song.aiResult} ranking={ranking} />}
    </Panel>
  );
}
