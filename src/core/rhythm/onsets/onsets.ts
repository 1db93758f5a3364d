import { peakPosition } from '@/lib/numbers';

import type { InputBlocks } from '../network';
import { addScaled, meanOf, momentsOf } from '../signal/curve';
import { BAND_COUNT, type Spectrum } from '../signal/spectrum';
import { FRAMES_PER_SEC } from '../signal/timebase';

/** 35 ms earlier, the stroke has not yet entered the window. */
const FRAMES_BEFORE = 3;
/** Frames around an onset at which each band's level tells its attack from its decay. */
const ENVELOPE_FRAMES = [-FRAMES_BEFORE, 0, 2, 4, 8];
/** Strokes closer than 35 ms are heard as one. */
const PEAK_REACH = 3;
/** Against the envelope's mean. Low, since a hi-hat between louder notes barely lifts it. */
const FAINTEST_ONSET = 0.5;
/** Treble bands count more: hi-hats are quiet, and each band of theirs is an average of many partials. */
const BAND_WEIGHTS = [0.5, 0.5, 0.6, 0.7, 0.8, 1, 1, 1, 1, 1, 1, 1.5, 1.5];

export function mixBands(bands: readonly Float32Array[], from = 0, to = BAND_COUNT): Float32Array {
  const mix = new Float32Array(bands[0].length);
  for (let band = from; band < to; band++) addScaled(mix, bands[band], BAND_WEIGHTS[band]);
  return mix;
}

/** The peaks of the onset envelope, in frames with a fraction. */
export function findOnsets(envelope: Float32Array): number[] {
  const threshold = FAINTEST_ONSET * meanOf(envelope);
  const onsets: number[] = [];
  const end = envelope.length - 2 - ENVELOPE_FRAMES[ENVELOPE_FRAMES.length - 1];
  for (let frame = FRAMES_BEFORE + 1; frame < end; frame++) {
    const height = envelope[frame];
    let isPeak = height > threshold;
    for (let step = 1; isPeak && step <= PEAK_REACH; step++) {
      isPeak = height > envelope[frame - step] && height >= envelope[frame + step];
    }
    if (isPeak) onsets.push(peakPosition(envelope, frame));
  }
  return onsets;
}

/** The level that a band reaches about once a second: its loud strokes, against which a ghost note is faint. */
function loudLevel(level: Float32Array): number {
  const span = Math.round(FRAMES_PER_SEC);
  const peakIn = (second: number) => momentsOf(level.subarray(second * span, (second + 1) * span)).peak;
  return meanOf(new Float32Array(Math.floor(level.length / span)).map((_, second) => peakIn(second)));
}

/** What an onset is measured against: for each band, its usual and loud levels, and its usual rise. */
export interface Backdrop extends Pick<Spectrum, 'levels' | 'rises'> {
  readonly usualLevels: readonly number[];
  readonly loudLevels: readonly number[];
  readonly usualRises: readonly number[];
}

export const measureBackdrop = ({ levels, rises }: Spectrum): Backdrop => ({
  levels,
  rises,
  usualLevels: levels.map(meanOf),
  loudLevels: levels.map(loudLevel),
  usualRises: rises.map(meanOf),
});

/** The sound of an onset as numbers, one or more for each band. */
export const ONSET_INPUTS: InputBlocks<{ readonly backdrop: Backdrop; readonly frame: number }> = {
  usualLevel: { size: BAND_COUNT, measure: ({ backdrop }) => backdrop.usualLevels },
  usualRise: { size: BAND_COUNT, measure: ({ backdrop }) => backdrop.usualRises },
  rise: { size: BAND_COUNT, measure: ({ backdrop, frame }) => backdrop.rises.map((rise) => rise[frame]) },
  amplitude: {
    size: BAND_COUNT,
    measure: ({ backdrop: { levels, loudLevels }, frame }) =>
      levels.map((level, band) =>
        Math.exp((Math.max(level[frame], level[frame + 1], level[frame + 2]) - loudLevels[band]) / 2),
      ),
  },
  attackAndDecay: {
    size: BAND_COUNT * ENVELOPE_FRAMES.length,
    measure({ backdrop: { levels, usualLevels }, frame }) {
      const values: number[] = [];
      for (let band = 0; band < BAND_COUNT; band++) {
        for (let i = 0; i < ENVELOPE_FRAMES.length; i++) {
          values.push(levels[band][frame + ENVELOPE_FRAMES[i]] - usualLevels[band]);
        }
      }
      return values;
    },
  },
};
