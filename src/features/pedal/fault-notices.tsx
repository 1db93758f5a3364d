import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { PillButton } from '@/components/ui/pill-button';
import { groupFaults, type FaultGroup } from '@/core/catalog/card/card-faults';
import type { CardFault } from '@/core/catalog/card/types';

const FIRST_NAMES = 5;

function FaultNotice({ cause, names }: FaultGroup) {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  const isCut = !showsAll && names.length > FIRST_NAMES;
  const list = (isCut ? [...names.slice(0, FIRST_NAMES), '…'] : names).join(', ');
  return (
    <Notice
      look="caution"
      title={t(`card.faults.${cause}`, { count: names.length })}
      hint={`${list}\n${t(`card.faultHints.${cause}`)}`}>
      {isCut && <PillButton look="amber" label={t('card.nameAll')} onPress={() => setShowsAll(true)} />}
    </Notice>
  );
}

export function FaultNotices({ faults }: { faults: readonly CardFault[] }) {
  return groupFaults(faults).map((group) => <FaultNotice key={group.cause} {...group} />);
}
