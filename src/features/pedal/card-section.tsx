import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Copy, Heading } from '@/components/ui/copy';
import { Dialog } from '@/components/ui/dialog';
import { Notice, type NoticeProps } from '@/components/ui/notice';
import { Panel } from '@/components/ui/panel';
import { PillButton } from '@/components/ui/pill-button';
import { ProgressBar } from '@/components/ui/progress-bar';
import { MAX_CARD_FOLDERS, MAX_CARD_SONGS } from '@/core/catalog/card/read-card';
import { cardLostStore, cardStore, removeCard } from '@/data/pedal/card-store';
import { catalogStore } from '@/data/pedal/catalog-store';
import { useBusy } from '@/hooks/use-busy';
import { useStore } from '@/hooks/use-store';
import { watchWrite } from '@/lib/failed-write';

import { CardLost } from './card-lost';
import { importCard } from './import-card';

export function CardSection() {
  const { t } = useTranslation();
  const { source, folders, patterns } = useStore(catalogStore);
  const card = useStore(cardStore);
  const cardLost = useStore(cardLostStore);
  const [busy, run] = useBusy<'import'>();
  const [progress, setProgress] = useState<{ done: number; total: number } | null>(null);
  const [outcome, setOutcome] = useState<NoticeProps | null>(null);
  const [removing, setRemoving] = useState(false);
  const controller = useRef<AbortController>(null);

  const startImport = async () => {
    controller.current = new AbortController();
    setOutcome(null);
    const result = await importCard({ signal: controller.current.signal, onProgress: setProgress });
    setProgress(null);
    if (result.ok) setOutcome({ look: 'done', title: t('card.imported') });
    else if (result.problem !== 'cancelled') {
      const where =
        'folder' in result && result.folder ? `${t('card.inFolder', { folder: result.folder })} ` : '';
      setOutcome({
        look: 'error',
        title: t(`card.problems.${result.problem}`, { max: MAX_CARD_SONGS, folders: MAX_CARD_FOLDERS }),
        hint: where + t('common.nothingChanged'),
      });
    }
  };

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
        <Copy kind="note" tone="quiet" paddingBottom={4}>
          {card
            ? t('card.importedOn', { date: new Date(card.importedAt) })
            : t('card.hint', { max: MAX_CARD_SONGS })}
        </Copy>
        {busy ? (
          <>
            <ProgressBar
              label={t('card.reading')}
              share={progress?.total ? progress.done / progress.total : 0}
            />
            <Copy kind="label">{progress ? t('card.progress', progress) : t('card.reading')}</Copy>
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
      {outcome && <Notice {...outcome} />}
      {!!card?.unreadCount && (
        <Notice
          look="caution"
          title={t('card.unread', { count: card.unreadCount })}
          hint={t('card.unreadHint')}
        />
      )}
      {!!card?.unaddressableCount && (
        <Notice
          look="caution"
          title={t('card.unaddressable', { count: card.unaddressableCount })}
          hint={t('card.unaddressableHint')}
        />
      )}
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
