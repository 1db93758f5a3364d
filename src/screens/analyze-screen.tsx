import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { YStack } from 'tamagui';

import { Copy, Heading } from '@/components/ui/copy';
import { Page, PageScroll } from '@/components/ui/page';
import { PillButton } from '@/components/ui/pill-button';
import { StateMessage } from '@/components/ui/state-message';
import { TopBar } from '@/components/ui/top-bar';
import { space } from '@/constants/theme';
import { MAX_FILE_GB, MIN_SECONDS } from '@/core/audio/limits';
import { runStore, saveAndOpen, stopRun, type AnalysisRun } from '@/features/analyze/analysis-run';
import { AnalyzePill } from '@/features/analyze/analyze-pill';
import { PulsingDisc } from '@/features/analyze/pulsing-disc';
import { StageList } from '@/features/analyze/stage-list';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useStore } from '@/hooks/use-store';
import { goBack } from '@/lib/navigation';

function cancel() {
  stopRun();
  goBack();
}

function forgetRun() {
  stopRun();
  runStore.set(null);
}

export function AnalyzeScreen() {
  const { t } = useTranslation();
  const run = useStore(runStore);
  useEffect(() => forgetRun, []);

  return (
    <Page glow>
      <TopBar onBack={cancel}>
        <Heading level={1} kind="heading" flex={1}>
          {t('analyze.title')}
        </Heading>
      </TopBar>
      <PageScroll>
        {run === null ? (
          <StateMessage icon="musical-notes-outline" title={t('analyze.idle')} hint={t('songs.emptyHint')}>
            <AnalyzePill />
          </StateMessage>
        ) : 'stage' in run ? (
          <YStack flexGrow={1} alignItems="center" justifyContent="center" gap={space.lg}>
            <PulsingDisc />
            <Copy kind="heading" textAlign="center" numberOfLines={2}>
              {run.fileName}
            </Copy>
            <StageList current={run.stage} />
            <PillButton
              look="plain"
              label={t('common.cancel')}
              onPress={cancel}
              style={{ paddingHorizontal: space.xl }}
            />
          </YStack>
        ) : (
          <Failure run={run} />
        )}
      </PageScroll>
    </Page>
  );
}

function Failure({ run }: { run: Extract<AnalysisRun, { problem: string }> }) {
  const { t } = useTranslation();
  const limits = { seconds: MIN_SECONDS, gigabytes: MAX_FILE_GB };
  const title = t(`analyze.problems.${run.problem}.title`, limits);
  useAnnouncement(title);

  return (
    <StateMessage
      icon="alert-circle-outline"
      tone="danger"
      title={title}
      hint={t(`analyze.problems.${run.problem}.hint`, limits)}>
      <Copy kind="label" textAlign="center" numberOfLines={2}>
        {run.fileName}
      </Copy>
      {run.problem === 'notSaved' ? (
        <PillButton
          look="primary"
          label={t('common.tryAgain')}
          onPress={() => void saveAndOpen(run.unsaved, run.fileName)}
        />
      ) : (
        <AnalyzePill label={t('analyze.another')} />
      )}
    </StateMessage>
  );
}
