import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { PillButton } from '@/components/ui/pill-button';
import { backupStatusStore, retryBackup } from '@/data/backup/backup';
import { settingsStore } from '@/data/settings/settings-store';
import { useStore } from '@/hooks/use-store';

export function BackupPaused() {
  const { t } = useTranslation();
  const { backupEnabled } = useStore(settingsStore);
  const paused = useStore(backupStatusStore).places.find(({ state }) => state === 'paused');
  if (!backupEnabled || !paused) return null;
  return (
    <Notice
      look="caution"
      icon="cloud-offline-outline"
      title={t('backup.paused')}
      hint={t(`backup.places.${paused.kind}.paused`)}>
      <PillButton look="amber" label={t('common.tryAgain')} onPress={() => void retryBackup()} />
    </Notice>
  );
}
