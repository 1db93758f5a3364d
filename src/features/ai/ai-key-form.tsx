import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { XStack } from 'tamagui';

import { Copy } from '@/components/ui/copy';
import { Notice } from '@/components/ui/notice';
import { Panel } from '@/components/ui/panel';
import { PillButton } from '@/components/ui/pill-button';
import { TextField } from '@/components/ui/text-field';
import { space } from '@/constants/theme';
import { useBusy } from '@/hooks/use-busy';
import { useStore } from '@/hooks/use-store';

import { hasAiKeyStore, removeAiKey, saveAiKey } from './ai-key';
import { testAiKey } from './ai-run';

export function AiKeyForm() {
  const { t } = useTranslation();
  const hasKey = useStore(hasAiKeyStore);
  const [typed, setTyped] = useState('');
  const [outcome, setOutcome] = useState<{ done: string } | { error: string } | null>(null);
  const [busy, run] = useBusy<'save' | 'test' | 'remove'>();
  const hasTyped = typed.trim() !== '';

  const save = async () => {
    const problem = await saveAiKey(typed);
    if (!problem) setTyped('');
    setOutcome(problem ? { error: t(`aiKey.problems.${problem}`) } : { done: t('aiKey.saved') });
  };

  const test = async () => {
    setOutcome(null);
    const problem = await testAiKey(hasTyped ? typed : undefined);
    if (problem)
      setOutcome({ error: t(problem === 'keyRejected' ? 'aiKey.rejected' : `ai.problems.${problem}`) });
    else setOutcome({ done: t(hasTyped ? 'aiKey.worksUnsaved' : 'aiKey.works') });
  };

  const remove = async () => {
    const problem = await removeAiKey();
    setOutcome(problem ? { error: t(`aiKey.problems.${problem}`) } : { done: t('aiKey.removed') });
  };

  return (
    <Panel gap={12}>
      <TextField
        secureTextEntry
        autoCapitalize="none"
        autoComplete="off"
        label={t('aiKey.label')}
        placeholder={t(hasKey ? 'aiKey.placeholderSaved' : 'aiKey.placeholder')}
        error={outcome && 'error' in outcome ? outcome.error : null}
        value={typed}
        onChangeText={(text) => {
          setTyped(text);
          setOutcome(null);
        }}
        onSubmitEditing={() => run('save', save)}
      />
      <XStack flexWrap="wrap" gap={space.sm}>
        <PillButton
          look="primary"
          label={t('common.save')}
          disabled={!hasTyped}
          onPress={() => run('save', save)}
          style={{ flexGrow: 1 }}
        />
        <PillButton
          label={t('aiKey.test')}
          disabled={!hasTyped && !hasKey}
          busy={busy === 'test'}
          onPress={() => run('test', test)}
          style={{ flexGrow: 1 }}
        />
        <PillButton
          look="plain"
          label={t('aiKey.remove')}
          disabled={!hasKey}
          onPress={() => run('remove', remove)}
          style={{ flexGrow: 1 }}
        />
      </XStack>
      {outcome && 'done' in outcome && <Notice look="done" title={outcome.done} />}
      <Copy kind="note" tone="quiet">
        {t('aiKey.billing')} {t('aiKey.keptIn')}
      </Copy>
    </Panel>
  );
}
