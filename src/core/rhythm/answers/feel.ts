import type { Rhythm, SwingUnit } from '@/core/music/rhythm';
import { SWING_RATIO } from '@/core/music/rules';
import { isCompound } from '@/core/music/time-signature';
import { indexOfMax, percent, zeros } from '@/lib/numbers';

import { compoundChance, likeliestTimeSig } from './meter';
import type { ExcerptAtTempo } from '../pulse/choose-pulse';
import type { RhythmEstimate } from '../pulse/rhythm-estimate';

const EVEN = 0.5;
/** The ratio is given in hundredths. */
const STEPS = 100;
/** Players miss the offbeat by about this much. */
const BLUR_STEPS = 3;
/** Where the offbeat is looked for. Near 0.75 lies the last straight sixteenth, which is no swing. */
const SEARCH = { straight: [44, 62], swing: [52, 77] };
/** An offbeat weaker than this share of the beat is noise. A ghost note is about twice that. */
const FAINTEST_OFFBEAT = 0.015;

type FeelAnswer = Pick<Rhythm, 'feel' | 'swingRatio' | 'swingUnit' | 'feelConfidence'>;

/** How much starts at each hundredth of a pair of eighths or sixteenths. */
function onsetsAcrossPair(excerpts: readonly ExcerptAtTempo[], unit: SwingUnit): number[] {
  const density = zeros(STEPS);
  const pairsPerBeat = unit === 'eighth' ? 1 : 2;
  for (const excerpt of excerpts) {
    for (const { position, hit } of excerpt.placed) {
      const strength = excerpt.weight * hit.strength * (1 + hit.hat);
      const at = position * pairsPerBeat * STEPS;
      for (let step = Math.ceil(at - BLUR_STEPS); step < at + BLUR_STEPS; step++) {
        density[(step + STEPS) % STEPS] += strength * (1 - ((step - at) / BLUR_STEPS) ** 2);
      }
    }
  }
  return density;
}

function measureOffbeat(excerpts: readonly ExcerptAtTempo[], unit: SwingUnit, swingChance: number): number {
  const measured = onsetsAcrossPair(excerpts, unit);
  const expectsSwing = swingChance > 0.5;
  // Where the tracker took a swung offbeat for the beat, the pair is mirrored.
  const density = expectsSwing
    ? measured.map((value, step) => Math.max(value, measured[(STEPS - step) % STEPS]))
    : measured;
  const [from, to] = expectsSwing ? SEARCH.swing : SEARCH.straight;
  const peaks = density.map((value, step) => {
    const isPeak =
      value >= density[step - 1] && value >= density[step + 1] && value > FAINTEST_OFFBEAT * density[0];
    // Between several peaks, the one that the network expects has the edge.
    return isPeak ? value * (0.05 + (step / STEPS >= SWING_RATIO ? swingChance : 1 - swingChance)) : 0;
  });
  const best = indexOfMax(peaks, from, to + 1);
  return peaks[best] > 0 ? best / STEPS : EVEN;
}

/** Measures the eighths and, if they are straight, the sixteenths. The networks say roughly where to look. */
export function decideFeel(excerpts: readonly ExcerptAtTempo[], estimate: RhythmEstimate): FeelAnswer {
  const [straight, eighths, sixteenths] = estimate.swings;
  // A compound meter's triplets are straight.
  const swingChance = (1 - straight) * (1 - compoundChance(estimate));
  const swing = { feel: 'swing', feelConfidence: percent(Math.max(0.5, swingChance)) } as const;
  const even = {
    feel: 'straight',
    swingUnit: null,
    feelConfidence: percent(Math.max(0.5, 1 - swingChance)),
  } as const;
  if (isCompound(likeliestTimeSig(estimate))) return { ...even, swingRatio: EVEN };
  const expectsSixteenths = straight < 0.5 && sixteenths > eighths;
  const eighthRatio = measureOffbeat(excerpts, 'eighth', expectsSixteenths ? eighths : 1 - straight);
  if (eighthRatio >= SWING_RATIO) return { ...swing, swingRatio: eighthRatio, swingUnit: 'eighth' };
  const sixteenthRatio = expectsSixteenths ? measureOffbeat(excerpts, 'sixteenth', 1 - straight) : EVEN;
  if (sixteenthRatio >= SWING_RATIO) return { ...swing, swingRatio: sixteenthRatio, swingUnit: 'sixteenth' };
  return { ...even, swingRatio: eighthRatio };
}
