import { indexOfMax, mean, peakPosition } from '@/lib/numbers';

import { BAND_COUNT, type Spectrum } from '../signal/spectrum';
import { FRAMES_PER_SEC } from '../signal/timebase';

/** Frames around an onset at which each band's level tells its attack from its decay. */
const ENVELOPE_FRAMES = [0, 2, 4, 8];
const FRAMES_BEFORE = 3;
const PEAK_REACH = 3;
/** Treble bands count more: hi-hats are quiet, and each band of theirs is an average of many partials. */
const BAND_WEIGHTS = [0.5, 0.5, 0.6, 0.7, 0.8, 1, 1, 1, 1, 1, 1, 1.5, 1.5];

export function mixBands(bands: readonly Float32Array[], from = 0, to = BAND_COUNT): Float32Array {
  const mix = new Float32Array(bands[0].length);
  for (let band = from; band < to; band++) {
    const curve = bands[band];
    const weight = BAND_WEIGHTS[band];
    for (let frame = 0; frame < mix.length; frame++) mix[frame] += weight * curve[frame];
  }
  return mix;
}

/** The peaks of the onset envelope, in frames with a fraction. */
export function findOnsets(envelope: Float32Array): number[] {
  const threshold = 0.5 * mean(envelope);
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
  const peaks = Array.from(
    { length: level.length / span },
    (_, second) => level[indexOfMax(level, second * span, (second + 1) * span)],
  );
  return mean(peaks);
}

/** Gives the sound of an onset as numbers: each band's attack and decay, against its usual and loud levels. */
export function describeOnsets({ levels, rises }: Spectrum): (onset: number) => number[] {
  const usualLevels = levels.map(mean);
  const loudLevels = levels.map(loudLevel);
  const usualRises = rises.map(mean);
  return (onset) => {
    const frame = Math.round(onset);
    const features: number[] = [];
    for (let band = 0; band < BAND_COUNT; band++) {
      const level = levels[band];
      const usual = usualLevels[band];
      features.push(
        Math.exp((Math.max(level[frame], level[frame + 1], level[frame + 2]) - loudLevels[band]) / 2),
      );
      features.push(usual, usualRises[band], rises[band][frame], level[frame - FRAMES_BEFORE] - usual);
      for (let i = 0; i < ENVELOPE_FRAMES.length; i++)
        features.push(level[frame + ENVELOPE_FRAMES[i]] - usual);
    }
    return features;
  };
}

/** The amplitude that an onset adds to a range of bands. */
export function loudnessAt({ levels }: Spectrum, onset: number, from: number, to: number): number {
  const frame = Math.round(onset);
  let added = 0;
  for (let band = from; band < to; band++) {
    const level = levels[band];
    const after = Math.max(level[frame], level[frame + 1], level[frame + 2]);
    added += Math.max(0, Math.exp(after) - Math.exp(level[frame - FRAMES_BEFORE]));
  }
  return Math.sqrt(added);
}
