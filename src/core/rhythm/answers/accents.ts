import type { Rhythm, RhythmFeatures } from '@/core/music/rhythm';
import { sixteenthPlaces } from '@/core/music/rules';
import { readTimeSig } from '@/core/music/time-signature';
import { indexOfMax, quantile, zeros } from '@/lib/numbers';

import type { Hit } from '../onsets/drum-hits';
import { loudnessAt } from '../onsets/onsets';
import type { ExcerptAtTempo } from '../pulse/choose-pulse';
import { placeHits } from '../pulse/grid';
import { chordChangeAt } from '../signal/harmony';
import { framesPerBeat } from '../signal/timebase';

/** A drum heard in fewer bars than this is a fill, or a mistake. */
const RAREST_ACCENT = 0.15;

const CHANGE_WEIGHT = 2;
const TRUST_IN_TRACKER = 0.3;

/** Under 120 Hz, and 270 Hz to 5.5 kHz. */
const DRUM_BANDS = { kick: [0, 2], snare: [4, 11] };
const FULL_STROKE_QUANTILE = 0.7;

type Grid = Pick<Rhythm, 'timeSig' | 'swingUnit' | 'swingRatio'>;

/** Where a beat's sixteenths fall within it. */
function slotsOf({ timeSig, swingUnit, swingRatio }: Grid): number[] {
  if (readTimeSig(timeSig).family === 'compound') return [0, 1, 2, 3, 4, 5].map((slot) => slot / 6);
  return sixteenthPlaces(swingUnit, swingRatio);
}

/** The chance that a hit is the drum, lessened where it is softer than a full stroke, as a bass note is. */
function accentOf(drum: keyof typeof DRUM_BANDS, { hits, spectrum }: ExcerptAtTempo): (hit: Hit) => number {
  const [from, to] = DRUM_BANDS[drum];
  const loudnessOf = (hit: Hit) => loudnessAt(spectrum, hit.frame, from, to);
  const fullStroke =
    quantile(
      hits.map(loudnessOf),
      FULL_STROKE_QUANTILE,
      hits.map((hit) => hit[drum] ** 2),
    ) || 1;
  return (hit) => hit[drum] * Math.min(1, loudnessOf(hit) / fullStroke);
}

function toDigits(shares: readonly number[]): string {
  const full = Math.max(0.5, ...shares);
  return shares.map((share) => (share < RAREST_ACCENT ? 0 : Math.round((9 * share) / full))).join('');
}

/** Chords change and the kick falls on the downbeat, and the snare answers on the beats beside it. */
function findDownbeat(
  bar: Record<'kick' | 'snare' | 'changes', number[]>,
  slotsPerBeat: number,
  swingUnit: Grid['swingUnit'],
): number {
  const { kick, snare, changes } = bar;
  const largestChange = Math.max(...changes) + 0.02;
  // Even notes may have led the tracker off the beat. Uneven ones cannot be mistaken for each other.
  const step = swingUnit ? { eighth: 4, sixteenth: 2 }[swingUnit] : 1;
  const scores = kick.map((_, slot) => {
    if (slot % step !== 0) return -Infinity;
    const beatsAway = (beats: number) => snare[(slot + kick.length + beats * slotsPerBeat) % kick.length];
    const trust = slot % slotsPerBeat === 0 ? TRUST_IN_TRACKER : 0;
    return (
      (CHANGE_WEIGHT * changes[slot]) / largestChange +
      kick[slot] +
      0.4 * (beatsAway(-1) + beatsAway(1) - snare[slot]) +
      trust
    );
  });
  return indexOfMax(scores);
}

/** One bar of kick and snare, averaged over a passage and turned to start on the likeliest downbeat. */
export function measureAccents(
  passage: ExcerptAtTempo,
  grid: Grid,
): Pick<RhythmFeatures, 'kickAccents' | 'snareAccents'> {
  const { spectrum, reading } = passage;
  const { beats, bpm } = reading;
  const beatsPerBar = Math.round(readTimeSig(grid.timeSig).beats);
  const slots = slotsOf(grid);
  const length = beatsPerBar * slots.length;
  const bars = Math.max(1, (beats.length - 1) / beatsPerBar);
  const kick = zeros(length);
  const snare = zeros(length);
  const [kickAccent, snareAccent] = [accentOf('kick', passage), accentOf('snare', passage)];
  for (const { hit, position } of placeHits(passage.hits, beats)) {
    const nearest = indexOfMax([...slots, 1].map((slot) => -Math.abs(slot - (position % 1))));
    const slot = (Math.floor(position) * slots.length + nearest) % length;
    kick[slot] += kickAccent(hit) / bars;
    snare[slot] += snareAccent(hit) / bars;
  }

  const slotFrames = beats
    .slice(1)
    .flatMap((next, beat) => slots.map((slot) => beats[beat] + slot * (next - beats[beat])));
  const changes = zeros(length);
  slotFrames.forEach(
    (frame, slot) =>
      (changes[slot % length] += chordChangeAt(spectrum.chroma, frame, framesPerBeat(bpm)) / bars),
  );
  const start = findDownbeat({ kick, snare, changes }, slots.length, grid.swingUnit);
  const fromDownbeat = (shares: number[]) => toDigits([...shares.slice(start), ...shares.slice(0, start)]);
  return { kickAccents: fromDownbeat(kick), snareAccents: fromDownbeat(snare) };
}
