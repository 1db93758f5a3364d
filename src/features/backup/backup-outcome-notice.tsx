import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import type { RestoreOutcome } from '@/data/backup/backup';

export type BackupOutcome = RestoreOutcome | { readonly ok: false; readonly problem: 'folderNotUsable' };

interface BackupOutcomeProps {
  outcome: BackupOutcome;
  /** A backup has reached every place since. */
  resumed: boolean;
}

export function BackupOutcomeNotice({ outcome, resumed }: BackupOutcomeProps) {
  const { t } = useTranslation();
  if (outcome.ok) {
    const { added, updated, skipped } = outcome;
    const counts = t('backup.counts', { added, updated });
    const hint = skipped ? `${counts} ${t('backup.skipped')} ${t(`backup.problems.${skipped}`)}` : counts;
    return <Notice look="done" title={t('backup.restored')} hint={hint} />;
  }
  const { problem } = outcome;
  if (problem === 'cancelled' || (problem === 'unreachable' && resumed)) return null;
  return <Notice look="error" title={t(`backup.problems.${problem}`)} hint={t('common.nothingChanged')} />;
}
