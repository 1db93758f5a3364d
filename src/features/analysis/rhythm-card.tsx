import { useTranslation } from 'react-i18next';
import { XStack } from 'tamagui';

import { CapsuleSwitcher } from '@/components/ui/capsule-switcher';
import { Card } from '@/components/ui/card';
import { PillButton } from '@/components/ui/pill-button';
import { corner, space } from '@/constants/theme';
import type { Analysis } from '@/features/history/analysis-record';
import { correctAnalysis } from '@/features/history/history-store';
import { barPicture, songBar } from '@/features/patterns/bar';
import type { Correction } from '@/features/patterns/correction';
import { amendCorrection } from '@/features/patterns/correction-steps';
import { BarDrawing } from '@/features/ranking/bar-drawing';
import { FEELS, GROOVES, SONG_TIME_SIGS, type Rhythm } from '@/features/rhythm/types';
import { watchWrite } from '@/lib/failed-write';

import { Doubts } from './doubts';
import { RhythmSummary } from './rhythm-summary';
import { TempoButtons } from './tempo-buttons';

/** What was heard, and the controls that overrule it. What comes and goes stands under them, so that they keep their place. */
export function RhythmCard({ song, rhythm }: { song: Analysis; rhythm: Rhythm }) {
  const { t } = useTranslation();
  const save = (correction: Correction | null) => void watchWrite(correctAnalysis(song.id, correction));
  const amend = (change: Correction) => save(amendCorrection(song, song.correction, change));

  return (
    <>
      <Card gap={12} borderRadius={corner.hero}>
        <RhythmSummary rhythm={rhythm} correction={song.correction} />
        <BarDrawing label={t('bar.heard')} song={barPicture(songBar(rhythm))} />
        <XStack
          role="group"
          aria-label={t('correct.title')}
          flexWrap="wrap"
          gap={space.xs}
          marginHorizontal={-space.sm}
          marginBottom={-space.sm}>
          <TempoButtons rhythm={rhythm} onChange={amend} />
          <CapsuleSwitcher
            label={t('rhythm.meter')}
            options={SONG_TIME_SIGS.map((value) => ({ value, label: value }))}
            value={rhythm.timeSig}
            onChange={(timeSig) => amend({ timeSig })}
          />
          <CapsuleSwitcher
            label={t('rhythm.groove')}
            options={GROOVES.map((value) => ({ value, label: t(`correct.grooves.${value}`) }))}
            value={rhythm.groove}
            onChange={(groove) => amend({ groove })}
          />
          <CapsuleSwitcher
            label={t('rhythm.feel')}
            options={FEELS.map((value) => ({ value, label: t(`rhythm.feels.${value}`) }))}
            value={rhythm.feel}
            onChange={(feel) => amend({ feel })}
          />
        </XStack>
      </Card>
      {song.correction && (
        <PillButton icon="arrow-undo" label={t('correct.reset')} onPress={() => save(null)} />
      )}
      <Doubts rhythm={rhythm} onChange={amend} />
    </>
  );
}
