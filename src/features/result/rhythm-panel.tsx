import { useTranslation } from 'react-i18next';
import { XStack } from 'tamagui';

import { BarDrawing } from '@/components/pattern/bar-drawing';
import { CapsuleSwitcher } from '@/components/ui/capsule-switcher';
import { Panel } from '@/components/ui/panel';
import { PillButton } from '@/components/ui/pill-button';
import { corner, space } from '@/constants/theme';
import { applyCorrection } from '@/core/music/apply-correction';
import { barPicture, songBar } from '@/core/music/bar';
import type { Correction } from '@/core/music/correction';
import { amendCorrection, type CorrectionStep } from '@/core/music/correction-steps';
import { FEELS, GROOVES, SONG_TIME_SIGS, type Rhythm } from '@/core/music/rhythm';
import type { Song } from '@/data/songs/song';
import { songStore } from '@/data/songs/song-store';
import { watchWrite } from '@/lib/failed-write';

import { Doubts } from './doubts';
import { RhythmSummary } from './rhythm-summary';
import { TempoButtons } from './tempo-buttons';

/** What was heard, and the controls that overrule it. What comes and goes stands under them, so that they keep their place. */
export function RhythmPanel({ song, detected }: { song: Song; detected: Rhythm }) {
  const { t } = useTranslation();
  const rhythm = applyCorrection(detected, song.correction);
  const save = (correction: Correction | null) =>
    void watchWrite(songStore.edit(song.id, () => ({ correction })));
  const amend = (change: CorrectionStep) => save(amendCorrection(detected, song.correction, change));

  return (
    <>
      <Panel gap={12} borderRadius={corner.hero}>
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
            onChange={(feel) => amend({ swingUnit: feel === 'swing' ? rhythm.groove : null })}
          />
        </XStack>
      </Panel>
      {song.correction && (
        <PillButton icon="arrow-undo" label={t('correct.reset')} onPress={() => save(null)} />
      )}
      <Doubts song={song} detected={detected} />
    </>
  );
}
