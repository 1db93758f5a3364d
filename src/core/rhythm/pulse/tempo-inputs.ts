import { mean, rms, sum } from '@/lib/numbers';

import { foldOntoBeat, strengthAround, trackBeats } from './beats';
import type { ExcerptCues } from './excerpt-cues';
import { foldHits, placeHits, type PlacedHit } from './grid';
import { CORRELATION_COUNT, correlationNear } from './periodicity';
import type { PulseCandidate } from './pulse-candidates';
import { recurrence } from './recurrence';
import type { InputBlocks } from '../network';
import { CURVE_NAMES, type CurveName } from '../onsets/curves';
import { DRUMS, type Hit } from '../onsets/drum-hits';
import { chordChangeAt } from '../signal/harmony';
import { BAND_COUNT } from '../signal/spectrum';
import { framesPerBeat, FRAMES_PER_SEC } from '../signal/timebase';

/** Straight and triplet notes, rival tempos (2/3, 3/4, 4/3, 3/2), and the bars of every meter. */
const LAGS_IN_BEATS = [
  1 / 6,
  1 / 4,
  1 / 3,
  0.4,
  1 / 2,
  2 / 3,
  3 / 4,
  1,
  4 / 3,
  3 / 2,
  2,
  2.5,
  3,
  3.5,
  4,
  5,
  6,
  7,
  8,
];
const BAR_LAGS = [1, 2, 3, 4, 5, 6, 7, 8];
/** Soft bins, 0.3 octaves wide, with which a network can prefer any range of tempos. */
const TEMPO_LANDMARKS = [45, 55, 67, 82, 100, 122, 148, 180];
const FOLDED_CURVES: readonly CurveName[] = ['all', 'bass', 'middle', 'treble', 'kick', 'snare', 'hat'];
const ACCENT_CURVES: readonly CurveName[] = ['all', 'bass', 'treble', 'kick', 'snare'];
/** Holds both sixteenths and triplets. */
const STEPS = 12;
const BACKBEAT_STEPS = 8;
const CHORD_SPANS_IN_BEATS = [1, 2];

const HIT_WEIGHTS = [(hit: Hit) => hit.strength, (hit: Hit) => hit.hat, (hit: Hit) => hit.kick + hit.snare];

/** An excerpt, tapped at one candidate tempo. */
export interface TrackedCandidate extends PulseCandidate {
  readonly cues: ExcerptCues;
  /** In frames. */
  readonly beats: readonly number[];
  readonly placed: readonly PlacedHit[];
}

export function trackCandidate(cues: ExcerptCues, candidate: PulseCandidate): TrackedCandidate {
  const beats = trackBeats(cues.beatStrength, framesPerBeat(candidate.bpm));
  return { ...candidate, cues, beats, placed: placeHits(cues.hits, beats) };
}

function toShares(profile: readonly number[]): number[] {
  const total = sum(profile) + 1;
  return profile.map((weight) => weight / total);
}

function hitRates({ cues: { hits, curves }, bpm }: TrackedCandidate): number[] {
  const seconds = curves.all.length / FRAMES_PER_SEC;
  const usualStrength = mean(hits.map(({ strength }) => strength));
  const counts = DRUMS.map((drum) => sum(hits.map((hit) => hit[drum])));
  return [...counts, hits.filter(({ strength }) => strength > usualStrength).length].flatMap((count) => {
    const perBeat = (60 * count) / (seconds * bpm);
    return [perBeat, Math.log(0.2 + perBeat), Math.log(0.2 + count / seconds)];
  });
}

/** Two beats of each drum, turned so that the snare's beat comes second. */
function backbeat({ placed }: TrackedCandidate): number[] {
  const profiles = DRUMS.map((drum) => foldHits(placed, 2, BACKBEAT_STEPS, (hit) => hit[drum]));
  const [kick, snare] = profiles;
  const second = BACKBEAT_STEPS / 2;
  const turn = snare[0] - kick[0] > snare[second] - kick[second] ? second : 0;
  const cycles = (placed[placed.length - 1]?.position ?? 0) / 2 + 0.5;
  return profiles.flatMap((profile) =>
    profile.map((_, step) => profile[(step + turn) % BACKBEAT_STEPS] / cycles),
  );
}

