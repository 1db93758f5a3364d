import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { PillButton } from '@/components/ui/pill-button';
import type { Correction } from '@/core/music/correction';
import { likelyAlternatives } from '@/core/music/correction-steps';
import type { Rhythm } from '@/core/music/rhythm';

/** What the analysis is unsure of, with the likely alternatives, and a tempo that does not hold. */
export function Doubts({ rhythm, onChange }: { rhythm: Rhythm; onChange: (change: Correction) => void }) {
  const { t } = useTranslation();
  const alternatives = likelyAlternatives(rhythm);

  const describe = ({ timeSig, groove, feel }: Correction) => {
    if (groove) return t(`rhythm.grooves.${groove}`);
    if (feel) return t(`rhythm.feels.${feel}`);
    return timeSig ?? t('rhythm.exactBpm', { bpm: rhythm.alternativeBpm });
  };

  return (
    <>
      {alternatives.length > 0 && (
        <Notice look="caution" title={t('correct.unsure')}>
          {alternatives.map((change) => (
            <PillButton
              key={Object.keys(change)[0]}
              look="amber"
              label={describe(change)}
              onPress={() => onChange(change)}
            />
          ))}
        </Notice>
      )}
      {rhythm.tempoDrift && (
        <Notice
          look="info"
          icon="trending-up"
          title={t('result.drift', { ...rhythm.tempoDrift })}
          hint={t('result.driftHint')}
        />
      )}
    </>
  );
}
