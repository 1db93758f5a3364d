import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { ActionRow, Group, Row, SwitchRow } from '@/components/ui/group';
import { Notice, type NoticeProps } from '@/components/ui/notice';
import { colors } from '@/constants/theme';
import {
  backupStatusStore,
  canPickBackupFolder,
  pickBackupFolder,
  restoreFromBackup,
  restoreFromFile,
} from '@/data/backup/backup';
import { changeSettings, settingsStore } from '@/data/settings/settings-store';
import { useBusy } from '@/hooks/use-busy';
import { useStore } from '@/hooks/use-store';
import { watchWrite } from '@/lib/failed-write';

import { BackupPaused } from './backup-paused';

const RESTORES = [
  { name: 'restore', icon: 'cloud-download-outline', restore: restoreFromBackup },
  { name: 'restoreFile', icon: 'document-outline', restore: restoreFromFile },
] as const;

export function BackupSection() {
  const { t } = useTranslation();
  const { backupEnabled, lastBackupAt } = useStore(settingsStore);
  const { places } = useStore(backupStatusStore);
  const [outcome, setOutcome] = useState<NoticeProps | null>(null);
  const [busy, run] = useBusy<'folder' | 'restore' | 'restoreFile'>();
  const hasPlace = places.length > 0;

  const chooseFolder = async () => {
    const problem = await pickBackupFolder();
    setOutcome(problem === 'folderNotUsable' ? { look: 'error', title: t('backup.folderNotUsable') } : null);
  };

  const restoreWith = async (restore: typeof restoreFromBackup) => {
    setOutcome(null);
    const result = await restore();
    if (result.ok) {
      const counts = t('backup.counts', { added: result.added, updated: result.updated });
      const skipped = result.skipped
        ? ` ${t('backup.skipped')} ${t(`backup.problems.${result.skipped}`)}`
        : '';
      setOutcome({ look: 'done', title: t('backup.restored'), hint: counts + skipped });
    } else if (result.problem !== 'cancelled') {
      setOutcome({
        look: 'error',
        title: t(`backup.problems.${result.problem}`),
        hint: t('common.nothingChanged'),
      });
    }
  };

  return (
    <>
      <BackupPaused />
      <Group>
        <SwitchRow
          label={t('backup.toggle')}
          hint={
            !hasPlace
              ? t('backup.needsFolder')
              : lastBackupAt
                ? t('backup.last', { date: new Date(lastBackupAt) })
                : t('backup.never')
          }
          on={backupEnabled}
          onChange={(on) => void watchWrite(changeSettings({ backupEnabled: on }))}
        />
        {places.map(({ kind, folderName }) => (
          <Row
            key={kind}
            icon={kind === 'folder' ? 'folder-outline' : 'cloud-outline'}
            label={folderName ?? t(`backup.places.${kind}.name`)}
            hint={t(`backup.places.${kind}.hint`)}
          />
        ))}
        {canPickBackupFolder && (
          <ActionRow
            icon="folder-open-outline"
            label={t('backup.chooseFolder')}
            onPress={() => run('folder', chooseFolder)}
          />
        )}
      </Group>
      {/* Over the rows that bring it, since under them it could appear behind the dock. */}
      {outcome && <Notice {...outcome} />}
      <Group>
        {RESTORES.map(({ name, icon, restore }) => (
          <ActionRow
            key={name}
            icon={icon}
            label={t(`backup.${name}`)}
            aria-busy={busy === name}
            onPress={() => run(name, () => restoreWith(restore))}>
            {busy === name ? <ActivityIndicator aria-hidden color={colors.accent} /> : undefined}
          </ActionRow>
        ))}
      </Group>
    </>
  );
}
