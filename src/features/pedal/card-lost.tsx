import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { cardLostStore } from '@/data/pedal/card-store';
import { useStore } from '@/hooks/use-store';

export function CardLost() {
  const { t } = useTranslation();
  return (
    useStore(cardLostStore) && <Notice look="caution" title={t('card.lost')} hint={t('card.lostHint')} />
  );
}
