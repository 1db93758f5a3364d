import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { YStack } from 'tamagui';

import { PillButton } from '@/components/ui/pill-button';
import { TextField } from '@/components/ui/text-field';
import { UnsavedInput } from '@/components/ui/unsaved-input';
import { space } from '@/constants/theme';
import { MAX_NAME_LENGTH, nameProblem } from '@/data/sets/set-name';
import { useBusy } from '@/hooks/use-busy';

interface SetNameFormProps {
  initialName: string;
  submitLabel: string;
  autoFocus?: boolean;
  onSubmit: (name: string) => Promise<void>;
}

export function SetNameForm({ initialName, submitLabel, autoFocus, onSubmit }: SetNameFormProps) {
  const { t } = useTranslation();
  const [name, setName] = useState(initialName);
  const [submitted, setSubmitted] = useState(false);
  const [, run] = useBusy();
  const problem = nameProblem(name);

  const submit = () => {
    setSubmitted(true);
    if (!problem) run('save', () => onSubmit(name));
  };

  return (
    <YStack gap={space.sm}>
      <TextField
        label={t('sets.name')}
        error={submitted && problem ? t(`sets.${problem}`, { max: MAX_NAME_LENGTH }) : null}
        value={name}
        autoFocus={autoFocus}
        selectTextOnFocus
        enterKeyHint="done"
        onChangeText={setName}
        onSubmitEditing={submit}
      />
      <PillButton look="primary" label={submitLabel} onPress={submit} />
      {name !== initialName && name.trim() !== '' && <UnsavedInput />}
    </YStack>
  );
}
