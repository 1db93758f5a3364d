import { useRef, useState } from 'react';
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

import { hasAiKeyStore, removeAiKey, saveAiKey, type KeyProblem } from './ai-key';
import type { AiProblem } from './ai-problem';
import { testAiKey } from './ai-run';

type Outcome =
  | { readonly done: `aiKey.${'saved' | 'removed' | 'works' | 'worksUnsaved'}` }
  | { readonly error: `aiKey.problems.${KeyProblem}` | `ai.problems.${AiProblem}` | 'aiKey.rejected' };

export function AiKeyForm() {
  const { t } = useTranslation();
  const hasKey = useStore(hasAiKeyStore);
  const [typed, setTyped] = useState('');
  const [outcome, setOutcome] = useState<Outcome | 'testing' | null>(null);
  const [, run] = useBusy<'save' | 'remove'>();
  // Counts what was shown, so that a test's answer is dropped once the key has changed.
  const turn = useRef(0);
  const hasTyped = typed.trim() !== '';
  const shown = outcome === 'testing' ? null : outcome;

  const show = (next: typeof outcome) => {
    setOutcome(next);
    return ++turn.current;
  };

  const save = async () => {
    const saved = await saveAiKey(typed);
    if (saved.ok) setTyped('');
    show(saved.ok ? { done: 'aiKey.saved' } : { error: `aiKey.problems.${saved.problem}` });
  };

  const test = async () => {
    const started = show('testing');
    const problem = await testAiKey(hasTyped ? typed : undefined);
    if (turn.current !== started) return;
    if (problem) show({ error: problem === 'keyRejected' ? 'aiKey.rejected' : `ai.problems.${problem}` });
    else show({ done: hasTyped ? 'aiKey.worksUnsaved' : 'aiKey.works' });
  };

  const remove = async () => {
    const removed = await removeAiKey();
    show(removed.ok ? { done: 'aiKey.removed' } : { error: `aiKey.problems.${removed.problem}` });
  };

  return (
    <Panel gap={12}>
      <TextField
        secureTextEntry
        autoCapitalize="none"
        autoComplete="off"
        label={t('aiKey.label')}
        placeholder={t(hasKey ? 'aiKey.placeholderSaved' : 'aiKey.placeholder')}
        error={shown && 'error' in shown ? t(shown.error) : null}
        value={typed}
        onChangeText={(text) => {
          setTyped(text);
          show(null);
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
          busy={outcome === 'testing'}
          onPress={() => void test()}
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
      {shown && 'done' in shown && <Notice look="done" title={t(shown.done)} />}
      <Copy kind="note" tone="quiet">
        {t('aiKey.billing')} {t('aiKey.keptIn')}
      </Copy>
    </Panel>
  );
}
