import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Copy, Heading } from '@/components/ui/copy';
import { Dialog } from '@/components/ui/dialog';
import { Panel } from '@/components/ui/panel';
import { PillButton } from '@/components/ui/pill-button';
import { ProgressBar } from '@/components/ui/progress-bar';
import { MAX_CARD_SONGS } from '@/core/catalog/card/read-indexes';
import type { Card, CardProgress } from '@/core/catalog/card/types';
import { cardLostStore, cardStore, removeCard } from '@/data/pedal/card-store';
import { catalogStore } from '@/data/pedal/catalog-store';
import { useBusy } from '@/hooks/use-busy';
import { useStore } from '@/hooks/use-store';
import { watchWrite } from '@/lib/failed-write';

import { CardCautions } from './card-cautions';
import { CardLost } from './card-lost';
import { importCard, putCardInUse, type ImportOutcome } from './import-card';
import { ImportOutcomeView } from './import-outcome';

export function CardSection() {
  const { t } = useTranslation();
  const { source, folders, patterns } = useStore(catalogStore);
  const card = useStore(cardStore);
  const cardLost = useStore(cardLostStore);
  const [busy, run] = useBusy<'import' | 'save'>();
  const [progress, setProgress] = useState<CardProgress | null>(null);
  const [outcome, setOutcome] = useState<ImportOutcome | null>(null);
  const [removing, setRemoving] = useState(false);
  const controller = useRef<AbortController>(null);

  const startImport = async () => {
    controller.current = new AbortController();
    setOutcome(null);
    setOutcome(await importCard({ signal: controller.current.signal, onProgress: setProgress }));
    setProgress(null);
  };

  const confirmImport = (read: Card) => run('save', async () => setOutcome(await putCardInUse(read)));

  const backToBundled = async () => {
    setRemoving(false);
    setOutcome(null);
    await watchWrite(removeCard());
  };

  return (
    <>
      <Panel>
        <Heading>{t(`card.sources.${source}`)}</Heading>
        <Copy testID="catalog-size" kind="strong" tone="accent">
          {t('pedal.patterns', { count: patterns.length })} · {t('pedal.folders', { count: folders.length })}
        </Copy>
        {/* High up, where nothing floats over it on a small phone. */}
        {outcome && (
          <ImportOutcomeView outcome={outcome} onConfirm={confirmImport} onDecline={() => setOutcome(null)} />
        )}
        <Copy kind="note" tone="quiet" style={{ paddingBottom: 4 }}>
          {card
            ? t('card.importedOn', { date: new Date(card.importedAt) })
            : t('card.hint', { max: MAX_CARD_SONGS })}
        </Copy>
        {busy === 'import' ? (
          <>
            <ProgressBar
              label={t('card.reading')}
              share={progress?.total ? progress.done / progress.total : 0}
            />
            <Copy kind="label">{progress ? t('card.progress', { ...progress }) : t('card.reading')}</Copy>
            <PillButton look="plain" label={t('common.cancel')} onPress={() => controller.current?.abort()} />
          </>
        ) : (
          <>
            <PillButton
              icon="download-outline"
              label={t('card.import')}
              onPress={() => run('import', startImport)}
            />
            {(card || cardLost) && (
              <PillButton look="plain" label={t('card.remove')} onPress={() => setRemoving(true)} />
            )}
          </>
        )}
      </Panel>
      <CardLost />
      {card && <CardCautions card={card} />}
      {removing && (
        <Dialog
          destructive
          title={t('card.removeQuestion')}
          hint={t('card.removeHint')}
          confirmLabel={t('card.removeConfirm')}
          onConfirm={() => void backToBundled()}
          onCancel={() => setRemoving(false)}
        />
      )}
    </>
  );
}