function steadiness({ cues, beats, bpm }: TrackedCandidate): number[] {
  const strengths = beats.map((beat) => Math.max(0, strengthAround(cues.beatStrength, beat)));
  const slips = beats.slice(1).map((beat, i) => beat - beats[i] - framesPerBeat(bpm));
  return [mean(strengths), mean(strengths.map(Math.sqrt)), Math.log(0.1 + (rms(slips) || 0))];
}

/** Everything that speaks for or against a candidate being the beat. */
export const TEMPO_INPUTS: InputBlocks<TrackedCandidate> = {
  tempo: {
    size: 1 + TEMPO_LANDMARKS.length,
    measure: ({ bpm }) => [
      Math.log2(bpm),
      ...TEMPO_LANDMARKS.map((landmark) => Math.exp(-((Math.log2(bpm / landmark) / 0.3) ** 2))),
    ],
  },
  salience: {
    size: 4,
    measure: ({ salience, cues }) => [
      salience,
      salience / Math.max(cues.bestSalience, 0.01),
      Math.log(0.01 + cues.bestSalience),
      Math.log(cues.curves.all.length),
    ],
  },
  steadiness: { size: 3, measure: steadiness },
  hitRates: { size: 3 * (DRUMS.length + 1), measure: hitRates },
  curveLevels: {
    size: CURVE_NAMES.length,
    measure: ({ cues }) => CURVE_NAMES.map((name) => Math.log(0.01 + cues.means[name])),
  },
  bandLevels: { size: BAND_COUNT, measure: ({ cues }) => cues.usualLevels },
  correlations: {
    size: CORRELATION_COUNT * LAGS_IN_BEATS.length,
    measure({ cues, bpm }) {
      const period = framesPerBeat(bpm);
      return cues.correlations.flatMap((each) =>
        LAGS_IN_BEATS.map((lag) => correlationNear(each, lag * period)),
      );
    },
  },
  beatProfiles: {
    size: FOLDED_CURVES.length * STEPS,
    measure: ({ cues, beats }) =>
      FOLDED_CURVES.flatMap((name) => {
        const profile = foldOntoBeat(cues.curves[name], beats, STEPS);
        // A drum's curve holds chances, which mean something as they are.
        const unit = DRUMS.some((drum) => drum === name) ? 2 : Math.max(...profile) + 0.1;
        return profile.map((value) => Math.sqrt(value / unit));
      }),
  },
  backbeat: { size: DRUMS.length * BACKBEAT_STEPS, measure: backbeat },
  accentRecurrence: {
    size: ACCENT_CURVES.length * BAR_LAGS.length,
    measure: ({ cues, beats }) =>
      ACCENT_CURVES.flatMap((name) =>
        recurrence(
          beats.map((beat) => strengthAround(cues.curves[name], beat)),
          BAR_LAGS,
        ),
      ),
  },
  chordRecurrence: {
    size: CHORD_SPANS_IN_BEATS.length * (1 + BAR_LAGS.length),
    measure: ({ cues, beats, bpm }) =>
      CHORD_SPANS_IN_BEATS.flatMap((span) => {
        const changes = beats.map((beat) =>
          chordChangeAt(cues.spectrum.chroma, beat, span * framesPerBeat(bpm)),
        );
        return [mean(changes), ...recurrence(changes, BAR_LAGS)];
      }),
  },
  // On a log scale, where even a few ghost notes show whether the sixteenths swing.
  sixteenthPlaces: {
    size: HIT_WEIGHTS.length * STEPS,
    measure: ({ placed }) =>
      HIT_WEIGHTS.flatMap((weigh) => toShares(foldHits(placed, 1 / 2, STEPS, weigh))).map((share) =>
        Math.log(0.004 + share),
      ),
  },
  onsetPlaces: {
    size: 2 * STEPS,
    measure: ({ placed }) => toShares(foldHits(placed, 1, 2 * STEPS, (hit) => hit.strength)).map(Math.sqrt),
  },
};
