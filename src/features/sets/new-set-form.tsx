import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { numberedName } from '@/data/sets/set-name';
import { createSet } from '@/data/sets/set-store';
import { watchWrite } from '@/lib/failed-write';

import { SetNameForm } from './set-name-form';

interface NewSetFormProps {
  songIds: readonly string[];
  autoFocus?: boolean;
  onCreated: (setId: string) => void;
}

export function NewSetForm({ songIds, autoFocus, onCreated }: NewSetFormProps) {
  const { t } = useTranslation();
  const [id] = useState(() => randomUUID());
  return (
    <SetNameForm
      initialName={numberedName(t('sets.defaultName'), 1)}
      submitLabel={t('sets.create')}
      autoFocus={autoFocus}
      onSubmit={async (name) => {
        if (await watchWrite(createSet(id, name, songIds))) onCreated(id);
      }}
    />
  );
}
