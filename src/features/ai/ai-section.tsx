import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { XStack } from 'tamagui';

import { Copy, Heading } from '@/components/ui/copy';
import { Icon } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { Panel } from '@/components/ui/panel';
import { PillButton } from '@/components/ui/pill-button';
import { space } from '@/constants/theme';
import type { RankItem } from '@/core/ranking/types';
import { useLanguage } from '@/data/settings/use-language';
import type { Song } from '@/data/songs/song';
import { useStore } from '@/hooks/use-store';

import { AiAdvice } from './ai-advice';
import { hasAiKeyStore } from './ai-key';
import { aiAttemptsStore, runAi } from './ai-run';
import { aiProblemOf, aiStatusOf, isAdviceOutdated } from './ai-status';

const MENDED_IN_SETTINGS = ['keyRejected', 'noWorkspace', 'unknownModel'];

const openSettings = () => router.dismissTo('/settings');

export function AiSection({ song, ranking }: { song: Song; ranking: readonly RankItem[] }) {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const hasKey = useStore(hasAiKeyStore);
  const attempt = useStore(aiAttemptsStore).get(song.id);
  const status = aiStatusOf(song, attempt);
  const problem = aiProblemOf(song, attempt);
  const pending = status === 'pending';

  return (
    <Panel testID={`ai-${status}`} gap={12}>
      <XStack alignItems="center" gap={space.sm}>
        <Icon name="sparkles" tone="amber" />
        <Heading style={{ flex: 1 }}>{t('ai.title')}</Heading>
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
        onPress={hasKey ? () => void runAi(song.id, language) : openSettings}
      />
      {!hasKey && (
        <Copy kind="note" tone="quiet" style={{ textAlign: 'center' }}>
          {t('ai.needsKey')}
        </Copy>
      )}
      {(problem || status === 'failed') && (
        <Notice look="error" title={problem ? t(`ai.problems.${problem}`) : t('ai.failed')}>
          {problem && MENDED_IN_SETTINGS.includes(problem) && (
            <PillButton look="plain" role="link" label={t('ai.openSettings')} onPress={openSettings} />
          )}
        </Notice>
      )}
      {isAdviceOutdated(song) && (
        <Notice look="caution" title={t('ai.outdated')} hint={t('ai.outdatedHint')} />
      )}
      {song.aiResult && <AiAdvice songId={song.id} result={song.aiResult} ranking={ranking} />}
    </Panel>
  );
}
