import { useTranslation } from 'react-i18next';

import { Copy } from '@/components/ui/copy';
import { BEAT_UNITS } from '@/core/music/rhythm';
import { isCompound } from '@/core/music/time-signature';
import type { RhythmStyle } from '@/data/songs/stated-rhythm';

import { LabelledChoice, RhythmChoices } from './rhythm-choices';

interface StatedChoicesProps {
  rhythm: RhythmStyle;
  onChange: (change: Partial<RhythmStyle>) => void;
}

/** For a song without a file. No recording tells which note its tempo counts, so the player does. */
export function StatedChoices({ rhythm, onChange }: StatedChoicesProps) {
  const { t } = useTranslation();
  return (
    <>
      <RhythmChoices rhythm={rhythm} onChange={onChange} />
      {isCompound(rhythm.timeSig) && (
        <>
          <LabelledChoice
            label={t('tapIn.unit')}
            options={[...BEAT_UNITS].reverse().map((value) => ({ value, label: t(`tapIn.units.${value}`) }))}
            value={rhythm.beatUnit}
            onChange={(beatUnit) => onChange({ beatUnit })}
          />
          <Copy kind="note" tone="quiet">
            {t('tapIn.unitHint')}
          </Copy>
        </>
      )}
    </>
  );
}
