import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import type { Card } from '@/core/catalog/card/types';

import { FaultNotices } from './fault-notices';

/** What the card in use lacks. */
export function CardCautions({ card: { faults, unreadCount, unaddressableCount } }: { card: Card }) {
  const { t } = useTranslation();
  return (
    <>
      <FaultNotices faults={faults} />
      {/* The first release counted unread songs and did not name them. */}
      {faults.length === 0 && unreadCount > 0 && (
        <Notice
          look="caution"
          title={t('card.faults.unreadSong', { count: unreadCount })}
          hint={t('card.faultHints.unreadSong')}
        />
      )}
      {unaddressableCount > 0 && (
        <Notice
          look="caution"
          title={t('card.unaddressable', { count: unaddressableCount })}
          hint={t('card.unaddressableHint')}
        />
      )}
    </>
  );
}
