import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/ui/bottom-sheet';
import { ActionRow, Group } from '@/components/ui/group';
import { numberedName } from '@/data/sets/set-name';
import { createSet, renameSet, setStore } from '@/data/sets/set-store';
import type { SongSet } from '@/data/sets/song-set';
import { useBusy } from '@/hooks/use-busy';
import { watchWrite } from '@/lib/failed-write';

import { SetNameForm } from './set-name-form';

export function SetActionsSheet({ set, onClose }: { set: SongSet; onClose: () => void }) {
  const { t } = useTranslation();
  const [step, setStep] = useState<'rename' | 'duplicate' | null>(null);
  const [copyId] = useState(() => randomUUID());
  const [, run] = useBusy();

  const rename = async (name: string) => {
    if (await watchWrite(renameSet(set.id, name))) onClose();
  };

  const duplicate = async (name: string) => {
    const songIds = set.entries.map(({ songId }) => songId);
    if (!(await watchWrite(createSet(copyId, name, songIds)))) return;
    onClose();
    router.setParams({ id: copyId });
  };

  const discard = async () => {
    if (!(await watchWrite(setStore.discard(set.id)))) return;
    onClose();
    router.dismissTo('/sets');
  };

  return (
    <BottomSheet title={step ? t(`sets.${step}`) : set.name} onClose={onClose}>
      {step === 'rename' && (
        <SetNameForm autoFocus initialName={set.name} submitLabel={t('common.save')} onSubmit={rename} />
      )}
      {step === 'duplicate' && (
        <SetNameForm
          initialName={numberedName(set.name, 2)}
          submitLabel={t('sets.create')}
          onSubmit={duplicate}
        />
      )}
      {step === null && (
        <Group>
          <ActionRow icon="pencil-outline" label={t('sets.rename')} onPress={() => setStep('rename')} />
          <ActionRow icon="copy-outline" label={t('sets.duplicate')} onPress={() => setStep('duplicate')} />
          <ActionRow
            icon="trash-outline"
            label={t('sets.deleteThis')}
            hint={t('sets.deleteHint')}
            onPress={() => run('delete', discard)}>
            {false}
          </ActionRow>
        </Group>
      )}
    </BottomSheet>
  );
}
