import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/ui/dialog';
import { Notice } from '@/components/ui/notice';
import { isDamaged } from '@/core/catalog/card/card-faults';
import { MAX_CARD_FOLDERS, MAX_CARD_SONGS } from '@/core/catalog/card/read-indexes';
import type { Card } from '@/core/catalog/card/types';

import { FaultNotices } from './fault-notices';
import type { ImportOutcome } from './import-card';

interface ImportOutcomeViewProps {
  outcome: ImportOutcome;
  onConfirm: (card: Card) => void;
  onDecline: () => void;
}

export function ImportOutcomeView({ outcome, onConfirm, onDecline }: ImportOutcomeViewProps) {
  const { t } = useTranslation();
  if (outcome.ok)
    return (
      <Notice look="done" title={t(isDamaged(outcome.card) ? 'card.importedInPart' : 'card.imported')} />
    );
  if (outcome.problem === 'cancelled') return null;
  if (outcome.problem !== 'notConfirmed') {
    const title = t(`card.problems.${outcome.problem}`, { max: MAX_CARD_SONGS, folders: MAX_CARD_FOLDERS });
    return <Notice look="error" title={title} hint={t('common.nothingChanged')} />;
  }

  const { card, faults, dropsFolderNumbers } = outcome;
  return (
    <Dialog
      destructive={faults.length > 0}
      title={t(faults.length > 0 ? 'card.faultyQuestion' : 'card.replaceQuestion')}
      hint={t(dropsFolderNumbers ? 'card.dropsNumbers' : 'card.replaceHint')}
      confirmLabel={t('card.replaceConfirm')}
      onConfirm={() => onConfirm(card)}
      onCancel={onDecline}>
      <FaultNotices faults={faults} />
    </Dialog>
  );
}
