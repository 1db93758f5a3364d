import { mean, zeros } from '@/lib/numbers';

import { cycleContrasts } from './cycle-contrast';
import { foldHits, sampleByBeat } from './grid';
import { recurrence } from './recurrence';
import { TEMPO_INPUTS, type TrackedCandidate } from './tempo-inputs';
import type { InputBlocks } from '../network';
import type { CurveName } from '../onsets/curves';
import { DRUMS } from '../onsets/drum-hits';
import { mixBands } from '../onsets/onsets';
import { FRAMES_PER_CHROMA, PITCH_CLASSES } from '../signal/harmony';

/** Tells a lightly swung sixteenth, at 0.3 of the beat, from a straight one. */
const FINE_STEPS = 24;
/** In bands: the two highest, where hi-hats stand alone, then the cymbals' body, the strums and the bass. */
const FINE_RANGES = [[12, 13], [11, 12], [9, 11], [4, 9], [0, 3]] as const; // prettier-ignore
const HAT_RANGE = [11, 13] as const;
/** A stroke that even the quietest third of the beats has is part of the beat, and not the singer's. */
const STEADY_SHARE = 1 / 3;

/** One, two and four bars of every meter. */
const BAR_LAGS = [1, 2, 3, 3.5, 4, 5, 6, 7, 8, 9, 10, 12, 14, 16];
const WHOLE_BAR_LAGS = BAR_LAGS.filter(Number.isInteger);
const BAR_CURVES: readonly CurveName[] = ['bass', 'middle', 'treble', 'kick', 'snare', 'hat', 'chords'];
const BAR_CYCLES = [2, 3, 4, 5, 6, 7, 8];
const [EIGHTHS, SIXTEENTHS] = [2, 4];

/** For each fine step of the beat, one number from a curve's values there in all the beats. */
function profileOf(
  curve: Float32Array,
  beats: readonly number[],
  summarize: (values: Float32Array) => number,
) {
  const series = sampleByBeat(curve, beats, FINE_STEPS);
  const column = new Float32Array(series.length / FINE_STEPS);
  return zeros(FINE_STEPS).map((_, step) => {
    for (let beat = 0; beat < column.length; beat++) column[beat] = series[beat * FINE_STEPS + step];
    return summarize(column) || 0;
  });
}

const lowValue = (values: Float32Array) => values.sort()[Math.floor(STEADY_SHARE * values.length)];

function aboveLowest(profile: readonly number[]): number[] {
  const lowest = Math.min(...profile);
  return profile.map((value) => Math.sqrt(value - lowest));
}

/** How alike the notes of beats are that lie a lag apart, against the usual likeness. Riffs repeat by the bar. */
function harmonyRecurrence({ cues, beats }: TrackedCandidate): number[] {
  const { chroma } = cues.spectrum;
  const stepAt = (frame: number) => Math.round(frame / FRAMES_PER_CHROMA) * PITCH_CLASSES;
  const notes = beats.slice(1).map((end, beat) => {
    const strengths = zeros(PITCH_CLASSES);
    for (let i = stepAt(beats[beat]), to = Math.min(chroma.length, stepAt(end)); i < to; i++) {
      strengths[i % PITCH_CLASSES] += chroma[i];
    }
    const norm = Math.hypot(...strengths) || 1;
    return strengths.map((strength) => strength / norm);
  });
  return recurrence(notes.flat(), WHOLE_BAR_LAGS, PITCH_CLASSES);
}

/** The tempo's inputs, and finer ones that are too costly to take for every candidate. */
export const RHYTHM_INPUTS: InputBlocks<TrackedCandidate> = {
  ...TEMPO_INPUTS,
  // Folding brings out hi-hats that are too faint to make an onset.
  fineRises: {
    size: FINE_RANGES.length * FINE_STEPS,
    measure: ({ cues, beats }) =>
      FINE_RANGES.flatMap((range) =>
        aboveLowest(profileOf(mixBands(cues.spectrum.rises, ...range), beats, mean)),
      ),
  },
  steadyHatRises: {
    size: FINE_STEPS,
    measure: ({ cues, beats }) =>
      aboveLowest(profileOf(mixBands(cues.spectrum.rises, ...HAT_RANGE), beats, lowValue)),
  },
  hatLevels: {
    size: FINE_STEPS,
    measure: ({ cues, beats }) =>
      aboveLowest(profileOf(mixBands(cues.spectrum.levels, ...HAT_RANGE), beats, mean)),
  },
  fineDrums: {
    size: DRUMS.length * FINE_STEPS,
    measure: ({ placed, beats }) =>
      DRUMS.flatMap((drum) => foldHits(placed, 1, FINE_STEPS, (hit) => hit[drum])).map((count) =>
        Math.sqrt(count / beats.length),
      ),
  },
  barRecurrence: {
    size: BAR_CURVES.length * BAR_LAGS.length,
    measure: ({ cues, beats }) =>
      BAR_CURVES.flatMap((name) =>
        recurrence(sampleByBeat(cues.curves[name], beats, SIXTEENTHS), BAR_LAGS, SIXTEENTHS),
      ),
  },
  barContrast: {
    size: BAR_CURVES.length * BAR_CYCLES.length,
    measure: ({ cues, beats }) =>
      BAR_CURVES.flatMap((name) =>
        cycleContrasts(sampleByBeat(cues.curves[name], beats, EIGHTHS), BAR_CYCLES, EIGHTHS),
      ).map((contrast) => Math.log(0.3 + Math.max(0, contrast))),
  },
  harmonyRecurrence: { size: WHOLE_BAR_LAGS.length, measure: harmonyRecurrence },
};
