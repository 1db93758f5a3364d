import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { ActionRow, Group, Row, SwitchRow } from '@/components/ui/group';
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

import { BackupOutcomeNotice, type BackupOutcome } from './backup-outcome-notice';
import { BackupPaused } from './backup-paused';

const RESTORES = [
  { name: 'restore', icon: 'cloud-download-outline', restore: restoreFromBackup },
  { name: 'restoreFile', icon: 'document-outline', restore: restoreFromFile },
] as const;

export function BackupSection() {
  const { t } = useTranslation();
  const { backupEnabled, lastBackupAt } = useStore(settingsStore);
  const status = useStore(backupStatusStore);
  const { places } = status;
  const [latest, setLatest] = useState<{ outcome: BackupOutcome; status: typeof status } | null>(null);
  const [busy, run] = useBusy<'folder' | 'restore' | 'restoreFile'>();
  const hasPlace = places.length > 0;
  const resumed = latest?.status !== status && hasPlace && places.every(({ state }) => state !== 'paused');

  const show = (outcome: BackupOutcome) => setLatest({ outcome, status: backupStatusStore.get() });

  const chooseFolder = async () => {
    setLatest(null);
    const problem = await pickBackupFolder();
    if (problem) show({ ok: false, problem });
  };

  const restoreWith = async (restore: typeof restoreFromBackup) => {
    setLatest(null);
    show(await restore());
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
        {places.map(({ kind, folderName, state }) => (
          <Row
            key={kind}
            icon={kind === 'folder' ? 'folder-outline' : 'cloud-outline'}
            label={folderName ?? t(`backup.places.${kind}.name`)}
            hint={
              state === 'written'
                ? t(`backup.places.${kind}.hint`)
                : t(backupEnabled ? 'backup.notWritten' : 'backup.off')
            }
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
      {latest && <BackupOutcomeNotice outcome={latest.outcome} resumed={resumed} />}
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
