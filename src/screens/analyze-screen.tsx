import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { YStack } from 'tamagui';

import { Copy, Heading } from '@/components/ui/copy';
import { Page, PageScroll } from '@/components/ui/page';
import { PillButton } from '@/components/ui/pill-button';
import { StateMessage } from '@/components/ui/state-message';
import { TopBar } from '@/components/ui/top-bar';
import { space } from '@/constants/theme';
import { cancelRun, endRun, runStore } from '@/features/analyze/analysis-run';
import { PickPill } from '@/features/analyze/analyze-pill';
import { PulsingDisc } from '@/features/analyze/pulsing-disc';
import { RunFailure } from '@/features/analyze/run-failure';
import { StageList } from '@/features/analyze/stage-list';
import { useStore } from '@/hooks/use-store';

export function AnalyzeScreen() {
  const { t } = useTranslation();
  const run = useStore(runStore);
  useEffect(() => endRun, []);

  return (
    <Page glow>
      <TopBar onBack={cancelRun}>
        <Heading level={1} kind="heading" style={{ flex: 1 }}>
          {t('analyze.title')}
        </Heading>
      </TopBar>
      <PageScroll>
        {run === null ? (
          <StateMessage icon="musical-notes-outline" title={t('analyze.idle')} hint={t('songs.emptyHint')}>
            <PickPill />
          </StateMessage>
        ) : run.state.status === 'failed' ? (
          <RunFailure run={run} problem={run.state.problem} />
        ) : (
          <YStack flexGrow={1} alignItems="center" justifyContent="center" gap={space.lg}>
            <PulsingDisc />
            <Copy kind="heading" style={{ textAlign: 'center' }} numberOfLines={2}>
              {run.file.name}
            </Copy>
            <StageList current={run.state.status === 'running' ? run.state.stage : 'matching'} />
            <PillButton
              look="plain"
              label={t('common.cancel')}
              onPress={cancelRun}
              style={{ paddingHorizontal: space.xl }}
            />
          </YStack>
        )}
      </PageScroll>
    </Page>
  );
}
