import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Copy } from '@/components/ui/copy';
import { PillButton } from '@/components/ui/pill-button';
import { StateMessage } from '@/components/ui/state-message';
import { useAnnouncement } from '@/hooks/use-announcement';

import { retryRun, type AnalysisRun } from './analysis-run';
import { PickPill } from './analyze-pill';
import { describeProblem } from './describe-problem';
import { isForWantOfSpace, type FileProblem } from './file-to-song';
import { tapInRoute } from './tap-in';

export function RunFailure({ run, problem }: { run: AnalysisRun; problem: FileProblem }) {
  const { t } = useTranslation();
  const { title, hint } = describeProblem(problem, t);
  useAnnouncement(title);

  return (
    <StateMessage icon="alert-circle-outline" tone="danger" title={title} hint={hint}>
      <Copy kind="label" style={{ textAlign: 'center' }} numberOfLines={2}>
        {run.file.name}
      </Copy>
      {isForWantOfSpace(run.state) ? (
        <PillButton look="primary" label={t('common.tryAgain')} onPress={retryRun} />
      ) : (
        <PickPill label={t('analyze.another')} forSongId={run.target?.songId} />
      )}
      {problem === 'otherRecording' && <PillButton label={t('analyze.useAnyway')} onPress={retryRun} />}
      {problem === 'noPulse' && !run.target && (
        <PillButton
          icon="hand-left-outline"
          label={t('analyze.tapIn')}
          onPress={() => router.replace(tapInRoute(run.file))}
        />
      )}
    </StateMessage>
  );
}
