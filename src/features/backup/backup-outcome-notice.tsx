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
    const { songs, sets, skipped } = outcome;
    const sentences = [
      t('backup.counts.songs', { ...songs }),
      sets.added + sets.updated > 0 && t('backup.counts.sets', { ...sets }),
      skipped && `${t('backup.skipped')} ${t(`backup.problems.${skipped}`)}`,
    ];
    return <Notice look="done" title={t('backup.restored')} hint={sentences.filter(Boolean).join('\n')} />;
  }
  const { problem } = outcome;
  if (problem === 'cancelled' || (problem === 'unreachable' && resumed)) return null;
  return <Notice look="error" title={t(`backup.problems.${problem}`)} hint={t('common.nothingChanged')} />;
}
