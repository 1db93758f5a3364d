import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { XStack } from 'tamagui';

import { BarDrawing } from '@/components/pattern/bar-drawing';
import { mainSection, songPicture } from '@/components/pattern/drum-picture';
import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Copy } from '@/components/ui/copy';
import { Panel } from '@/components/ui/panel';
import { PillButton } from '@/components/ui/pill-button';
import { RoundButton } from '@/components/ui/round-button';
import { space } from '@/constants/theme';
import { shiftInBar, type CorrectionStep } from '@/core/music/correction-steps';
import { correctSong, resetCorrection, restateSong } from '@/data/songs/correct-song';
import type { Song } from '@/data/songs/song';
import { currentRhythm } from '@/data/songs/song-rhythm';
import { watchWrite } from '@/lib/failed-write';

import { RhythmChoices } from './rhythm-choices';
import { StatedChoices } from './stated-choices';
import { TempoInput } from './tempo-input';

interface CorrectionsSheetProps {
  song: Song;
  /** Stays in sight, so that each change can be judged by ear. */
  click: ReactNode;
  renderPlayhead: (beats: number) => ReactNode;
  onClose: () => void;
}

/** Every change is saved as it is made. */
export function CorrectionsSheet({ song, click, renderPlayhead, onClose }: CorrectionsSheetProps) {
  const { t } = useTranslation();
  const heard = song.source.kind === 'file';
  return (
    <BottomSheet title={t(heard ? 'correct.title' : 'correct.statedTitle')} footer={click} onClose={onClose}>
      {heard ? <Corrections song={song} renderPlayhead={renderPlayhead} /> : <Statements song={song} />}
    </BottomSheet>
  );
}

function Statements({ song }: { song: Song }) {
  const { t } = useTranslation();
  const rhythm = currentRhythm(song);
  return (
    <>
      <TempoInput
        label={t(`tempo.labels.${rhythm.beatUnit}`)}
        bpm={rhythm.bpm}
        decimals={1}
        onChange={(bpm) => watchWrite(restateSong(song.id, () => ({ bpm })))}
        onScale={(factor) => void watchWrite(restateSong(song.id, ({ bpm }) => ({ bpm: bpm * factor })))}
      />
      <StatedChoices
        rhythm={rhythm}
        onChange={(change) => void watchWrite(restateSong(song.id, () => change))}
      />
    </>
  );
}

function Corrections({ song, renderPlayhead }: Pick<CorrectionsSheetProps, 'song' | 'renderPlayhead'>) {
  const { t } = useTranslation();
  const rhythm = currentRhythm(song);
  const take = (step: CorrectionStep) => void watchWrite(correctSong(song.id, step));
  const shift = shiftInBar(song.correction?.downbeatShift ?? 0, rhythm.timeSig);

  // The first taps of a run are rough, so each tempo is read against the song as it stood before them.
  const beforeTaps = useRef(song.correction);
  const setPulse = (pulseBpm: number, refinesTaps: boolean) => {
    if (!refinesTaps) beforeTaps.current = song.correction;
    return watchWrite(correctSong(song.id, { pulseBpm }, refinesTaps ? beforeTaps.current : undefined));
  };

  return (
    <>
      <TempoInput
        label={t(`tempo.labels.${rhythm.beatUnit}`)}
        bpm={rhythm.bpm}
        decimals={1}
        onChange={setPulse}
        onScale={(scale) => take({ scale })}
      />
      <RhythmChoices rhythm={rhythm} onChange={take} />
      <Panel gap={0} paddingTop={space.sm}>
        <XStack alignItems="center" gap={space.sm}>
          <RoundButton
            repeatable
            icon="chevron-back"
            label={t('correct.downbeatEarlier')}
            onPress={() => take({ moveDownbeat: -1 })}
          />
          <Copy testID="downbeat" aria-live="polite" kind="label" style={{ flex: 1, textAlign: 'center' }}>
            {shift === 0 ? t('correct.downbeatHeard') : t('correct.downbeatMoved', { beat: 1 + shift })}
          </Copy>
          <RoundButton
            repeatable
            icon="chevron-forward"
            label={t('correct.downbeatLater')}
            onPress={() => take({ moveDownbeat: 1 })}
          />
        </XStack>
        <BarDrawing
          label={t('bar.heard')}
          picture={songPicture(rhythm, mainSection(rhythm))}
          renderPlayhead={renderPlayhead}
        />
      </Panel>
      {/* Always there, since a sheet that grew would move the controls under the finger. */}
      <PillButton
        look="plain"
        icon="arrow-undo"
        label={t('correct.reset')}
        disabled={song.correction === null}
        onPress={() => void watchWrite(resetCorrection(song.id))}
      />
    </>
  );
}
